import { Easing, Platform } from 'react-native';

export const TYPE_SCALE = {
  display: { fontSize: 38, lineHeight: 48, weight: '800' },
  hero: { fontSize: 26, lineHeight: 34, weight: '800' },
  title: { fontSize: 24, lineHeight: 30, weight: '800' },
  figure: { fontSize: 22, lineHeight: 28, weight: '800' },
  section: { fontSize: 18, lineHeight: 24, weight: '800' },
  tile: { fontSize: 16, lineHeight: 21, weight: '800' },
  row: { fontSize: 16, lineHeight: 22, weight: '600' },
  prose: { fontSize: 15, lineHeight: 23, weight: '400' },
  body: { fontSize: 14, lineHeight: 20, weight: '400' },
  label: { fontSize: 14, lineHeight: 20, weight: '600' },
  small: { fontSize: 13, lineHeight: 18, weight: '400' },
  caption: { fontSize: 12, lineHeight: 17, weight: '600' },
} as const;

export const RADIUS = {
  tag: 8,
  inset: 12,
  field: 14,
  card: 16,
  tile: 20,
  banner: 22,
  large: 28,
  pill: 999,
} as const;
export const GUTTER = 16;
export const TARGET = 44;

/** Keeps lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
export const PAGE_COLUMN = { ...COLUMN, gap: 12, padding: GUTTER, paddingBottom: 36 } as const;

export const SHADOW = {
  pastel: '0 6px 14px rgba(196, 122, 58, 0.10)',
  floating: '0 2px 6px rgba(0, 0, 0, 0.16)',
} as const;

export const EASE_OUT = Easing.bezier(0.22, 1, 0.36, 1);

export const MOTION = {
  useNativeDriver: Platform.OS !== 'web',
  // The sortable list resets itself once interactions end, which would cancel a drag begun meanwhile.
  isInteraction: false,
} as const;
