import {
  buildField,
  createArea,
  createSpot,
  type TestUser,
} from '../testing/seeding';
import type {DemoUsers} from './accounts';
import {buildAreaGeometry, buildSpotGeometry} from './coordinates';
import {
  CROPS,
  NEIGHBOUR_FIELDS,
  NEIGHBOUR_SPOTS,
  OWNER_FIELDS,
  OWNER_SPOTS,
  POND_FIELD_NAME,
  type FieldPlan,
  type SpotPlan,
} from './farmLayout';
import {buildOutline, buildPondOutline, locateGridNode} from './fieldOutlines';

const NOTES = [
  'Wet corner by the gate. Keep the sprayer off it after rain.',
  'Blackgrass along the north headland.',
  'Footpath crosses the middle; leave it clear.',
  'Hedge due for laying this winter.',
  'Drains jetted in September.',
];

function buildArea([name, block, cropKey]: FieldPlan, index: number) {
  const crop = CROPS[cropKey];
  const [column, row] = block;
  const holes =
    name === POND_FIELD_NAME
      ? [buildPondOutline(locateGridNode([column + 2, row + 1]))]
      : [];
  const moisturePercent = (125 + ((index * 37) % 190)) / 10;
  const soilPh = (61 + (index % 14)) / 10;
  const fields = [
    buildField('Crop', 'text', crop.name),
    buildField('Soil moisture (%)', 'number', String(moisturePercent)),
    buildField('Sown', 'date', crop.sownOn),
    buildField('Variety', 'text', crop.variety),
    buildField('Soil pH', 'number', String(soilPh)),
    buildField('Notes', 'text', NOTES[index % 8]),
  ];
  return {
    name,
    geometry: buildAreaGeometry(buildOutline(block), ...holes),
    fields: fields.filter(field => field.value !== null),
  };
}

function buildSpot([name, gridNode, condition]: SpotPlan) {
  return {
    name,
    geometry: buildSpotGeometry(locateGridNode(gridNode)),
    fields: [
      buildField('Condition', 'text', condition),
      buildField('Last checked', 'date', '2026-11-03'),
    ],
  };
}

async function seedFarm(
  user: TestUser,
  fields: FieldPlan[],
  spots: SpotPlan[],
) {
  for (const area of fields.map(buildArea)) {
    await createArea(user, area);
  }
  for (const spot of spots.map(buildSpot)) {
    await createSpot(user, spot);
  }
}

export async function seedPoints({owner, neighbour}: DemoUsers) {
  await seedFarm(owner, OWNER_FIELDS, OWNER_SPOTS);
  await seedFarm(neighbour, NEIGHBOUR_FIELDS, NEIGHBOUR_SPOTS);
}
