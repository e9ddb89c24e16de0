import type { ClipboardAdapter } from './clipboard/types';
import type { DatePickerAdapter } from './datePicker/types';
import type { DocumentsAdapter } from './documents/types';
import type { GoogleMapAdapter } from './googleMap/types';
import type { HapticsAdapter } from './haptics/types';
import type { LocationAdapter } from './location/types';
import type { NetworkAdapter } from './network/types';
import type { NotificationsAdapter } from './notifications/types';
import type { PackFilesAdapter } from './packFiles/types';
import type { PhotosAdapter } from './photos/types';
import type { SpeechAdapter } from './speech/types';
import type { SpeechRecognitionAdapter } from './speechRecognition/types';
import type { TextRecognitionAdapter } from './textRecognition/types';
import type { LinksAdapter } from './links/types';
import type { StorageAdapter } from './storage/types';
import type { SystemAdapter } from './system/types';

/** Capabilities whose code loads on first use. */
export interface LazyAdapters {
  clipboard: ClipboardAdapter;
  datePicker: DatePickerAdapter;
  documents: DocumentsAdapter;
  googleMap: GoogleMapAdapter;
  haptics: HapticsAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  packFiles: PackFilesAdapter;
  photos: PhotosAdapter;
  speech: SpeechAdapter;
  speechRecognition: SpeechRecognitionAdapter;
  textRecognition: TextRecognitionAdapter;
}

/** Everything that the app needs from the phone. */
export interface Device {
  /** Never lazy: it dials 112. */
  links: LinksAdapter;
  storage: StorageAdapter;
  system: SystemAdapter;
  lazy: { [Name in keyof LazyAdapters]: () => Promise<{ adapter: LazyAdapters[Name] }> };
}
