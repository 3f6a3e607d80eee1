import {shortenExcerpt, splitAtMatch} from './matchExcerpt';

test.each([
  ['Le Château Neuf', 'chateau', ['Le ', 'Château', ' Neuf']],
  ['Große Wiese', 'wie', ['Große ', 'Wie', 'se']],
  ['🌾 Top\n\nField', 'top f', ['🌾 ', 'Top F', 'ield']],
  ['Munich', 'münchen', ['Munich', '', '']],
  ['Glebe', '', ['Glebe', '', '']],
])('splits %j at %j', (text, query, [before, match, after]) => {
  expect(splitAtMatch(text, query)).toEqual({before, match, after});
});

test('keeps only the last whole words before a match in a long value', () => {
  const text = `${'Nothing to report. '.repeat(200)}Blackgrass by the gate`;

  expect(shortenExcerpt(splitAtMatch(text, 'blackgrass'))).toEqual({
    before: '…Nothing to report. ',
    match: 'Blackgrass',
    after: ' by the gate',
  });
});
