import { getErrorMessage } from '../../helpers/errorMessages';
import { useIsOffline } from '../../hooks/useConnection';
import { Notice } from '../display/Notice';
import { Skeleton } from './Skeleton';
import { ErrorState, OfflineState } from './StateViews';

/**
 * Shows the loading, offline or error state of query, {data, hasData, error, retry}, until it has
 * data; then children(data), below any later error.
 */
export function QueryState({ query, skeletonHeights, children }) {
  const isOffline = useIsOffline();
  const { data, hasData, error, retry } = query;

  if (hasData) {
    return (
      <>
        {error && !isOffline ? (
          <Notice
            icon="sync-alert"
            color="critical"
            title="Not up to date"
            message={getErrorMessage(error)}
            actionLabel="Try again"
            onAction={retry}
          />
        ) : null}
        {children(data)}
      </>
    );
  }
  if (isOffline) return <OfflineState />;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return <Skeleton heights={skeletonHeights} />;
}
