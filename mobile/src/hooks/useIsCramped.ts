import { useWindowDimensions } from 'react-native';

const NARROW_PHONE = 360;

/** True on a narrow phone or with large text, where words no longer fit beside a picture or a price. */
export function useIsCramped(leastWidth = NARROW_PHONE): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < leastWidth;
}
