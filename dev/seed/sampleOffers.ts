import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { TourCategory } from '@periyol/shared/schemas/advice';
import type { Text } from '@periyol/shared/schemas/basics';
import { offerTierSchema, type Offer, type OfferTier } from '@periyol/shared/schemas/offer';

const ITEMS = {
  pickup: { en: 'Hotel pickup', tr: 'Otelden alış' },
  breakfast: { en: 'Light breakfast', tr: 'Hafif kahvaltı' },
  certificate: { en: 'Flight certificate', tr: 'Uçuş sertifikası' },
  photos: { en: 'Photos', tr: 'Fotoğraflar' },
  helmet: { en: 'Helmet', tr: 'Kask' },
  guide: { en: 'Guide', tr: 'Rehber' },
  drinks: { en: 'Soft drinks', tr: 'Alkolsüz içecekler' },
  meal: { en: 'A meal', tr: 'Yemek' },
  scrub: { en: 'Scrub and foam', tr: 'Kese ve köpük' },
  massage: { en: 'Oil massage', tr: 'Yağ masajı' },
  luggage: { en: 'Luggage', tr: 'Bagaj' },
  greeting: { en: 'Met at arrivals', tr: 'Karşılama' },
  tickets: { en: 'Entrance tickets', tr: 'Giriş biletleri' },
} satisfies Record<string, Text>;

const TERMS: Record<OfferTier, Pick<Offer, 'operator' | 'per' | 'cancellation'>> = {
  budget: {
    operator: 'Sample Tours (fictional)',
    per: 'person',
    cancellation: { en: 'Free until 72 hours before.', tr: '72 saat öncesine kadar ücretsiz.' },
  },
  comfort: {
    operator: 'Example Travel (fictional)',
    per: 'person',
    cancellation: { en: 'Free until 24 hours before.', tr: '24 saat öncesine kadar ücretsiz.' },
  },
  private: {
    operator: 'Imaginary Journeys (fictional)',
    per: 'group',
    cancellation: { en: 'Free until 7 days before.', tr: '7 gün öncesine kadar ücretsiz.' },
  },
};

type Sample = [english: string, turkish: string, priceTry: number, minutes: number];

/** A budget offer includes the first two items, and each higher tier one more. */
const SAMPLES: Record<TourCategory, Record<OfferTier, Sample> & { items: (keyof typeof ITEMS)[] }> = {
  balloon: {
    budget: ['Sunrise flight, large basket', 'Gün doğumu uçuşu, büyük sepet', 8500, 60],
    comfort: ['Sunrise flight, small basket', 'Gün doğumu uçuşu, küçük sepet', 13_500, 75],
    private: ['Private flight for two', 'İki kişilik özel uçuş', 120_000, 90],
    items: ['pickup', 'certificate', 'breakfast', 'photos'],
  },
  atv: {
    budget: ['One-hour ATV ride', 'Bir saatlik ATV turu', 1200, 60],
    comfort: ['Sunset ATV ride', 'Gün batımı ATV turu', 1900, 120],
    private: ['Private ATV ride', 'Özel ATV turu', 7500, 150],
    items: ['helmet', 'guide', 'pickup', 'photos'],
  },
  jeep: {
    budget: ['Shared jeep safari', 'Paylaşımlı cip safari', 1750, 120],
    comfort: ['Sunrise jeep safari', 'Gün doğumu cip safarisi', 2600, 150],
    private: ['Private jeep for four', 'Dört kişilik özel cip', 9000, 180],
    items: ['pickup', 'guide', 'drinks', 'photos'],
  },
  horse: {
    budget: ['One-hour valley ride', 'Bir saatlik atlı vadi turu', 1400, 60],
    comfort: ['Sunset ride', 'Gün batımında at turu', 2400, 120],
    private: ['Private half-day ride', 'Yarım günlük özel at turu', 11_000, 240],
    items: ['helmet', 'guide', 'pickup', 'meal'],
  },
  show: {
    budget: ['Folk night', 'Türk gecesi', 1800, 150],
    comfort: ['Folk night with dinner', 'Yemekli Türk gecesi', 2900, 180],
    private: ['Folk night, own table', 'Özel masada Türk gecesi', 14_000, 180],
    items: ['tickets', 'drinks', 'meal', 'pickup'],
  },
  bath: {
    budget: ['Classic Turkish bath', 'Klasik hamam', 1500, 60],
    comfort: ['Turkish bath with massage', 'Masajlı hamam', 2750, 90],
    private: ['Private bath for two', 'İki kişilik özel hamam', 9500, 120],
    items: ['scrub', 'drinks', 'massage', 'pickup'],
  },
  transfer: {
    budget: ['Shared airport shuttle', 'Paylaşımlı havalimanı servisi', 650, 90],
    comfort: ['Small-group airport shuttle', 'Küçük grup havalimanı servisi', 1100, 75],
    private: ['Private airport van', 'Özel havalimanı aracı', 5000, 60],
    items: ['pickup', 'luggage', 'greeting', 'drinks'],
  },
  other: {
    budget: ['Pottery class', 'Çömlek atölyesi', 900, 60],
    comfort: ['Full-day tour, small group', 'Küçük grupla tam gün tur', 3400, 480],
    private: ['Private guide for a day', 'Bir günlük özel rehber', 12_500, 480],
    items: ['guide', 'drinks', 'pickup', 'tickets'],
  },
};

/** One invented offer for each category and tier. Their links lead to example.com. */
export function sampleOffers(today: PlainDate): Offer[] {
  return (Object.keys(SAMPLES) as TourCategory[]).flatMap((category, categoryIndex) =>
    Object.values(offerTierSchema.def.entries).map((tier, tierIndex) => {
      const [en, tr, priceTry, durationMinutes] = SAMPLES[category][tier];
      return {
        id: `sample-${category}-${tier}`,
        title: { en, tr },
        category,
        tier,
        durationMinutes,
        priceTry,
        includes: SAMPLES[category].items.slice(0, tierIndex + 2).map((item) => ITEMS[item]),
        ...TERMS[tier],
        bookingUrl: `https://example.com/${category}/${tier}`,
        updatedAt: addDays(today, -(categoryIndex * 4 + tierIndex * 2)),
      };
    }),
  );
}
