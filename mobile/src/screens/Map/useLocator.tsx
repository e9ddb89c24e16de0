import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { distanceKm, GOREME, isInGuideArea } from '@periyol/shared/rules/geo';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import type { Framing } from '../../components/map/framing';
import type { LiveMapHandle } from '../../components/map/LiveMap';
import type { MapDot } from '../../components/map/scene';
import { useToast } from '../../components/Toast';
import { useLinks } from '../../hooks/useLinks';
import { usePosition, type Position } from '../../hooks/usePosition';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

export const POSITION_ZOOM = 15;

interface Locator {
  position: Position;
  /** Null with no fix, or with one outside the region. */
  dot: MapDot | null;
  button: ReactNode;
  wasMoved: boolean;
  onDrag: () => void;
}

/** The dot and its button. After a press the map keeps the dot centred, until it is moved by hand. */
export function useLocator(map: RefObject<LiveMapHandle | null>, home: Framing): Locator {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const links = useLinks();
  const position = usePosition();
  const [steering, steer] = useState<'nobody' | 'dot' | 'hand'>('nobody');
  const isTracking = steering === 'dot';
  const [isExplaining, setExplaining] = useState(false);
  const { status, fix } = position;
  const localFix = fix && isInGuideArea(fix) ? fix : null;

  // Only the first move zooms in, so that the zoom buttons work while tracking.
  const isOnDot = useRef(false);
  useEffect(() => {
    if (isTracking && localFix) map.current?.centreOn(localFix, isOnDot.current ? undefined : POSITION_ZOOM);
    isOnDot.current = isTracking && localFix !== null;
  }, [map, isTracking, localFix]);

  const recentre = (): void => {
    if (status === 'unasked') return setExplaining(true);
    if (status === 'off') {
      toast({
        message: t('safety.lost.off'),
        action: { label: t('common.openSettings'), onPress: links.openAppSettings },
      });
      return map.current?.show(home);
    }
    if (fix && !localFix) {
      toast({ message: t('map.position.far', { distance: format.distance(distanceKm(fix, GOREME)) }) });
      return map.current?.show(home);
    }
    if (!fix) toast({ message: t(status === 'searching' ? 'safety.lost.searching' : 'safety.lost.noFix') });
    if (localFix) map.current?.centreOn(localFix, POSITION_ZOOM);
    steer('dot');
  };
  const button = (
    <>
      <IconButton
        kind="floating"
        icon={status === 'off' ? 'crosshairs-off' : isTracking ? 'crosshairs-gps' : 'crosshairs'}
        color={isTracking && localFix ? 'travel' : 'text'}
        label={t('map.recentre')}
        onPress={recentre}
      />
      <ConfirmSheet
        open={isExplaining}
        onClose={() => setExplaining(false)}
        title={t('map.position.fresh')}
        message={t('map.position.why')}
        confirmLabel={t('safety.lost.show')}
        onConfirm={() => {
          position.requestAccess();
          steer('dot');
        }}
      />
    </>
  );
  const onDrag = useCallback(() => steer('hand'), []);
  return {
    position,
    dot: useMemo(() => localFix && { fix: localFix, isStale: status === 'stale' }, [localFix, status]),
    button,
    wasMoved: steering !== 'nobody',
    onDrag,
  };
}
