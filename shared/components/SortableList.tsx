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
  const isSortable = items.length > 1;

  async function moveItem(fromIndex: number, toIndex: number) {
    const item = items[fromIndex];
    if (!item || fromIndex === toIndex) {
      return;
    }
    if (await onMove(item, toIndex)) {
      AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${items.length}`);
    } else {
      setFailureCount((count) => count + 1);
    }
  }

  function listMoveActions(index: number): AccessibilityAction[] {
    return [
      { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
      { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
      .map(({ toIndex, ...action }) => ({
        ...action,
        onPerform: () => void moveItem(index, toIndex),
      }));
  }

  return (
    <Sortable.Grid
      key={failureCount}
      data={items}
      renderItem={({ item, index }) => renderRow(item, listMoveActions(index), index)}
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
      onDragEnd={({ fromIndex, toIndex }) => void moveItem(fromIndex, toIndex)}
    />
  );
}
