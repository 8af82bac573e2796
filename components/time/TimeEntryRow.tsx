import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SwipeableRow } from '@/components/list/SwipeableRow';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { TimeLogItem } from '@/database/timeLog';
import { getProjectColors } from '@/utils/projectColors';

import { formatEntryTexts } from './entryTexts';

/** Below this window width, divided by the font scale, a row's texts wrap. */
const MIN_SINGLE_LINE_WIDTH = 340;
const NO_BREAK_SPACE = '\u00A0';

interface TimeEntryRowProps {
  entry: TimeLogItem;
  /** False in a list of one project's entries. */
  showsProjectName: boolean;
  isSelected: boolean;
  onPress: () => void;
  onRestart: () => void;
  onDelete: () => void;
}

export function TimeEntryRow({
  entry,
  showsProjectName,
  onRestart,
  ...rowProps
}: TimeEntryRowProps): ReactNode {
  const texts = formatEntryTexts(entry, useFormatter());
  const { solid } = getProjectColors(entry.projectColor, useTheme());
  const { width, fontScale } = useWindowDimensions();
  const lineCount = width / fontScale < MIN_SINGLE_LINE_WIDTH ? 2 : 1;
  // The overlap warning replaces the activity, so that the start time stays visible.
  const details = [
    showsProjectName && entry.projectName,
    !entry.hasOverlap && texts.activity,
    texts.start.replace(' ', NO_BREAK_SPACE),
  ];

  const accessory =
    entry.projectStatus === 'archived' ? (
      <View style={styles.archivedMark}>
        <Icon name="archive-outline" size={18} color="textMuted" />
      </View>
    ) : (
      <IconButton
        icon="play-circle-outline"
        iconSize={26}
        variant="plain"
        label={`Restart ${texts.title}, ${entry.projectName}`}
        onPress={onRestart}
      />
    );

  return (
    <SwipeableRow
      {...rowProps}
      recordId={entry.id}
      accessibilityLabel={texts.accessibilityLabel}
      accessory={accessory}
    >
      <View style={[styles.colorBar, { backgroundColor: solid }]} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText weight="semibold" numberOfLines={lineCount} style={styles.fill}>
            {texts.title}
          </AppText>
          <AppText weight="semibold" isTabular>
            {texts.duration}
          </AppText>
        </View>
        <View style={styles.line}>
          <View style={styles.details}>
            {entry.source === 'deepwork' && <Icon name="flash" size={13} color="warning" />}
            {entry.hasOverlap && <Icon name="warning" size={13} color="warning" />}
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={lineCount}
              style={styles.fill}
            >
              {entry.hasOverlap && (
                <AppText variant="caption" color="warning">
                  {'Overlaps · '}
                </AppText>
              )}
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <AppText variant="caption" color="textMuted" isTabular style={styles.cost}>
            {texts.cost}
          </AppText>
        </View>
        {texts.nextDayPart !== null && (
          <AppText variant="caption" weight="regular" color="textMuted">
            {texts.nextDayPart}
          </AppText>
        )}
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.round },
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cost: { flexShrink: 1 },
  archivedMark: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
