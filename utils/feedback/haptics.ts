import * as Haptics from 'expo-haptics';

import { logError } from '../logError';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(logError);
}
