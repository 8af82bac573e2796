import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import type { DistractionStatus } from '@/domain/distractionStatus';

/** `unreachable` is the outcome of one attempt, so it is never stored. */
export type DistractionsScreenState = DistractionStatus | 'unreachable';

interface StateContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export const DISTRACTION_CONTENT: Record<DistractionsScreenState, StateContent> = {
  notRequested: {
    icon: 'shield-half',
    tone: 'accent',
    title: 'Block distracting apps',
    message: 'Worthwhile needs Screen Time access to block apps while you’re in Deep Work.',
  },
  denied: {
    icon: 'lock-open',
    tone: 'warning',
    title: 'Screen Time access is off',
    message: 'Deep Work still runs, but nothing is blocked. Grant access, then choose your apps.',
  },
  empty: {
    icon: 'apps',
    tone: 'accent',
    title: 'Choose what to block',
    message: 'Access is on. Pick apps, whole categories or websites, up to 50 of each.',
  },
  selected: {
    icon: 'shield-checkmark',
    tone: 'positive',
    title: 'Your selection is saved',
    message: 'It’s blocked whenever you start Deep Work with “Block distractions” on.',
  },
  unreachable: {
    icon: 'alert',
    tone: 'warning',
    title: 'Couldn’t reach Screen Time',
    message: 'Deep Work still runs without blocking. Check the following, then try again.',
  },
  unsupported: {
    icon: 'shield-outline',
    tone: 'neutral',
    title: 'Blocking isn’t available here',
    message: 'Deep Work runs on this device without it. Do Not Disturb can keep things quiet.',
  },
};

export interface DistractionNote {
  icon: IconName;
  label: string;
  detail: string;
}

export const BLOCKING_NOTES: DistractionNote[] = [
  {
    icon: 'flash-outline',
    label: 'Only during Deep Work',
    detail: 'At other times your apps open as usual',
  },
  {
    icon: 'timer-outline',
    label: 'Unblocks by itself',
    detail: 'At the end, even if Worthwhile is closed',
  },
  {
    icon: 'eye-off-outline',
    label: 'Private to you',
    detail: 'Worthwhile never sees which apps you pick',
  },
];

export const SCREEN_TIME_REQUIREMENTS: DistractionNote[] = [
  { icon: 'keypad-outline', label: 'Passcode', detail: 'This device needs to have one' },
  { icon: 'person-circle-outline', label: 'iCloud', detail: 'This device needs to be signed in' },
  {
    icon: 'wifi-outline',
    label: 'Connection',
    detail: 'Apple needs one when you first grant access',
  },
];
