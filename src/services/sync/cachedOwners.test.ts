import {mergeOwners} from './cachedOwners';

const listOwners = (...ids) =>
  ids.map(id => ({id, displayName: id, syncCursor: 'cursor'}));
const getColors = owners =>
  Object.fromEntries(owners.map(({id, color}) => [id, color]));

test('the user is green and five sharing owners get five other colours', () => {
  const owners = mergeOwners([], listOwners(...'abcde', 'me'), 'me');

  expect(getColors(owners).me).toBe('green');
  expect(new Set(Object.values(getColors(owners))).size).toBe(6);
});

test('an owner keeps its colour when others come and go', () => {
  const before = mergeOwners([], listOwners('me', 'a', 'b'), 'me');

  const after = mergeOwners(before, listOwners('me', 'c', 'b'), 'me');

  expect(getColors(after)).toEqual({me: 'green', b: 'blue', c: 'amber'});
});
