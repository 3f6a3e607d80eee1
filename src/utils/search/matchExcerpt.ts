import {buildSearchKey} from './searchKey';

const MAX_LEADING_LENGTH = 24;

export interface MatchExcerpt {
  before: string;
  match: string;
  after: string;
}

/** Returns the shortest prefix length of `characters` whose key has at least `keyLength` code units. */
function findPrefixLength(characters: string[], keyLength: number): number {
  let [low, high] = [0, characters.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const prefixKey = buildSearchKey(characters.slice(0, middle).join(''));
    if (prefixKey.length < keyLength) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Splits `text`, as one line, around the first match of `query`. Without a match, all of it is `before`. */
export function splitAtMatch(text: string, query: string): MatchExcerpt {
  const line = text.replace(/\s+/g, ' ');
  const key = buildSearchKey(query);
  const keyOffset = buildSearchKey(line).indexOf(key);
  if (key === '' || keyOffset < 0) {
    return {before: line, match: '', after: ''};
  }
  const characters = Array.from(line);
  const start = findPrefixLength(characters, keyOffset + 1) - 1;
  const end = findPrefixLength(characters, keyOffset + key.length);
  return {
    before: characters.slice(0, start).join(''),
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}

/** Shortens the text before the match, so that a match deep in a long value is visible. */
export function shortenExcerpt(excerpt: MatchExcerpt): MatchExcerpt {
  const characters = Array.from(excerpt.before);
  if (excerpt.match === '' || characters.length <= MAX_LEADING_LENGTH) {
    return excerpt;
  }
  const ending = characters.slice(-MAX_LEADING_LENGTH).join('');
  return {...excerpt, before: `…${ending.replace(/^\S* /, '')}`};
}
