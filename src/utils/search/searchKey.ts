const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents. Other marks, such as the Japanese voicing marks, are spelling. */
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose, and the apostrophes that phone keyboards type. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
};
const REPLACED = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED, character => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns `text` without case, width, accents, or outer and repeated spaces. */
export function buildSearchKey(text: string): string {
  const folded = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return folded.trim().replace(/\s+/g, ' ');
}
