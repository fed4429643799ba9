import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** About as many rows as fit below the header of a tab. */
const INITIAL_ROW_COUNT = 5;

interface DeferredRowsProps<Item> {
  items: readonly Item[];
  /** Renders the first items as `children` does, but without the parts that are slow to mount. */
  renderInitialRows: (items: Item[]) => ReactNode;
  children: ReactNode;
}

/** Paints the initial rows at once. `children` renders in the background, and then replaces them. */
export function DeferredRows<Item>({
  items,
  renderInitialRows,
  children,
}: DeferredRowsProps<Item>) {
  const { height } = useWindowDimensions();
  const isInitialRender = useDeferredValue(false, true);
  if (!isInitialRender) {
    return children;
  }
  // Without this, the content after the list would flash where the missing rows belong.
  const style = items.length > INITIAL_ROW_COUNT && { minHeight: height };
  return <View style={style}>{renderInitialRows(items.slice(0, INITIAL_ROW_COUNT))}</View>;
}
