import { transportLinkName } from '@periyol/shared/rules/guide/guideListing';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Citation } from '../../components/entry/Citation';
import { EntryGone, EntryPage } from '../../components/entry/EntryPage';
import { RelatedEntries } from '../../components/entry/RelatedEntries';
import { Fact } from '../../components/Fact';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function TransportLinkScreen({ route, navigation }: ScreenProps<'TransportLink'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const guide = useGuide();
  const link = guide.transport.find(({ id }) => id === route.params.id);
  if (!link) return <EntryGone />;
  const { frequency, duration } = link;
  const towns = [link.fromRegionId, ...link.viaRegionIds, link.toRegionId].flatMap((stop) =>
    guide.regions.filter(({ id }) => id === stop),
  );
  return (
    <EntryPage
      title={t('explore.list.transport')}
      eyebrow={[t(`guide.category.${link.mode}`)]}
      entry={{ ...link, names: transportLinkName(link, guide) }}
    >
      <Text variant="prose">{link.notes}</Text>
      <Card title={t('guide.transport.timetable')}>
        {link.timetableStatus !== 'verified' && (
          <Tag icon="alert-outline" label={t('guide.transport.unverified')} />
        )}
        <Fact
          icon="update"
          label={t('guide.transport.frequency')}
          value={frequency?.text ?? t('common.notKnown')}
        />
        {frequency && <Citation quote={frequency} />}
        <Fact
          icon="clock-outline"
          label={t('guide.transport.journey')}
          value={duration ? format.durationRange(duration.minutes) : t('common.notKnown')}
        />
        {duration && <Citation quote={duration} />}
      </Card>
      <Card title={t('guide.transport.stops')}>
        {towns.map(({ id, names }) => (
          <ListRow
            key={id}
            icon="bus-stop"
            title={names}
            onPress={() => navigation.navigate('Region', { id })}
          />
        ))}
      </Card>
      <RelatedEntries
        title={t('guide.transport.onTheWay')}
        entries={{ places: link.viaPlaceIds.map((id) => ({ id })) }}
      />
    </EntryPage>
  );
}
