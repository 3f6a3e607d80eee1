import {toSafeFileName} from './userPaths';

test.each([
  ['Bodenprüfung 2026.pdf', 'Bodenprüfung 2026.pdf'],
  ['../a/b: 50%.gpx', '_a_b_ 50_.gpx'],
  ['Report [1]^.pdf', 'Report _1__.pdf'],
  ['..', 'file'],
  [`${'🌾'.repeat(100)}.csv`, `${'🌾'.repeat(60)}.csv`],
])('%s becomes the path segment %s', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});
