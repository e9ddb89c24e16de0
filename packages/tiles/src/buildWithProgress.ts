import { Presets, SingleBar } from 'cli-progress';
import { buildTiles, type TileJob } from './buildTiles';

/** `buildTiles` for a terminal. */
export async function buildWithProgress(job: TileJob): Promise<number> {
  const bar = new SingleBar(
    { format: 'Drawing the map {bar} {value}/{total} tiles', noTTYOutput: true, notTTYSchedule: 10_000 },
    Presets.shades_classic,
  );
  if (job.extract !== undefined) console.log(`Reading ${job.extract}`);
  try {
    return await buildTiles({
      ...job,
      onProgress: (done, total) => (bar.isActive ? bar.update(done) : bar.start(total, done)),
    });
  } finally {
    bar.stop();
  }
}
