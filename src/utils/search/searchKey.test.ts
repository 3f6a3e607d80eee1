import {buildSearchKey} from './searchKey';

test.each([
  ['Château', 'chateau'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Große Wiese', 'grosse wiese'],
  ['İSTANBUL', 'istanbul'],
  ['Parson’s', "parson's"],
  ['ＡＢ１２', 'ab12'],
  ['  Long \n Meadow ', 'long meadow'],
  ['ばんどう', 'ばんどう'],
])('the key of %j is %j', (text, expected) => {
  expect(buildSearchKey(text)).toBe(expected);
});
