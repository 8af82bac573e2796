import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { RowGroup } from '@/components/common/RowGroup';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';

interface FileCardProps {
  fileName: string;
  detail: string;
  /** A `TextButton`. */
  action?: ReactNode;
}

/** The picked file. Its name stays on one line, because most have no space to break at. */
export function FileCard({ fileName, detail, action }: FileCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      <View style={styles.row}>
        <IconTile icon="document-text-outline" />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
          {isLargeText && <View style={styles.stackedAction}>{action}</View>}
        </View>
        {!isLargeText && action}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  stackedAction: { alignItems: 'flex-start' },
});
