import { fromWorld } from '@periyol/shared/rules/map/mercator';
import type { OsmElement } from '../src/osmElements';
import type { Tags } from '../src/osmRoles';

/** A made-up town, laid out in the pixels of this one tile. */
export const TILE = { z: 15, x: 19554, y: 12564 };

export const nodes: OsmElement[] = [];
export const ways: OsmElement[] = [];

function node(x: number, y: number, tags?: Tags) {
  const point = fromWorld({ x: (TILE.x + x / 512) / 2 ** TILE.z, y: (TILE.y + y / 512) / 2 ** TILE.z });
  // Real node ids passed 32 bits long ago.
  const id = 12_000_000_000 + nodes.length;
  nodes.push({ type: 'node', id, ...point, tags });
  return id;
}

function way(refs: number[], tags?: Tags) {
  return ways.push({ type: 'way', id: ways.length + 1, refs, tags });
}

function square(x: number, y: number, side: number) {
  const first = node(x, y);
  return [first, node(x + side, y), node(x + side, y + side), node(x, y + side), first];
}

way([node(-50, 40), node(560, 40)], { highway: 'primary' });
way([node(0, 100), node(512, 100)], {
  highway: 'residential',
  name: 'Lower Street',
  'name:tr': 'Aşağı Sokak',
});
way([node(0, 150), node(512, 150)], { waterway: 'river' });
way([node(0, 180), node(200, 180), node(200, -90_000), node(300, 180), node(512, 180)], { highway: 'path' });
way([node(0, 200), node(512, 200)], { highway: 'proposed' });
way(square(20, 220, 60), { building: 'house' });
way(square(120, 220, 60), { landuse: 'forest' });
node(100, 420, { place: 'village', name: 'Işıklı' });

const shore = square(280, 260, 200);
const members = [
  { type: 'way', role: 'outer', ref: way(shore.slice(0, 3)) },
  { type: 'way', role: 'inner', ref: way(square(350, 330, 60)) },
  { type: 'way', role: 'outer', ref: way(shore.slice(2).reverse()) },
];
export const relations: OsmElement[] = [
  { type: 'relation', id: 1, members, tags: { type: 'multipolygon', natural: 'water' } },
];
