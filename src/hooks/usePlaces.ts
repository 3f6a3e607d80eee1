import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {searchPlaces} from '../services/api/places';
import {buildQueryKey} from './queryKeys';
import {useDelayedValue} from './useDelayedValue';
import {useWorkspace} from './useWorkspace';

const TYPING_DELAY_MS = 200;

/** Each text has its own query key, so a late response never replaces a later text's results. */
export function usePlaceSearch(text: string) {
  const {api} = useWorkspace();
  const delayedText = useDelayedValue(text, TYPING_DELAY_MS);
  const {data, error, refetch, isPlaceholderData} = useQuery({
    queryKey: buildQueryKey('places', delayedText),
    queryFn: ({signal}) => searchPlaces(api, delayedText, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  // An earlier text's places stay while the next load, but its "No places found" does not.
  const isOutdated = isPlaceholderData || delayedText !== text;
  return {
    data: isOutdated && data?.length === 0 ? undefined : data,
    error,
    refetch,
  };
}
