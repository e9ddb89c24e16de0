import {
  useCallback,
  useState,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type FlatListProps, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SwipeRow } from 'react-native-swipe-list-view';
import useLatestCallback from 'use-latest-callback';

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
  /** Keep it the same between draws, or every row is drawn again. */
  renderRow: (id: string, state: RowState) => ReactNode;
  /** What a swipe uncovers. */
  BehindRow: ComponentType;
  rowStyle: StyleProp<ViewStyle>;
  direction: 'ltr' | 'rtl';
  onLift: () => void;
  onReorder: (ids: string[]) => void;
  onRemove: (id: string) => void;
}

interface RowProps extends Pick<Props, 'BehindRow' | 'direction'> {
  onSwipe: () => void;
  children: (isSwiping: boolean) => ReactNode;
}

function SwipeToRemove({ BehindRow, direction, onSwipe, children }: RowProps): ReactNode {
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
      <View style={styles.fill}>{isSwiping && <BehindRow />}</View>
      <View>{children(isSwiping)}</View>
    </Swipeable>
  );
}

/** Rows that are dragged to reorder and swiped to remove. It imports nothing of the app, so it can load apart. */
export function SortableList({
  ids,
  renderRow,
  BehindRow,
  rowStyle,
  direction,
  onLift,
  onReorder,
  onRemove,
  ...list
}: Props): ReactNode {
  const remove = useLatestCallback(onRemove);
  const renderItem = useCallback<RenderItem<string>>(
    ({ item: id, drag, isActive }) => (
      <View style={rowStyle}>
        <SwipeToRemove BehindRow={BehindRow} direction={direction} onSwipe={() => !isActive && remove(id)}>
          {(isSwiping) => renderRow(id, { drag, isLifted: isActive, isSwiping })}
        </SwipeToRemove>
      </View>
    ),
    [rowStyle, BehindRow, direction, remove, renderRow],
  );
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...list}
        data={ids}
        keyExtractor={(id) => id}
        initialNumToRender={2}
        activationDistance={10}
        animationConfig={DROP_SPRING}
        keyboardShouldPersistTaps="handled"
        style={Platform.OS === 'web' && styles.unpositioned}
        containerStyle={styles.fill}
        onDragBegin={onLift}
        onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
        renderItem={renderItem}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Otherwise a browser measures rows less the distance scrolled, and a drag lands in the wrong place.
  unpositioned: { position: 'static', transform: 'none' },
});
