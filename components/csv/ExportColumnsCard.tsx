import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/theme';
import { type ExportKind, MONEY_COLUMNS, TIME_COLUMNS } from '@/domain/csv/exportFormat';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const LAYOUTS: Record<ExportKind, { headers: string[]; description: string }> = {
  time: {
    headers: Object.keys(TIME_COLUMNS),
    description: 'One row for each entry that starts in the period.',
  },
  money: {
    headers: Object.keys(MONEY_COLUMNS),
    description: 'A shared expense has one row for each project.',
  },
};

export function ExportColumnsCard({ kind }: { kind: ExportKind }): ReactNode {
  const styles = useStyles();
  const { headers, description } = LAYOUTS[kind];
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          Columns
        </AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
      <View accessible style={styles.tags}>
        {headers.map((header) => (
          <View key={header} style={styles.tag}>
            <AppText variant="caption">{header}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.controlBackground,
  },
}));
