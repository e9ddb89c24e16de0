import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Cluster } from '../../components/Cluster';
import { DirectionsButton } from '../../components/entry/SiteActions';
import { LiveMap, type LiveMapHandle } from '../../components/map/LiveMap';
import { legsBetween, type MapPin } from '../../components/map/scene';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import type { MapFocus } from '../../navigation/screens/map';
import { MapCard } from './MapCard';
import { HOME } from './selection';
import { StackCard } from './StackCard';
import { StaleBanner } from './StaleBanner';
import { useStyles } from './styles';
import { useDistanceAway } from './useDistanceAway';
import { useLocator } from './useLocator';

/** One day of a route: its stops, numbered and joined in order. */
export function DayRouteMap({ stops }: Pick<Extract<MapFocus, { kind: 'stops' }>, 'stops'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const map = useRef<LiveMapHandle>(null);
  const [picked, pick] = useState<number | MapPin[]>();
  const close = useCallback(() => pick(undefined), []);
  const home = stops.length > 0 ? { points: stops, zoom: 15 } : HOME;
  const { position, dot, button, onDrag } = useLocator(map, home);
  const stop = typeof picked === 'number' ? stops[picked] : undefined;
  const away = useDistanceAway(stop, dot);

  const lines = useMemo(() => legsBetween(stops), [stops]);
  const pins = useMemo(
    () =>
      stops.map(({ name, lat, lon, number }, index): MapPin => {
        const figure = String(number ?? index + 1);
        const look = index === picked ? 'chosen' : 'place';
        return {
          id: String(index),
          label: `${figure}. ${name}`,
          caption: name,
          figure,
          look,
          lat,
          lon,
          onPress: () => pick(index),
        };
      }),
    [stops, picked],
  );

  function card(): ReactNode {
    if (Array.isArray(picked)) return <StackCard pins={picked} onClose={close} />;
    return stop ? (
      <MapCard title={stop.name} caption={away} onClose={close}>
        <Cluster>
          <DirectionsButton name={stop.name} to={stop} />
        </Cluster>
      </MapCard>
    ) : (
      <View style={styles.hint}>{lines.length > 0 && <Notice tone="travel" title={t('map.legs')} />}</View>
    );
  }

  return (
    <LiveMap
      ref={map}
      pins={pins}
      lines={lines}
      dot={dot}
      start={home}
      subject={stop}
      header={<StaleBanner position={position} />}
      footer={card()}
      button={button}
      onDrag={onDrag}
      onPressGround={close}
      onPressStack={pick}
    />
  );
}
