import { useNavigation } from '@react-navigation/native';
import type { Point } from '@periyol/shared/rules/geo';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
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
        style={actionStyles.action}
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
      <Button
        icon="directions"
        label={t('guide.directions.title')}
        onPress={() => sheet.show()}
        style={actionStyles.action}
      />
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
      style={actionStyles.action}
    />
  );
}

/** The actions share out their line, so that one that wraps is not left stranded. */
export const actionStyles = StyleSheet.create({ action: { flexGrow: 1 } });
