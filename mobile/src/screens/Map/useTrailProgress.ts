import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Fix } from '@periyol/shared/rules/map/positionFix';
import { followLine, turnRound, type TrailProgress } from '@periyol/shared/rules/map/trailProgress';
import type { MapDot } from '../../components/map/scene';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/context';
import type { MappedTrail } from './selection';

/** Reflections off rock walls can throw a fix out and back, which must not buzz each time. */
const QUIET_MS = 60_000;

interface Walk {
  trailId: string;
  fix: Fix;
  progress: TrailProgress;
}

/** Progress along a trail, null without a live position. Leaving the line is felt and spoken. */
export function useTrailProgress(
  trail: MappedTrail | undefined,
  dot: MapDot | null,
): { progress: TrailProgress | null; reverse: () => void } {
  const { t } = useTranslation();
  const { clock } = useServices();
  const feel = useHaptics();
  const [walk, setWalk] = useState<Walk | null>(null);
  const fix = dot && !dot.isStale ? dot.fix : null;

  if (walk && walk.trailId !== trail?.id) setWalk(null);
  else if (trail && fix && fix !== walk?.fix) {
    setWalk({ trailId: trail.id, fix, progress: followLine(walk?.progress ?? null, fix, trail.line) });
  }

  const isOff = walk?.progress.standing === 'off';
  const warnedAt = useRef(-Infinity);
  useEffect(() => {
    if (!isOff || Math.abs(clock.now().getTime() - warnedAt.current) < QUIET_MS) return;
    warnedAt.current = clock.now().getTime();
    feel('warning');
    AccessibilityInfo.announceForAccessibility(t('map.follow.off'));
  }, [isOff, clock, feel, t]);

  return {
    progress: fix && walk ? walk.progress : null,
    reverse: () => setWalk(walk && { ...walk, progress: turnRound(walk.progress) }),
  };
}
