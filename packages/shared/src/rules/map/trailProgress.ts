import type { Range } from '../../schemas/basics';
import type { TrailLine } from '../../schemas/trail';
import type { Fix } from './positionFix';
import { closestMatch, lineLengthKm, matchStretches, type LineMatch } from './trailLine';

/** Leaving takes more than returning, so that a walker near the limit is not warned again and again. */
const LEAVE_METRES = 40;
const RETURN_METRES = 25;
const WEAK_FIX_METRES = 50;
const TURN_ROUND_METRES = 75;
/** At a hairpin, the arm that she was already on wins unless the other is this much closer. */
const LOYALTY_METRES = 20;
const LENGTH_TOLERANCE = 0.2;

export interface TrailProgress extends LineMatch {
  /** A walker who has not reached the line yet has not left it either. */
  standing: 'approaching' | 'on' | 'off';
  /** The fix is too vague to tell whether she is on the line. */
  unsure: boolean;
  towards: 'start' | 'end';
  /** The furthest she has come in her present direction, measured from the line's start. */
  furthestMetres: number;
}

function likeliestMatch(matches: LineMatch[], lastAlongMetres: number): LineMatch {
  const cost = ({ awayMetres, alongMetres }: LineMatch): number =>
    awayMetres + Math.min(Math.abs(alongMetres - lastAlongMetres) / 10, LOYALTY_METRES);
  return matches.reduce((best, match) => (cost(match) < cost(best) ? match : best));
}

export function turnRound(progress: TrailProgress): TrailProgress {
  return {
    ...progress,
    towards: progress.towards === 'end' ? 'start' : 'end',
    furthestMetres: progress.alongMetres,
  };
}

function walkOn(progress: TrailProgress, alongMetres: number): TrailProgress {
  const gained = (alongMetres - progress.furthestMetres) * (progress.towards === 'end' ? 1 : -1);
  if (gained >= 0) return { ...progress, alongMetres, furthestMetres: alongMetres };
  return gained < -TURN_ROUND_METRES ? turnRound({ ...progress, alongMetres }) : { ...progress, alongMetres };
}

/** A walker's progress after one more fix. */
export function followLine(
  previous: TrailProgress | null,
  fix: Omit<Fix, 'at'>,
  { segments, accuracy }: TrailLine,
): TrailProgress {
  const matches = matchStretches(fix, segments);
  const closest = closestMatch(matches);
  const { awayMetres, alongMetres } = closest;
  const doubtMetres = fix.accuracyM ?? WEAK_FIX_METRES;
  const clearlyAway = awayMetres - doubtMetres > LEAVE_METRES;
  const unsure = !clearlyAway && doubtMetres > WEAK_FIX_METRES;

  if (!previous || previous.standing === 'approaching') {
    const atFarEnd = alongMetres > lineLengthKm(segments) * 1000 * 0.9;
    const standing = clearlyAway || unsure ? 'approaching' : 'on';
    return { ...closest, standing, unsure, towards: atFarEnd ? 'start' : 'end', furthestMetres: alongMetres };
  }
  const progress = { ...previous, awayMetres, unsure };
  if (unsure) return progress;
  const isOff = previous.standing === 'off' ? awayMetres > RETURN_METRES : clearlyAway;
  if (isOff && accuracy !== 'approximate') return { ...progress, standing: 'off' };
  return walkOn({ ...progress, standing: 'on' }, likeliestMatch(matches, previous.alongMetres).alongMetres);
}

export function kmToGo({ alongMetres, towards }: TrailProgress, { segments }: TrailLine): number {
  return towards === 'start' ? alongMetres / 1000 : Math.max(0, lineLengthKm(segments) - alongMetres / 1000);
}

interface MappedTrail {
  distanceKm: number;
  minutes: Range;
  line: TrailLine;
}

/** How the line's length compares with the distance that the trail's sources state. */
export function lineFit({ distanceKm, line }: MappedTrail): 'whole' | 'shorter' | 'longer' {
  const excess = lineLengthKm(line.segments) / distanceKm - 1;
  if (Math.abs(excess) <= LENGTH_TOLERANCE) return 'whole';
  return excess < 0 ? 'shorter' : 'longer';
}

/** Rounded up to five minutes. Null where the stated time is for another walk than the line shows. */
export function minutesToGo(km: number, trail: MappedTrail): number | null {
  if (lineFit(trail) !== 'whole') return null;
  const whole = (trail.minutes.low + trail.minutes.high) / 2;
  return Math.ceil((whole * (km / lineLengthKm(trail.line.segments))) / 5) * 5;
}
