import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {PointMatch, SearchScopes} from '../types/search';
import {
  createDateKeyCache,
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
): PointMatch[] {
  const points = usePoints();
  const {formatCalendarDate} = useFormatters();
  const sortedPoints = useMemo(() => sortPointsByName(points), [points]);
  const getDateKey = useMemo(
    () => createDateKeyCache(formatCalendarDate),
    [formatCalendarDate],
  );
  return useMemo(
    () => searchPoints(sortedPoints, {text, textScope, ownerScope, getDateKey}),
    [sortedPoints, text, textScope, ownerScope, getDateKey],
  );
}
