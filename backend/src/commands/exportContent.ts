import { parseArgs } from 'node:util';
import { CONTENT_FOLDER } from '@periyol/content/files';
import { runCommand } from '../core/process';
import { exportContent } from '../services/editing/exportContent';

await runCommand(async ({ db }) => {
  const { values, positionals } = parseArgs({
    options: { edition: { type: 'string' } },
    allowPositionals: true,
  });
  const [folder = CONTENT_FOLDER] = positionals;
  const number = values.edition === undefined ? undefined : Number(values.edition);
  if (Number.isNaN(number)) throw new Error('--edition takes the number of an edition.');
  const edition = await exportContent(db, folder, number);
  console.log(`Wrote edition ${edition.number} to ${folder}`);
});
