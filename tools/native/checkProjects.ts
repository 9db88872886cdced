import plist from '@expo/plist';
import {AndroidConfig} from 'expo/config-plugins';
import assert from 'node:assert/strict';
import {existsSync, globSync, readFileSync} from 'node:fs';
import {expo as appConfig} from '../../app.json';
import {version} from '../../package.json';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const FONT_DIRECTORY = 'src/assets/fonts';
const FONT_FILE_NAMES = globSync('*.ttf', {cwd: FONT_DIRECTORY}).sort();

const ANDROID_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSUserTrackingUsageDescription',
];

const {getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync} =
  AndroidConfig.Manifest;
const {getPermissions} = AndroidConfig.Permissions;

function assertFileIncludes(filePath: string, expectedTexts: string[]): void {
  const content = readFileSync(filePath, 'utf8');
  for (const expectedText of expectedTexts) {
    assert(content.includes(expectedText), `Expected ${filePath} to include: ${expectedText}`);
  }
}

async function checkAndroidPermissions(
  manifest: AndroidConfig.Manifest.AndroidManifest,
): Promise<void> {
  const requestedNames = (manifest.manifest['uses-permission'] ?? [])
    .filter(permission => permission.$['tools:node'] !== 'remove')
    .map(permission => permission.$['android:name']);
  assert.deepEqual(requestedNames.sort(), ANDROID_PERMISSIONS);

  // Gradle merges each library's permissions into the app, unless the app manifest removes them.
  const listedNames = getPermissions(manifest);
  for (const libraryPath of globSync(
    'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
  )) {
    for (const name of getPermissions(await readAndroidManifestAsync(libraryPath))) {
      assert(listedNames.includes(name), `Request or remove ${name}, which ${libraryPath} adds`);
    }
  }
}

export async function checkAndroidProject(): Promise<string> {
  const manifest = await readAndroidManifestAsync(
    `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`,
  );
  const application = getMainApplicationOrThrow(manifest);
  await checkAndroidPermissions(manifest);
  assert.partialDeepStrictEqual(application.$, {
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  assert(!application.$['android:usesCleartextTraffic'], 'Release builds must require HTTPS');
  assert.partialDeepStrictEqual(application.service, [
    {$: {'android:exported': 'false', 'android:foregroundServiceType': 'mediaPlayback'}},
  ]);
  assert.equal(getMainActivityOrThrow(manifest).$['android:windowSoftInputMode'], 'adjustResize');

  assertFileIncludes('android/gradle.properties', ['edgeToEdgeEnabled=true', 'hermesEnabled=true']);
  assertFileIncludes('android/app/build.gradle', [
    `applicationId '${appConfig.android.package}'`,
    `versionName "${version}"`,
    "signingConfig = signingConfigs.findByName('upload')",
  ]);

  const notificationIconPath = `${ANDROID_SOURCE_DIRECTORY}/res/drawable-mdpi/ic_notification.png`;
  assert(existsSync(notificationIconPath), `Missing ${notificationIconPath}`);
  for (const fileName of FONT_FILE_NAMES) {
    const fontCopy = readFileSync(`${ANDROID_SOURCE_DIRECTORY}/assets/fonts/${fileName}`);
    const isCurrent = fontCopy.equals(readFileSync(`${FONT_DIRECTORY}/${fileName}`));
    assert(isCurrent, `The Android copy of ${fileName} differs from ${FONT_DIRECTORY}`);
  }
  return `version ${version}, ${ANDROID_PERMISSIONS.length} permissions`;
}

export function checkIosProject(): string {
  const info = plist.parse(readFileSync('ios/Hushlet/Info.plist', 'utf8'));
  assert.partialDeepStrictEqual(info, {
    CFBundleDisplayName: appConfig.name,
    CFBundleShortVersionString: version,
    NSAppTransportSecurity: {NSAllowsArbitraryLoads: false},
    UIUserInterfaceStyle: 'Dark',
  });
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
  assert.deepEqual(info.UIAppFonts.sort(), FONT_FILE_NAMES);
  assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]);
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);

  const privacyManifest = plist.parse(readFileSync('ios/Hushlet/PrivacyInfo.xcprivacy', 'utf8'));
  assert.partialDeepStrictEqual(privacyManifest, {NSPrivacyTracking: false});

  assertFileIncludes('ios/Podfile', ["'Camera'", "'Microphone'", "'AppTrackingTransparency'"]);
  assertFileIncludes('ios/Hushlet.xcodeproj/project.pbxproj', [
    appConfig.ios.bundleIdentifier,
    'TARGETED_DEVICE_FAMILY = "1,2"',
    ...[...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'].map(fileName => `${fileName} in Resources`),
  ]);
  return `version ${version}, ${usageKeys.length} usage descriptions`;
}
