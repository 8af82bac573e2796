import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { version } from '@/package.json';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { BUILD_SETTINGS } from './prebuild';
import { runCheck } from './runCheck';

const { APP_BUNDLE_ID, APPLE_TEAM_ID } = BUILD_SETTINGS;
const MONITOR_CLASS_NAME = 'DeviceActivityMonitorExtension';

function readPlist(...pathSegments: string[]): Record<string, unknown> {
  return structuredClone(plist.parse(readFileSync(join(...pathSegments), 'utf8')));
}

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The Xcode project has no target named ${name}`);
  return target;
}

/** Returns the value of a build setting, which must be equal in Debug and Release. */
function getBuildSetting(target: PBXNativeTarget, key: string): string {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  const values = buildConfigurations.map(({ props }) => Reflect.get(props.buildSettings, key));
  assert.equal(new Set(values).size, 1, `${key} differs between build configurations`);
  assert.notEqual(values[0], undefined, `${key} is not set`);
  return String(values[0]);
}

/** Checks what the app and its extension must both declare. */
function checkTarget(target: PBXNativeTarget, iosDirectory: string, sourceDirectory: string): void {
  const { name } = target.props;

  runCheck(`${name} has the configured team and the package version`, () => {
    assert.equal(getBuildSetting(target, 'DEVELOPMENT_TEAM'), APPLE_TEAM_ID);
    assert.equal(getBuildSetting(target, 'MARKETING_VERSION'), version);
  });
  runCheck(`${name} targets iPhone and iPad`, () => {
    assert.equal(getBuildSetting(target, 'TARGETED_DEVICE_FAMILY'), '1,2');
  });
  runCheck(`${name} has Family Controls, the App Group and no aps-environment`, () => {
    assert.deepEqual(readPlist(iosDirectory, getBuildSetting(target, 'CODE_SIGN_ENTITLEMENTS')), {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [`group.${APP_BUNDLE_ID}`],
    });
  });
  runCheck(`${name} has a privacy manifest with no tracking and no collected data`, () => {
    const manifest = readPlist(sourceDirectory, 'PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    // 1C8F.1 is the reason code for reading the App Group's UserDefaults.
    assert.match(JSON.stringify(manifest.NSPrivacyAccessedAPITypes), /"1C8F\.1"/);
  });
}

function checkApp(app: PBXNativeTarget, sourceDirectory: string): void {
  const info = readPlist(sourceDirectory, 'Info.plist');

  runCheck('The iOS app has the configured bundle identifier', () => {
    assert.equal(getBuildSetting(app, 'PRODUCT_BUNDLE_IDENTIFIER'), APP_BUNDLE_ID);
  });
  runCheck('The iOS app follows the system appearance', () => {
    assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  });
  runCheck('The iOS app supports every orientation and Split View', () => {
    const orientations = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'];
    const expected = orientations.map((orientation) => `UIInterfaceOrientation${orientation}`);
    assert.deepEqual(info.UISupportedInterfaceOrientations, expected);
    assert.deepEqual(info['UISupportedInterfaceOrientations~ipad'], expected);
    assert.equal(info.UIRequiresFullScreen, false);
  });
}

function checkMonitor(monitor: PBXNativeTarget, app: PBXNativeTarget, directory: string): void {
  runCheck('The iOS app embeds the monitor extension', () => {
    const appFiles = app.props.buildPhases.flatMap((phase) => phase.props.files);
    const productId = monitor.props.productReference?.uuid;
    assert.equal(monitor.props.productType, 'com.apple.product-type.app-extension');
    assert.ok(productId && appFiles.some((file) => file.props.fileRef?.uuid === productId));
    assert.equal(getBuildSetting(monitor, 'PRODUCT_BUNDLE_IDENTIFIER'), `${APP_BUNDLE_ID}.monitor`);
  });
  runCheck('The monitor has the deployment target of the app', () => {
    const key = 'IPHONEOS_DEPLOYMENT_TARGET';
    assert.equal(getBuildSetting(monitor, key), getBuildSetting(app, key));
  });
  runCheck('The principal class of the monitor is its DeviceActivityMonitor subclass', () => {
    assert.deepEqual(readPlist(directory, 'Info.plist').NSExtension, {
      NSExtensionPointIdentifier: 'com.apple.deviceactivity.monitor-extension',
      NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${MONITOR_CLASS_NAME}`,
    });
    const source = readFileSync(join(directory, `${MONITOR_CLASS_NAME}.swift`), 'utf8');
    const declaration = `class ${MONITOR_CLASS_NAME}: DeviceActivityMonitor {`;
    assert.ok(source.includes(declaration), `The Swift source lacks "${declaration}"`);
  });
}

export function checkIosProject(iosDirectory: string): void {
  const project = XcodeProject.open(join(iosDirectory, 'Worthwhile.xcodeproj/project.pbxproj'));
  const app = getTarget(project, 'Worthwhile');
  const monitor = getTarget(project, 'WorthwhileMonitor');
  const appDirectory = join(iosDirectory, getBuildSetting(app, 'INFOPLIST_FILE'), '..');
  const monitorDirectory = join(iosDirectory, getBuildSetting(monitor, 'INFOPLIST_FILE'), '..');

  checkTarget(app, iosDirectory, appDirectory);
  checkTarget(monitor, iosDirectory, monitorDirectory);
  checkApp(app, appDirectory);
  checkMonitor(monitor, app, monitorDirectory);
}
