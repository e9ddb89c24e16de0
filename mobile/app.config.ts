import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from './package.json';
import english from './src/i18n/locales/en/permissions.json';

const LOCALES_FOLDER = path.join(__dirname, 'src/i18n/locales');
const ORANGE = '#FF6D00';

const {
  API_URL,
  APP_VARIANT = 'production',
  EAS_PROJECT_ID,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env as Record<string, string | undefined>;

const isStoreBuild = APP_VARIANT === 'production';
// Release builds refuse plain http, so every online feature would say that it needs internet.
if (!API_URL || (APP_VARIANT !== 'development' && !API_URL.startsWith('https://'))) {
  throw new Error("Set API_URL to the backend's address. Only a development build can do without https.");
}

// Each variant has its own id, so that they install side by side.
const appId = isStoreBuild ? 'app.periyol' : `app.periyol.${APP_VARIANT}`;

/** iOS shows these in its permission prompts. Android words its own. */
function permissionPrompts(language: string): [string, { ios: Record<string, string> }] {
  const words = JSON.parse(
    readFileSync(path.join(LOCALES_FOLDER, language, 'permissions.json'), 'utf8'),
  ) as typeof english;
  const ios = {
    NSLocationWhenInUseUsageDescription: words.location,
    NSCameraUsageDescription: words.camera,
    NSPhotoLibraryUsageDescription: words.photos,
    NSMicrophoneUsageDescription: words.microphone,
    NSSpeechRecognitionUsageDescription: words.speech,
  };
  return [language === 'zh' ? 'zh-Hans' : language, { ios }];
}

// Finder leaves a .DS_Store in any folder that it has shown.
const languages = readdirSync(LOCALES_FOLDER).filter((name) => !name.startsWith('.'));

const config: ExpoConfig = {
  name: isStoreBuild ? 'Periyol' : `Periyol ${APP_VARIANT}`,
  slug: 'periyol',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map(permissionPrompts)),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    // A backup would take the stay, routes and install id to Google, beyond the reach of "Delete my data".
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ORANGE,
    },
    // Libraries declare these for calls that the app never makes. Android 9's camera needs WRITE_EXTERNAL_STORAGE.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F7F2EB',
        dark: { backgroundColor: '#17130F' },
      },
    ],
    ['expo-font', { fonts: ['./src/generated/fonts'] }],
    // The app mirrors itself for the language chosen in it, whatever the phone's language.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // A false microphone permission here would block speech input too.
    [
      'expo-image-picker',
      {
        cameraPermission: english.camera,
        photosPermission: english.photos,
        microphonePermission: english.microphone,
      },
    ],
    [
      'expo-speech-recognition',
      { microphonePermission: english.microphone, speechRecognitionPermission: english.speech },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: ORANGE }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    apiUrl: API_URL,
    googleMaps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
    eas: { projectId: EAS_PROJECT_ID },
  },
};

export default config;
