import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useToastClearance } from './overlays/toastStore';

type RecyclerListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A long list that reuses its rows. A row's state must not outlive its item. */
export function RecyclerList<Item>(props: RecyclerListProps<Item>) {
  const toastClearance = useToastClearance();
  return (
    <FlashList
      // By default FlashList scrolls to keep the first visible row still. That would hide a row
      // that is added above it, and follow a row that moves.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      contentContainerStyle={[props.contentContainerStyle, toastClearance]}
    />
  );
}
