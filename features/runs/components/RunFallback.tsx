import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';

interface RunFallbackProps {
  title: string;
  isModal?: boolean;
  /** A query whose data is null when the run does not exist. */
  query: { data: unknown; hasError: boolean; retry: () => void };
}

/** The loading, error and deleted states of a screen about one run. */
export function RunFallback({ title, isModal, query }: RunFallbackProps) {
  return (
    <StackScreen title={title} isModal={isModal}>
      <ScrollContent>
        {query.data === null ? (
          <EmptyState motif="error" title="This run is gone" message="It has been deleted." />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
