import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN, GUTTER } from '../theme/tokens';

const GAP = 10;

/** Two on a phone, three on a tablet, and one when large text needs the room. `width` is in units of unscaled text. */
export function useColumns(): { count: number; width: number } {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, COLUMN.maxWidth) - 2 * GUTTER) / fontScale;
  const count = 1 + [260, 560].filter((least) => room >= least).length;
  return { count, width: (room + GAP) / count - GAP };
}

/** Equal columns, each row as tall as its tallest child. `inPairs` keeps two or four from leaving a gap. */
export function Grid({ inPairs, children }: { inPairs?: boolean; children: ReactNode }): ReactNode {
  const count = Math.min(useColumns().count, inPairs ? 2 : Infinity);
  const width = `${Math.floor(10_000 / count) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
