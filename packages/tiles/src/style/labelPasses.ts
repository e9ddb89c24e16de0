import { EXACT_PINS_ZOOM, townNameDrop } from '@periyol/shared/rules/map/mapLettering';
import type { LayerName } from '../features';
import type { Palette } from './palettes';
import type { Attributes, Pass } from './pass';

/** Mapnik's name for each face, and its folder in the font package. */
export const FACES = {
  'Noto Sans Regular': '400Regular',
  'Noto Sans Italic': '400Regular_Italic',
  'Noto Sans SemiBold': '600SemiBold',
  'Noto Sans Bold': '700Bold',
} as const;

interface Lettering {
  from: number;
  face: keyof typeof FACES;
  size: number;
  colour: string;
}

const AT_POINT: Attributes = { margin: 5, 'wrap-width': 110, 'wrap-before': 'true' };
const ALONG_LINE: Attributes = {
  placement: 'line',
  spacing: 300,
  'repeat-distance': 180,
  'max-char-angle-delta': 20,
  margin: 3,
  smooth: 0.4,
  simplify: 3,
  'simplify-algorithm': 'douglas-peucker',
};

/** The lettering, most important first: a name that would touch an earlier one is dropped. */
export function labelPasses(palette: Palette, zoom: number): Pass[] {
  const text = (
    layer: LayerName,
    kind: string,
    { from, face, size, colour }: Lettering,
    placing: Attributes,
  ): Pass[] => {
    const attributes = {
      'face-name': face,
      size,
      fill: colour,
      'halo-fill': palette.ground,
      'halo-radius': 1.5,
      ...placing,
    };
    return zoom >= from ? [{ layer, kind, symbolizer: 'Text', attributes }] : [];
  };
  const underPoint = { ...AT_POINT, dy: townNameDrop(zoom), 'vertical-alignment': 'middle' };
  const growth = Math.min(zoom - 8, 6) * 0.6;
  const town = (kind: string, from: number, size: number): Pass[] =>
    text(
      'labels',
      kind,
      { from, face: 'Noto Sans Bold', size: size + growth, colour: palette.town },
      underPoint,
    );
  const village = (kind: string, from: number, face: Lettering['face']): Pass[] =>
    text('labels', kind, { from, face, size: 9.5 + growth, colour: palette.village }, underPoint);
  const street = (kind: string, from: number): Pass[] =>
    text(
      'roads',
      kind,
      { from, face: 'Noto Sans Regular', size: 11, colour: palette.streetName },
      ALONG_LINE,
    );
  const nature = (from: number, colour: string): Lettering => ({
    from,
    face: 'Noto Sans Italic',
    size: 12,
    colour,
  });
  const spot = (kind: string): Pass => ({
    layer: 'labels',
    kind,
    symbolizer: 'Dot',
    attributes: { fill: palette.village, width: 5, height: 5 },
  });
  const settlements = [
    ...town('guide-city', 8, 13),
    ...town('guide-town', 9, 11),
    ...town('city', 8, 13),
    ...village('guide-village', 10, 'Noto Sans SemiBold'),
    ...village('town', 10, 'Noto Sans SemiBold'),
    ...village('village', 12, 'Noto Sans Regular'),
  ];

  return [
    ...settlements,
    ...(zoom >= EXACT_PINS_ZOOM ? [spot('peak')] : settlements.map(({ kind }) => spot(kind))),
    ...text('labels', 'peak', nature(EXACT_PINS_ZOOM, palette.village), { ...AT_POINT, dy: 6 }),
    ...text('waterways', 'river', nature(11, palette.waterName), ALONG_LINE),
    ...text('water', 'water', nature(13, palette.waterName), { ...AT_POINT, placement: 'interior' }),
    ...village('hamlet', 14, 'Noto Sans Regular'),
    ...street('trunk', 13),
    ...street('main', 14),
    ...street('country', 14),
    ...street('street', 15),
    ...street('path', 15),
    ...street('track', 15),
    ...street('lane', 16),
    ...text('waterways', 'stream', nature(15, palette.waterName), ALONG_LINE),
  ];
}
