import type {Locale} from 'expo-localization';

const DEFAULT_LOCALE: Partial<Locale> = {
  languageTag: 'en-GB',
  languageCode: 'en',
  regionCode: 'GB',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
  measurementSystem: 'metric',
};

let locales = [DEFAULT_LOCALE];

/** Sets the phone's locale for the rest of the test. Call it before rendering. */
export function setLocale(overrides: Partial<Locale>) {
  locales = [{...DEFAULT_LOCALE, ...overrides}];
}

export const getLocales = () => locales;
export const useLocales = getLocales;
