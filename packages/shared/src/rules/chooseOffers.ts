import type { Offer } from '../schemas/offer';

export interface OfferChoice {
  category: Offer['category'] | null;
  tier: Offer['tier'] | null;
  order: 'cheapest' | 'dearest';
}

/** Sorted by the price as listed: with the party's size unknown, a group's price is not divided. */
export function chooseOffers(offers: Offer[], { category, tier, order }: OfferChoice): Offer[] {
  const direction = order === 'cheapest' ? 1 : -1;
  return offers
    .filter((offer) => (!category || offer.category === category) && (!tier || offer.tier === tier))
    .sort((a, b) => direction * (a.priceTry - b.priceTry));
}
