import type {Tile} from '../../types/tiles';

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
const KNOWN_PLACEHOLDERS = ['z', 'x', 'y', '-y', 's'];
/** Servers that spread tiles over subdomains all have this one. */
const SUBDOMAIN = 'a';
const MAX_TEMPLATE_LENGTH = 2000;
/** A malformed address crashes the Android map, so the scheme, host and port are strict. */
const ADDRESS_PATTERN =
  /^https?:\/\/([\w.~%:-]+@)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?[/?]\S*$/i;
const UNSAFE_CHARACTER_PATTERN = /[^\x21-\x7e]+|["<>\\^`|]/g;

export interface TileTemplate {
  /** Its only placeholders are {z}, {x} and {y}. */
  urlTemplate: string;
  isYFlipped: boolean;
}

/** A browser's address bar percent-encodes the braces. */
function normalizeBraces(text: string): string {
  return text.trim().replace(/%7B(-?[a-z])%7D/gi, '{$1}');
}

/** Converts a valid template to the form that the native map substitutes. */
export function parseTileTemplate(text: string): TileTemplate {
  const template = normalizeBraces(text).replace(PLACEHOLDER_PATTERN, match =>
    match.toLowerCase(),
  );
  return {
    urlTemplate: template
      .replace(/^https?/i, scheme => scheme.toLowerCase())
      .replaceAll('{s}', SUBDOMAIN)
      .replaceAll('{-y}', '{y}')
      .replace(UNSAFE_CHARACTER_PATTERN, encodeURIComponent),
    isYFlipped: template.includes('{-y}'),
  };
}

/** Returns the user's message when `text` is not a usable template. */
export function findTemplateError(text: string): string | undefined {
  const template = normalizeBraces(text);
  if (template === '') {
    return 'Enter the address of the tiles.';
  }
  if (template.length > MAX_TEMPLATE_LENGTH) {
    return `Use ${MAX_TEMPLATE_LENGTH} characters or fewer.`;
  }
  const placeholders = template.match(PLACEHOLDER_PATTERN) ?? [];
  const getName = (placeholder: string) =>
    placeholder.slice(1, -1).toLowerCase();
  const unknown = placeholders.find(
    placeholder => !KNOWN_PLACEHOLDERS.includes(getName(placeholder)),
  );
  if (unknown) {
    return `${unknown} isn't supported. Use {z}, {x}, {y}, {-y} or {s}.`;
  }
  if (/[{}]/.test(template.replace(PLACEHOLDER_PATTERN, ''))) {
    return 'A curly bracket is missing its partner.';
  }
  if (!ADDRESS_PATTERN.test(template.replace(PLACEHOLDER_PATTERN, '0'))) {
    return 'Enter a web address that starts with https:// and has no spaces.';
  }
  const names = placeholders.map(getName);
  if (names.includes('y') && names.includes('-y')) {
    return 'Use {y} or {-y}, not both.';
  }
  const missing = ['z', 'x', 'y'].filter(
    axis => !names.some(name => name.endsWith(axis)),
  );
  return missing.length > 0
    ? `The address also needs ${missing.map(axis => `{${axis}}`).join(', ')}.`
    : undefined;
}

export function buildTileUrl(text: string, {z, x, y}: Tile): string {
  const {urlTemplate, isYFlipped} = parseTileTemplate(text);
  return urlTemplate
    .replaceAll('{z}', String(z))
    .replaceAll('{x}', String(x))
    .replaceAll('{y}', String(isYFlipped ? 2 ** z - 1 - y : y));
}
