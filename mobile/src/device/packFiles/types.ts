export type Bytes = Uint8Array<ArrayBuffer>;

/** The pack's own folder. Paths are relative to it, because iOS moves an app's files between builds. */
export interface PackFilesAdapter {
  freeBytes(): Promise<number>;
  /** The names at the top of the folder. */
  list(): Promise<string[]>;
  /** Null when there is no such file. */
  read(path: string): Promise<Bytes | null>;
  readText(path: string): Promise<string>;
  /** Makes folders and replaces files as needed. */
  write(files: [path: string, bytes: Bytes][]): Promise<void>;
  /** Removes a name at the top of the folder, with all that is under it. */
  remove(name: string): Promise<void>;
  /** How an image view reaches the files under a name, for as long as the app runs. */
  locate(name: string): Promise<(path: string) => string>;
  sha256(bytes: Bytes): Promise<ArrayBuffer>;
}
