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
  // Made at the first touch, since most controls on a screen are never pressed.
  const [pressed, setPressed] = useState<Animated.Value>();
  const springTo = (toValue: number): void => {
    const value = pressed ?? new Animated.Value(0);
    setPressed(value);
    Animated.spring(value, {
      toValue,
      damping: 18,
      stiffness: 320,
      ...MOTION,
    }).start();
  };
  const fromOne = pressed?.interpolate({
    inputRange: [0, 1],
    outputRange: [1, reducedMotion ? 0.7 : 1 - depth],
  });
  const feedback = fromOne && (reducedMotion ? { opacity: fromOne } : { transform: [{ scale: fromOne }] });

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
      style={[style, feedback, rest.disabled && { opacity: 0.45 }]}
    />
  );
}
