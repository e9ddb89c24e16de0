import { adapter as links } from './links/adapter';
import { adapter as storage } from './storage/adapter';
import { adapter as system } from './system/adapter';
import type { Device } from './types';

export const phone: Device = {
  links,
  storage,
  system,
  lazy: {
    clipboard: () => import('./clipboard/adapter'),
    datePicker: () => import('./datePicker/adapter'),
    documents: () => import('./documents/adapter'),
    googleMap: () => import('./googleMap/adapter'),
    haptics: () => import('./haptics/adapter'),
    location: () => import('./location/adapter'),
    network: () => import('./network/adapter'),
    notifications: () => import('./notifications/adapter'),
    packFiles: () => import('./packFiles/adapter'),
    photos: () => import('./photos/adapter'),
    speech: () => import('./speech/adapter'),
    speechRecognition: () => import('./speechRecognition/adapter'),
    textRecognition: () => import('./textRecognition/adapter'),
  },
};
