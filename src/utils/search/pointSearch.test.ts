import {toCachedPoint} from '../../services/sync/cachedPoint';
import {createFormatters} from '../formatting';
import {
  buildSearchIndex,
  createDateKeyCache,
  findMatchingField,
  searchPoints,
} from './pointSearch';

const {formatCalendarDate} = createFormatters({
  locale: 'en-GB',
  decimalSeparator: '.',
  units: 'metric',
});

function buildPoint(name, fields = [], role = 'owner') {
  return toCachedPoint({name, fields}, role);
}

function buildOptions(scopes = {}) {
  const getDateKey = createDateKeyCache(formatCalendarDate);
  return {textScope: 'both', ownerScope: 'all', getDateKey, ...scopes};
}

function findNames(points, text, scopes = {}) {
  const index = buildSearchIndex(points, buildOptions(scopes));
  return searchPoints(index, text).map(({name}) => name);
}

const WHEAT = {type: 'text', value: 'Winter wheat'};

test('without text, lists every point by name, with numbers by value', () => {
  const points = ['Plot 10', 'Étang', 'plot 2', 'Ford'].map(name =>
    buildPoint(name),
  );

  expect(findNames(points, ' ')).toEqual([
    'Étang',
    'Ford',
    'plot 2',
    'Plot 10',
  ]);
});

test.each([
  ['chateau', 'Château'],
  [' LODZ ', 'Łódź'],
  ['%', '5% slope'],
  ['_', 'north_strip'],
  ["n's", 'Parson’s Piece'],
])('%j finds only %j', (text, expected) => {
  const names = [
    'Château',
    'Łódź',
    '5% slope',
    'north_strip',
    'Parson’s Piece',
  ];

  expect(
    findNames(
      names.map(name => buildPoint(name)),
      text,
    ),
  ).toEqual([expected]);
});

test.each([
  ['both', ['Wheat Close', 'Buckwheat', 'Acre']],
  ['name', ['Wheat Close', 'Buckwheat']],
  ['values', ['Acre', 'Buckwheat']],
])(
  'textScope=%s ranks prefixes, then names, then values',
  (textScope, expected) => {
    const points = [
      buildPoint('Acre', [WHEAT]),
      buildPoint('Buckwheat', [WHEAT]),
      buildPoint('Wheat Close'),
    ];

    expect(findNames(points, 'wheat', {textScope})).toEqual(expected);
  },
);

test.each([
  ['mine', ['Owned']],
  ['shared', ['Edited', 'Viewed']],
  ['all', ['Edited', 'Owned', 'Viewed']],
])('ownerScope=%s lists %j', (ownerScope, expected) => {
  const points = [
    buildPoint('Owned', [], 'owner'),
    buildPoint('Edited', [], 'editor'),
    buildPoint('Viewed', [], 'viewer'),
  ];

  expect(findNames(points, '', {ownerScope})).toEqual(expected);
});

test.each([
  ['12.5', 'number', '12.5'],
  ['12,5', 'number', '12.5'],
  ['2026-10', 'date', '2026-10-14'],
  ['14 oct', 'date', '2026-10-14'],
])('%j matches the %s value %s', (text, type, value) => {
  expect(findNames([buildPoint('Glebe', [{type, value}])], text)).toEqual([
    'Glebe',
  ]);
});

test.each(['null', 'abc', 'photos'])(
  '%j matches no empty value, media id or label',
  text => {
    const fields = [
      {label: 'Sown', type: 'date', value: null},
      {label: 'Photos', type: 'image', value: ['abc']},
    ];

    expect(findNames([buildPoint('Glebe', fields)], text)).toEqual([]);
  },
);

test('no match spans two values', () => {
  const points = [buildPoint('Glebe', [WHEAT, WHEAT])];

  expect(findNames(points, 'wheat winter')).toEqual([]);
});

test('no match spans two points', () => {
  const points = [buildPoint('Acre', [WHEAT]), buildPoint('Glebe')];

  expect(findNames(points, 'wheatglebe')).toEqual([]);
});

test.each([
  ['gate', 'Notes'],
  ['12,5', 'Yield'],
  ['14 oct', 'Sown'],
  ['wet', undefined],
])('the field shown for %j is %s', (text, expectedLabel) => {
  const point = buildPoint('Wet Glebe', [
    {label: 'Cut', type: 'date', value: null},
    {label: 'Notes', type: 'text', value: 'Wet corner\nby the gate'},
    {label: 'Yield', type: 'number', value: '12.5'},
    {label: 'Sown', type: 'date', value: '2026-10-14'},
  ]);

  expect(findMatchingField(point, text, buildOptions())?.label).toBe(
    expectedLabel,
  );
});
