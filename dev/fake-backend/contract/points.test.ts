import {randomUUID} from 'node:crypto';
import {
  deletePoint,
  fetchPoint,
  updatePoint,
} from '../../../src/services/api/points';
import {
  buildField,
  createArea,
  createGrantee,
  createSpot,
  createUser,
} from '../../testing/seeding';
import {server} from './server';

let owner;

beforeAll(async () => {
  owner = await createUser(server, 'Oak Farm');
});

test('a spot has its parent area, role and canonical values', async () => {
  const area = await createArea(owner);
  const fields = [
    buildField('Depth', 'number', '12.50'),
    buildField('Note', 'text', ' '),
  ];

  const spot = await createSpot(owner, {fields});

  expect(area.areaM2).toBeCloseTo(30_566, -1);
  expect(spot).toMatchObject({
    kind: 'spot',
    version: 1,
    role: 'owner',
    parentAreaId: area.id,
    updatedBy: {id: owner.id},
    fields: [{value: '12.5'}, {value: null}],
  });
});

test('a create is repeatable only with the same content', async () => {
  const id = randomUUID();
  const area = await createArea(owner, {id});

  expect(await createArea(owner, {id})).toEqual(area);
  await expect(createArea(owner, {id, name: 'Other'})).rejects.toMatchObject({
    status: 409,
    code: 'id_conflict',
  });
});

test('an update upserts, deletes and orders fields, and has history', async () => {
  const [crop, sown] = [buildField('Crop', 'text'), buildField('Sown', 'date')];
  const addedField = buildField('Yield', 'number', '8');
  const {id} = await createArea(owner, {fields: [crop, sown]});

  const point = await updatePoint(owner.api, id, {
    version: 1,
    fields: [{...crop, value: 'Oats'}, addedField],
    deletedFieldIds: [sown.id],
    fieldOrder: [addedField.id],
  });

  expect(point.fields).toEqual([addedField, {...crop, value: 'Oats'}]);
  expect((await owner.api({url: `/points/${id}/history`})).items).toMatchObject(
    [
      {kind: 'field_deleted', label: 'Sown'},
      {kind: 'field_changed', oldValue: null, newValue: 'Oats', version: 2},
      {kind: 'field_added', newValue: '8', author: {id: owner.id}},
      {kind: 'created', version: 1},
    ],
  );
});

test("a spot's history has both positions of a move", async () => {
  const {id, geometry} = await createSpot(owner);

  await updatePoint(owner.api, id, {
    version: 1,
    geometry: {type: 'Point', coordinates: [5.1, 52.1]},
  });

  const {items} = await owner.api({url: `/points/${id}/history`});
  expect(items[0]).toMatchObject({
    oldPosition: geometry.coordinates,
    newPosition: [5.1, 52.1],
  });
});

test.each([
  ['fields.0.value', [buildField('Depth', 'number', 'abc')]],
  ['fields.0.value', [buildField('Sown', 'date', '2026-02-30')]],
  ['fields.1.label', [buildField('Crop', 'text'), buildField('CROP', 'text')]],
])('an invalid field is reported at %s', async (path, fields) => {
  await expect(createSpot(owner, {fields})).rejects.toMatchObject({
    status: 422,
    fieldErrors: {[path]: expect.any(String)},
  });
});

test('a stale version answers version_conflict', async () => {
  const {id} = await createSpot(owner);
  await updatePoint(owner.api, id, {version: 1, name: 'Gate'});

  await expect(
    updatePoint(owner.api, id, {version: 1, name: 'Stile'}),
  ).rejects.toMatchObject({status: 409, code: 'version_conflict'});
});

test('a viewer gets 403 for a change, and 404 after the deletion', async () => {
  const viewer = await createGrantee(server, owner, 'Ben', 'viewer');
  const {id} = await createSpot(owner);

  await expect(
    updatePoint(viewer.api, id, {version: 1, name: 'Gate'}),
  ).rejects.toMatchObject({status: 403, code: 'forbidden'});
  await deletePoint(owner.api, id);
  await expect(fetchPoint(viewer.api, id)).rejects.toMatchObject({status: 404});
});
