import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import type { Point } from '@periyol/shared/rules/geo';
import { metresPerPoint } from '@periyol/shared/rules/map/mercator';
import { nearestTrail } from '@periyol/shared/rules/map/trailLine';
import { LiveMap, type LiveMapHandle } from '../../components/map/LiveMap';
import type { MapPin } from '../../components/map/scene';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { MapFocus } from '../../navigation/screens/map';
import { mapStore } from '../../stores/map';
import { useStored } from '../../stores/useStored';
import { FollowBanner } from './FollowBanner';
import { FollowCard } from './FollowCard';
import { guideScene } from './guideScene';
import { LayerChips } from './LayerChips';
import { MapHint } from './MapHint';
import { findSite, findTrail, framingOf, type Selection } from './selection';
import { SiteCard } from './SiteCard';
import { StackCard } from './StackCard';
import { StaleBanner } from './StaleBanner';
import { TrailCard } from './TrailCard';
import { POSITION_ZOOM, useLocator } from './useLocator';
import { useTrailProgress } from './useTrailProgress';

const LINE_REACH_POINTS = 18;

/** The guide's places and trails on the map, with a card for the chosen one, and trail following. */
export function GuideMap({ focus }: { focus?: Exclude<MapFocus, { kind: 'stops' }> }): ReactNode {
  const { t } = useTranslation();
  const guide = useGuide();
  const { layers } = useStored(mapStore);
  const map = useRef<LiveMapHandle>(null);
  const opened = focus && 'id' in focus ? focus : null;
  const [followed, setFollowed] = useState(opened?.kind === 'trail' ? opened : null);
  const [picked, pick] = useState<Selection | MapPin[] | null>(followed ? null : opened);
  const selected = Array.isArray(picked) ? null : picked;
  const [site, trail, followedTrail] = [
    findSite(guide, selected),
    findTrail(guide, selected),
    findTrail(guide, followed),
  ];

  const home = framingOf(guide, followed ?? opened);
  const { position, dot, button, wasMoved, onDrag } = useLocator(map, home);
  const { progress, reverse } = useTrailProgress(followedTrail, dot);
  const scene = useMemo(
    () =>
      guideScene(guide, {
        layers,
        selected,
        followed,
        trailLabel: (name) => t('map.trailPin', { name }),
        onSelect: pick,
      }),
    [guide, layers, selected, followed, t],
  );

  const pickLineAt = useCallback(
    (point: Point, zoom: number) => {
      const nearest = nearestTrail(point, layers.includes('trails') ? guide.trails : []);
      const isHit = nearest && nearest.awayMetres < LINE_REACH_POINTS * metresPerPoint({ ...point, zoom });
      pick(isHit && nearest.trail.id !== followed?.id ? { kind: 'trail', id: nearest.trail.id } : null);
    },
    [guide, layers, followed],
  );
  const close = (): void => pick(null);
  const follow = (): void => {
    setFollowed(selected);
    close();
    map.current?.show(framingOf(guide, selected));
  };

  function card(): ReactNode {
    if (Array.isArray(picked)) return <StackCard pins={picked} onClose={close} />;
    if (site) return <SiteCard site={site} dot={dot} onClose={close} />;
    if (trail) return <TrailCard trail={trail} onFollow={follow} onClose={close} />;
    if (!followedTrail) return !wasMoved && <MapHint position={position} />;
    return (
      <FollowCard
        trail={followedTrail}
        progress={progress}
        now={position.now}
        onReverse={reverse}
        onStop={() => setFollowed(null)}
      />
    );
  }
  const header =
    followedTrail && progress?.standing !== 'on' ? (
      <FollowBanner progress={progress} position={position} />
    ) : (
      <>
        <LayerChips />
        <StaleBanner position={position} />
      </>
    );

  return (
    <LiveMap
      {...scene}
      ref={map}
      dot={dot}
      start={focus?.kind === 'position' && dot ? { points: [dot.fix], zoom: POSITION_ZOOM } : home}
      subject={site}
      header={header}
      footer={card()}
      button={button}
      onDrag={onDrag}
      onPressGround={pickLineAt}
      onPressStack={pick}
    />
  );
}
