import * as L from 'leaflet';
import type {BaseMapType} from '../../../src/services/device/types/map';
import {toLatLng} from '../../../src/utils/map/mercator';
import {convertToPosition, type Offset} from '../../demo/coordinates';
import {BUILDINGS, CONTOURS, LANES, PLOTS, RIVER, WOODS} from './baseFeatures';

export const BASE_PANE = 'base';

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

type BasePalette = typeof LIGHT_PALETTE;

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

function toPath(offsets: Offset[]) {
  return offsets.map(offset => toLatLng(convertToPosition(offset)));
}

/** Draws the countryside around the demo farm. The rest of the world is plain land. */
export function createBaseMap(palette: BasePalette): L.LayerGroup {
  const common = {renderer: L.canvas({pane: BASE_PANE}), interactive: false};
  const drawArea = (ring: Offset[], fillColor = '', color = fillColor) =>
    L.polygon(toPath(ring), {
      ...common,
      fillColor,
      fillOpacity: 1,
      color,
      weight: 1,
    });
  const drawLines = (lines: Offset[][], color: string, weight: number) =>
    L.polyline(lines.map(toPath), {...common, color, weight});
  return L.layerGroup([
    ...PLOTS.map((ring, index) =>
      drawArea(
        ring,
        palette.plots[(index * index + (index >> 2)) % palette.plots.length],
        palette.hedge,
      ),
    ),
    ...WOODS.map(ring => drawArea(ring, palette.wood)),
    drawLines(CONTOURS, palette.contour, 1),
    drawArea(RIVER, palette.water),
    drawLines(LANES, palette.laneEdge, 6),
    drawLines(LANES, palette.lane, 4),
    ...BUILDINGS.map(ring => drawArea(ring, palette.building)),
  ]);
}
