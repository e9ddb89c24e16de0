import { findPart, PACK_FORMAT } from '@periyol/shared/rules/guide/packLayout';
import type { Guide } from '@periyol/shared/schemas/guide';
import type { Context } from '../core/context';
import { withLock, type Database } from '../core/database';
import { ServiceError } from '../core/errors';
import { editions } from '../models/editions';
import { currentEdition, editionGuide, PUBLISHING_LOCK, type Edition } from './editions';
import { publishableGuideSchema } from './illustrations';
import { storeGuideParts, storeTilesPart } from './pack/parts';

type Publisher = Pick<Context, 'db' | 'clock' | 'settings'>;

function validateGuide(candidate: unknown): Guide {
  const result = publishableGuideSchema.safeParse(candidate);
  if (result.success) return result.data;
  const details = result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new ServiceError('invalid_content', 'The guide has faults, so nothing was published.', { details });
}

async function addEdition(db: Database, edition: Edition, guide: Guide): Promise<Edition> {
  await db.insert(editions).values({ ...edition, guide });
  return edition;
}

/**
 * Validates the whole guide and makes it the current edition, together with its pack. The edition keeps
 * the map tiles of the one before, so any backend copy can publish; only the first tiles come from disk.
 */
export async function publishEdition(
  { db, clock, settings }: Publisher,
  draft: { guide: unknown; publishedBy: string; note: string },
): Promise<Edition> {
  const guide = validateGuide(draft.guide);
  return withLock(db, PUBLISHING_LOCK, async (tx) => {
    const previous = await currentEdition(tx);
    const parts = await storeGuideParts(tx, guide);
    const tiles =
      findPart(previous?.packParts ?? [], 'tiles') ?? (await storeTilesPart(tx, settings.tilesDir));
    const edition = {
      number: (previous?.number ?? 0) + 1,
      publishedAt: clock.now(),
      publishedBy: draft.publishedBy,
      note: draft.note,
      packFormat: PACK_FORMAT,
      packParts: tiles ? [...parts, tiles] : parts,
    };
    return addEdition(tx, edition, guide);
  });
}

/** Publishes the current guide again with the tiles on disk. Gives undefined if it has them already. */
export function publishTiles({ db, clock, settings }: Publisher): Promise<Edition | undefined> {
  return withLock(db, PUBLISHING_LOCK, async (tx) => {
    const previous = await currentEdition(tx);
    const guide = previous && (await editionGuide(tx, previous.number));
    if (!previous || !guide) throw new ServiceError('no_data', 'Publish the guide before its map tiles.');
    const tiles = await storeTilesPart(tx, settings.tilesDir);
    if (!tiles) throw new ServiceError('no_data', `There are no map tiles in ${settings.tilesDir}.`);
    if (tiles.hash === findPart(previous.packParts, 'tiles')?.hash) return undefined;

    const edition = {
      ...previous,
      number: previous.number + 1,
      publishedAt: clock.now(),
      publishedBy: 'Command line',
      note: 'New map tiles',
      packParts: [...previous.packParts.filter(({ name }) => name !== tiles.name), tiles],
    };
    return addEdition(tx, edition, guide);
  });
}
