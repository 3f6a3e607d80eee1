import type {MapSymbol} from '../../src/services/device/types/map';
import {brightMapColors, mapColors} from '../../src/styles/mapColors';

export const MAP_SYMBOLS = [
  ...Object.keys(brightMapColors).flatMap(color => [
    `circle-${color}`,
    `pin-${color}`,
  ]),
  'circle-location',
  'pin-search',
] as MapSymbol[];

const SHADOW = 'filter="drop-shadow(0 0.5px 0.8px rgba(0,0,0,0.45))"';
const OUTLINE = `stroke="${mapColors.outline}" stroke-width="2" ${SHADOW}`;
const PIN_PATH =
  'M15 34C11 28.5 4 21.5 4 14a11 11 0 0 1 22 0c0 7.5-7 14.5-11 20Z';

function wrapSvg(width: number, height: number, content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="display:block">${content}</svg>`;
  return {width, height, svg};
}

/** Returns the SVG of `symbol` and its size in points. A spot's circle has an outer radius of 8. */
export function drawSymbol(symbol: MapSymbol) {
  const [shape, colorName] = symbol.split('-');
  const fill = mapColors[colorName as keyof typeof mapColors];
  if (shape === 'pin') {
    return wrapSvg(
      30,
      36,
      `<path d="${PIN_PATH}" fill="${fill}" stroke-linejoin="round" ${OUTLINE}/>
       <circle cx="15" cy="14" r="4" fill="${mapColors.outline}"/>`,
    );
  }
  const hasHalo = colorName === 'location' || colorName === 'selection';
  const halo = `<circle cx="16" cy="16" r="15" fill="${fill}" opacity="0.22"/>`;
  const center = hasHalo ? 16 : 10;
  return wrapSvg(
    2 * center,
    2 * center,
    `${hasHalo ? halo : ''}<circle cx="${center}" cy="${center}" r="7" fill="${fill}" ${OUTLINE}/>`,
  );
}
