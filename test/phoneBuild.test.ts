import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { repositoryPath } from '../dev/expo';
import { ICON_FONT, TEXT_FONTS } from '../mobile/src/theme/fonts';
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

function printedBy(...command) {
  const env = { ...process.env, ...STORE_BUILD, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync('npx', [...command, '--json'], { cwd: repositoryPath('mobile'), env }));
}

/** Gradle merges these into the manifest that `expo prebuild` writes. */
function permissionsOfLinkedLibraries() {
  const { modules } = printedBy('expo-modules-autolinking', 'resolve', '--platform', 'android');
  const { dependencies } = printedBy(
    'expo-modules-autolinking',
    'react-native-config',
    '--platform',
    'android',
  );
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
    .map(([, name]) => name);
}

describe('the native projects', () => {
  let android, ios;
  beforeAll(() => {
    ({ android, ios } = printedBy('expo', 'config', '--type', 'introspect')._internal.modResults);
  });

  test('ask Android for no background location and nothing unused, their libraries included', () => {
    const asked = new Set(permissionsOfLinkedLibraries());
    for (const { $ } of android.manifest.manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') asked.delete($['android:name']);
      else asked.add($['android:name']);
    }
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('have the fonts built in', () => {
    const files = [...Object.values(TEXT_FONTS), ICON_FONT].map((family) => `${family}.ttf`);
    expect(ios.infoPlist.UIAppFonts).toEqual(expect.arrayContaining(files));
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
