import { isDeepStrictEqual } from 'node:util';
import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { mapTexts } from '@periyol/shared/rules/guide/localize';
import { textsOf } from '@periyol/shared/rules/editing/outdatedTranslations';
import type { OfferPreview } from '@periyol/shared/schemas/editing';
import type { Offer } from '@periyol/shared/schemas/offer';
import { ServiceError } from '../../core/errors';
import { readOfferSheet } from '../uploads/readOfferSheet';
import { editAlone, type EditingContext } from './draftRows';
import { fingerprintOf } from './fingerprint';
import { listOffers, saveOffers } from './offers';

/** Only unchanged English keeps its translations: an offer is live at once, and old terms would mislead. */
function withTranslations(offer: Offer, saved: Offer): Offer {
  const known = textsOf(saved);
  return mapTexts(offer, (text) => known.find(({ en }) => en === text.en) ?? text) as Offer;
}

export async function previewOffers({ db, clock }: EditingContext, file: Uint8Array): Promise<OfferPreview> {
  const { rows: read, errors, remarks } = readOfferSheet(file, istanbulDate(clock.now()));
  const live = new Map((await listOffers(db)).map((offer) => [offer.id, offer]));

  const rows = read.flatMap(({ row, offer: given }): OfferPreview['rows'] => {
    const saved = live.get(given.id);
    if (!saved) return [{ row, offer: given, effect: 'new' }];
    if (foldForSearch(saved.operator) !== foldForSearch(given.operator)) {
      errors.push({
        row,
        column: 'Id',
        message: `"${given.id}" is an offer of ${saved.operator}. Use another id.`,
      });
      return [];
    }
    const offer = withTranslations(given, saved);
    return [{ row, offer, effect: isDeepStrictEqual(offer, saved) ? 'same' : 'changed' }];
  });
  errors.sort((one, other) => one.row - other.row);
  return {
    fingerprint: fingerprintOf(rows.map(({ offer }) => [offer, live.get(offer.id)])),
    rows,
    errors,
    remarks,
  };
}

export function importOffers(
  context: EditingContext,
  { file, fingerprint }: { file: Uint8Array; fingerprint: string },
  editedBy: string,
): Promise<void> {
  return editAlone(context, async (alone) => {
    const preview = await previewOffers(alone, file);
    if (preview.errors.length > 0)
      throw new ServiceError('invalid_content', 'Some rows have faults, so nothing was imported.');
    if (preview.fingerprint !== fingerprint) {
      throw new ServiceError(
        'conflict',
        'Someone changed one of these offers just now. Choose the file again.',
      );
    }
    const changed = preview.rows.filter(({ effect }) => effect !== 'same').map(({ offer }) => offer);
    await saveOffers(alone, changed, editedBy);
  });
}
