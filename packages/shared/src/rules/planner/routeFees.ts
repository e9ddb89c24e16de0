import type { Fee, MuseumPass, Place } from '../../schemas/place';
import type { Route } from '../../schemas/route';
import type { LocalGuide, Localized } from '../guide/localize';

export interface Ticket {
  dayIndex: number;
  place: Localized<Place>;
}

export interface PassVerdict {
  pass: Localized<MuseumPass>;
  price: Localized<Fee>;
  /** Known fees that the pass would replace, over its best run of days. */
  covered: number;
  firstDayIndex: number;
  /** Below zero when the pass costs more than those tickets. */
  saving: number;
  /** Some of those places are covered by a source's word only, not by an official list. */
  restsOnReports: boolean;
  /** The route has places that the pass may cover and whose fee is not known. */
  mayBeWorthMore: boolean;
  isVerified: boolean;
}

export interface RouteFees {
  tickets: Ticket[];
  /** For one adult, in each currency that fees are set in. */
  totals: { currency: Fee['currency']; amount: number }[];
  unknownCount: number;
  isVerified: boolean;
  passVerdict: PassVerdict | null;
}

function sumOfFees(places: Localized<Place>[], currency: Fee['currency']): number {
  return places.reduce((sum, { fee }) => sum + (fee?.currency === currency ? fee.amount : 0), 0);
}

/** One ticket a day for each gate. Places that share a ticket count once, and open ground not at all. */
function ticketsFor(route: Route, places: Localized<Place>[]): Ticket[] {
  const byId = new Map(places.map((place) => [place.id, place]));
  return route.days.flatMap(({ stops }, dayIndex) => {
    const gates = new Map<string, Localized<Place>>();
    for (const stop of stops) {
      const place = stop.kind === 'place' ? byId.get(stop.placeId) : undefined;
      const gate = byId.get(place?.sharesTicketWith ?? '') ?? place;
      if (gate && place && !gates.has(place.id) && (gate.fee || !gate.openGround)) gates.set(gate.id, gate);
    }
    return [...gates.values()].map((place) => ({ dayIndex, place }));
  });
}

function judgePass(pass: Localized<MuseumPass>, tickets: Ticket[]): PassVerdict | null {
  const { price, validityDays } = pass;
  if (!price) return null;
  const countable = tickets.filter(
    ({ place: { fee, museumPass, passReported } }) =>
      fee?.currency === price.currency &&
      (museumPass === 'yes' || (museumPass === 'unknown' && passReported)),
  );
  const mayBeWorthMore = tickets.some(({ place }) => !place.fee && place.museumPass !== 'no');
  const verdicts = countable.map(({ dayIndex: firstDayIndex }): PassVerdict => {
    const inTime = countable.filter(
      ({ dayIndex }) => dayIndex >= firstDayIndex && dayIndex < firstDayIndex + validityDays,
    );
    // A second visit is not counted as covered.
    const places = [...new Set(inTime.map(({ place }) => place))];
    const covered = sumOfFees(places, price.currency);
    const restsOnReports = places.some(({ museumPass }) => museumPass !== 'yes');
    const isVerified =
      !restsOnReports && [price, ...places.map(({ fee }) => fee)].every((fee) => fee?.status === 'verified');
    return {
      pass,
      price,
      covered,
      firstDayIndex,
      saving: covered - price.amount,
      restsOnReports,
      mayBeWorthMore,
      isVerified,
    };
  });
  return verdicts.sort((a, b) => b.saving - a.saving)[0] ?? null;
}

/** A place's `museumPass` speaks of the regional pass, which is the guide's first. */
export function routeFees(
  route: Route,
  { places, passes: [pass] }: Pick<LocalGuide, 'places' | 'passes'>,
): RouteFees {
  const tickets = ticketsFor(route, places);
  const gates = tickets.map(({ place }) => place);
  const currencies = new Set(gates.flatMap(({ fee }) => (fee && fee.amount > 0 ? [fee.currency] : [])));
  return {
    tickets,
    totals: [...currencies].map((currency) => ({ currency, amount: sumOfFees(gates, currency) })),
    unknownCount: gates.filter(({ fee }) => !fee).length,
    isVerified: gates.every(({ fee }) => fee?.status !== 'unverified'),
    passVerdict: pass ? judgePass(pass, tickets) : null,
  };
}
