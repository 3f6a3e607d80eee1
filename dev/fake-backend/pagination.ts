import type {Context} from 'hono';
import type {Page} from '../../src/types/api';

/** Returns the page that the request's `cursor` and `limit` select from sorted `items`. */
export function selectPage<Item extends {id: string | number}>(
  context: Context,
  items: Item[],
): Page<Item> {
  const {cursor, limit = '50'} = context.req.query();
  const startIndex = items.findIndex(item => String(item.id) === cursor) + 1;
  const endIndex = startIndex + Number(limit);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor:
      endIndex < items.length ? String(items[endIndex - 1]?.id) : null,
  };
}
