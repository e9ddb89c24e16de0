import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPTION } from '@periyol/shared/rules/map/mapLettering';
import { TARGET } from '../../theme/tokens';
import { Tap } from '../Tap';
import { Lettering } from './Lettering';
import { PinFace } from './PinFace';
import type { MapPin } from './scene';

interface Props {
  pin: MapPin;
  press?: (action: () => void) => void;
}

export const Pin = memo(function Pin({ pin, press }: Props): ReactNode {
  const { onPress } = pin;
  const face = <PinFace look={pin.look} icon={pin.icon} figure={pin.figure} />;
  return (
    <>
      {onPress && press ? (
        <Tap aria-label={pin.label} depth={0.12} onPress={() => press(onPress)} style={styles.pressable}>
          {face}
        </Tap>
      ) : (
        <View style={styles.inert}>{face}</View>
      )}
      {pin.caption !== undefined && (
        <View aria-hidden style={[styles.inert, styles.caption]}>
          <Lettering variant="caption" color="accent" text={pin.caption} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  pressable: { pointerEvents: 'auto' },
  inert: { pointerEvents: 'none' },
  caption: {
    position: 'absolute',
    alignSelf: 'center',
    top: (TARGET - CAPTION.height) / 2 + CAPTION.drop,
    width: CAPTION.width,
  },
});
