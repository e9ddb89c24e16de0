import type { Device } from '@periyol/mobile/src/device/types';
import { adapter as system } from '@periyol/mobile/src/device/system/adapter';
import { adapter as links } from './links';
import { adapter as storage } from './storage';

/** The phone's own adapters where their libraries run in a browser, and stand-ins for the rest. */
export const browserDevice: Device = {
  links,
  storage,
  system,
  lazy: {
    clipboard: () => import('@periyol/mobile/src/device/clipboard/adapter'),
    datePicker: () => import('./datePicker'),
    documents: () => import('./documents'),
    googleMap: () => import('./googleMap'),
    haptics: () => import('./haptics'),
    location: () => import('./location'),
    network: () => import('./network'),
    notifications: () => import('./notifications'),
    packFiles: () => import('./packFiles'),
    photos: () => import('./photos'),
    speech: () => import('./speech'),
    speechRecognition: () => import('./speechRecognition'),
    textRecognition: () => import('./textRecognition'),
  },
};
