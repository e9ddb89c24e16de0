import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { repositoryPath } from '../dev/expo';
import { exportForPhones, STORE_BUILD } from './support/phoneBuild';

describe('the production bundle', () => {
  let folder;
  beforeAll(async () => {
    folder = await exportForPhones(['android', 'ios']);
  }, 1_200_000);

  test.each(['android', 'ios'])(
    'for %s has the real adapters, and nothing from dev/ or test/',
    (platform) => {
      const bundles = join(folder, '_expo/static/js', platform);
      const sources = readdirSync(bundles)
        .filter((file) => file.endsWith('.map'))
        .flatMap((file) => JSON.parse(readFileSync(join(bundles, file), 'utf8')).sources);
      const ours = sources.filter((source) => !source.includes('node_modules'));

      const adapters = readdirSync(repositoryPath('mobile/src/device'), { withFileTypes: true }).filter(
        (entry) => entry.isDirectory(),
      );
      expect(
        adapters.filter(({ name }) => !ours.some((source) => source.includes(`/device/${name}/adapter.`))),
      ).toEqual([]);
      expect(ours.filter((source) => /(^|\/)(dev|test|backend)\//.test(source))).toEqual([]);
      expect(
        sources.filter((source) => /node_modules\/(react-native-web|tesseract\.js)\//.test(source)),
      ).toEqual([]);
    },
  );
});

describe('the native projects', () => {
  let android, ios;
  beforeAll(() => {
    const env = { ...process.env, ...STORE_BUILD, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: repositoryPath('mobile'),
      env,
    });
    ({ android, ios } = JSON.parse(printed)._internal.modResults);
  });

  test('ask Android for no background location and nothing unused', () => {
    const asked = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("explain each iOS permission in Periyol's own words, and use no background mode", () => {
    const prompts = Object.entries(ios.infoPlist).filter(([key]) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );
    expect(prompts.map(([key]) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
      'Camera',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
      'SpeechRecognition',
    ]);
    expect(prompts.filter(([, words]) => !words.startsWith('Periyol'))).toEqual([]);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});
