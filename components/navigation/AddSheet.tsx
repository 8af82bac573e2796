import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/common/overlay/MenuSheet';
import { useTrackerActions } from '@/contexts/TrackerContext';

interface AddSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddSheet(props: AddSheetProps): ReactNode {
  const { openTrackerSheet } = useTrackerActions();
  const items: MenuItem[] = [
    {
      label: 'Start timer',
      detail: 'Track your work as you go',
      icon: 'play',
      tone: 'warning',
      onPress: () => openTrackerSheet({ mode: 'timer' }),
    },
    {
      label: 'Deep Work',
      detail: 'Focus with a countdown',
      icon: 'flash',
      tone: 'warning',
      onPress: () => openTrackerSheet({ mode: 'deepWork' }),
    },
    {
      label: 'Log time',
      detail: 'Add work you’ve already done',
      icon: 'time-outline',
      onPress: () => router.navigate('/time-entry'),
    },
    {
      label: 'Expense',
      detail: 'For one project, or shared',
      icon: 'arrow-up',
      tone: 'neutral',
      onPress: () => router.navigate('/transaction?type=expense'),
    },
    {
      label: 'Income',
      detail: 'Money a project earned',
      icon: 'arrow-down',
      tone: 'positive',
      onPress: () => router.navigate('/transaction?type=income'),
    },
    {
      label: 'Release',
      detail: 'What you shipped, and why',
      icon: 'rocket-outline',
      onPress: () => router.navigate('/release'),
    },
  ];
  return <MenuSheet {...props} title="Add" items={items} />;
}
