import { distanceKm } from '@periyol/shared/rules/geo';
import { localizeGuide } from '@periyol/shared/rules/guide/localize';
import { describe, expect, it } from 'vitest';
import { readGuide } from '../src/readGuide';

const guide = await readGuide();
const sites = [...guide.regions, ...guide.places];
const ids = (entries: { id: string }[]) => entries.map(({ id }) => id);

describe('the first edition', () => {
  it('has 23 regions, 64 places and the regional museum pass', () => {
    expect(guide.regions).toHaveLength(23);
    expect(guide.places).toHaveLength(64);
    expect(ids(guide.passes)).toEqual(['museum-pass-cappadocia']);
  });

  it.each([
    ['sight', 36],
    ['museum', 8],
    ['underground', 6],
    ['viewpoint', 6],
    ['sunset', 5],
    ['atv', 3],
  ])('has its %s places: %i', (kind, count) => {
    expect(guide.places.filter((place) => place.kind === kind)).toHaveLength(count);
  });

  it('has the trails with a known distance, each with its hazards', () => {
    expect(guide.trails).toHaveLength(9);
    expect(ids(guide.trails.filter(({ hazards }) => hazards.length === 0))).toEqual([]);
  });

  it('has at least 25 dishes', () => {
    expect(guide.food.length).toBeGreaterThanOrEqual(25);
  });

  it('has transport links, both airports and help phrases', () => {
    expect(guide.transport).not.toHaveLength(0);
    expect(guide.terminals.filter(({ category }) => category === 'airport')).toHaveLength(2);
    expect(guide.phrases.filter(({ category }) => category === 'help')).not.toHaveLength(0);
  });

  it('has plans of one, two and three days, led by the classic first day', () => {
    expect(guide.plans.map(({ id, days }) => [id, days])).toEqual([
      ['classic-first-day', 1],
      ['two-days', 2],
      ['three-days', 3],
      ['without-a-car', 2],
    ]);
  });

  it('has every text in Turkish', () => {
    const entries = Object.values(localizeGuide(guide, 'tr')).flat();
    expect(ids(entries.filter(({ partlyEnglish }) => partlyEnglish))).toEqual([]);
  });

  it('calls nothing verified, since it was checked only from a desk', () => {
    const statuses = [
      ...guide.places.flatMap(({ hours, fee }) => [hours.status, fee?.status]),
      ...guide.passes.map(({ price }) => price?.status),
      ...guide.transport.map(({ timetableStatus }) => timetableStatus),
    ];
    expect(statuses).toContain('unverified');
    expect(statuses).not.toContain('verified');
  });

  it('promises no pass cover, and explains each report of it', () => {
    expect(ids(guide.places.filter(({ museumPass }) => museumPass === 'yes'))).toEqual([]);
    const reported = guide.places.filter(({ passReported }) => passReported);
    expect(reported).toHaveLength(5);
    expect(ids(reported.filter(({ passNote }) => !passNote))).toEqual([]);
  });

  it('tells the visitor about every position that is not well sourced', () => {
    const unsure = sites.filter(({ position }) => position !== 'sourced');
    expect(unsure).not.toHaveLength(0);
    for (const { id, doubts } of unsure) {
      expect(doubts.map(({ en }) => en).join(' '), id).toMatch(/\b(pin|position)\b/);
    }
  });

  it('puts each place within 12 km of its region', () => {
    for (const region of guide.regions) {
      for (const place of guide.places.filter(({ regionId }) => regionId === region.id)) {
        expect(distanceKm(region, place), place.id).toBeLessThan(12);
      }
    }
  });
});
