import {buildTileUrl, findTemplateError} from './tileTemplate';

const TILE = {z: 3, x: 4, y: 2};

test.each([
  ['https://t.example/{z}/{x}/{y}.png', 'https://t.example/3/4/2.png'],
  ['https://{s}.t.example/{z}/{x}/{y}', 'https://a.t.example/3/4/2'],
  ['https://t.example/{z}/{x}/{-y}', 'https://t.example/3/4/5'],
  [' HTTPS://{S}.t.example/A/{Z}/{X}/{-Y} ', 'https://a.t.example/A/3/4/5'],
  ['https://t.example/%7Bz%7D/%7Bx%7D/%7By%7D', 'https://t.example/3/4/2'],
  ['http://10.0.0.2:80?x={x}&y={y}&z={z}', 'http://10.0.0.2:80?x=4&y=2&z=3'],
  [
    'https://t.example/é|%20/{z}/{x}/{y}',
    'https://t.example/%C3%A9%7C%20/3/4/2',
  ],
])('%s is accepted and expanded', (template, expectedUrl) => {
  expect(findTemplateError(template)).toBeUndefined();
  expect(buildTileUrl(template, TILE)).toBe(expectedUrl);
});

test.each([
  ['', 'Enter the address'],
  ['https://t.example/{z}/{x}/{y}?key={apiKey}', "{apiKey} isn't supported"],
  ['https://t.example/{z}/{x}/{y', 'curly bracket'],
  ['https://t.example/{z}/tile.png', 'needs {x}, {y}'],
  ['https://t.example/{z}/{x}/{y}/{-y}', 'not both'],
  ['t.example/{z}/{x}/{y}', 'starts with https://'],
  ['file:///tiles/{z}/{x}/{y}', 'starts with https://'],
  ['https://t.example:port/{z}/{x}/{y}', 'starts with https://'],
  ['https://t.example/my tiles/{z}/{x}/{y}', 'no spaces'],
])('%s is rejected', (template, expectedMessage) => {
  expect(findTemplateError(template)).toContain(expectedMessage);
});
