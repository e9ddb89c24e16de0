import { GOREME } from '@periyol/shared/rules/geo';
import type { LocalGuide, Localized } from '@periyol/shared/rules/guide/localize';
import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import type { Place, Region } from '@periyol/shared/schemas/place';
import type { Trail, TrailLine } from '@periyol/shared/schemas/trail';
import type { Terminal } from '@periyol/shared/schemas/transport';
import type { Framing } from '../../components/map/framing';
import type { MapFocus } from '../../navigation/screens/map';

export type Selection = Extract<MapFocus, { id: string }>;
export type Site = Localized<Place> | Localized<Region> | Localized<Terminal>;
export type MappedTrail = Localized<Trail> & { line: TrailLine };

/** Göreme with the valleys around it. */
export const HOME: Framing = { points: [{ lat: GOREME.lat, lon: GOREME.lon + 0.006 }], zoom: 12.8 };

export function hasLine(trail: Localized<Trail>): trail is MappedTrail {
  return trail.line !== null;
}

export function findSite(guide: LocalGuide, selection: Selection | null): Site | undefined {
  if (!selection || selection.kind === 'trail') return undefined;
  const sites: Site[] = guide[`${selection.kind}s`];
  return sites.find(({ id }) => id === selection.id);
}

export function findTrail(guide: LocalGuide, selection: Selection | null): MappedTrail | undefined {
  return guide.trails.filter(hasLine).find(({ id }) => selection?.kind === 'trail' && id === selection.id);
}

export function framingOf(guide: LocalGuide, selection: Selection | null): Framing {
  const [site, trail] = [findSite(guide, selection), findTrail(guide, selection)];
  if (trail) return { points: pointsOf(trail.line.segments), zoom: 16 };
  return site ? { points: [site], zoom: selection?.kind === 'place' ? 15 : 14 } : HOME;
}
