import * as L from 'leaflet';
import {toLatLng} from '../../../src/utils/map/mercator';
import {convertToPosition, type Offset} from '../../demo/coordinates';
import {
  BUILDINGS,
  EXTENT,
  CONTOURS,
  LANES,
  PLOTS,
  RIVER,
  WOODS,
} from './baseFeatures';
import type {BasePalette} from './basePalettes';
import {WorldLayer} from './WorldLayer';

export const WORLD_PANE = 'world';
export const BASE_PANE = 'base';

function toPath(offsets: Offset[]) {
  return offsets.map(offset => toLatLng(convertToPosition(offset)));
}

/** Draws the world, and over it the surroundings of the demo farm. */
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
    new WorldLayer(palette, {pane: WORLD_PANE}),
    drawArea(EXTENT, palette.land),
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
