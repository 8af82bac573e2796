import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ActivityNameForm, useActivityNameForm } from './ActivityNameForm';
import { useCreateActivity } from './useCreateActivity';

const SUGGESTED_NAMES = ['Coding', 'Design', 'Marketing', 'Support'];

interface ActivityChipsProps {
  /** All activities. An archived one is shown only while it is the value. */
  activities: Activity[];
  value: string;
  onChange: (activityId: string) => void;
  /**
   * Sets the value to '' while a new name is typed, so that a submit button beside the chips cannot
   * submit the previous activity.
   */
  clearsWhileCreating?: boolean;
}

/** Chooses an activity or creates one inline. With no activities it suggests a few. */
export function ActivityChips({
  activities,
  value,
  onChange,
  clearsWhileCreating = false,
}: ActivityChipsProps): ReactNode {
  const nameForm = useActivityNameForm();
  const formDisclosure = useDisclosure();
  const [previousValue, setPreviousValue] = useState(value);
  const choices = activities.filter(({ id, archived }) => !archived || id === value);
  const suggestedNames = choices.length === 0 ? SUGGESTED_NAMES : [];

  function openForm(): void {
    formDisclosure.open();
    setPreviousValue(value);
    if (clearsWhileCreating) onChange('');
  }

  function closeForm(): void {
    formDisclosure.close();
    nameForm.reset();
  }

  function cancelForm(): void {
    closeForm();
    if (clearsWhileCreating) onChange(previousValue);
  }

  const createAction = useCreateActivity((activityId) => {
    closeForm();
    onChange(activityId);
  });

  if (formDisclosure.isOpen) {
    return (
      <ActivityNameForm
        form={nameForm}
        submitLabel="Add activity"
        onSubmit={createAction.run}
        onCancel={cancelForm}
      />
    );
  }
  return (
    <View style={styles.chips}>
      {choices.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
      {suggestedNames.map((name) => (
        <Chip key={name} label={name} onPress={() => createAction.run(name)} />
      ))}
      <Chip
        kind="action"
        icon="add"
        label="New"
        accessibilityLabel="New activity"
        onPress={openForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
