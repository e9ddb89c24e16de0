import { TILE_ZOOMS } from '@periyol/shared/rules/map/tileIndex';
import type { LayerName } from '../features';
import type { Palette } from './palettes';
import type { Attributes, Pass } from './pass';

export const BUILDINGS_FROM_ZOOM = 15;

/** Widths in points at zooms 8 to 16. Zero leaves the line out. */
const WIDTHS = {
  river: [0.8, 1, 1.2, 1.5, 1.8, 2.2, 2.8, 3.6, 5],
  stream: [0, 0, 0, 0, 0.5, 0.7, 0.9, 1.2, 1.6],
  path: [0, 0, 0, 0, 0.6, 0.8, 1, 1.2, 1.5],
  track: [0, 0, 0, 0, 0, 0.6, 0.9, 1.3, 1.8],
  lane: [0, 0, 0, 0, 0, 0, 0.8, 1.6, 2.8],
  street: [0, 0, 0, 0.25, 0.45, 0.75, 1.8, 3.6, 6],
  country: [0, 0.4, 0.7, 1.1, 1.6, 2.3, 3.4, 5.2, 8],
  main: [0.6, 0.9, 1.3, 1.8, 2.3, 3, 4.2, 6.2, 9],
  trunk: [1.2, 1.5, 1.9, 2.4, 3, 3.6, 4.8, 6.8, 10],
};

/** Below this width a road is one hairline, with no room for a fill between two edges. */
const EDGED_FROM_WIDTH = 1;

function fill(layer: LayerName, kind: string, colour: string): Pass {
  return { layer, kind, symbolizer: 'Polygon', attributes: { fill: colour } };
}

function stroke(
  layer: LayerName,
  kind: string,
  colour: string,
  width: number,
  more: Attributes = {},
): Pass[] {
  const attributes = {
    stroke: colour,
    'stroke-width': width,
    'stroke-linejoin': 'round',
    'stroke-linecap': 'round',
    ...more,
  };
  return width > 0 ? [{ layer, kind, symbolizer: 'Line', attributes }] : [];
}

/** Everything under the lettering, bottom first. */
export function groundPasses(palette: Palette, zoom: number): Pass[] {
  const widthOf = (kind: keyof typeof WIDTHS): number => WIDTHS[kind][zoom - TILE_ZOOMS.widest] ?? 0;
  const roads = (['lane', 'street', 'country', 'main', 'trunk'] as const).map((kind) => {
    const tone = kind === 'main' || kind === 'trunk' ? kind : 'minor';
    const width = widthOf(kind);
    return {
      kind,
      width,
      edged: width >= EDGED_FROM_WIDTH,
      face: palette[tone],
      edge: palette[`${tone}Edge`],
    };
  });
  const edges = zoom < 14 ? 1.2 : 1.6;
  const dashed = (kind: 'track' | 'path', dash: number): Pass[] =>
    stroke('roads', kind, palette.path, widthOf(kind), {
      'stroke-dasharray': `${dash * widthOf(kind)},${2 * widthOf(kind)}`,
      'stroke-linecap': 'butt',
      'stroke-opacity': 0.8,
    });

  return [
    ...(['field', 'built', 'rock', 'green', 'wood'] as const).map((kind) =>
      fill('land', kind, palette[kind]),
    ),
    ...(['stream', 'river'] as const).flatMap((kind) =>
      stroke('waterways', kind, palette.water, widthOf(kind)),
    ),
    fill('water', 'water', palette.water),
    ...(zoom >= BUILDINGS_FROM_ZOOM ? [fill('buildings', 'building', palette.building)] : []),
    ...dashed('track', 6),
    ...dashed('path', 3),
    // Every edge goes under every face, so that junctions stay open.
    ...roads.flatMap(({ kind, width, edged, edge }) =>
      stroke('roads', kind, edge, edged ? width + edges : width * 1.4),
    ),
    ...roads.flatMap(({ kind, width, edged, face }) => stroke('roads', kind, face, edged ? width : 0)),
  ];
}
