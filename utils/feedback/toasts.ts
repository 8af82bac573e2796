import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { createObservable } from '../observable';

/** Errors have their own toaster at the top, where the keyboard cannot cover them. */
export const ERROR_TOASTER_ID = 'errors';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

type ToastId = string | number;

export const errorToastCount = createObservable(0);

export function showErrorToast(title: string, description?: string): void {
  AccessibilityInfo.announceForAccessibility(description ? `${title}. ${description}` : title);
  errorToastCount.setValue(errorToastCount.getValue() + 1);
  const toastId = toast.error(title, {
    description,
    toasterId: ERROR_TOASTER_ID,
    duration: LONG_DURATION_MS,
    onPress: () => dismissToasts(toastId),
  });
}

export function showToast(title: string, action?: ReactNode): ToastId {
  AccessibilityInfo.announceForAccessibility(title);
  return toast.success(title, { action, duration: action ? LONG_DURATION_MS : SHORT_DURATION_MS });
}

/** Dismisses one toast, or all of them when `id` is omitted. */
export function dismissToasts(id?: ToastId): void {
  toast.dismiss(id);
}
