import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

export function MapCredit(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = MAP_COLOURS[useTheme().scheme].ground;
  return (
    <Text
      variant="small"
      color="secondary"
      allowFontScaling={false}
      style={[styles.credit, { backgroundColor }]}
    >
      {t('map.credit')}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: { fontSize: 12, paddingHorizontal: 4, borderRadius: 4, alignSelf: 'flex-start' },
});
