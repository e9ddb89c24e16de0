import type { ReactNode } from 'react';
import { View } from 'react-native';
import { daylightMinutesLeft } from '@periyol/shared/rules/map/daylight';
import { lineLengthKm, pointsOf } from '@periyol/shared/rules/map/trailLine';
import { kmToGo, minutesToGo, type TrailProgress } from '@periyol/shared/rules/map/trailProgress';
import { Button } from '../../components/Button';
import { Cluster } from '../../components/Cluster';
import { Fact } from '../../components/Fact';
import { GpxButton, LineAccuracy, LineCoverage } from '../../components/map/AboutLine';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { MapCard } from './MapCard';
import type { MappedTrail } from './selection';

const ARRIVED_KM = 0.025;

interface Props {
  trail: MappedTrail;
  progress: TrailProgress | null;
  now: Date;
  onReverse: () => void;
  onStop: () => void;
}

function Standing({ progress, km }: { progress: TrailProgress; km: number }): ReactNode {
  const { t } = useTranslation();
  if (progress.standing === 'off') return <Tag tone="danger" icon="alert" label={t('map.follow.off')} />;
  if (progress.unsure) return <Tag icon="crosshairs-question" label={t('map.follow.weak')} />;
  const hasArrived = km < ARRIVED_KM;
  return (
    <Tag
      tone="success"
      icon={hasArrived ? 'flag-checkered' : 'check'}
      label={t(hasArrived ? 'map.follow.arrived' : 'map.follow.on')}
    />
  );
}

export function FollowCard({ trail, progress, now, onReverse, onStop }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { line } = trail;
  const walking = progress?.standing === 'approaching' ? null : progress;
  const km = walking ? kmToGo(walking, line) : lineLengthKm(line.segments);
  const minutes = minutesToGo(km, trail);
  const daylight = daylightMinutesLeft(now, pointsOf(line.segments)[0]);
  return (
    <MapCard
      title={trail.names}
      aside={walking && line.accuracy !== 'approximate' && <Standing progress={walking} km={km} />}
      closeLabel={t('map.follow.stop')}
      onClose={onStop}
    >
      <Cluster>
        <Fact
          icon="map-marker-distance"
          label={
            walking
              ? t('map.follow.toGo', { end: walking.towards === 'end' ? 'B' : 'A' })
              : t('map.follow.length')
          }
          value={format.distance(km)}
        />
        {minutes !== null && (
          <Fact icon="walk" label={t('map.follow.time')} value={format.duration(minutes)} />
        )}
        <Fact
          icon="weather-sunset"
          label={t('map.follow.daylight')}
          value={daylight > 0 ? format.duration(daylight) : t('map.follow.dark')}
        />
      </Cluster>
      <Cluster>
        {daylight > 0 && daylight < (minutes ?? 0) && (
          <Tag tone="danger" icon="weather-night" label={t('map.follow.late')} />
        )}
        <LineAccuracy line={line} />
      </Cluster>
      <View>
        <LineCoverage trail={trail} />
        {line.accuracy !== 'approximate' && (
          <Text variant="small" color="secondary">
            {t('map.follow.onlyOpen')}
          </Text>
        )}
      </View>
      <Cluster>
        {walking && <Button icon="swap-vertical" label={t('map.follow.reverse')} onPress={onReverse} />}
        <GpxButton trail={trail} />
      </Cluster>
    </MapCard>
  );
}
