import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const REPOSITORY_ROOT = join(__dirname, '../../..');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an installed package's executable offline and returns its standard output. */
export function runTool(
  name: string,
  toolArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(join(REPOSITORY_ROOT, 'node_modules/.bin', name), toolArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
