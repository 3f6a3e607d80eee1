/** The base map away from the demo farm: continents from afar, and generic countryside close up. */
import * as L from 'leaflet';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import atlas from 'world-atlas/countries-110m.json';
import type {PointGeometry} from '../../../src/types/geometry';
import {listPolygons} from '../../../src/utils/map/bounds';
import {
  projectLatLng,
  TILE_SIZE,
  toLatLng,
} from '../../../src/utils/map/mercator';
import type {BasePalette} from './basePalettes';

const COUNTRYSIDE_MIN_ZOOM = 11;
/** One plot is as wide as a tile of this level, about 190 m in England. */
const PLOT_ZOOM = 17;
const LANE_SPACING = 9;

const topology = atlas as unknown as Topology<{countries: GeometryCollection}>;
const COUNTRY_RINGS = feature(
  topology,
  topology.objects.countries,
).features.flatMap(({geometry}) =>
  listPolygons(geometry as PointGeometry).flat(),
);

/** Returns a repeatable pseudo-random number in [0, 1). */
function computeNoise(column: number, row: number, channel: number): number {
  const value = Math.sin(column * 12.9 + row * 78.2 + channel * 37.7) * 43758;
  return value - Math.floor(value);
}

function drawCountryside(
  context: CanvasRenderingContext2D,
  tile: L.Coords,
  palette: BasePalette,
) {
  const plotsPerTile = 2 ** (PLOT_ZOOM - tile.z);
  const plotSize = TILE_SIZE / plotsPerTile;
  function tracePath(nodes: [column: number, row: number][]) {
    context.beginPath();
    for (const [column, row] of nodes) {
      const x =
        column + Math.sin(row * 0.4) * 0.5 + computeNoise(column, row, 0) * 0.4;
      const y =
        row + Math.sin(column * 0.3) * 0.5 + computeNoise(column, row, 1) * 0.4;
      context.lineTo(
        x * plotSize - tile.x * TILE_SIZE,
        y * plotSize - tile.y * TILE_SIZE,
      );
    }
  }
  // Neighbouring plots reach into this tile, so two more are drawn on each side.
  const listCells = (tileIndex: number) =>
    Array.from(
      {length: Math.ceil(plotsPerTile) + 4},
      (_, index) => Math.floor(tileIndex * plotsPerTile) - 2 + index,
    );
  const columns = listCells(tile.x);
  const rows = listCells(tile.y);

  context.fillStyle = palette.land;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.strokeStyle = palette.hedge;
  context.lineWidth = Math.min(1, plotSize / 32);
  for (const column of columns) {
    for (const row of rows) {
      const isWood = computeNoise(column >> 1, row >> 1, 2) < 0.07;
      const shade = Math.floor(
        computeNoise(column, row, 3) * palette.plots.length,
      );
      context.fillStyle = isWood ? palette.wood : palette.plots[shade]!;
      tracePath([
        [column, row],
        [column + 1, row],
        [column + 1, row + 1],
        [column, row + 1],
      ]);
      context.fill();
      context.stroke();
    }
  }
  context.strokeStyle = palette.lane;
  context.lineWidth = Math.min(4, plotSize / 5);
  for (const column of columns.filter(cell => cell % LANE_SPACING === 0)) {
    tracePath(rows.map(row => [column, row]));
    context.stroke();
  }
  for (const row of rows.filter(cell => cell % (LANE_SPACING + 4) === 0)) {
    tracePath(columns.map(column => [column, row]));
    context.stroke();
  }
}

function drawContinents(
  context: CanvasRenderingContext2D,
  tile: L.Coords,
  palette: BasePalette,
) {
  const worldSize = TILE_SIZE * 2 ** tile.z;
  const path = new Path2D();
  for (const ring of COUNTRY_RINGS) {
    let previousX: number | undefined;
    for (const position of ring) {
      const {x, y} = projectLatLng(toLatLng(position));
      // A ring that crosses the antimeridian continues past the world's edge.
      const unwrappedX = x + Math.round((previousX ?? x) - x);
      path[previousX === undefined ? 'moveTo' : 'lineTo'](
        unwrappedX * worldSize - tile.x * TILE_SIZE,
        y * worldSize - tile.y * TILE_SIZE,
      );
      previousX = unwrappedX;
    }
  }
  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.fillStyle = palette.land;
  context.fill(path);
  context.strokeStyle = palette.laneEdge;
  context.stroke(path);
}

export class WorldLayer extends L.GridLayer {
  constructor(
    private readonly palette: BasePalette,
    options: L.GridLayerOptions,
  ) {
    super(options);
  }

  protected createTile(tile: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * window.devicePixelRatio;
    const context = canvas.getContext('2d')!;
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    const draw =
      tile.z < COUNTRYSIDE_MIN_ZOOM ? drawContinents : drawCountryside;
    draw(context, tile, this.palette);
    return canvas;
  }
}
