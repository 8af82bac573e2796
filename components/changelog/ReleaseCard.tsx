import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { SwipeableRow } from '@/components/list/SwipeableRow';
import { RADIUS, SPACING } from '@/constants/theme';
import { type Formatter, useFormatter } from '@/contexts/LocaleContext';
import type { ChangelogEntry } from '@/database/changelog';
import { calculateCost } from '@/domain/profit';
import { getReleaseTitle } from '@/domain/release';
import { formatDate } from '@/utils/dateFormat';

import { ReleaseNotes, WHY_LABEL } from './ReleaseNotes';

interface ReleaseCardProps {
  entry: ChangelogEntry;
  onDelete: (releaseId: string) => void;
}

/** "26h and $1,424 since 2.3". */
function formatEffort({ effort, previousRelease }: ChangelogEntry, formatter: Formatter): string {
  const startText = `since ${previousRelease ? getReleaseTitle(previousRelease) : 'the start'}`;
  const costMinor = calculateCost(effort);
  const costText = formatter.formatShortMoney(costMinor);
  if (effort.durationMs > 0) {
    return `${formatter.formatShortTotalDuration(effort.durationMs)} and ${costText} ${startText}`;
  }
  return `${costMinor > 0 ? costText : 'No time or cost'} ${startText}`;
}

export function ReleaseCard({ entry, onDelete }: ReleaseCardProps): ReactNode {
  const formatter = useFormatter();
  const { id, version, shippedOn, whatShipped, why } = entry.release;
  const title = getReleaseTitle(entry.release);
  const dateText = version ? formatDate(shippedOn) : '';
  const effortText = formatEffort(entry, formatter);
  const visibleTexts = [title, dateText, whatShipped, why && `${WHY_LABEL}: ${why}`, effortText];

  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <SwipeableRow
          recordId={id}
          accessibilityLabel={visibleTexts.filter(Boolean).join(', ')}
          onPress={() => router.navigate(`/release?id=${id}`)}
          onDelete={() => onDelete(id)}
        >
          <View style={styles.content}>
            <View style={styles.header}>
              <AppText variant="heading">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {dateText}
              </AppText>
            </View>
            <ReleaseNotes whatShipped={whatShipped} why={why} />
            <Divider />
            <View style={styles.effort}>
              <Icon name="time-outline" size={15} color="textMuted" />
              <AppText variant="caption" color="textMuted" style={styles.effortText}>
                {effortText}
              </AppText>
            </View>
          </View>
        </SwipeableRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { overflow: 'hidden', borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  effort: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  effortText: { flex: 1 },
});
