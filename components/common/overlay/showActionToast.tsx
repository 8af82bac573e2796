import { dismissToasts, showToast } from '@/utils/feedback/toasts';

import { TextButton } from '../TextButton';

/** Shows a toast with one button. `onPress` runs at most once. */
export function showActionToast(title: string, label: string, onPress: () => void): void {
  let wasPressed = false;

  function handlePress(): void {
    if (wasPressed) return;
    wasPressed = true;
    dismissToasts(toastId);
    onPress();
  }

  const toastId = showToast(title, <TextButton label={label} isInline onPress={handlePress} />);
}
