import type { ControlName } from './controlName';
import { pressButton, runTimers } from './userActions';

/** Longer than the yields between batches, a toast's exit animation and a `DoubleTapGuard`. */
const SHORT_TIMERS_DURATION_MS = 1000;

export function runShortTimers() {
  return runTimers(SHORT_TIMERS_DURATION_MS);
}

/** Presses a button in a `DoubleTapGuard` once that accepts touches. */
export async function pressGuardedButton(name: ControlName) {
  await runShortTimers();
  await pressButton(name);
}
