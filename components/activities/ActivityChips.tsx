import type { ReactNode } from 'react';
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
}

/** Chooses an activity or creates one inline. With no activities it suggests a few. */
export function ActivityChips({ activities, value, onChange }: ActivityChipsProps): ReactNode {
  const nameForm = useActivityNameForm();
  const formDisclosure = useDisclosure();
  const choices = activities.filter(({ id, archived }) => !archived || id === value);
  const suggestedNames = choices.length === 0 ? SUGGESTED_NAMES : [];

  function closeForm(): void {
    formDisclosure.close();
    nameForm.reset();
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
        onCancel={closeForm}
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
        onPress={formDisclosure.open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
