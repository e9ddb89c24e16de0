import { nearestTo, type Point } from '@periyol/shared/rules/geo';
import type { LocalGuide } from '@periyol/shared/rules/guide/localize';
import { formatPoint } from '@periyol/shared/rules/map/mapLinks';
import type { Stay } from '@periyol/shared/schemas/route';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { DirectionsSheet } from '../../components/DirectionsSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { MapPreview } from '../../components/map/MapPreview';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useLinks } from '../../hooks/useLinks';
import { useSheet } from '../../hooks/useSheet';
import { useSpeak } from '../../hooks/useSpeak';
import { scaleType, useTabletScale } from '../../hooks/useTabletScale';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { stayStore } from '../../stores/stay';
import { useStored } from '../../stores/useStored';
import { TYPE_SCALE } from '../../theme/tokens';
import { styles } from './styles';

const REQUEST = 'Lütfen beni buraya götürün';

interface Destination extends Pick<Stay, 'name' | 'address' | 'phone'> {
  point: Point;
}

function siteDestination(id: string, { places, regions, terminals }: LocalGuide): Destination | undefined {
  const site = [...places, ...regions, ...terminals].find((each) => each.id === id);
  const town = site && 'regionId' in site ? regions.find((region) => region.id === site.regionId) : undefined;
  return site && { name: site.nameLocal, address: town?.nameLocal ?? '', phone: '', point: site };
}

function stayDestination(stay: Stay, { regions }: LocalGuide): Destination {
  const town = nearestTo(stay.point, regions);
  return { ...stay, address: stay.address || (town ? `${town.nameLocal} civarı` : '') };
}

export function TakeMeHereScreen({ route: { params } }: ScreenProps<'TakeMeHere'>): ReactNode {
  const { t } = useTranslation();
  const guide = useGuide();
  const stay = useStored(stayStore);
  const speak = useSpeak();
  const scale = useTabletScale();
  const links = useLinks();
  const directions = useSheet();
  const destination = params ? siteDestination(params.placeId, guide) : stay && stayDestination(stay, guide);
  if (!destination) {
    return (
      <Screen title={t('planner.takeMeHere')}>
        <EmptyState icon="taxi" message={t('guide.gone')} />
      </Screen>
    );
  }

  const { name, address, phone, point } = destination;
  const turkish = { language: 'tr', align: 'center', selectable: true } as const;
  const figure = scaleType(TYPE_SCALE.figure, scale);
  return (
    <Screen title={t('planner.takeMeHere')}>
      <Card style={styles.card}>
        <Icon name="taxi" size={36} color="accent" />
        <Text {...turkish} variant="figure" color="accent" style={figure}>
          {REQUEST}
        </Text>
        <Text
          {...turkish}
          variant="display"
          maxFontSizeMultiplier={1.3}
          style={[styles.name, scaleType(TYPE_SCALE.display, scale)]}
        >
          {name}
        </Text>
        {[address, phone].filter(Boolean).map((line) => (
          <Text key={line} {...turkish} variant="figure" style={figure}>
            {line}
          </Text>
        ))}
        <Text {...turkish} color="secondary">
          {formatPoint(point)}
        </Text>
      </Card>
      <Text color="secondary" align="center">
        {t('planner.takeMeHereHint')}
      </Text>
      <Cluster style={styles.actions}>
        <Button
          kind="primary"
          icon="volume-high"
          label={t('common.listen')}
          onPress={() => speak(`${REQUEST}: ${name}. ${address}`)}
        />
        <Button icon="directions" label={t('guide.directions.title')} onPress={() => directions.show()} />
        {phone !== '' && (
          <Button icon="phone" label={t('planner.stay.call')} onPress={() => links.open(`tel:${phone}`)} />
        )}
      </Cluster>
      <MapPreview pins={[point]} label={name} />
      <DirectionsSheet {...directions.control} name={name} to={point} />
    </Screen>
  );
}
