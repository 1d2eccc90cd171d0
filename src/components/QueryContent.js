import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Renders `children(data)` once `query` has data, a skeleton before that, and a retry card on failure. */
export function QueryContent({ query, skeletonHeights = [220, 160], children }) {
  if (query.isError) {
    return (
      <EmptyState
        icon="warning"
        iconColor="statusError"
        title="Couldn’t load this"
        message="Your data is still on this phone."
      >
        <Button label="Try again" isBusy={query.isFetching} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return query.isPending ? <Skeleton heights={skeletonHeights} /> : children(query.data);
}
