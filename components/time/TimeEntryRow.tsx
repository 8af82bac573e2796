import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { RowTexts } from '@/components/list/RowTexts';
import { SwipeableRow } from '@/components/list/SwipeableRow';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_STYLES } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { TimeLogItem } from '@/database/timeLog';
import { useFontScale } from '@/hooks/useLayout';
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

function listDetailIconNames({ source, hasOverlap }: TimeLogItem): IconName[] {
  const names: IconName[] = [];
  if (source === 'deepwork') names.push('flash');
  if (hasOverlap) names.push('warning');
  return names;
}

export function TimeEntryRow({
  entry,
  showsProjectName,
  onRestart,
  ...rowProps
}: TimeEntryRowProps): ReactNode {
  const texts = formatEntryTexts(entry, showsProjectName, useFormatter());
  const { solid } = getProjectColors(entry.projectColor, useTheme());
  const iconSize = TEXT_STYLES.caption.fontSize * useFontScale();

  const detailIcons = listDetailIconNames(entry).map((name) => (
    <Icon key={name} name={name} size={iconSize} color="warning" />
  ));
  const detail = (
    <>
      {entry.hasOverlap && (
        <AppText variant="caption" color="warning">{`${OVERLAP_TEXT} · `}</AppText>
      )}
      {texts.details}
    </>
  );
  const accessory =
    entry.projectStatus === 'archived' ? (
      <View style={styles.archivedIcon}>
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
      <RowTexts
        title={texts.title}
        detail={detail}
        detailIcons={detailIcons}
        footnote={texts.nextDayPart}
        value={texts.duration}
        caption={texts.cost}
      />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.round },
  archivedIcon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
