/** The colours that the tiles share with what the app draws around, under and in place of them. */
export const MAP_COLOURS = {
  light: { ground: '#F3EBDC', path: '#9A6B3F', town: '#33291F', village: '#5E4D3D' },
  dark: { ground: '#201A15', path: '#A98662', town: '#F0E6D8', village: '#C9B8A5' },
} as const;
