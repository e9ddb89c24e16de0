import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TILE_POINTS, type Tile } from '@periyol/shared/rules/map/mercator';
import { pathInTile, touchesTile } from './lineShapes';
import type { MapLine } from './scene';
import { useLineInks } from './useLineInks';

interface Props extends Tile {
  lines: readonly MapLine[];
  /** How much the tile is enlarged on screen. Strokes are thinned by as much. */
  scale: number;
}

/** Lines are drawn a tile at a time, so that panning never redraws them and no canvas outgrows the screen. */
export const LineTile = memo(function LineTile({ lines, scale, z, x, y }: Props): ReactNode {
  const inks = useLineInks();
  const paths = useMemo(
    () =>
      lines
        .filter((line) => touchesTile(line, { z, x, y }))
        .map((line) => ({ ...line, path: pathInTile(line, { z, x, y }) })),
    [lines, z, x, y],
  );
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={TILE_POINTS} height={TILE_POINTS} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {paths.map(({ id, look, path }) => {
          const { colour, width, dashes, casing } = inks[look];
          return (
            <Fragment key={id}>
              {casing && <Path d={path} stroke={casing} strokeWidth={(width + 3) / scale} />}
              <Path
                testID={`map-line-${id}`}
                d={path}
                stroke={colour}
                strokeWidth={width / scale}
                strokeDasharray={dashes}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { pointerEvents: 'none' } });
