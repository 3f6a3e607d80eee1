import {parseDecimalInput} from './decimalInput';

describe.each(['.', ','] as const)('with locale separator %s', separator => {
  test.each([
    ['12.5', '12.5'],
    ['12,5', '12.5'],
    ['１２．５', '12.5'],
    [' -3, ', '-3'],
    ['−3', '-3'],
    ['.5', '0.5'],
    ['0,125', '0.125'],
    ['007.50', '7.5'],
    ['-0.0', '0'],
    ['1,234,567', '1234567'],
    ['1.234,5', '1234.5'],
    ['1,234.5', '1234.5'],
    ['1 234,5', '1234.5'],
    ['999999999999999999.999999999', '999999999999999999.999999999'],
  ])('stores %s as %s', (input, value) => {
    expect(parseDecimalInput(input, separator)).toEqual({value});
  });

  test.each(['abc', '1,2,3', '1e999', '-', '.', '1,234,5', '12 5', 'NaN'])(
    'rejects %s',
    input => {
      expect(parseDecimalInput(input, separator)).toEqual({
        error: `Enter a number, such as 12${separator}5.`,
      });
    },
  );

  test('stores blank text as null', () => {
    expect(parseDecimalInput('  ', separator)).toEqual({value: null});
  });
});

test.each([
  ['1,234', '.', '1234'],
  ['1,234', ',', '1.234'],
  ['1.234', '.', '1.234'],
  ['1.234', ',', '1234'],
] as const)(
  'reads %s with locale separator %s as %s',
  (input, separator, value) => {
    expect(parseDecimalInput(input, separator)).toEqual({value});
  },
);

test('rejects a tenth fractional digit instead of rounding', () => {
  expect(parseDecimalInput('0.1234567891', '.')).toEqual({
    error: 'Use at most 9 decimals.',
  });
});

test('rejects a nineteenth integer digit', () => {
  expect(parseDecimalInput('1'.repeat(19), '.')).toEqual({
    error: 'Use at most 18 digits before the decimals.',
  });
});
