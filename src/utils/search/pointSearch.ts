import type {Point, PointField} from '../../types/api';
import type {CachedPoint, PointSearchKeys} from '../../types/point';
import type {SearchScopes} from '../../types/search';
import {buildSearchKey} from './searchKey';

const SORT_DIGIT_COUNT = 12;

/** A search key contains no tab or newline, so no match spans one of them. */
function buildValueKey({type, value}: PointField): string {
  if (typeof value !== 'string') {
    return '';
  }
  return type === 'number'
    ? `${value}\t${value.replace('.', ',')}`
    : buildSearchKey(value);
}

/** Normalises a point's text once, when the point is cached. */
export function buildPointSearchKeys({name, fields}: Point): PointSearchKeys {
  return {
    name: buildSearchKey(name),
    values: fields.map(buildValueKey).join('\n'),
    dates: fields
      .filter(({type, value}) => type === 'date' && value !== null)
      .map(({value}) => String(value)),
  };
}

/** Returns a function that gives the search key of a date as the user sees it. It formats each date once. */
export function createDateKeyCache(formatDate: (date: string) => string) {
  const keysByDate = new Map<string, string>();
  return (date: string): string => {
    let key = keysByDate.get(date);
    if (key === undefined) {
      key = buildSearchKey(formatDate(date));
      keysByDate.set(date, key);
    }
    return key;
  };
}

interface SearchOptions extends SearchScopes {
  getDateKey(date: string): string;
}

/**
 * The search keys of `points` as one string. Scanning it takes a fraction of
 * the time of visiting each point, because the points are scattered in memory.
 */
export interface PointSearchIndex {
  points: CachedPoint[];
  /** One record per point: its name key, then its value keys. */
  records: string;
  /** Where each record starts in `records`, followed by where the last one ends. */
  recordOffsets: number[];
  nameLengths: number[];
}

function filterByOwnerScope(points: CachedPoint[], {ownerScope}: SearchScopes) {
  return ownerScope === 'all'
    ? points
    : points.filter(({role}) => (role === 'owner') === (ownerScope === 'mine'));
}

/** Returns the indexes of `names` in order, with numbers by value: "plot 2" precedes "plot 10". */
function listSortedIndexes(names: string[]): number[] {
  const padDigits = (digits: string) => digits.padStart(SORT_DIGIT_COUNT, '0');
  const keys = names.map(name => name.replace(/\d+/g, padDigits));
  return keys
    .map((_, index) => index)
    .sort((a, b) => (keys[a]! < keys[b]! ? -1 : keys[a]! > keys[b]! ? 1 : 0));
}

function buildRecord(
  {name, values, dates}: PointSearchKeys,
  {textScope, getDateKey}: SearchOptions,
): string {
  const nameKey = textScope === 'values' ? '' : name;
  return textScope === 'name'
    ? `${nameKey}\n`
    : [nameKey, values, dates.map(getDateKey).join('\n'), ''].join('\n');
}

/** Indexes the points and the keys that the scopes select, sorted by name. */
export function buildSearchIndex(
  allPoints: CachedPoint[],
  options: SearchOptions,
): PointSearchIndex {
  const points = filterByOwnerScope(allPoints, options);
  // The points are read before the sort, while they are in memory order.
  const records = points.map(point => buildRecord(point.searchKeys, options));
  const order = listSortedIndexes(points.map(point => point.searchKeys.name));
  const sortedRecords = order.map(index => records[index]!);
  const recordOffsets = [0];
  const nameLengths: number[] = [];
  sortedRecords.forEach((record, index) => {
    recordOffsets.push(recordOffsets[index]! + record.length);
    nameLengths.push(record.indexOf('\n'));
  });
  return {
    points: order.map(index => points[index]!),
    records: sortedRecords.join(''),
    recordOffsets,
    nameLengths,
  };
}

/**
 * Returns the points whose name starts with `text`, then those whose name
 * contains it, then those with a matching value; each group is sorted by
 * name. Without text, every indexed point matches.
 */
export function searchPoints(
  {points, records, recordOffsets, nameLengths}: PointSearchIndex,
  text: string,
): CachedPoint[] {
  const key = buildSearchKey(text);
  if (key === '') {
    return points;
  }
  const prefixMatches: CachedPoint[] = [];
  const nameMatches: CachedPoint[] = [];
  const valueMatches: CachedPoint[] = [];
  let index = 0;
  let matchOffset = records.indexOf(key);
  while (matchOffset >= 0) {
    while (recordOffsets[index + 1]! <= matchOffset) {
      index++;
    }
    const offsetInRecord = matchOffset - recordOffsets[index]!;
    if (offsetInRecord >= nameLengths[index]!) {
      valueMatches.push(points[index]!);
    } else {
      (offsetInRecord === 0 ? prefixMatches : nameMatches).push(points[index]!);
    }
    matchOffset = records.indexOf(key, recordOffsets[index + 1]);
  }
  return prefixMatches.concat(nameMatches, valueMatches);
}

/** Returns the first matching field of a result, unless its name matches. */
export function findMatchingField(
  {fields, searchKeys}: CachedPoint,
  text: string,
  {textScope, getDateKey}: SearchOptions,
): PointField | undefined {
  const key = buildSearchKey(text);
  if (key === '' || (textScope !== 'values' && searchKeys.name.includes(key))) {
    return undefined;
  }
  const valueKeys = searchKeys.values.split('\n');
  return fields.find(
    ({type, value}, index) =>
      valueKeys[index]?.includes(key) ||
      (type === 'date' && value && getDateKey(String(value)).includes(key)),
  );
}
