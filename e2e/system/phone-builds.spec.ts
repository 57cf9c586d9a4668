import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

const mobile = path.resolve('mobile');
const require = createRequire(path.join(mobile, 'package.json'));
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

function expo(project: string, ...args: string[]) {
  const env = {
    ...process.env,
    SERVER_URL: 'https://practice.example',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env,
  });
}

test('the iOS and Android bundles export', async () => {
  test.setTimeout(15 * 60_000);
  const output = path.join(mobile, '.cache/bundles');
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  await expo(
    mobile,
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--max-workers',
    '2',
    '--output-dir',
    output,
    ...bytecode,
  );
  const { fileMetadata } = JSON.parse(await readFile(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    expect((await stat(path.join(output, fileMetadata[platform].bundle))).size).toBeGreaterThan(1_000_000);
  }
});

test.describe('the generated native projects', () => {
  // Prebuild rewrites package.json and patches expo-audio, so it works on copies of them.
  const project = path.resolve('.cache/prebuild');
  const read = (file: string) => readFile(path.join(project, file), 'utf8');

  test.beforeAll(async () => {
    await rm(project, { recursive: true, force: true });
    for (const part of ['app.config.ts', 'package.json', 'react-native.config.js', 'plugins', 'assets']) {
      await cp(path.join(mobile, part), path.join(project, part), { recursive: true });
    }
    await cp('node_modules/expo-audio', path.join(project, 'node_modules/expo-audio'), { recursive: true });
    await expo(project, 'prebuild', '--no-install');
  });

  test('iOS asks for what the app needs, and nothing else', async () => {
    const info = plist.parse(await read('ios/Hypnotherapy/Info.plist'));
    const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(purposes.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
    for (const key of purposes) expect(info[key]).toContain('session');
    expect(info.UIBackgroundModes).toEqual(['audio']);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect({ ...plist.parse(await read('ios/Hypnotherapy/Hypnotherapy.entitlements')) }).toEqual({
      'com.apple.developer.associated-domains': ['applinks:practice.example'],
    });
  });

  test('Android asks for what the app needs, and nothing else', async () => {
    const manifestIn = async (folder: string) =>
      (
        await AndroidConfig.Manifest.readAndroidManifestAsync(
          path.join(folder, 'src/main/AndroidManifest.xml'),
        )
      ).manifest;
    const own = await manifestIn(path.join(project, 'android/app'));
    // Gradle adds each library's permissions to the app's, less those that the app removes.
    const libraries = Object.keys(require('./package.json').dependencies)
      .map((name) => path.resolve('node_modules', name, 'android'))
      .filter((folder) => existsSync(path.join(folder, 'src/main/AndroidManifest.xml')));
    const entries = [own, ...(await Promise.all(libraries.map(manifestIn)))].flatMap(
      (each) => each['uses-permission'] ?? [],
    );
    const names = (list: any[]) => list.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    const removed = names(entries.filter(({ $ }) => $['tools:node'] === 'remove'));

    expect([...new Set(names(entries))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    const [application] = own.application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType']).sort()).toEqual([
      'mediaPlayback',
      'microphone',
    ]);
    expect(
      await read('node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioPlayer.kt'),
    ).toContain('setHandleAudioBecomingNoisy(true)');
  });

  test('without its files, Firebase is left out of both', async () => {
    const autolinking = require.resolve('expo/bin/autolinking');
    for (const platform of ['ios', 'android']) {
      const args = [autolinking, 'react-native-config', '--platform', platform, '--json'];
      const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: project });
      const linked = Object.keys(JSON.parse(stdout).dependencies);
      expect(linked).toContain('react-native-webrtc');
      expect(linked.filter((name) => name.includes('firebase'))).toEqual([]);
    }
  });
});
