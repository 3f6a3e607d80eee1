import {createFormatters, formatDuration} from './formatting';

const british = {locale: 'en-GB', decimalSeparator: '.', units: 'metric'};
const metric = createFormatters(british);
const imperial = createFormatters({...british, units: 'imperial'});
const german = createFormatters({
  ...british,
  locale: 'de-DE',
  decimalSeparator: ',',
});

test.each([
  [420, '420 m²', '4,521 ft²'],
  [34_200, '3.42 ha', '8.45 ac'],
  [1_860_000, '186 ha', '460 ac'],
])('formats an area of %d m²', (area, expectedMetric, expectedImperial) => {
  expect(metric.formatArea(area)).toBe(expectedMetric);
  expect(imperial.formatArea(area)).toBe(expectedImperial);
});

test.each([
  [240, '240 m', '787 ft'],
  [1240, '1.24 km', '0.77 mi'],
])(
  'formats a distance of %d m',
  (distance, expectedMetric, expectedImperial) => {
    expect(metric.formatDistance(distance)).toBe(expectedMetric);
    expect(imperial.formatDistance(distance)).toBe(expectedImperial);
  },
);

test('a decimal keeps every digit in the locale', () => {
  expect(german.formatDecimal('123456789012345678.5')).toBe(
    '123456789012345678,5',
  );
});

test('a calendar date follows the locale', () => {
  expect(metric.formatCalendarDate('2026-10-14')).toBe('14 Oct 2026');
});

test.each([
  ['2026-10-14T11:59:30', 'just now'],
  ['2026-10-14T11:25:00', '35 min ago'],
  ['2026-10-14T09:30:00', '2 h ago'],
  ['2026-10-13T08:00:00', 'yesterday'],
  ['2026-10-11T08:00:00', '3 days ago'],
  ['2026-10-01T08:00:00', '1 Oct 2026'],
])('describes %s as %s', (timestamp, expected) => {
  expect(metric.formatTimeAgo(timestamp, new Date('2026-10-14T12:00:00'))).toBe(
    expected,
  );
});

test.each([
  [62, '1:02'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
