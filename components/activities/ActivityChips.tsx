import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';

import { ActivityNameForm } from './ActivityNameForm';
import type { ActivityDraft } from './useActivityDraft';

const SUGGESTED_NAMES = ['Coding', 'Design', 'Marketing', 'Support'];

interface ActivityChipsProps {
  /** All activities. An archived one is shown only while it is the value. */
  activities: Activity[];
  draft: ActivityDraft;
  value: string;
  onChange: (activityId: string) => void;
}

/** Chooses an activity or creates one inline. With no activities it suggests a few. */
export function ActivityChips({
  activities,
  draft,
  value,
  onChange,
}: ActivityChipsProps): ReactNode {
  const choices = activities.filter(({ id, archived }) => !archived || id === value);
  const suggestedNames = choices.length === 0 ? SUGGESTED_NAMES : [];

  if (draft.isOpen) {
    return (
      <ActivityNameForm
        form={draft.form}
        submitLabel="Add activity"
        onSubmit={draft.createActivity}
        onCancel={draft.close}
      />
    );
  }
  return (
    <View style={styles.chips}>
      {choices.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
      {suggestedNames.map((name) => (
        <Chip key={name} label={name} onPress={() => draft.createActivity(name)} />
      ))}
      <Chip
        kind="action"
        icon="add"
        label="New"
        accessibilityLabel="New activity"
        onPress={draft.open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
