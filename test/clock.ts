/** Returns the instant of a local date and time such as "2027-01-21T09:00". */
export function parseLocalTime(localDateTime: string): number {
  return new Date(localDateTime).getTime();
}

/** Freezes `Date` at an instant or a local date and time. In Node tests, timers stay real. */
export function setClock(time: string | number): void {
  jest.setSystemTime(typeof time === 'string' ? parseLocalTime(time) : time);
}

/** Moves `Date` by `durationMs` without running timers, like time spent in the background. */
export function advanceClock(durationMs: number): void {
  setClock(Date.now() + durationMs);
}

/** Sets the process's IANA time zone until the end of the current test. The default is UTC. */
export function setTimeZone(timeZone: string): void {
  globalThis.setProcessTimeZone(timeZone);
  const now = new Date();
  const expectedTime = now.toLocaleTimeString('en-GB', { timeZone });
  expect(now.toTimeString().slice(0, 8)).toBe(expectedTime);
}
