import type { IconName } from '@/components/common/Icon';

export interface Destination {
  href: '/' | '/time' | '/money' | '/insights' | '/settings';
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

/** By route name in `app/(main)/(tabs)`, in the order of the tab bar. */
export const TAB_DESTINATIONS: Record<string, Destination> = {
  index: { href: '/', label: 'Dashboard', icon: 'grid-outline', activeIcon: 'grid' },
  time: { href: '/time', label: 'Time', icon: 'time-outline', activeIcon: 'time' },
  money: { href: '/money', label: 'Money', icon: 'wallet-outline', activeIcon: 'wallet' },
  insights: {
    href: '/insights',
    label: 'Insights',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
};

export const SETTINGS_DESTINATION: Destination = {
  href: '/settings',
  label: 'Settings',
  icon: 'settings-outline',
  activeIcon: 'settings',
};
