import type { Access } from '../permissionAccess';

export interface PhotosAdapter {
  cameraAccess(): Promise<Access>;
  requestCameraAccess(): Promise<Access>;
  /** The address of the app's own copy of a photo. Null when the user cancels. */
  pick(source: 'camera' | 'gallery'): Promise<string | null>;
  /** Deletes that copy. A gallery's original is not touched. */
  discard(uri: string): void;
}
