import {createContext, useContext} from 'react';
import {brightMapColors, mapColors} from '../../styles/mapColors';

/** True over the dark base map and over satellite imagery. */
export const DarkBaseMapContext = createContext(false);

/** Returns the line colours that contrast with the current base map. */
export function useMapPalette() {
  return useContext(DarkBaseMapContext) ? brightMapColors : mapColors;
}
