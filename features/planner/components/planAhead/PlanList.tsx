import type { FlashListProps } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';

export interface SegmentProps {
  onAddTask: () => void;
}

interface PlanListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: ComponentProps<typeof QueryFallback>['query'] & { data: Item[] | undefined };
  emptyState: ComponentProps<typeof EmptyState>;
}

/** One list of Plan ahead, with its loading, error and empty states. */
export function PlanList<Item>({ query, emptyState, ...listProps }: PlanListProps<Item>) {
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return query.data.length > 0 ? (
    <RecyclerList {...listProps} data={query.data} contentContainerStyle={styles.content} />
  ) : (
    <ScrollContent>
      <EmptyState {...emptyState} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});
