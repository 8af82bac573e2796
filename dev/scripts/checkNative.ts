import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { checkAndroidProject } from './nativeChecks/androidProject';
import { checkBundles } from './nativeChecks/bundles';
import { checkIosProject } from './nativeChecks/iosProject';
import { prebuildProject } from './nativeChecks/prebuild';
import { checkSwiftSources } from './nativeChecks/swiftSources';

const { values: options } = parseArgs({ options: { 'skip-bundles': { type: 'boolean' } } });
const outputDirectory = mkdtempSync(join(tmpdir(), 'worthwhile-native-'));

try {
  prebuildProject(outputDirectory);
  checkIosProject(join(outputDirectory, 'ios'));
  checkAndroidProject(join(outputDirectory, 'android'));
  checkSwiftSources();
  if (!options['skip-bundles']) checkBundles(join(outputDirectory, 'bundles'));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
