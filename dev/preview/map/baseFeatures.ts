/** The base map's features, on the grid of the demo farm so that they follow its hedges. */
import type {Offset} from '../../demo/coordinates';
import {
  buildOutline,
  locateGridNode,
  type GridBlock,
  type GridNode,
} from '../../demo/fieldOutlines';

const FIRST_CELL = -30;
const LAST_CELL = 48;

function listRange(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({length}, (_, index) => first + index * step);
}

function isOnFarm([column, row, columnCount, rowCount]: GridBlock): boolean {
  return (
    column + columnCount > 0 && column < 21 && row + rowCount > -3 && row < 18
  );
}

export const EXTENT = buildOutline([
  FIRST_CELL,
  FIRST_CELL,
  LAST_CELL - FIRST_CELL,
  LAST_CELL - FIRST_CELL,
]);

export const PLOTS = listRange(FIRST_CELL, LAST_CELL, 3)
  .flatMap(row => {
    const width = row % 2 === 0 ? 3 : 4;
    return listRange(-12 * width, LAST_CELL, width).map((column): GridBlock => [
      column,
      row,
      width,
      3,
    ]);
  })
  .filter(block => !isOnFarm(block))
  .map(buildOutline);

const WOOD_BLOCKS: GridBlock[] = [
  [-4, 9, 4, 6],
  [16, 13, 4, 1],
  [17, 14, 4, 4],
  [0, 16, 2, 2],
  [4, 16, 2, 2],
  [3, 18, 6, 3],
  [21, 3, 3, 6],
  [4, -9, 8, 3],
  [15, 24, 5, 6],
];

export const WOODS = WOOD_BLOCKS.map(buildOutline);

function traceGrid(getNode: (cell: number) => GridNode): Offset[] {
  return listRange(FIRST_CELL, LAST_CELL).map(cell =>
    locateGridNode(getNode(cell)),
  );
}

export const LANES = [
  traceGrid(row => [-0.2, row]),
  traceGrid(row => [21, row]),
  traceGrid(column => [column, 17.3]),
  traceGrid(column => [column, -6]),
];

const riverBank = listRange(-3200, 3200, 25).map((east): Offset => [
  east,
  -790 + 45 * Math.sin(east / 130) + 30 * Math.sin(east / 310 + 1),
]);

export const RIVER = [
  ...riverBank,
  ...riverBank.map(([east, north]): Offset => [east, north - 26]).reverse(),
];

export const BUILDINGS = listRange(0, 11).map((index): Offset[] => {
  const [east, north] = locateGridNode([
    9.4 + (index >> 1) * 0.75,
    index % 2 === 0 ? 17.65 : 18.2 + (index % 3) * 0.2,
  ]);
  const width = 16 + (index % 3) * 7;
  return [
    [east, north],
    [east + width, north - 3],
    [east + width + 2, north + 11],
    [east + 2, north + 14],
  ];
});

export const CONTOURS = listRange(120, 2400, 120).map(radius =>
  listRange(0, 72).map((step): Offset => {
    const angle = (step * Math.PI) / 36;
    const distance = radius * (1 + 0.12 * Math.sin(3 * angle + radius / 400));
    return [250 + distance * Math.cos(angle), 420 + distance * Math.sin(angle)];
  }),
);
