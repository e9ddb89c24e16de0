import { useNavigation } from '@react-navigation/native';
import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { Place, Region } from '@periyol/shared/schemas/place';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { MapPreview } from '../map/MapPreview';
import { Tag } from '../Tag';

export function WhereCard({
  kind,
  site,
}: {
  kind: 'place' | 'region';
  site: Localized<Place | Region>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, lat, lon, position } = site;
  return (
    <Card
      title={t('guide.where')}
      aside={
        position === 'approximate' && (
          <Tag icon="map-marker-question-outline" label={t('guide.approximatePosition')} />
        )
      }
    >
      <MapPreview
        pins={[{ lat, lon }]}
        label={t('guide.mapOf', { name: site.names })}
        onPress={() => navigation.navigate('FullMap', { kind, id })}
      />
      <ListRow
        icon="taxi"
        title={t('planner.takeMeHere')}
        onPress={() => navigation.navigate('TakeMeHere', { placeId: id })}
      />
    </Card>
  );
}
