import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';
import type { LinksAdapter } from './types';

export const adapter: LinksAdapter = {
  // canOpenURL is never asked: it answers no for a dialler that works.
  async open(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
};
