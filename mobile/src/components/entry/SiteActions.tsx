import { useNavigation } from '@react-navigation/native';
import type { Point } from '@periyol/shared/rules/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { Boundary } from '../../loading/Boundary';
import { AddToRouteSheet } from '../../planner/AddToRouteSheet';
import { Button } from '../Button';
import { DirectionsSheet } from '../DirectionsSheet';

interface Site {
  kind: 'place' | 'region' | 'trail';
  id: string;
}

export function AddToRouteButton({ site, primary = true }: { site: Site; primary?: boolean }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Button
        kind={primary ? 'primary' : 'outlined'}
        icon="plus"
        label={t('guide.addToRoute')}
        onPress={() => sheet.show()}
      />
      {sheet.wasShown && (
        <Boundary>
          <AddToRouteSheet target={site} {...sheet.control} />
        </Boundary>
      )}
    </>
  );
}

export function DirectionsButton(destination: { name: string; to: Point; roughPin?: boolean }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Button icon="directions" label={t('guide.directions.title')} onPress={() => sheet.show()} />
      <DirectionsSheet {...destination} {...sheet.control} />
    </>
  );
}

export function ShowOnMapButton({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="map-outline"
      label={t('common.tabs.Map')}
      aria-label={t('guide.showOnMap')}
      onPress={() => navigation.navigate('FullMap', site)}
    />
  );
}
