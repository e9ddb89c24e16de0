export interface NetworkAdapter {
  isOnline(): Promise<boolean>;
  /** Returns the function that stops watching. */
  watch(onChange: (online: boolean) => void): () => void;
}
