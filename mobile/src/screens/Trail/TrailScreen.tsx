import type { ReactNode } from 'react';
import { AdviceCard } from '../../components/AdviceCard';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { EntryGone, EntryPage } from '../../components/entry/EntryPage';
import { actionStyles, AddToRouteButton, DirectionsButton } from '../../components/entry/SiteActions';
import { Fact } from '../../components/Fact';
import { GpxButton, LineAccuracy, LineCoverage } from '../../components/map/AboutLine';
import { MapPreview } from '../../components/map/MapPreview';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function TrailScreen({ route, navigation }: ScreenProps<'Trail'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const guide = useGuide();
  const trail = guide.trails.find(({ id }) => id === route.params.id);
  if (!trail) return <EntryGone />;
  const { line, start, end, hazards } = trail;
  const region = guide.regions.find(({ id }) => id === trail.regionId);
  const site = { kind: 'trail', id: trail.id } as const;
  const openMap = (): void => navigation.navigate('FullMap', site);
  return (
    <EntryPage
      title={t('guide.category.trail')}
      eyebrow={[t('guide.category.trail'), region?.names]}
      entry={trail}
    >
      <Cluster>
        {line && (
          <Button
            kind="primary"
            icon="navigation-variant"
            label={t('guide.trail.startOnMap')}
            onPress={openMap}
            style={actionStyles.action}
          />
        )}
        <AddToRouteButton site={site} primary={!line} />
      </Cluster>
      <Card>
        <Cluster>
          <Fact
            icon="map-marker-distance"
            label={t('guide.trail.distance')}
            value={format.distance(trail.distanceKm)}
          />
          <Fact icon="walk" label={t('guide.trail.time')} value={format.durationRange(trail.minutes)} />
          <Fact
            icon="terrain"
            label={t('guide.trail.difficulty')}
            value={t(`guide.trail.${trail.difficulty}`)}
          />
        </Cluster>
      </Card>
      <Text variant="prose">{trail.description}</Text>
      {hazards.length > 0 && (
        <Card title={t('guide.trail.hazards')}>
          <Bullets items={hazards} icon="alert-outline" color="warning" />
        </Card>
      )}
      <Card>
        <Fact icon="map-marker-outline" label={t('guide.trail.start')} value={start.name} />
        <Fact icon="flag-checkered" label={t('guide.trail.end')} value={end.name} />
        {start.near && <DirectionsButton name={start.name} to={start.near} roughPin />}
        {line ? (
          <>
            <MapPreview
              trail={line.segments}
              label={t('guide.mapOf', { name: trail.names })}
              onPress={openMap}
            />
            <LineAccuracy line={line} />
            <LineCoverage trail={{ ...trail, line }} />
            <Text variant="small" color="secondary">
              {line.credit}
            </Text>
            <GpxButton trail={{ ...trail, line }} />
          </>
        ) : (
          <Notice
            icon="map-marker-question-outline"
            title={t('guide.trail.noLine')}
            detail={t('guide.trail.noLineDetail')}
          />
        )}
      </Card>
      <AdviceCard topic="hiking" />
    </EntryPage>
  );
}
