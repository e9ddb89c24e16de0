import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 600;

interface TypeSize {
  fontSize: number;
  lineHeight: number;
}

/** How much larger than on a phone pictures, maps and placards are drawn. */
export function useTabletScale(): number {
  return useWindowDimensions().width < TABLET_WIDTH ? 1 : 1.5;
}

export function scaleType({ fontSize, lineHeight }: TypeSize, scale: number): TypeSize {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
