import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { getAccessibilityActionProps, type AccessibilityAction } from './accessibilityActions';

/** A press that lasts this long starts a drag. */
const DRAG_DELAY_MS = 300;

/** Returns the props of the button in a sortable row. `otherActions` follow `moveActions`. */
export function getSortableButtonProps(
  moveActions: readonly AccessibilityAction[],
  otherActions: readonly AccessibilityAction[] = [],
) {
  return {
    // A long press handler stops the release of a drag from counting as a tap.
    onLongPress: moveActions.length > 0 ? () => undefined : undefined,
    delayLongPress: DRAG_DELAY_MS,
    ...getAccessibilityActionProps([...moveActions, ...otherActions]),
  };
}

interface SortableListProps<Item> {
  items: Item[];
  /** Renders an opaque row, whose button passes `moveActions` to `getSortableButtonProps`. */
  renderRow: (item: Item, moveActions: AccessibilityAction[], index: number) => ReactElement;
  /** Stores the new position, and resolves to false if that failed. */
  onMove: (item: Item, toIndex: number) => Promise<boolean>;
  onDragStart: () => void;
  /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

interface SortableRowProps<Item> extends Pick<SortableListProps<Item>, 'renderRow'> {
  item: Item;
  index: number;
  itemCount: number;
  onMove: (item: Item, toIndex: number) => Promise<void>;
}

/** A component of its own, so that a change to one item renders no other row. */
function SortableRow<Item>({ item, index, itemCount, renderRow, onMove }: SortableRowProps<Item>) {
  const moveActions = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount)
    .map(({ name, label, toIndex }) => ({
      name,
      label,
      onPerform: () => void onMove(item, toIndex),
    }));
  return renderRow(item, moveActions, index);
}

/** Rows that a long press and drag reorders. */
export function SortableList<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
  onDragStart,
  scrollRef,
}: SortableListProps<Item>) {
  const isFocused = useIsFocused();
  // The grid keeps a dropped order by itself, so a failed write remounts it with the stored one.
  const [failureCount, setFailureCount] = useState(0);
  const itemCount = items.length;
  const isSortable = itemCount > 1;

  async function moveItem(item: Item, toIndex: number) {
    if (await onMove(item, toIndex)) {
      AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${itemCount}`);
    } else {
      setFailureCount((count) => count + 1);
    }
  }

  return (
    <Sortable.Grid
      key={failureCount}
      data={items}
      renderItem={({ item, index }) => (
        <SortableRow
          item={item}
          index={index}
          itemCount={itemCount}
          renderRow={renderRow}
          onMove={moveItem}
        />
      )}
      sortEnabled={isSortable}
      scrollableRef={scrollRef}
      // Auto-scroll runs a callback on every frame, even without a drag.
      autoScrollEnabled={isFocused && isSortable}
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={0.6}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      onDragStart={onDragStart}
      onDragEnd={({ fromIndex, toIndex }) => {
        const item = items[fromIndex];
        if (item && fromIndex !== toIndex) {
          void moveItem(item, toIndex);
        }
      }}
    />
  );
}
