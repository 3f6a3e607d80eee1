import type {BaseMapType} from '../../../src/services/device/types/map';

const LIGHT_PALETTE = {
  land: '#E9ECDD',
  plots: ['#E9ECDD', '#E4E9D5', '#EDEDDC'],
  hedge: '#D8DEC6',
  wood: '#CDDBB8',
  water: '#B5D2DC',
  lane: '#FFFFFF',
  laneEdge: '#D5D2C2',
  building: '#D3CABD',
  contour: 'transparent',
};

export type BasePalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: BasePalette = {
  land: '#22261F',
  plots: ['#22261F', '#252A21', '#26281F'],
  hedge: '#2F3529',
  wood: '#28351F',
  water: '#1D3640',
  lane: '#44453C',
  laneEdge: '#1B1E19',
  building: '#45403A',
  contour: 'transparent',
};

const SATELLITE_PALETTE: BasePalette = {
  land: '#4A5A34',
  plots: ['#4A5A34', '#6A6440', '#3E5530'],
  hedge: '#26351E',
  wood: '#223319',
  water: '#2A4448',
  lane: '#9A9586',
  laneEdge: '#39412B',
  building: '#8D7F74',
  contour: 'transparent',
};

const LIGHT_TERRAIN_PALETTE = {...LIGHT_PALETTE, contour: '#CDBB9A'};
const DARK_TERRAIN_PALETTE = {...DARK_PALETTE, contour: '#4D4636'};

export function getBasePalette(type: BaseMapType, isDark: boolean) {
  switch (type) {
    case 'standard':
      return isDark ? DARK_PALETTE : LIGHT_PALETTE;
    case 'satellite':
      return SATELLITE_PALETTE;
    case 'terrain':
      return isDark ? DARK_TERRAIN_PALETTE : LIGHT_TERRAIN_PALETTE;
  }
}
