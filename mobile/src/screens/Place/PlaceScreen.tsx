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
import { AdmissionCard } from './AdmissionCard';
import { ClosureNotice } from './ClosureNotice';
import { HoursCard } from './HoursCard';

export function PlaceScreen({ route }: ScreenProps<'Place'>): ReactNode {
  const { t } = useTranslation();
  const guide = useGuide();
  const place = guide.places.find(({ id }) => id === route.params.id);
  if (!place) return <EntryGone />;
  const region = guide.regions.find(({ id }) => id === place.regionId);
  const site = { kind: 'place', id: place.id } as const;
  return (
    <EntryPage
      title={t(`guide.title.${place.kind}`)}
      eyebrow={[t(`guide.category.${place.category}`), region?.names]}
      entry={place}
    >
      {place.closure && <ClosureNotice closure={place.closure} />}
      <Cluster>
        <AddToRouteButton site={site} />
        <DirectionsButton
          name={place.names}
          to={place}
          roughPin={place.openGround || place.position === 'approximate'}
        />
        <ShowOnMapButton site={site} />
      </Cluster>
      <Text variant="prose">{place.description}</Text>
      <HoursCard place={place} />
      <AdmissionCard place={place} />
      <GoodToKnow notes={place.accessNotes} />
      <WhereCard kind="place" site={place} />
      <RelatedEntries
        title={t('guide.inside')}
        entries={{ places: guide.places.filter(({ partOf }) => partOf === place.id) }}
      />
      <RelatedEntries
        title={t('guide.nearby')}
        entries={{ places: [{ id: place.partOf }], regions: [{ id: place.regionId }] }}
      />
    </EntryPage>
  );
}
