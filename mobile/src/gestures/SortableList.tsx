import type { ComponentProps, ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type FlatListProps, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SwipeRow } from 'react-native-swipe-list-view';

const REMOVING_DISTANCE = 110;
// The default spring holds a dropped row for 600 ms before the new order is reported.
const DROP_SPRING = { energyThreshold: 0.001 };

// The library's types leave out `children`.
const Swipeable = SwipeRow as unknown as ComponentType<PropsWithChildren<ComponentProps<typeof SwipeRow>>>;

interface Props extends Pick<
  FlatListProps<string>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'contentContainerStyle'
> {
  ids: string[];
  /** `drag` lifts the row, and belongs on its handle. */
  renderRow: (id: string, drag: () => void, isLifted: boolean) => ReactNode;
  /** What a swipe uncovers. */
  behindRow: ReactElement;
  rowStyle: StyleProp<ViewStyle>;
  direction: 'ltr' | 'rtl';
  onLift: () => void;
  onReorder: (ids: string[]) => void;
  onRemove: (id: string) => void;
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
  const isMirrored = direction === 'rtl';
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...list}
        data={ids}
        keyExtractor={(id) => id}
        activationDistance={10}
        animationConfig={DROP_SPRING}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        onDragBegin={onLift}
        onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
        renderItem={({ item: id, drag, isActive }) => (
          <View style={rowStyle}>
            <Swipeable
              disableLeftSwipe={isMirrored}
              disableRightSwipe={!isMirrored}
              disableHiddenLayoutCalculation
              closeOnRowPress={false}
              directionalDistanceChangeThreshold={16}
              useNativeDriver={Platform.OS !== 'web'}
              swipeGestureEnded={(_, { gestureState: { dx, dy } }) => {
                if (!isActive && (isMirrored ? dx : -dx) > Math.max(REMOVING_DISTANCE, Math.abs(dy)))
                  onRemove(id);
              }}
            >
              {behindRow}
              <View>{renderRow(id, drag, isActive)}</View>
            </Swipeable>
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
