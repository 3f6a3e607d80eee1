import {omitPosts, upsertPost} from './postPages';

function buildPost(day, likeCount = 0) {
  return {id: `day${day}`, createdAt: `2026-10-0${day}T08:00:00Z`, likeCount};
}

function buildPages(nextCursor = null) {
  return [
    {items: [buildPost(8), buildPost(6)], nextCursor: 'next', totalCount: 4},
    {items: [buildPost(4), buildPost(2)], nextCursor, totalCount: 4},
  ];
}

function listIds(pages) {
  return pages.map(page => page.items.map(({id}) => id).join(' '));
}

test.each([
  [9, ['day9 day8 day6', 'day4 day2']],
  [7, ['day8 day7 day6', 'day4 day2']],
  [5, ['day8 day6', 'day5 day4 day2']],
  [1, ['day8 day6', 'day4 day2 day1']],
])('a new post of day %i is inserted by time', (day, expectedIds) => {
  const pages = upsertPost(buildPages(), buildPost(day));

  expect(listIds(pages)).toEqual(expectedIds);
  expect(pages[0].totalCount).toBe(5);
});

test('a post beyond the loaded pages is left for the next page', () => {
  expect(upsertPost(buildPages('more'), buildPost(1))).toEqual(
    buildPages('more'),
  );
});

test('a listed post is replaced without changing the total', () => {
  const pages = upsertPost(buildPages(), buildPost(4, 3));

  expect(pages[1]).toMatchObject({
    items: [buildPost(4, 3), buildPost(2)],
    totalCount: 4,
  });
});

test('omitted posts lower the total', () => {
  const pages = omitPosts(buildPages(), post => post.id === 'day4');

  expect(listIds(pages)).toEqual(['day8 day6', 'day2']);
  expect(pages[0].totalCount).toBe(3);
});
