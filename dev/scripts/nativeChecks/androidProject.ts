import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUILD_SETTINGS } from './prebuild';
import { runCheck } from './runCheck';

const INTERNET = 'android.permission.INTERNET';

/** Returns the permissions that a manifest declares, and those that it removes in the merge. */
function parsePermissions(manifest: string): { declared: string[]; removed: string[] } {
  const declared: string[] = [];
  const removed: string[] = [];
  const elements = manifest.matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g);
  for (const [element, name = ''] of elements) {
    (element.includes('tools:node="remove"') ? removed : declared).push(name);
  }
  return { declared, removed };
}

export function checkAndroidProject(androidDirectory: string): void {
  const readAppFile = (path: string): string =>
    readFileSync(join(androidDirectory, 'app', path), 'utf8');
  const manifest = readAppFile('src/main/AndroidManifest.xml');
  const main = parsePermissions(manifest);
  const debug = parsePermissions(readAppFile('src/debug/AndroidManifest.xml'));
  const release = parsePermissions(readAppFile('src/release/AndroidManifest.xml'));

  runCheck('The Android app has the configured application id', () => {
    const applicationId = readAppFile('build.gradle').match(/applicationId\W+([\w.]+)/)?.[1];
    assert.equal(applicationId, BUILD_SETTINGS.APP_BUNDLE_ID);
  });
  runCheck('The Android app follows the system appearance and orientation', () => {
    assert.match(readAppFile('src/main/res/values/styles.xml'), /"AppTheme" parent=".*DayNight/);
    assert.match(manifest, /android:screenOrientation="unspecified"/);
  });
  runCheck('Android release builds remove INTERNET, and debug builds keep it', () => {
    assert.ok(release.removed.includes(INTERNET), 'The release manifest does not remove INTERNET');
    assert.ok(main.declared.includes(INTERNET), 'The main manifest does not declare INTERNET');
    assert.deepEqual(debug.removed, []);
  });
  runCheck('Android release builds add only exact alarms and vibration to the libraries', () => {
    assert.deepEqual(
      main.declared.filter((name) => !release.removed.includes(name)),
      ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
    );
  });
  runCheck('The Android app blocks storage, push and install referrer permissions', () => {
    assert.deepEqual(main.removed, [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });
  runCheck('The Android app disables Firebase', () => {
    assert.match(manifest, /"firebase_messaging_auto_init_enabled" android:value="false"/);
    assert.match(manifest, /"firebase_analytics_collection_enabled" android:value="false"/);
  });
}
