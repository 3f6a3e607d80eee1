import {countCodePoints, normalizeText} from '../../src/utils/text';
import {createValidationError} from './errors';

/** Returns the trimmed NFC text, or answers 422 when its length is out of range. */
export function parseText(
  fieldName: string,
  text: string,
  minLength: number,
  maxLength: number,
): string {
  const normalizedText = normalizeText(text);
  checkLength(fieldName, normalizedText, minLength, maxLength);
  return normalizedText;
}

export function checkLength(
  fieldName: string,
  text: string,
  minLength: number,
  maxLength: number,
): void {
  const length = countCodePoints(text);
  if (length < minLength || length > maxLength) {
    throw createValidationError(
      fieldName,
      `Use ${minLength} to ${maxLength} characters.`,
    );
  }
}
