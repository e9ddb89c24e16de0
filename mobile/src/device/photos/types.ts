export type CameraAccess = 'unasked' | 'granted' | 'denied';

export interface PhotosAdapter {
  cameraAccess(): Promise<CameraAccess>;
  requestCameraAccess(): Promise<CameraAccess>;
  /** The address of the app's own copy of a photo. Null when the user cancels. */
  pick(source: 'camera' | 'gallery'): Promise<string | null>;
  /** Deletes that copy. A gallery's original is not touched. */
  discard(uri: string): void;
}
