import type {OwnerColor} from '../types/point';

export type MapColor = OwnerColor | 'selection';

/** For symbols, which have a white outline, and for lines on a light base map. */
export const mapColors = {
  green: '#4E7A3A',
  amber: '#B0701A',
  blue: '#3E66A8',
  rose: '#B2456E',
  teal: '#1F7F80',
  rust: '#A8482A',
  selection: '#5B3A8C',
  location: '#1A6FE0',
  search: '#D03B32',
  outline: '#FFFFFF',
};

/** For lines on the dark base map and on satellite imagery. */
export const brightMapColors: Record<MapColor, string> = {
  green: '#A5CC8A',
  amber: '#EDB866',
  blue: '#93B7F0',
  rose: '#F09BB9',
  teal: '#74D0CC',
  rust: '#F29B7C',
  selection: '#C6A6F7',
};

/** Adds `opacity` (0 to 1) to a #RRGGBB colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
