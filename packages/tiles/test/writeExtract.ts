import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { OsmElement } from '../src/osmElements';

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function block(type: string, content: Uint8Array) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

const deltas = (ids: number[]) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function encode(element: OsmElement, stringId: (text: string) => number) {
  return message((pbf) => {
    const tags = Object.entries(element.tags ?? {});
    if (element.type === 'node') pbf.writeSVarintField(1, element.id);
    else pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(
      2,
      tags.map(([key]) => stringId(key)),
    );
    pbf.writePackedVarint(
      3,
      tags.map(([, value = '']) => stringId(value)),
    );
    if (element.type === 'node') {
      pbf.writeSVarintField(8, Math.round(element.lat * 1e7));
      pbf.writeSVarintField(9, Math.round(element.lon * 1e7));
    } else if (element.type === 'way') {
      pbf.writePackedSVarint(8, deltas(element.refs));
    } else {
      pbf.writePackedVarint(
        8,
        element.members.map(({ role }) => stringId(role)),
      );
      pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        element.members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type)),
      );
    }
  });
}

function dataBlock(elements: OsmElement[]) {
  const strings = [''];
  const stringId = (text: string) =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const group = message((pbf) => {
    for (const element of elements)
      pbf.writeBytesField({ node: 1, way: 3, relation: 4 }[element.type], encode(element, stringId));
  });
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  return block(
    'OSMData',
    message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    }),
  );
}

/** The bytes of an .osm.pbf file with one block for each list of elements. */
export function writeExtract(...blocks: OsmElement[][]) {
  const header = block(
    'OSMHeader',
    message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
  );
  return Buffer.concat([header, ...blocks.map(dataBlock)]);
}
