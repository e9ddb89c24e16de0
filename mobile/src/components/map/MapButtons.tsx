import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../IconButton';

interface Props {
  showsGoogle: boolean;
  swap: (() => void) | null;
  onZoom: (levels: number) => void;
  children: ReactNode;
}

export function MapButtons({ showsGoogle, swap, onZoom, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {swap && (
        <IconButton
          kind="floating"
          icon="layers-outline"
          label={t(showsGoogle ? 'map.useOwn' : 'map.useGoogle')}
          onPress={swap}
        />
      )}
      <IconButton kind="floating" icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <IconButton kind="floating" icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    ...StyleSheet.absoluteFill,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
