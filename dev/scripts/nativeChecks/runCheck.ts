/** Prints the outcome of `assertion`. A failure sets the exit code, and later checks still run. */
export function runCheck(title: string, assertion: () => void): void {
  try {
    assertion();
    console.log(`PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
