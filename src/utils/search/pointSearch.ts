import type {Point, PointField} from '../../types/api';
import type {CachedPoint, PointSearchKeys} from '../../types/point';
import type {PointMatch, SearchScopes} from '../../types/search';
import {buildSearchKey} from './searchKey';

const SORT_DIGIT_COUNT = 12;

/** Normalises a point's text once, when the point is cached. */
export function buildPointSearchKeys({name, fields}: Point): PointSearchKeys {
  return {
    name: buildSearchKey(name),
    values: fields.map(({value}) =>
      typeof value === 'string' ? buildSearchKey(value) : '',
    ),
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

function createFieldFinder(key: string, {getDateKey}: SearchOptions) {
  const numberKey = key.replace(',', '.');
  return ({fields, searchKeys}: CachedPoint): PointField | undefined => {
    for (let index = 0; index < fields.length; index++) {
      const field = fields[index];
      const valueKey = searchKeys.values[index];
      if (
        field &&
        valueKey &&
        (valueKey.includes(field.type === 'number' ? numberKey : key) ||
          (field.type === 'date' && getDateKey(valueKey).includes(key)))
      ) {
        return field;
      }
    }
    return undefined;
  };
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
): PointMatch[] {
  const key = buildSearchKey(options.text);
  const candidates = filterByOwnerScope(points, options);
  if (key === '') {
    return candidates.map(point => ({point}));
  }
  const findField = createFieldFinder(key, options);
  const prefixMatches: PointMatch[] = [];
  const nameMatches: PointMatch[] = [];
  const valueMatches: PointMatch[] = [];
  for (const point of candidates) {
    const nameOffset =
      options.textScope === 'values' ? -1 : point.searchKeys.name.indexOf(key);
    if (nameOffset >= 0) {
      (nameOffset === 0 ? prefixMatches : nameMatches).push({point});
    } else if (options.textScope !== 'name') {
      const field = findField(point);
      if (field) {
        valueMatches.push({point, field});
      }
    }
  }
  return prefixMatches.concat(nameMatches, valueMatches);
}
