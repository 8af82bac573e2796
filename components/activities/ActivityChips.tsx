import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Activity } from '@/domain/activity';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ensureActivity } from '@/services/activities';

import { ActivityNameForm } from './ActivityNameForm';

const SUGGESTED_NAMES = ['Coding', 'Design', 'Marketing', 'Support'];

interface ActivityChipsProps {
  /** All activities. An archived one is shown only while it is the value. */
  activities: Activity[];
  value: string;
  onChange: (activityId: string) => void;
}

/** Chooses an activity or creates one inline. With no activities it suggests a few. */
export function ActivityChips({ activities, value, onChange }: ActivityChipsProps): ReactNode {
  const services = useServices();
  const nameForm = useDisclosure();
  const choices = activities.filter(({ id, archived }) => !archived || id === value);
  const suggestedNames = choices.length === 0 ? SUGGESTED_NAMES : [];

  const createAction = useAction('Couldn’t add the activity', async (name: string) => {
    const activity = await ensureActivity(services, name);
    nameForm.close();
    onChange(activity.id);
  });

  if (nameForm.isOpen) {
    return (
      <ActivityNameForm
        submitLabel="Add activity"
        onSubmit={createAction.run}
        onCancel={nameForm.close}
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
        onPress={nameForm.open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
