import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {CachedPoint} from '../types/point';
import type {SearchScopes} from '../types/search';
import {
  createDateKeyCache,
  findMatchingField,
  searchPoints,
  sortPointsByName,
} from '../utils/search/pointSearch';
import {useFormatters} from './useFormatters';
import {usePoints} from './usePoints';
import {useWorkspace} from './useWorkspace';

export function useSearchScopes(): [
  SearchScopes,
  (changes: Partial<SearchScopes>) => void,
] {
  const {searchScopesStore} = useWorkspace();
  return [useStore(searchScopesStore), searchScopesStore.setState];
}

/** Searches the cached points, so it works offline. */
export function usePointSearch(
  text: string,
  {textScope, ownerScope}: SearchScopes,
) {
  const points = usePoints();
  const {formatCalendarDate} = useFormatters();
  const sortedPoints = useMemo(() => sortPointsByName(points), [points]);
  const getDateKey = useMemo(
    () => createDateKeyCache(formatCalendarDate),
    [formatCalendarDate],
  );
  return useMemo(() => {
    const options = {text, textScope, ownerScope, getDateKey};
    return {
      matches: searchPoints(sortedPoints, options),
      findField: (point: CachedPoint) => findMatchingField(point, options),
    };
  }, [sortedPoints, text, textScope, ownerScope, getDateKey]);
}
