import type { Offer } from '@periyol/shared/schemas/offer';
import { laterPart } from '../../loading/laterPart';

export type BookParams = { CompareOffers: { offers: Offer[] }; Privacy: undefined };

export const bookScreens = {
  CompareOffers: laterPart('CompareOffersScreen'),
  Privacy: laterPart('PrivacyScreen'),
};
