import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN } from '../theme/tokens';

/** Two on a phone, three on a tablet, and one when large text needs the room. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN.maxWidth) / fontScale;
  if (room < 290) return 1;
  return room < 600 ? 2 : 3;
}

/** Equal columns, each row as tall as its tallest child. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  const width = `${Math.floor(10_000 / useColumnCount()) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { padding: 5 },
});
