import { useNavigation } from '@react-navigation/native';
import type { Point } from '@periyol/shared/rules/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Boundary } from '../../loading/Boundary';
import { AddToRouteSheet } from '../AddToRouteSheet';
import { Button } from '../Button';
import { DirectionsSheet } from '../DirectionsSheet';

interface Site {
  kind: 'place' | 'region' | 'trail';
  id: string;
}

export function AddToRouteButton({ site, primary = true }: { site: Site; primary?: boolean }): ReactNode {
  const { t } = useTranslation();
  // Null until first asked for, so that reading a page does not load the planner.
  const [open, setOpen] = useState<boolean | null>(null);
  return (
    <>
      <Button
        kind={primary ? 'primary' : 'outlined'}
        icon="plus"
        label={t('guide.addToRoute')}
        onPress={() => setOpen(true)}
      />
      {open !== null && (
        <Boundary>
          <AddToRouteSheet target={site} open={open} onClose={() => setOpen(false)} />
        </Boundary>
      )}
    </>
  );
}

export function DirectionsButton(destination: { name: string; to: Point; roughPin?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="directions" label={t('guide.directions.title')} onPress={() => setOpen(true)} />
      <DirectionsSheet {...destination} open={open} onClose={() => setOpen(false)} />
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
