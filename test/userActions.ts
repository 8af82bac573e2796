import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildNamePattern, type ControlName } from './controlName';

// These actions do not move the clock. Pressing one action twice without advancing the clock by
// 300 ms is therefore a double tap, and has one effect.

/** A query can render a component that starts another query, so one flush is not enough. */
const FLUSH_ROUND_COUNT = 4;

/** Advances the clock and runs the timers that become due, like time spent in the foreground. */
export async function runTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending promises, queries and renders. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) await runTimers(0);
}

export async function pressControl(role: string, name: ControlName) {
  await fireEvent.press(await screen.findByRole(role, { name: buildNamePattern(name) }));
  await flushUpdates();
}

export function pressButton(name: ControlName) {
  return pressControl('button', name);
}

/** Presses a chip, a segment or an option row. */
export function selectOption(name: ControlName) {
  return pressControl('radio', name);
}

export function openTab(name: ControlName) {
  return pressControl('tab', name);
}

export async function fillField(label: ControlName, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Sets a date row. `value` is "2027-01-21" or the local time "2027-01-21T09:00". */
export async function pickDate(label: string, value: string) {
  await pressButton(new RegExp(`^${label}, `));
  await fillField(`${label} picker`, value);
}
