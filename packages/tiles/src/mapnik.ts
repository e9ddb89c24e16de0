import { createRequire } from 'node:module';
import path from 'node:path';
import { FACES } from './style/labelPasses';

type Done<T> = (error: Error | null, result: T) => void;

export interface MapnikImage {
  view(
    x: number,
    y: number,
    width: number,
    height: number,
  ): { encode(format: string, options: { palette: object }, done: Done<Buffer>): void };
}

interface MapnikLayer {
  datasource: object;
  styles: string[];
}

interface MapnikMap {
  bufferSize: number;
  extent: number[];
  fromStringSync(xml: string, options: { strict: boolean }): void;
  add_layer(layer: MapnikLayer): void;
  render(image: MapnikImage, options: { scale: number; buffer_size: number }, done: Done<MapnikImage>): void;
}

/** The part of node-mapnik that is used here. The package ships no types. */
export interface Mapnik {
  Map: new (width: number, height: number) => MapnikMap;
  Image: new (width: number, height: number) => MapnikImage;
  Palette: new (colours: Buffer, kind: 'rgb') => object;
  Layer: new (name: string, srs: string) => MapnikLayer;
  Datasource: new (options: { type: 'geojson'; file: string }) => object;
  settings: { paths: { input_plugins: string } };
  register_datasource(file: string): void;
  register_fonts(folder: string): void;
}

export class MapnikMissingError extends Error {
  constructor(cause: unknown) {
    super(
      `Mapnik is not installed or has no build for ${process.platform} on ${process.arch}, so no map tiles can be drawn here.`,
      { cause },
    );
    this.name = 'MapnikMissingError';
  }
}

const require = createRequire(import.meta.url);

function requireMapnik(): Mapnik {
  try {
    return require('@mapnik/mapnik') as Mapnik;
  } catch (cause) {
    throw new MapnikMissingError(cause);
  }
}

/** Loaded on demand, because it is an optional dependency. */
export function loadMapnik(): Mapnik {
  const mapnik = requireMapnik();
  mapnik.register_datasource(path.join(mapnik.settings.paths.input_plugins, 'geojson.input'));
  const fonts = path.dirname(require.resolve('@expo-google-fonts/noto-sans/package.json'));
  for (const folder of Object.values(FACES)) mapnik.register_fonts(path.join(fonts, folder));
  return mapnik;
}
