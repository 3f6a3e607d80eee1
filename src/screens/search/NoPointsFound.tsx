import {EmptyState, ErrorState} from '../../components/EmptyState';
import {SkeletonRows} from '../../components/Skeleton';
import {usePointSyncStatus} from '../../hooks/usePoints';
import {useSearchScopes} from '../../hooks/usePointSearch';

const EMPTY_SCOPE_MESSAGES = {
  mine: 'You have no points of your own yet.',
  shared: 'Nobody shares points with you yet.',
  all: 'Your areas and spots, and those shared with you, will be listed here.',
};

interface NoPointsFoundProps {
  query: string;
  onSearchPlaces(): void;
}

/** Says why the list is empty. Points that have not arrived yet are not reported as absent. */
export function NoPointsFound({query, onSearchPlaces}: NoPointsFoundProps) {
  const {hasSynced, error, syncPoints} = usePointSyncStatus();
  const [{textScope, ownerScope}] = useSearchScopes();
  if (!hasSynced) {
    return error ? (
      <ErrorState error={error} onRetry={syncPoints} />
    ) : (
      <SkeletonRows />
    );
  }
  const noMatchMessage =
    textScope === 'both' && ownerScope === 'all'
      ? 'Check the spelling, or look for a town or village.'
      : 'Choose Both and All above to search everything.';
  return (
    <EmptyState
      icon="search-off"
      title={query ? 'No points found' : 'No points yet'}
      message={query ? noMatchMessage : EMPTY_SCOPE_MESSAGES[ownerScope]}
      action={{label: 'Search places', icon: 'public', onPress: onSearchPlaces}}
    />
  );
}
