export interface TextDocument {
  name: string;
  mimeType: string;
  text: string;
}

export interface DocumentsAdapter {
  share(document: TextDocument): Promise<void>;
  /** Null when cancelled. The size comes first, so that an oversized file is never read. */
  pick(): Promise<{ sizeBytes: number; readText(): Promise<string> } | null>;
  /** Removes the temporary copies of everything shared, picked or photographed. */
  clearCopies(): void;
}
