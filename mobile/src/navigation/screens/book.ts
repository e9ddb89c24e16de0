import type { Offer } from '@periyol/shared/schemas/offer';
import { lazyPart } from '../../loading/lazyPart';

export type BookParams = { CompareOffers: { offers: Offer[] }; Privacy: undefined };

export const bookScreens = {
  CompareOffers: lazyPart(
    async () => (await import('../../screens/CompareOffers/CompareOffersScreen')).CompareOffersScreen,
  ),
  Privacy: lazyPart(async () => (await import('../../screens/Privacy/PrivacyScreen')).PrivacyScreen),
};
