import { runCommand } from '../core/process';
import { importContent } from '../services/editing/importContent';

await runCommand(async (context) => {
  const { edition, kept } = await importContent(context, process.argv[2]);
  for (const field of kept) console.log(`Kept the editors' version of ${field}`);
  console.log(edition ? `Published edition ${edition.number}.` : 'The files hold nothing new to publish.');
});
