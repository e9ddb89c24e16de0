import type { TextDocument } from '@periyol/mobile/src/device/documents/types';
import { GOREME, type Point } from '@periyol/shared/rules/geo';
import { createStore } from 'zustand/vanilla';

/** `unasked` is granted once the app asks. */
export type Permission = 'unasked' | 'granted' | 'denied';

/** Something that the app handed to the phone. */
export type Handover =
  | { kind: 'link'; url: string }
  | { kind: 'share'; text: string }
  | { kind: 'speech'; text: string; language: string }
  | { kind: 'haptic'; feel: string }
  | { kind: 'settings' }
  | ({ kind: 'document' } & TextDocument);

/** The state of the simulated phone. The panel and the browser tests set it; the stand-in adapters obey it. */
export interface Controls {
  clockOffsetMs: number;
  online: boolean;
  /** Null while the receiver has no signal. */
  position: (Point & { accuracyM: number }) | null;
  locationPermission: Permission;
  cameraPermission: Permission;
  microphonePermission: Permission;
  notificationPermission: Permission;
  /** Parts that this phone lacks, such as `dialler`, `voice` or `recogniser`. */
  missing: string[];
  storageFull: boolean;
  storageDelayMs: number;
  showHandovers: boolean;
  handovers: Handover[];
}

const STORAGE_KEY = 'preview.controls';

function readSaved(): Partial<Controls> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<Controls>;
}

export const controls = createStore<Controls>(() => ({
  clockOffsetMs: 0,
  online: true,
  position: { ...GOREME, accuracyM: 8 },
  locationPermission: 'unasked',
  cameraPermission: 'unasked',
  microphonePermission: 'unasked',
  notificationPermission: 'unasked',
  missing: [],
  storageFull: false,
  storageDelayMs: 0,
  showHandovers: true,
  handovers: [],
  ...readSaved(),
}));

// Saving carries the controls over a reload, and between the panel and the app in its frame.
controls.subscribe((state) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, handovers: undefined })),
);
window.addEventListener('storage', ({ key }) => key === STORAGE_KEY && controls.setState(readSaved()));

Object.assign(window, { periyolControls: controls });

export const previewClock = { now: (): Date => new Date(Date.now() + controls.getState().clockOffsetMs) };

export function handOver(handover: Handover): void {
  controls.setState(({ handovers }) => ({ handovers: [...handovers, handover] }));
}

/** Plays the system's prompt, and says whether the permission is now granted. */
export function askPermission(name: Extract<keyof Controls, `${string}Permission`>): boolean {
  if (controls.getState()[name] === 'unasked') controls.setState({ [name]: 'granted' });
  return controls.getState()[name] === 'granted';
}
