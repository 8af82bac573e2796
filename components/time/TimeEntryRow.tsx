import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SwipeableRow } from '@/components/list/SwipeableRow';
import { useRowLineCount } from '@/components/list/useRowLineCount';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { TimeLogItem } from '@/database/timeLog';
import { getProjectColors } from '@/utils/projectColors';

import { formatEntryTexts, OVERLAP_TEXT } from './entryTexts';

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
  const texts = formatEntryTexts(entry, showsProjectName, useFormatter());
  const { solid } = getProjectColors(entry.projectColor, useTheme());
  const lineCount = useRowLineCount();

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
        <AppText weight="semibold" numberOfLines={lineCount}>
          {texts.title}
        </AppText>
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
              <AppText variant="caption" color="warning">{`${OVERLAP_TEXT} · `}</AppText>
            )}
            {texts.details}
          </AppText>
        </View>
        {texts.nextDayPart !== null && (
          <AppText variant="caption" weight="regular" color="textMuted">
            {texts.nextDayPart}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <AppText weight="semibold" isTabular>
          {texts.duration}
        </AppText>
        <FittedText variant="caption" fullSizeLength={12} color="textMuted" isTabular>
          {texts.cost}
        </FittedText>
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.round },
  fill: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figures: { maxWidth: '45%', alignItems: 'flex-end', marginLeft: -SPACING.xs },
  archivedMark: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
