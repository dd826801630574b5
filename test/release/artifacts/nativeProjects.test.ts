// Generates the iOS and Android projects in a temporary directory, and reads what they declare.
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { readProjectFile, ROOT_DIRECTORY } from '../support/productSource';

const APPLICATION_ID = 'com.pennyburrow.app';
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let outputDirectory, infoPlist, manifest;

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function getAndroidName(element) {
  return element.$['android:name'];
}

/** Returns the `uses-permission` elements that Gradle merges in from the installed packages. */
async function listLibraryPermissions() {
  const libraryManifests = await Promise.all(
    Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
      .map((packagePath) =>
        path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return libraryManifests.flatMap((library) => library.manifest['uses-permission'] ?? []);
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'pennyburrow-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
  });

  infoPlist = plist.parse(readOutputFile('ios/Pennyburrow/Info.plist'));
  ({ manifest } = await XML.parseXMLAsync(
    readOutputFile('android/app/src/main/AndroidManifest.xml'),
  ));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the iOS project', () => {
  test('has the bundle identifier', () => {
    expect(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(outputDirectory)).toBe(
      APPLICATION_ID,
    );
  });

  test("registers only the app's URL schemes", () => {
    expect(IOSConfig.Scheme.getSchemesFromPlist(infoPlist)).toEqual([
      'pennyburrow',
      APPLICATION_ID,
    ]);
  });

  test("has usage descriptions only for the camera and the dev launcher's local network", () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('says why it uses the camera', () => {
    expect(infoPlist.NSCameraUsageDescription).toMatch(/^Pennyburrow uses the camera to .* chore/);
  });

  test('strips the local-network description from release builds', () => {
    // The build phase removes the description only while it has the dev launcher's wording.
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
    expect(readOutputFile('ios/Pennyburrow.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('compiles only the camera and notification permission handlers', () => {
    expect(readOutputFile('ios/Podfile')).toMatch(
      /setup_permissions\(\[\s*'Camera',\s*'Notifications',\s*\]\)/,
    );
  });

  test('leaves AsyncStorage, which holds the sign-in, excluded from backups', () => {
    expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });
});

describe('the Android project', () => {
  test('has the application id', async () => {
    expect(await AndroidConfig.Package.getApplicationIdAsync(outputDirectory)).toBe(APPLICATION_ID);
  });

  test("registers only the app's URL scheme", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(['pennyburrow']);
  });

  test("requests only the permissions that the app uses, counting its libraries'", async () => {
    const permissions = [...manifest['uses-permission'], ...(await listLibraryPermissions())];
    const blockedNames = permissions
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map(getAndroidName);
    const requestedNames = permissions
      .map(getAndroidName)
      .filter((name) => !blockedNames.includes(name));

    expect(new Set(requestedNames)).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
      ]),
    );
  });

  test('does not require a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('excludes the sign-in and the photos from device-to-device transfer', async () => {
    const resourcePath = manifest.application[0].$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.parseXMLAsync(
      readOutputFile(`android/app/src/main/res/${resourcePath}.xml`),
    );

    expect(rules['data-extraction-rules']['device-transfer'][0].exclude).toEqual(
      expect.arrayContaining([
        { $: { domain: 'database', path: '.' } },
        { $: { domain: 'file', path: '.' } },
      ]),
    );
  });
});
