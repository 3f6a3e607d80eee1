import {describeMedia, findCaptionError, joinNames} from './postRules';

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D'], 'A, B and 2 others'],
])('the names %j are joined as "%s"', (names, expected) => {
  expect(joinNames(names, 3)).toBe(expected);
});

test.each([
  [['image'], '1 photo'],
  [['video', 'video'], '2 videos'],
  [['video', 'image', 'image'], '3 photos and videos'],
])('the kinds %j are described as "%s"', (kinds, expected) => {
  expect(describeMedia(kinds.map(kind => ({kind})))).toBe(expected);
});

test('a caption holds 1,000 code points', () => {
  expect(findCaptionError('🚜'.repeat(1000))).toBeUndefined();
  expect(findCaptionError('🚜'.repeat(1001))).toMatch(/1000 characters/);
});
