import type {GridBlock, GridNode} from './fieldOutlines';

export const CROPS = {
  wheat: {name: 'Winter wheat', variety: 'Extase', sownOn: '2026-10-14'},
  barley: {name: 'Winter barley', variety: 'Caravelle', sownOn: '2026-09-28'},
  rape: {name: 'Oilseed rape', variety: 'Aurelia', sownOn: '2026-08-19'},
  beans: {name: 'Winter beans', variety: 'Tundra', sownOn: '2026-10-30'},
  oats: {name: 'Winter oats', variety: 'Mascani', sownOn: '2026-10-06'},
  ley: {name: 'Herbal ley', variety: null, sownOn: '2025-04-22'},
  pasture: {name: 'Permanent pasture', variety: null, sownOn: null},
};

export type FieldPlan = [
  name: string,
  block: GridBlock,
  crop: keyof typeof CROPS,
];

export const POND_FIELD_NAME = 'Pond Close';

export const OWNER_FIELDS: FieldPlan[] = [
  ['Water Meadow', [1, 0, 4, 2], 'pasture'],
  ['Osier Bed', [5, 0, 2, 2], 'pasture'],
  ['Mill Piece', [7, 0, 3, 3], 'barley'],
  ['The Holme', [10, 0, 4, 2], 'pasture'],
  ['Ford Close', [14, 0, 2, 3], 'ley'],
  ['Brook Furlong', [0, 2, 3, 3], 'beans'],
  ['Ten Acre', [3, 2, 4, 2], 'wheat'],
  ['Cow Pasture', [10, 2, 2, 3], 'pasture'],
  ['Lammas Ground', [12, 2, 2, 4], 'oats'],
  ['Dyke End', [14, 3, 3, 3], 'rape'],
  ['Church Field', [3, 4, 3, 3], 'wheat'],
  ['The Slip', [6, 4, 1, 3], 'ley'],
  [POND_FIELD_NAME, [7, 3, 3, 3], 'pasture'],
  ['Glebe', [1, 5, 2, 2], 'barley'],
  ['Calf Paddock', [10, 5, 2, 1], 'pasture'],
  ['Orchard', [7, 6, 2, 2], 'pasture'],
  ['Long Meadow', [9, 6, 2, 4], 'wheat'],
  ['Home Close', [11, 6, 3, 2], 'ley'],
  ['Barn Ground', [14, 6, 2, 4], 'barley'],
  ['Great Ground', [0, 7, 4, 4], 'wheat'],
  ['Dovecote Close', [4, 7, 3, 2], 'oats'],
  ['Rickyard', [7, 8, 2, 1], 'pasture'],
  ['Well Field', [11, 8, 3, 3], 'rape'],
  ['Stony Furlong', [4, 9, 2, 4], 'beans'],
  ['Middle Ground', [6, 9, 3, 3], 'wheat'],
  ['Little Leys', [9, 10, 2, 2], 'ley'],
  ['Clay Pits', [14, 10, 3, 2], 'beans'],
  ['Cuckoo Pen', [0, 11, 2, 2], 'pasture'],
  ['Hanging Lands', [2, 11, 2, 4], 'barley'],
  ['Windmill Hill', [11, 11, 3, 4], 'wheat'],
  ['Broad Leys', [6, 12, 5, 2], 'rape'],
  ['Spinney Close', [4, 13, 2, 3], 'oats'],
  ['Fox Covert', [14, 12, 2, 2], 'ley'],
  ['Starveacre', [0, 13, 2, 3], 'ley'],
  ['Top Field', [6, 14, 3, 3], 'wheat'],
  ["Parson's Piece", [9, 14, 2, 2], 'barley'],
  ['Far Hill', [14, 14, 3, 3], 'oats'],
  ['Gallows Bank', [2, 15, 2, 2], 'pasture'],
  ['Lark Rise', [11, 15, 3, 2], 'beans'],
  ["Shepherd's Close", [9, 16, 2, 1], 'pasture'],
];

export const NEIGHBOUR_FIELDS: FieldPlan[] = [
  ['Bridge Meadow', [16, 1, 4, 2], 'pasture'],
  ['Ash Ground', [17, 3, 3, 3], 'wheat'],
  ['Elm Close', [16, 6, 3, 4], 'barley'],
  ['Lodge Paddock', [19, 6, 2, 2], 'pasture'],
  ['Rookery Field', [17, 10, 3, 3], 'rape'],
];

export type SpotPlan = [name: string, gridNode: GridNode, condition: string];

export const OWNER_SPOTS: SpotPlan[] = [
  ['Water trough', [10.6, 2.7], 'Ballcock replaced'],
  ['Soil probe', [10, 6.8], 'Reporting hourly'],
  ['Drain outfall', [2, 0.5], 'Running clear'],
  ['Veteran oak', [1, 10], 'Limb down on the west side'],
  ['Badger sett', [13, 14.2], 'Active; keep machinery 20 m away'],
  ['Muck heap', [7, 11.3], 'To spread after harvest'],
  // These lie outside every field.
  ['Grain store', [-1, 6], 'Roller door sticks'],
  ['Road gate', [5, 17], 'Padlock needs oil'],
  ['Pump house', [-0.6, 0.6], 'Drained for winter'],
];

export const NEIGHBOUR_SPOTS: SpotPlan[] = [
  ['Sheep pens', [18, 7], 'Two hurdles missing'],
  ['Weighbridge', [20.4, 9], 'Calibrated in August'],
];
