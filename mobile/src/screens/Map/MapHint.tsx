import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import type { Position } from '../../hooks/usePosition';
import { useTranslation } from '../../i18n/useTranslation';
import { usePackTiles } from '../../pack/usePackTiles';
import { PositionNotice } from './PositionNotice';
import { useStyles } from './styles';

/** The one thing that would make the map more useful, if there is any. */
export function MapHint({ position }: { position: Position }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTiles = usePackTiles() !== null;
  const needsPosition = position.status === 'unasked' || position.status === 'no-fix';
  if (hasTiles && !needsPosition) return null;
  const action = { label: t('map.getPack'), onPress: (): void => navigation.navigate('Settings') };
  return (
    <View style={styles.hint}>
      {needsPosition ? (
        <PositionNotice position={position} />
      ) : (
        <Notice tone="accent" icon="download" title={t('map.noPack')} action={action} />
      )}
    </View>
  );
}
