import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { MapSourceError } from './MapSourceError';
import { USED_TAGS, type Tags } from './osmRoles';

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

// The parser takes any four bytes for a length, and would buffer a whole foreign file before failing.
async function checkSignature(file: string): Promise<void> {
  const opening = await buffer(createReadStream(file, { end: 63 })).catch((cause: unknown) => {
    throw MapSourceError.unreadable(file, cause);
  });
  if (!opening.includes('OSMHeader'))
    throw new MapSourceError(file, 'is not an OpenStreetMap .osm.pbf file.');
}

/** An extract's elements, a block at a time. */
export async function* readOsmBlocks(file: string): AsyncGenerator<OsmElement[]> {
  await checkSignature(file);
  const parser = new OSMTransform({ withTags: { node: USED_TAGS, way: USED_TAGS, relation: USED_TAGS } });
  try {
    // Fed by hand: the parser throws from inside `write`, which in a pipeline would end the process.
    for await (const chunk of createReadStream(file)) {
      parser.write(chunk);
      while (parser.readableLength > 0) yield parser.read() as OsmElement[];
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new MapSourceError(file, 'is damaged or cut short. Download it again.', cause);
  }
}
