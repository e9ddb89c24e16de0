import {
  useState,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type FlatListProps, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SwipeRow } from 'react-native-swipe-list-view';

const REMOVING_DISTANCE = 110;
// The default spring holds a dropped row for 600 ms before the new order is reported.
const DROP_SPRING = { energyThreshold: 0.001 };

// The library's types leave out `children`.
const Swipeable = SwipeRow as unknown as ComponentType<PropsWithChildren<ComponentProps<typeof SwipeRow>>>;

export interface RowState {
  /** Lifts the row. It belongs on the row's handle. */
  drag: () => void;
  isLifted: boolean;
  /** A mouse ends a swipe with a click on the button that it began on, which the row should ignore. */
  isSwiping: boolean;
}

interface Props extends Pick<
  FlatListProps<string>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'contentContainerStyle'
> {
  ids: string[];
  renderRow: (id: string, state: RowState) => ReactNode;
  /** What a swipe uncovers. */
  behindRow: ReactElement;
  rowStyle: StyleProp<ViewStyle>;
  direction: 'ltr' | 'rtl';
  onLift: () => void;
  onReorder: (ids: string[]) => void;
  onRemove: (id: string) => void;
}

interface RowProps extends Pick<Props, 'behindRow' | 'direction'> {
  onSwipe: () => void;
  children: (isSwiping: boolean) => ReactNode;
}

function SwipeToRemove({ behindRow, direction, onSwipe, children }: RowProps): ReactNode {
  const [isSwiping, setIsSwiping] = useState(false);
  const isMirrored = direction === 'rtl';
  return (
    <Swipeable
      disableLeftSwipe={isMirrored}
      disableRightSwipe={!isMirrored}
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={16}
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={() => setIsSwiping(true)}
      swipeGestureEnded={(_, { gestureState: { dx, dy } }) => {
        if ((isMirrored ? dx : -dx) > Math.max(REMOVING_DISTANCE, Math.abs(dy))) onSwipe();
      }}
      restSpeedThreshold={100}
      restDisplacementThreshold={4}
      onRowDidClose={() => setIsSwiping(false)}
    >
      {behindRow}
      <View>{children(isSwiping)}</View>
    </Swipeable>
  );
}

/** Rows that are dragged to reorder and swiped to remove. It imports nothing of the app, so it can load apart. */
export function SortableList({
  ids,
  renderRow,
  behindRow,
  rowStyle,
  direction,
  onLift,
  onReorder,
  onRemove,
  ...list
}: Props): ReactNode {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...list}
        data={ids}
        keyExtractor={(id) => id}
        initialNumToRender={4}
        activationDistance={10}
        animationConfig={DROP_SPRING}
        keyboardShouldPersistTaps="handled"
        style={Platform.OS === 'web' && styles.unpositioned}
        containerStyle={styles.fill}
        onDragBegin={onLift}
        onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
        renderItem={({ item: id, drag, isActive }) => (
          <View style={rowStyle}>
            <SwipeToRemove
              behindRow={behindRow}
              direction={direction}
              onSwipe={() => !isActive && onRemove(id)}
            >
              {(isSwiping) => renderRow(id, { drag, isLifted: isActive, isSwiping })}
            </SwipeToRemove>
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Otherwise a browser measures rows less the distance scrolled, and a drag lands in the wrong place.
  unpositioned: { position: 'static', transform: 'none' },
});
