import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/brand'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

const findAll = (text: string, pattern: RegExp) => (text.match(pattern) ?? []).sort();

function checkAndroidProject(readText: (file: string) => string): void {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const permissions = findAll(manifest, /<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) =>
      element.replace(/.*android:name="(?:android\.permission\.)?([^"]+)".*/, '$1'),
    );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

  for (const rulesName of ['backup_rules', 'data_extraction_rules']) {
    assert.match(manifest, new RegExp(`"@xml/${rulesName}"`));
    // The secure store is a shared preferences file.
    assert.doesNotMatch(readText(`android/app/src/main/res/xml/${rulesName}.xml`), /sharedpref/);
  }
  console.log(`android: permissions ${permissions.join(', ')}`);
}

function checkIosProject(readText: (file: string) => string): void {
  const infoPlist = readText('ios/Offing/Info.plist');
  const usageKeys = findAll(infoPlist, /NS\w+UsageDescription\w*/g);
  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes|NSAllowsArbitraryLoads<\/key>\s*<true/);
  assert.match(readText('ios/Offing/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false/);
  console.log(`ios: usage descriptions ${usageKeys.join(', ')}`);
}

/** Generates both native projects in a copy, and checks what they request from the system. */
export function checkNativeProjects(temporaryDirectory: string): void {
  const copyDirectory = path.join(temporaryDirectory, 'project');
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], { project: copyDirectory, temporary: temporaryDirectory });

  const readText = (file: string) => readFileSync(path.join(copyDirectory, file), 'utf8');
  checkAndroidProject(readText);
  checkIosProject(readText);
}
