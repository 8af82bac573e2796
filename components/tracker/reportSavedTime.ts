import { formatDuration } from '@/utils/durationFormat';
import { playHaptic } from '@/utils/feedback/haptics';
import { showToast } from '@/utils/feedback/toasts';

export function reportSavedTime(durationMs: number): void {
  playHaptic('success');
  showToast(`${formatDuration(durationMs)} saved to your time log`);
}
