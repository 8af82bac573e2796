/** Writes a handled error to the device's log. Nothing leaves the device. */
export function logError(error: unknown): void {
  console.warn(error);
}
