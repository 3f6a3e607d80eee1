import type {ExportKind} from '../../types/import';
import type {DecimalSeparator} from '../../utils/formatting';

const MIME_TYPES = {
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
  csv: 'text/csv',
};

/** Returns the route, the file name and the type of an export made on `calendarDate`. */
export function describeExport(
  kind: ExportKind,
  decimalSeparator: DecimalSeparator,
  calendarDate: string,
) {
  const resource = kind === 'history' ? 'history' : 'points';
  const format = kind === 'history' ? 'csv' : kind;
  const formatQuery = kind === 'history' ? '' : `format=${format}&`;
  return {
    url: `/exports/${resource}?${formatQuery}decimalSeparator=${encodeURIComponent(decimalSeparator)}`,
    fileName: `Hedgerow ${resource} ${calendarDate}.${format}`,
    mime: MIME_TYPES[format],
  };
}
