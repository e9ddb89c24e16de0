import type { PhotosAdapter } from '@periyol/mobile/src/device/photos/types';
import { askPermission, controls } from '../controls';
import { chooseFile } from './chooseFile';
import { drawSampleMenu } from './sampleMenu';

export const adapter: PhotosAdapter = {
  cameraAccess: async () => controls.getState().cameraPermission,
  requestCameraAccess: async () => (askPermission('cameraPermission') ? 'granted' : 'denied'),
  async pick(source) {
    const picture = await (source === 'camera' ? drawSampleMenu() : chooseFile('image/*'));
    return picture && URL.createObjectURL(picture);
  },
  discard: (uri) => URL.revokeObjectURL(uri),
};
