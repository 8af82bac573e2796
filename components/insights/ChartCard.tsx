import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/theme';
import type { Insights } from '@/domain/insights';

export interface InsightsCardProps {
  insights: Insights;
  /** Identifies the range and the project filter of `insights`. */
  dataKey: string;
}

interface ChartCardProps {
  title: string;
  /** Shows the title as the caption of a large figure. */
  hasHeadline?: boolean;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function ChartCard({
  title,
  hasHeadline = false,
  accessory,
  children,
}: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={[styles.header, hasHeadline && styles.captionHeader]}>
        <AppText
          role="heading"
          variant={hasHeadline ? 'caption' : 'heading'}
          color={hasHeadline ? 'textMuted' : 'text'}
          style={styles.title}
        >
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

/** Replaces a chart that has no data. */
export function ChartMessage({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.message}>
      <AppText color="textMuted" isCentered>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  captionHeader: { marginBottom: -SPACING.md },
  title: { flex: 1, minWidth: '30%' },
  message: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xl },
});
