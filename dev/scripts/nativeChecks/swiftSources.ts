import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCheck } from './runCheck';
import { REPOSITORY_ROOT, runTool } from './runTool';
import { findSwiftErrorLines } from './swiftSyntax';

interface AutolinkedPackage {
  packageName: string;
  pods: { podName: string }[];
  modules: { class: string }[];
}

export function checkSwiftSources(): void {
  runCheck('Autolinking resolves the Blocker pod and its module class', () => {
    const output = runTool('expo-modules-autolinking', ['resolve', '-p', 'apple', '--json']);
    const packages: AutolinkedPackage[] = JSON.parse(output).modules;
    const blocker = packages.find(({ packageName }) => packageName === 'blocker');
    assert.equal(blocker?.pods[0]?.podName, 'Blocker');
    assert.equal(blocker?.modules[0]?.class, 'BlockerModule');
  });

  const paths = globSync('{modules,targets}/**/*.swift', { cwd: REPOSITORY_ROOT });
  runCheck(`${paths.length} Swift files have valid syntax`, () => {
    const errorLocations = paths.flatMap((path) => {
      const source = readFileSync(join(REPOSITORY_ROOT, path), 'utf8');
      return findSwiftErrorLines(source).map((lineNumber) => `${path}:${lineNumber}`);
    });
    assert.notEqual(paths.length, 0);
    assert.deepEqual(errorLocations, []);
  });
}
