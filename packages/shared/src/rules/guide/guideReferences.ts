import type { CollectionName, Guide } from '../../schemas/guide';

interface Fault {
  path: [CollectionName, number, string];
  message: string;
}

/** Repeated ids, references to entries that do not exist, and plans whose stops do not fit their days. */
export function findBrokenReferences(guide: Guide): Fault[] {
  const faults: Fault[] = [];
  const idsOf = (entries: { id: string }[]): Set<string> => new Set(entries.map(({ id }) => id));
  const known = {
    region: idsOf(guide.regions),
    place: idsOf(guide.places),
    'place or region': idsOf([...guide.places, ...guide.regions]),
  };
  const expect = (path: Fault['path'], target: keyof typeof known, ids: (string | null)[]): void => {
    for (const id of ids) {
      if (id !== null && !known[target].has(id))
        faults.push({ path, message: `There is no ${target} "${id}".` });
    }
  };

  for (const name of Object.keys(guide) as CollectionName[]) {
    // A route's stop names a place or a region by id alone, so those two share their ids.
    const taken = new Set(name === 'places' ? known.region : []);
    guide[name].forEach((entry, index) => {
      if (taken.has(entry.id))
        faults.push({ path: [name, index, 'id'], message: `The id "${entry.id}" is used twice.` });
      taken.add(entry.id);
      if ('regionId' in entry) expect([name, index, 'regionId'], 'region', [entry.regionId]);
    });
  }
  guide.places.forEach((place, index) => {
    expect(['places', index, 'partOf'], 'place', [place.partOf]);
    expect(['places', index, 'sharesTicketWith'], 'place', [place.sharesTicketWith]);
  });
  guide.transport.forEach((link, index) => {
    expect(['transport', index, 'fromRegionId'], 'region', [link.fromRegionId]);
    expect(['transport', index, 'toRegionId'], 'region', [link.toRegionId]);
    expect(['transport', index, 'viaRegionIds'], 'region', link.viaRegionIds);
    expect(['transport', index, 'viaPlaceIds'], 'place', link.viaPlaceIds);
  });
  guide.plans.forEach(({ stops, days }, index) => {
    const path: Fault['path'] = ['plans', index, 'stops'];
    expect(
      path,
      'place or region',
      stops.map(({ placeId }) => placeId),
    );
    const usedDays = new Set(stops.map(({ day }) => day));
    if (usedDays.size !== days || Math.max(...usedDays) !== days) {
      faults.push({
        path,
        message: `Each of the plan's ${days} days needs a stop, and no stop may come later.`,
      });
    }
  });
  return faults;
}
