import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {fetchPointHistory} from '../services/api/history';
import type {Point} from '../types/api';
import {CURSOR_PAGING} from './cursorPaging';
import {buildQueryKey} from './queryKeys';
import {useWorkspace} from './useWorkspace';

/** Returns the point's changes, newest first. A new version fetches them again. */
export function usePointHistory({id, version}: Point) {
  const {api} = useWorkspace();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: buildQueryKey('history', id, version),
    queryFn: ({pageParam}) => fetchPointHistory(api, id, pageParam),
    select: ({pages}) => pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
