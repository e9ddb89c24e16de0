import { Image } from 'expo-image';
import { memo, useMemo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { townNameDrop, townsWithRoom } from '@periyol/shared/rules/map/mapLettering';
import {
  metresPerPoint,
  TILE_POINTS,
  tilesInView,
  toScreen,
  toWorld,
  type Camera,
  type Size,
} from '@periyol/shared/rules/map/mercator';
import type { Point } from '@periyol/shared/rules/geo';
import type { Fix } from '@periyol/shared/rules/map/positionFix';
import { storedCover, tileName, tilePath } from '@periyol/shared/rules/map/tileIndex';
import type { Segment } from '@periyol/shared/schemas/trail';
import valleyPaths from '../../generated/valleyPaths.json';
import { useGuide } from '../../guide/useGuide';
import { usePackTiles } from '../../pack/usePackTiles';
import { useTheme } from '../../theme/useTheme';
import { Lettering } from './Lettering';
import { touchesTile } from './lineShapes';
import { LineTile } from './LineTile';
import { Pin } from './Pin';
import { placing, spotOfTile, type PlacedProps } from './placement';
import { AccuracyHalo, HALO_POINTS, PositionDot } from './PositionDot';
import { tileLevel, type MapLine, type Scene } from './scene';

const FOOTPATHS: MapLine = {
  id: 'footpaths',
  look: 'footpath',
  segments: valleyPaths.geometry.coordinates.map((line) => line.map(([lon, lat]) => [lat, lon]) as Segment),
};
const FOOTPATHS_FROM_LEVEL = 12;

interface Props extends Scene {
  camera: Camera;
  /** The area to fill, which a moving map makes larger than itself. */
  size: Size;
  Placed: ComponentType<PlacedProps>;
  press?: (action: () => void) => void;
}

const TilePicture = memo(function TilePicture({ uri }: { uri: string }): ReactNode {
  return (
    <View testID="map-tile" aria-hidden style={styles.tile}>
      <Image
        source={uri}
        accessibilityLabel=""
        cachePolicy="memory"
        loading="eager"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

/** The zoom at which the halo, as it is laid out, is as wide as the fix is vague. */
function haloZoom({ lat, accuracyM }: Fix): number {
  return Math.log2((HALO_POINTS * metresPerPoint({ lat, zoom: 0 })) / (2 * Math.max(accuracyM ?? 0, 1)));
}

/** Everything on our own map, bottom first. Without the pack, the guide's towns and paths stand in for tiles. */
export function SceneParts({ camera, size, pins, lines, dot, Placed, press }: Props): ReactNode {
  const { scheme } = useTheme();
  const { regions } = useGuide();
  const pack = usePackTiles();
  const level = tileLevel(camera.zoom);
  const wanted = tilesInView(camera, size, level);
  const needsFootpaths = !pack && level >= FOOTPATHS_FROM_LEVEL;
  const allLines = useMemo(() => (needsFootpaths ? [FOOTPATHS, ...lines] : lines), [needsFootpaths, lines]);
  const isInView = (point: Point): boolean => {
    const { x, y } = toScreen(point, camera, size);
    return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
  };

  return (
    <View style={placing.stage}>
      {pack &&
        // The level above lies underneath, so that zooming never shows bare ground.
        storedCover(pack.index, [...tilesInView(camera, size, level - 1), ...wanted]).map((tile) => (
          <Placed key={tileName(tile)} {...spotOfTile(tile)}>
            <TilePicture uri={pack.uriOf(tilePath(scheme, tile))} />
          </Placed>
        ))}
      {wanted
        .filter((tile) => allLines.some((line) => touchesTile(line, tile)))
        .map((tile) => (
          <Placed key={tileName(tile)} {...spotOfTile(tile)}>
            <LineTile {...tile} lines={allLines} scale={2 ** (camera.zoom - level)} />
          </Placed>
        ))}
      {!pack &&
        townsWithRoom(regions, Math.floor(camera.zoom))
          .filter(isInView)
          .map((town) => (
            <Placed key={town.id} {...toWorld(town)}>
              <View style={[styles.inert, { paddingTop: 2 * townNameDrop(level) }]}>
                <Lettering
                  variant="label"
                  color={town.category === 'village' ? 'secondary' : 'text'}
                  text={town.nameLocal}
                />
              </View>
            </Placed>
          ))}
      {dot && isInView(dot.fix) && (
        <Placed {...toWorld(dot.fix)} zoom={haloZoom(dot.fix)}>
          <AccuracyHalo isStale={dot.isStale} />
        </Placed>
      )}
      {pins.filter(isInView).map((pin) => (
        <Placed key={pin.id} {...toWorld(pin)}>
          <Pin pin={pin} press={press} />
        </Placed>
      ))}
      {dot && isInView(dot.fix) && (
        <Placed {...toWorld(dot.fix)}>
          <PositionDot isStale={dot.isStale} />
        </Placed>
      )}
    </View>
  );
}

// Tiles overlap by a hair, or the ground would show between them at fractional zooms.
const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  tile: { width: TILE_POINTS + 0.5, height: TILE_POINTS + 0.5, pointerEvents: 'none' },
});
