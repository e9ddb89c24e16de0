export interface SystemAdapter {
  newId(): string;
  /** The user's locales, most preferred first. */
  locales(): { languageCode: string | null; currencyCode: string | null }[];
}
