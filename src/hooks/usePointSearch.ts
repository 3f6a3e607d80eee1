import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {CachedPoint} from '../types/point';
import type {SearchScopes} from '../types/search';
import {
  buildSearchIndex,
  createDateKeyCache,
  findMatchingField,
  searchPoints,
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
  const options = useMemo(
    () => ({
      textScope,
      ownerScope,
      getDateKey: createDateKeyCache(formatCalendarDate),
    }),
    [textScope, ownerScope, formatCalendarDate],
  );
  const index = useMemo(
    () => buildSearchIndex(points, options),
    [points, options],
  );
  return {
    matches: useMemo(() => searchPoints(index, text), [index, text]),
    findField: (point: CachedPoint) => findMatchingField(point, text, options),
  };
}
