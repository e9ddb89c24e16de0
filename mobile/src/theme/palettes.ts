const light = {
  page: '#F7F2EB',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  hairline: '#EDE4D8',
  fieldEdge: '#9E8972',
  text: '#1A1A1A',
  secondary: '#786352',
  accentFill: '#FF6D00',
  onAccent: '#1A1A1A',
  accentEdge: '#E96300',
  accent: '#AC4900',
  accentTint: '#FFF1E6',
  success: '#2B752F',
  successTint: '#E4F0D8',
  danger: '#C52828',
  dangerTint: '#FBE6E3',
  warning: '#7F5600',
  warningTint: '#FCEFC7',
  travel: '#0054FE',
  travelTint: '#F0F7FF',
  travelEdge: '#D6E4FF',
  secondaryTint: '#F1E9DE',
  emergency: '#C52828',
  banner: '#1A1A1A',
  /** Text on pictures, the banner and the emergency button. */
  onDark: '#FFFFFF',
  scrim: '#1E0F19',
  lilac: '#E8E4F8',
  sky: '#D7EAF8',
  sage: '#E4F0D8',
  apricot: '#F8E8D8',
  rose: '#F5E0EC',
  peach: '#FFE8D6',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#17130F',
  card: '#231D17',
  raised: '#2E261F',
  hairline: '#3A3128',
  fieldEdge: '#857463',
  text: '#F5EEE5',
  secondary: '#BBA795',
  accentFill: '#FF8A33',
  accentEdge: '#FF8A33',
  accent: '#FF9F57',
  accentTint: '#3A2412',
  success: '#7FCB85',
  successTint: '#25321E',
  danger: '#FF8F85',
  dangerTint: '#3F1D1A',
  warning: '#F2C14E',
  warningTint: '#382C10',
  travel: '#8AB4FF',
  travelTint: '#18263B',
  travelEdge: '#27405F',
  secondaryTint: '#2E261F',
  banner: '#3A3128',
  lilac: '#2C2842',
  sky: '#1C2F3E',
  sage: '#25321E',
  apricot: '#3A2B1C',
  rose: '#3A2431',
  peach: '#402817',
};

export const PALETTES = { light, dark };

/** A text colour that has a tint of its own to sit on. */
export type Tone = 'accent' | 'success' | 'danger' | 'warning' | 'travel' | 'secondary';

const CARD_PASTELS = ['lilac', 'sky', 'sage', 'apricot', 'rose'] as const;

export type Pastel = (typeof CARD_PASTELS)[number] | 'peach';

/** Follows the id, so that a card keeps its colour when its list changes. */
export function pastelOf(id: string): Pastel {
  const hash = [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return CARD_PASTELS[hash % CARD_PASTELS.length] ?? 'peach';
}
