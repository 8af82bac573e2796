import { router } from 'expo-router';

/** The props that every "New project" button shares. */
export const NEW_PROJECT_ACTION = {
  label: 'New project',
  icon: 'add',
  onPress: (): void => router.navigate('/project'),
} as const;
