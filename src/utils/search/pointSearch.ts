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

/** Sorts by name, with numbers by value: "Plot 2" precedes "Plot 10". */
export function sortPointsByName(points: CachedPoint[]): CachedPoint[] {
  return points
    .map(point => ({
      point,
      key: point.searchKeys.name.replace(/\d+/g, digits =>
        digits.padStart(SORT_DIGIT_COUNT, '0'),
      ),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({point}) => point);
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
  text: string;
  getDateKey(date: string): string;
}

function filterByOwnerScope(points: CachedPoint[], {ownerScope}: SearchScopes) {
  return ownerScope === 'all'
    ? points
    : points.filter(({role}) => (role === 'owner') === (ownerScope === 'mine'));
}

/**
 * Returns the points whose name starts with the text, then those whose name
 * contains it, then those with a matching value; each group keeps the order of
 * `points`. Without text, every point in the owner scope matches.
 */
export function searchPoints(
  points: CachedPoint[],
  options: SearchOptions,
): CachedPoint[] {
  const {text, textScope, getDateKey} = options;
  const key = buildSearchKey(text);
  const candidates = filterByOwnerScope(points, options);
  if (key === '') {
    return candidates;
  }
  const isDateMatch = (date: string) => getDateKey(date).includes(key);
  const prefixMatches: CachedPoint[] = [];
  const nameMatches: CachedPoint[] = [];
  const valueMatches: CachedPoint[] = [];
  for (const point of candidates) {
    const {name, values, dates} = point.searchKeys;
    const nameOffset = textScope === 'values' ? -1 : name.indexOf(key);
    if (nameOffset >= 0) {
      (nameOffset === 0 ? prefixMatches : nameMatches).push(point);
    } else if (
      textScope !== 'name' &&
      (values.includes(key) || dates.some(isDateMatch))
    ) {
      valueMatches.push(point);
    }
  }
  return prefixMatches.concat(nameMatches, valueMatches);
}

/** Returns the first matching field of a result, unless its name matches. */
export function findMatchingField(
  {fields, searchKeys}: CachedPoint,
  {text, textScope, getDateKey}: SearchOptions,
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
