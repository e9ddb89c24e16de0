import { parseArgs } from 'node:util';
import { buildWithProgress } from '@periyol/tiles/buildWithProgress';
import { exitWithError, loadEnvironment } from '../core/process';
import { readSettings } from '../core/settings';
import { guideTileJob } from '../services/guideTileJob';

const USAGE = 'Usage: npm run map:build -- FILE.osm.pbf [--paths FILE.geojson]... [--out FOLDER]';

async function buildMap(): Promise<void> {
  // Drawing opens no database, so it also runs where none is configured.
  const { mapExtract, tilesDir } = readSettings({ ...loadEnvironment(), DATABASE_URL: 'postgresql://' });
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      paths: { type: 'string', multiple: true, default: [] },
      out: { type: 'string', default: tilesDir },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const [extract = mapExtract, ...surplus] = positionals;
  if (surplus.length > 0) throw new Error(USAGE);
  if (extract === undefined)
    console.log("No extract is named, so the map has only the guide's towns and valley paths.");

  const count = await buildWithProgress(
    await guideTileJob({ extract, pathFiles: values.paths, folder: values.out }),
  );
  console.log(`${count} tiles are in ${values.out}.`);
}

await buildMap().catch(exitWithError);
