import type {Schemas} from '../../types/api';
import type {ImportOptions, ImportQuestion} from '../../types/import';
import type {Formatters} from '../../utils/formatting';

const ENCODING_NAMES: Record<string, string> = {
  cp1252: 'Western European',
  cp1250: 'Central European',
  cp1251: 'Cyrillic',
  cp1253: 'Greek',
  cp1254: 'Turkish',
  cp1257: 'Baltic',
  cp1255: 'Hebrew',
  cp1256: 'Arabic',
  cp1258: 'Vietnamese',
  cp874: 'Thai',
  cp932: 'Japanese',
  gb18030: 'Simplified Chinese',
  cp950: 'Traditional Chinese',
  cp949: 'Korean',
  mac_roman: 'Western European (Mac)',
  cp850: 'Western European (DOS)',
} satisfies Record<NonNullable<ImportOptions['encoding']>, string>;

export function describeQuestion({kind, column, example}: ImportQuestion) {
  const ambiguity = `“${column}” has the value “${example}”. Your answer counts for the whole file.`;
  const texts: Record<ImportQuestion['kind'], [string, string]> = {
    coordinateSystem: [
      'Where is this land?',
      "The file doesn't say. Choose your country's coordinate system.",
    ],
    encoding: [
      'Which of these reads correctly?',
      "The file doesn't say which alphabet its text uses.",
    ],
    latitudeColumn: [
      'Which column is the latitude?',
      'That is the north–south position, also called Y or northing.',
    ],
    longitudeColumn: [
      'Which column is the longitude?',
      'That is the east–west position, also called X or easting.',
    ],
    dateOrder: ['Which date is meant?', ambiguity],
    decimalSeparator: ['Which number is meant?', ambiguity],
  };
  const [title, message] = texts[kind];
  return {title, message};
}

export function describeChoice(
  kind: ImportQuestion['kind'],
  {value, example}: Schemas['ImportChoice'],
  {formatCalendarDate, formatDecimal}: Formatters,
): {title: string; subtitle?: string} {
  switch (kind) {
    case 'encoding':
      return {title: example, subtitle: ENCODING_NAMES[value]};
    case 'dateOrder':
      return {
        title: formatCalendarDate(example),
        subtitle: value === 'dayFirst' ? 'Day first' : 'Month first',
      };
    case 'decimalSeparator':
      return {
        title: formatDecimal(example),
        subtitle: `Decimals follow a ${value === ',' ? 'comma' : 'point'}`,
      };
    default:
      return {title: value, subtitle: `For example ${example}`};
  }
}
