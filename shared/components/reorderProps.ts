import type { PressableProps } from 'react-native';

/** A press that lasts this long starts a drag. */
export const DRAG_DELAY_MS = 300;

export type ReorderProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns the props of the button in a draggable row, with the actions that replace the drag. */
export function getReorderProps(
  index: number,
  rowCount: number,
  onMove: (toIndex: number) => void,
): ReorderProps {
  const actions = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);
  return {
    // A long press handler stops the release of a drag from counting as a tap.
    onLongPress: rowCount > 1 ? () => undefined : undefined,
    delayLongPress: DRAG_DELAY_MS,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) {
        onMove(action.toIndex);
      }
    },
  };
}
