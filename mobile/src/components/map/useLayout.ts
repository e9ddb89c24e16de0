import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** A hidden screen measures zero, and keeps its last size instead. */
export function useLayout(): [LayoutRectangle | undefined, (event: LayoutChangeEvent) => void] {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return [layout, ({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)];
}
