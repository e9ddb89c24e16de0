import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, View } from 'react-native';

/** With `ref`, the layout is known before the first frame. A hidden screen measures zero, and keeps its last size. */
export function useLayout(
  ref?: RefObject<View | null>,
): [LayoutRectangle | undefined, (event: LayoutChangeEvent) => void] {
  const [layout, setLayout] = useState<LayoutRectangle>();
  useLayoutEffect(() => {
    if (!ref?.current?.offsetWidth) return;
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = ref.current;
    setLayout({ x, y, width, height });
  }, [ref]);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { x, y, width, height } = nativeEvent.layout;
    const measured = { x, y, width, height };
    if (width > 0) setLayout((known) => (isEqual(known, measured) ? known : measured));
  };
  return [layout, onLayout];
}
