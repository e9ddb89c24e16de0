import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { accessOf } from '../permissionAccess';
import type { PhotosAdapter } from './types';

export const adapter: PhotosAdapter = {
  cameraAccess: async () => accessOf(await ImagePicker.getCameraPermissionsAsync()),
  async requestCameraAccess() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async pick(source) {
    // The system's photo picker hands over one picture, and needs no permission.
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return (await launch({ mediaTypes: ['images'] })).assets?.[0]?.uri ?? null;
  },
  discard(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
