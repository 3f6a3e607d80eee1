/**
 * Field outlines on a distorted grid. Neighbouring fields compute a common
 * edge from the same grid coordinates, so they share each hedge exactly.
 */
import type {Offset} from './coordinates';

/** A rectangle of grid cells. Columns run east and rows run north. */
export type GridBlock = [
  column: number,
  row: number,
  columnCount: number,
  rowCount: number,
];
export type GridNode = [column: number, row: number];

const GRID_ORIGIN: Offset = [-720, -560];
const CELL_SIZE_M = 72;
const NODE_JITTER_M = 5;

/** Returns a repeatable pseudo-random number in [-1, 1). */
function computeNoise(column: number, row: number, channel: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + channel * 74.7) * 43758;
  return (value - Math.floor(value)) * 2 - 1;
}

/** Long waves fan the grid out, short waves bend the hedges, and jitter adds kinks. */
export function locateGridNode([column, row]: GridNode): Offset {
  const east =
    column * CELL_SIZE_M +
    (row - 8) * 11 +
    62 * Math.sin(row * 0.27 + column * 0.31) +
    15 * Math.sin(row * 0.83 - column * 0.9);
  const north =
    row * CELL_SIZE_M -
    (column - 10) * 6 +
    48 * Math.sin(column * 0.3 - row * 0.29 + 2) +
    13 * Math.sin(column * 0.78 + row * 1.1);
  return [
    GRID_ORIGIN[0] + east + NODE_JITTER_M * computeNoise(column, row, 0),
    GRID_ORIGIN[1] + north + NODE_JITTER_M * computeNoise(column, row, 1),
  ];
}

function listSteps(stepCount: number, getNode: (step: number) => GridNode) {
  return Array.from({length: stepCount}, (_, step) => getNode(step));
}

/** Returns the block's open ring, anticlockwise from its south-west corner. */
export function buildOutline(block: GridBlock): Offset[] {
  const [west, south, columnCount, rowCount] = block;
  const [east, north] = [west + columnCount, south + rowCount];
  return [
    ...listSteps(columnCount, step => [west + step, south]),
    ...listSteps(rowCount, step => [east, south + step]),
    ...listSteps(columnCount, step => [east - step, north]),
    ...listSteps(rowCount, step => [west, north - step]),
  ].map(locateGridNode);
}

/** Returns a rounded, irregular open ring, clockwise as a hole is. */
export function buildPondOutline([east, north]: Offset): Offset[] {
  const vertexCount = 16;
  return Array.from({length: vertexCount}, (_, index) => {
    const angle = (-2 * Math.PI * index) / vertexCount;
    const radius = 26 + 5 * Math.sin(2 * angle + 1) + 3 * Math.cos(3 * angle);
    return [east + radius * Math.cos(angle), north + radius * Math.sin(angle)];
  });
}
