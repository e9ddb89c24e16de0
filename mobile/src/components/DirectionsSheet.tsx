import type { Point } from '@periyol/shared/rules/geo';
import {
  appleDirectionsLink,
  formatPoint,
  geoLink,
  googleDirectionsLink,
} from '@periyol/shared/rules/map/mapLinks';
import { TRAVEL_MODES } from '@periyol/shared/rules/travelTime';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLinks } from '../hooks/useLinks';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { Cluster } from './Cluster';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { Sheet, type SheetControl } from './Sheet';
import { Text } from './Text';
import { TRAVEL_MODE_ICONS } from './travelModeIcons';

interface Props extends SheetControl {
  name: string;
  to: Point;
  /** The pin is an estimate, or marks open country rather than a door. */
  roughPin?: boolean;
}

export function DirectionsSheet({ name, to, roughPin, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const directionsLink = Platform.OS === 'ios' ? appleDirectionsLink : googleDirectionsLink;
  const closeAnd = (act: () => void) => (): void => {
    sheet.onClose();
    act();
  };
  return (
    <Sheet {...sheet} title={t('guide.directions.title')} subtitle={name}>
      <Cluster>
        {TRAVEL_MODES.map((mode) => (
          <Button
            key={mode}
            icon={TRAVEL_MODE_ICONS[mode]}
            label={t(`common.mode.${mode}`)}
            onPress={closeAnd(() => links.open(directionsLink(to, mode)))}
            style={styles.mode}
          />
        ))}
      </Cluster>
      <Text variant="small" color="secondary">
        {t('guide.directions.hint')}
      </Text>
      {roughPin && <Notice icon="map-marker-question-outline" title={t('guide.directions.roughPin')} />}
      {Platform.OS === 'android' && (
        <ListRow
          icon="map-outline"
          title={t('guide.directions.otherApp')}
          endIcon="open-in-new"
          onPress={closeAnd(() => links.open(geoLink(to)))}
        />
      )}
      <ListRow
        icon="content-copy"
        title={t('guide.directions.copy')}
        caption={formatPoint(to)}
        endIcon={null}
        onPress={closeAnd(() => links.copy(formatPoint(to)))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ mode: { flexGrow: 1 } });
