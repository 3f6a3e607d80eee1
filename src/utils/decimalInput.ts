import type {DecimalSeparator} from './formatting';

const MAX_INTEGER_DIGITS = 18;
const MAX_FRACTION_DIGITS = 9;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ .,'])\d{3}(\1\d{3})*$/;

export type DecimalResult = {value: string | null} | {error: string};

/** Splits unsigned text at its decimal separator. Returns null when it is not a number. */
function splitDigits(
  text: string,
  localeSeparator: DecimalSeparator,
): [integer: string, fraction: string] | null {
  // "1,234" is the only ambiguous form, and the locale decides it.
  const hasOneLocaleSeparator = text.split(localeSeparator).length === 2;
  if (GROUPED_INTEGER.test(text) && !hasOneLocaleSeparator) {
    return [text.replace(/\D/g, ''), ''];
  }
  const [, integer = text, separator = '.', fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isIntegerValid =
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER.test(integer) && !integer.includes(separator));
  return isIntegerValid && integer + fraction !== ''
    ? [integer.replace(/\D/g, ''), fraction]
    : null;
}

/**
 * Converts typed text to the API's decimal string, or to null when it is
 * blank. It never passes through a float, so no digit is rounded.
 */
export function parseDecimalInput(
  input: string,
  localeSeparator: DecimalSeparator,
): DecimalResult {
  const text = input.normalize('NFKC').replace('−', '-').trim();
  if (text === '') {
    return {value: null};
  }
  const digits = splitDigits(text.replace(/^[+-]/, ''), localeSeparator);
  if (!digits) {
    return {error: `Enter a number, such as 12${localeSeparator}5.`};
  }
  const integer = digits[0].replace(/^0+/, '') || '0';
  const fraction = digits[1].replace(/0+$/, '');
  if (integer.length > MAX_INTEGER_DIGITS) {
    return {
      error: `Use at most ${MAX_INTEGER_DIGITS} digits before the decimals.`,
    };
  }
  if (fraction.length > MAX_FRACTION_DIGITS) {
    return {error: `Use at most ${MAX_FRACTION_DIGITS} decimals.`};
  }
  const magnitude = fraction ? `${integer}.${fraction}` : integer;
  const isNegative = text.startsWith('-') && magnitude !== '0';
  return {value: isNegative ? `-${magnitude}` : magnitude};
}
