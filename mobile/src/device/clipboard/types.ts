export interface ClipboardAdapter {
  /** False when the system refused. */
  copy(text: string): Promise<boolean>;
}
