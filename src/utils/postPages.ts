import type {Page} from '../types/api';
import type {Post} from '../types/post';

/** One page of posts, newest first. Only the pages of a point have `totalCount`. */
export type PostPage = Page<Post> & {totalCount?: number};

function isNewer(post: Post, other: Post): boolean {
  return Date.parse(post.createdAt) >= Date.parse(other.createdAt);
}

function addToTotal(pages: PostPage[], change: number): PostPage[] {
  return pages.map(page =>
    page.totalCount === undefined
      ? page
      : {...page, totalCount: page.totalCount + change},
  );
}

export function listItems<Item>(pages: Page<Item>[]): Item[] {
  return pages.flatMap(page => page.items);
}

/** Replaces `post`, or inserts it by time. A post beyond the loaded pages is left out. */
export function upsertPost(pages: PostPage[], post: Post): PostPage[] {
  if (listItems(pages).some(({id}) => id === post.id)) {
    return pages.map(page => ({
      ...page,
      items: page.items.map(item => (item.id === post.id ? post : item)),
    }));
  }
  const targetPage = pages.find(
    page =>
      page.nextCursor === null || page.items.some(item => isNewer(post, item)),
  );
  if (!targetPage) {
    return pages;
  }
  const items = [
    ...targetPage.items.filter(item => !isNewer(post, item)),
    post,
    ...targetPage.items.filter(item => isNewer(post, item)),
  ];
  return addToTotal(
    pages.map(page => (page === targetPage ? {...page, items} : page)),
    1,
  );
}

export function omitPosts(
  pages: PostPage[],
  isOmitted: (post: Post) => boolean,
): PostPage[] {
  return addToTotal(
    pages.map(page => ({
      ...page,
      items: page.items.filter(post => !isOmitted(post)),
    })),
    -listItems(pages).filter(isOmitted).length,
  );
}
