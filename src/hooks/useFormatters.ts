import {useLocales} from 'expo-localization';
import {useMemo} from 'react';
import {createFormatters, type Formatters} from '../utils/formatting';
import {usePreferences} from './usePreferences';

/** Returns formatters for the phone's locale and the chosen units. */
export function useFormatters(): Formatters {
  const [{languageTag, decimalSeparator}] = useLocales();
  const [{units}] = usePreferences();
  return useMemo(
    () =>
      createFormatters({
        locale: languageTag,
        decimalSeparator: decimalSeparator === ',' ? ',' : '.',
        units,
      }),
    [languageTag, decimalSeparator, units],
  );
}
