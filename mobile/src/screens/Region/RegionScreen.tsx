import type { ReactNode } from 'react';
import { Cluster } from '../../components/Cluster';
import { EntryGone, EntryPage } from '../../components/entry/EntryPage';
import { GoodToKnow } from '../../components/entry/GoodToKnow';
import { RelatedEntries } from '../../components/entry/RelatedEntries';
import { AddToRouteButton, DirectionsButton, ShowOnMapButton } from '../../components/entry/SiteActions';
import { WhereCard } from '../../components/entry/WhereCard';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function RegionScreen({ route }: ScreenProps<'Region'>): ReactNode {
  const { t } = useTranslation();
  const guide = useGuide();
  const region = guide.regions.find(({ id }) => id === route.params.id);
  if (!region) return <EntryGone />;
  const site = { kind: 'region', id: region.id } as const;
  const isHere = ({ regionId }: { regionId: string | null }): boolean => regionId === region.id;
  const transport = guide.transport.filter((link) =>
    [link.fromRegionId, ...link.viaRegionIds, link.toRegionId].includes(region.id),
  );
  return (
    <EntryPage
      title={t('guide.title.region')}
      eyebrow={[t(`guide.category.${region.category}`)]}
      entry={region}
    >
      <Cluster>
        <AddToRouteButton site={site} />
        <DirectionsButton name={region.names} to={region} roughPin={region.position === 'approximate'} />
        <ShowOnMapButton site={site} />
      </Cluster>
      <Text variant="prose">{region.description}</Text>
      <GoodToKnow notes={region.accessNotes} />
      <WhereCard kind="region" site={region} />
      <RelatedEntries
        title={t('guide.inAndAround', { name: region.names })}
        entries={{ places: guide.places.filter(isHere), trails: guide.trails.filter(isHere) }}
      />
      <RelatedEntries title={t('explore.list.food')} entries={{ food: guide.food.filter(isHere) }} />
      <RelatedEntries title={t('explore.list.transport')} entries={{ transport }} />
    </EntryPage>
  );
}
