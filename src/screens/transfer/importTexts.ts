import type {Schemas} from '../../types/api';
import type {ImportSummary, UndoResult} from '../../types/import';
import type {Formatters} from '../../utils/formatting';

export const FORMAT_NAMES =
  'GeoJSON, KML, KMZ, zipped Shapefile, GeoPackage, GPX waypoints or CSV';

export type FailureCode = Schemas['FailureCode'] | 'too_large';

export const FAILURE_TEXTS: Record<
  FailureCode,
  [title: string, message: string]
> = {
  empty: [
    'This file is empty',
    'It has no areas or spots. Export it again with your plots selected.',
  ],
  unsupported: [
    "This kind of file can't be read",
    `Choose a ${FORMAT_NAMES} file. Save a spreadsheet as CSV first.`,
  ],
  corrupt: [
    'This file is damaged',
    "It's cut short, or isn't what its name says. Download or export it again.",
  ],
  encrypted: ['This file has a password', 'Zip it again without a password.'],
  external_reference: [
    'This file points somewhere else',
    "It links to another file or a web address, and Hedgerow doesn't follow links. Export a file that holds the data itself.",
  ],
  shapefile_incomplete: [
    'Part of the Shapefile is missing',
    'Put the .shp, .dbf, .shx and .prj files in one zip, and choose that.',
  ],
  no_coordinates: [
    'No positions found',
    'The table needs a Latitude and a Longitude column, with numbers such as 52.41 and 4.97.',
  ],
  nothing_to_import: [
    'Nothing here can be imported',
    'Hedgerow imports areas and spots, and this file has no usable ones.',
  ],
  too_large: [
    'This file is too large',
    'The limit is 50 MB. Zip it, or split it into smaller files.',
  ],
  unpacked_too_large: [
    'This file is too large',
    'It unpacks to more than the limit of 500 MB. Split it into smaller files.',
  ],
  too_many_features: [
    'This file has too many points',
    'The limit is 50,000 in one import. Split it into smaller files.',
  ],
  too_complex: [
    'This file takes too long to read',
    'Split it into smaller files, or simplify its outlines.',
  ],
  internal_error: [
    "The import didn't finish",
    'Something went wrong on the server, and your map is unchanged. Try again.',
  ],
};

const SKIP_REASONS: Record<Schemas['SkipReason'], string> = {
  no_geometry: 'It has no position.',
  line: "It's a line, not an area or a spot.",
  invalid_geometry: "Its position or outline can't be read.",
  out_of_range: "Its position isn't on Earth.",
  extra_cells: 'It has more cells than the heading row.',
  invalid_point: "It's over a limit.",
};

export function describeSkip({reason, detail}: Schemas['SkippedFeature']) {
  return [SKIP_REASONS[reason], detail].filter(Boolean).join(' ');
}

export function describeNote(
  {kind, count}: Schemas['ImportNote'],
  {formatCount}: Formatters,
): string {
  switch (kind) {
    case 'repaired':
      return `Repaired ${formatCount(count, 'outline that crossed itself', 'outlines that crossed themselves')}.`;
    case 'rounded':
      return `Rounded ${formatCount(count, 'number')} to 9 decimal places.`;
    case 'labels_shortened':
      return `Shortened ${formatCount(count, 'column name')} to 40 characters.`;
    case 'parts_dropped':
      return `Left out stray lines or markers inside ${formatCount(count, 'point')}.`;
    case 'files_ignored':
      return `Left out ${formatCount(count, 'other data file')} in the zip.`;
    case 'media_not_included':
      return "Photos, videos and files aren't inside this file. Those that you added and that are still in Hedgerow are attached again.";
  }
}

export function describeStatus(
  {status, isConfirmed, pointCount, undoneAt}: ImportSummary,
  {formatCount}: Formatters,
): string {
  switch (status) {
    case 'processing':
      return isConfirmed ? 'Adding points…' : 'Reading…';
    case 'needsInput':
      return 'Waiting for your answer';
    case 'ready':
      return 'Ready to review';
    case 'failed':
      return 'Not imported';
    case 'committed':
      return undoneAt ? 'Undone' : formatCount(pointCount, 'point');
  }
}

export function describeKeptPoints(
  {keptCount, keptNames}: UndoResult,
  {formatCount, formatNumber}: Formatters,
): string {
  const otherCount = keptCount - keptNames.length;
  const others = otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '';
  return `Kept ${formatCount(keptCount, 'point')} with a later edit or a post: ${keptNames.join(', ')}${others}.`;
}
