import xmlbuilder from 'xmlbuilder';
import type { TileTheme } from '@periyol/shared/rules/map/tileIndex';
import { roleName } from '../features';
import { groundPasses } from './groundPasses';
import { labelPasses } from './labelPasses';
import { PALETTES } from './palettes';

interface StyleSheet {
  xml: string;
  /** The sheet's styles in drawing order, each with the role that it draws. */
  styles: { name: string; role: string }[];
}

/** The Mapnik styles of one theme at one zoom. */
export function styleSheet(theme: TileTheme, zoom: number): StyleSheet {
  const palette = PALETTES[theme];
  const map = xmlbuilder.create('Map').att({ srs: 'epsg:3857', 'background-color': palette.ground });
  const passes = [...groundPasses(palette, zoom), ...labelPasses(palette, zoom)];
  const styles = passes.map(({ layer, kind, symbolizer, attributes }, order) => {
    const name = `pass-${order}`;
    const rule = map.ele('Style', { name }).ele('Rule');
    rule.ele(`${symbolizer}Symbolizer`, attributes, symbolizer === 'Text' ? '[name]' : undefined);
    return { name, role: roleName({ layer, kind }) };
  });
  return { xml: map.end(), styles };
}
