import { runCommand } from '../core/process';
import { publishTiles } from '../services/publishEdition';

await runCommand(async (context) => {
  const edition = await publishTiles(context);
  console.log(
    edition
      ? `Published edition ${edition.number} with the new map.`
      : 'The current edition has this map already.',
  );
});
