import {string} from 'yup';
import {countCodePoints, normalizeText} from './text';

interface TextRule {
  maxLength: number;
  /** The message for empty text. Without it, the text is optional. */
  requiredMessage?: string;
}

/** Returns the user's message when `text` breaks the rule. Lengths count code points. */
export function findTextError(
  text: string,
  {maxLength, requiredMessage}: TextRule,
): string | undefined {
  const length = countCodePoints(normalizeText(text));
  if (length === 0) {
    return requiredMessage;
  }
  return length > maxLength
    ? `Use ${maxLength} characters or fewer. This has ${length}.`
    : undefined;
}

/** `findError` returns the user's message for invalid text. */
export function createStringSchema(
  findError: (text: string) => string | undefined,
) {
  return string().test((text = '', context) => {
    const message = findError(text);
    return message ? context.createError({message}) : true;
  });
}

export function createTextSchema(rule: TextRule) {
  return createStringSchema(text => findTextError(text, rule));
}

export const emailSchema = string()
  .trim()
  .required('Enter your e-mail.')
  .matches(/^\S+@\S+\.\S+$/, {
    message: 'Enter an e-mail such as you@farm.example.',
    excludeEmptyString: true,
  });

export const newPasswordSchema = string().test(
  'length',
  'Use 8 to 128 characters.',
  (password = '') =>
    countCodePoints(password) >= 8 && countCodePoints(password) <= 128,
);

export const displayNameSchema = createTextSchema({
  maxLength: 40,
  requiredMessage: 'Enter the name your team knows you by.',
});

export const bioSchema = createTextSchema({maxLength: 200});
