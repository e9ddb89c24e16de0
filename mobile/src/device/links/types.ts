export interface LinksAdapter {
  /** Rejects when no app takes the address. */
  open(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
