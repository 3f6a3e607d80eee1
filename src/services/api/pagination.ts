import type {Page} from '../../types/api';
import type {ApiClient} from './client';

const MAX_PAGE_SIZE = 200;

/** Reads every page of a list that is small enough to hold whole. */
export async function fetchAllPages<Item>(
  api: ApiClient,
  url: string,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api({
      url,
      params: {cursor, limit: MAX_PAGE_SIZE},
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
