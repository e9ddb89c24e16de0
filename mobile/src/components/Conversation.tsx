import { Children, isValidElement, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import type { Pastel } from '../theme/palettes';
import { COLUMN, GUTTER, RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** A column of turns that scrolls to the start of the newest, so that a long one is read from its first line. */
export function Conversation({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { reducedMotion } = useTheme();
  const turns = Children.toArray(children).filter(isValidElement);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - GUTTER, animated: !reducedMotion });
  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View role="log" aria-live="polite" style={styles.column}>
        {turns.map((turn, index) => (
          <View
            key={turn.key}
            onLayout={(event) => index === turns.length - 1 && reveal(event)}
            style={styles.turn}
          >
            {turn}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

interface BubbleProps extends ViewProps {
  side: 'start' | 'end';
  fill: Pastel | 'card';
}

export function Bubble({ side, fill, style, ...rest }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const look = { backgroundColor: colors[fill], borderColor: colors[fill === 'card' ? 'hairline' : fill] };
  return <View {...rest} style={[styles.bubble, styles[side], look, style]} />;
}

const styles = StyleSheet.create({
  column: { ...COLUMN, gap: 14, padding: GUTTER },
  turn: { gap: 10 },
  bubble: {
    maxWidth: '90%',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  start: { alignSelf: 'flex-start', borderBottomStartRadius: 6 },
  end: { alignSelf: 'flex-end', borderBottomEndRadius: 6 },
});
