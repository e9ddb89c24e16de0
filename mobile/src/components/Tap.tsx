import { useState, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MOTION } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** How far it sinks under a finger. Large cards sink less. */
  depth?: number;
  children?: ReactNode;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Tap({ style, depth = 0.03, onPressIn, onPressOut, ...rest }: TapProps): ReactNode {
  const { reducedMotion } = useTheme();
  const [{ pressed, sink, dim }] = useState(() => {
    const value = new Animated.Value(0);
    const fromOneTo = (end: number): Animated.AnimatedInterpolation<number> =>
      value.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
    return {
      pressed: value,
      sink: { transform: [{ scale: fromOneTo(1 - depth) }] },
      dim: { opacity: fromOneTo(0.7) },
    };
  });
  const springTo = (toValue: number): void =>
    Animated.spring(pressed, {
      toValue,
      damping: 18,
      stiffness: 320,
      useNativeDriver: MOTION.useNativeDriver,
    }).start();

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={(event) => {
        springTo(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        springTo(0);
        onPressOut?.(event);
      }}
      style={[style, reducedMotion ? dim : sink, rest.disabled && { opacity: 0.45 }]}
    />
  );
}
