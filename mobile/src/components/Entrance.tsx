import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { EASE_OUT, MOTION } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const STAGGER_MS = 40;
const MAX_STAGGERED = 8;

interface Props {
  /** Place among its siblings, which enter one after another. */
  order?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and rises into place when first drawn. */
export function Entrance({ order = 0, style, children }: Props): ReactNode {
  const { reducedMotion } = useTheme();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  const [delay] = useState(Math.min(order, MAX_STAGGERED) * STAGGER_MS);
  useEffect(() => {
    if (reducedMotion) return shown.setValue(1);
    const animation = Animated.timing(shown, {
      toValue: 1,
      duration: 520,
      delay,
      easing: EASE_OUT,
      ...MOTION,
    });
    animation.start();
    return () => animation.stop();
  }, [shown, delay, reducedMotion]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [18, 0] });
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}
