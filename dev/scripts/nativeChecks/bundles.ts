import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCheck } from './runCheck';
import { runTool } from './runTool';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
/** The Hermes compiler has no Linux Arm build, so the export is plain JavaScript there. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Source map paths start at the repository root. */
const TOOLING_SOURCE = /^\/(dev|test|e2e|benchmarks)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;
const PREVIEW_PACKAGE = /\/node_modules\/(react-native-web|canvaskit-wasm)\//;
const REQUIRED_SOURCES = ['/index.tsx', '/app/_layout.tsx', '/modules/blocker/index.ts'];

function checkBundle(platform: string, bundlePath: string): void {
  const bundle = readFileSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const sizeMegabytes = (bundle.length / 1e6).toFixed(1);

  if (HAS_HERMES_COMPILER) {
    runCheck(`The ${platform} bundle is Hermes bytecode (${sizeMegabytes} MB)`, () => {
      assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });
  } else {
    console.log(`SKIP The ${platform} bundle is not compiled to bytecode on Linux ${process.arch}`);
  }
  runCheck(`The ${platform} bundle has the production entry (${sources.length} modules)`, () => {
    const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
    assert.deepEqual(missingSources, []);
  });
  runCheck(`The ${platform} bundle has no development or test code`, () => {
    const toolingSources = sources.filter(
      (source) => TOOLING_SOURCE.test(source) || PREVIEW_PACKAGE.test(source),
    );
    assert.deepEqual(toolingSources, []);
  });
}

export function checkBundles(outputDirectory: string): void {
  console.log('Exporting the iOS and Android bundles, which can take several minutes');
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--output-dir', outputDirectory, '--source-maps'];
  if (!HAS_HERMES_COMPILER) outputArguments.push('--no-bytecode');
  runTool('expo', ['export', ...platformArguments, ...outputArguments]);

  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, join(outputDirectory, metadata.fileMetadata[platform].bundle));
  }
}
