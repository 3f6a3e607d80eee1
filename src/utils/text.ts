/** Returns text as the server stores it: trimmed and in NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

/** Maps `text` to a stable index below `length`. */
export function hashToIndex(text: string, length: number): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  }
  return hash % length;
}
