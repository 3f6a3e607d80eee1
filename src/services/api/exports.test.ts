import {describeExport} from './exports';

test.each([
  ['csv', '/exports/points?format=csv&decimalSeparator=%2C', 'points'],
  ['history', '/exports/history?decimalSeparator=%2C', 'history'],
])("the %s export uses the phone's decimal separator", (kind, url, stem) => {
  expect(describeExport(kind, ',', '2026-10-14')).toEqual({
    url,
    fileName: `Hedgerow ${stem} 2026-10-14.csv`,
    mime: 'text/csv',
  });
});
