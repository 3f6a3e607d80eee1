import {formatCoordinates, parseCoordinates} from './parseCoordinates';

test.each([
  '52.41, 4.97',
  '52.41,4.97',
  ' (52.41 4.97) ',
  '52,41 4,97',
  '52,41; 4,97',
  '52,41, 4,97',
  '52.41° N, 4.97° E',
  '4.97e 52.41n',
  `52°24'36.0"N 4°58'12.0"E`,
])('reads %s', text => {
  expect(formatCoordinates(parseCoordinates(text))).toBe('52.41, 4.97');
});

test.each(['-33.9, -70.6', '−33.9, −70.6', '33.9 S 70.6 W'])(
  'reads the southern and western position %s',
  text => {
    expect(parseCoordinates(text)).toEqual({lat: -33.9, lng: -70.6});
  },
);

test.each([
  '12,5',
  '12.5',
  '12 5',
  '1,2,3',
  '52,41,4,97',
  '91.0, 4.97',
  '52.41, 181',
  '52.41N 4.97N',
  'Plot 52.41, 4.97',
  '',
])('%j is not a position', text => {
  expect(parseCoordinates(text)).toBeNull();
});
