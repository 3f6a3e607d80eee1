import circleAmber from '../../../../assets/map/circle-amber.png';
import circleBlue from '../../../../assets/map/circle-blue.png';
import circleGreen from '../../../../assets/map/circle-green.png';
import circleLocation from '../../../../assets/map/circle-location.png';
import circleRose from '../../../../assets/map/circle-rose.png';
import circleRust from '../../../../assets/map/circle-rust.png';
import circleSelection from '../../../../assets/map/circle-selection.png';
import circleTeal from '../../../../assets/map/circle-teal.png';
import pinAmber from '../../../../assets/map/pin-amber.png';
import pinBlue from '../../../../assets/map/pin-blue.png';
import pinGreen from '../../../../assets/map/pin-green.png';
import pinRose from '../../../../assets/map/pin-rose.png';
import pinRust from '../../../../assets/map/pin-rust.png';
import pinSearch from '../../../../assets/map/pin-search.png';
import pinSelection from '../../../../assets/map/pin-selection.png';
import pinTeal from '../../../../assets/map/pin-teal.png';
import type {MapSymbol} from '../../types/map';

/** dev/mapSymbols/generate.ts draws these files. */
export const SYMBOL_IMAGES: Record<MapSymbol, number> = {
  'circle-amber': circleAmber,
  'circle-blue': circleBlue,
  'circle-green': circleGreen,
  'circle-location': circleLocation,
  'circle-rose': circleRose,
  'circle-rust': circleRust,
  'circle-selection': circleSelection,
  'circle-teal': circleTeal,
  'pin-amber': pinAmber,
  'pin-blue': pinBlue,
  'pin-green': pinGreen,
  'pin-rose': pinRose,
  'pin-rust': pinRust,
  'pin-search': pinSearch,
  'pin-selection': pinSelection,
  'pin-teal': pinTeal,
};
