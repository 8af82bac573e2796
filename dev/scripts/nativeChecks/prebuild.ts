import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_ROOT, runTool } from './runTool';

/** Not the defaults, so that the checks fail if a setting does not reach the native projects. */
export const BUILD_SETTINGS = { APP_BUNDLE_ID: 'com.example.check', APPLE_TEAM_ID: 'ABCDE12345' };

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'constants',
  'modules',
  'plugins',
  'targets',
];

/** Prebuilds a copy of the configuration, because prebuild replaces existing native projects. */
export function prebuildProject(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_ROOT, name), join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'));
  console.log('Prebuilding the iOS and Android projects');
  runTool('expo', ['prebuild', outputDirectory, '--no-install'], BUILD_SETTINGS);
}
