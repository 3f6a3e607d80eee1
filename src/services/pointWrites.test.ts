import {createFakeBackend} from '../../dev/fake-backend';
import {buildField, createArea, createUser} from '../../dev/testing/seeding';
import {openTestWorkspace} from '../../dev/testing/testWorkspace';
import {fetchPoint, updatePoint} from './api/points';
import {PointConflictError, renamePoint} from './pointWrites';

let backend, user, area, workspace;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
  area = await createArea(user);
  ({workspace} = await openTestWorkspace({backend, user}));
});

test('a rename whose response was lost succeeds on retry', async () => {
  backend.switches.failRequests('PATCH /points/*', 'lostResponse');
  await expect(renamePoint(workspace, area, 'Top Field')).rejects.toThrow();

  await renamePoint(workspace, area, 'Top Field');

  expect(await fetchPoint(user.api, area.id)).toMatchObject({
    name: 'Top Field',
    version: 2,
  });
});

test("a rename applies over someone's edit of an item", async () => {
  const fields = [buildField('Crop', 'text', 'Rye')];
  await updatePoint(user.api, area.id, {version: 1, fields});

  await renamePoint(workspace, area, 'Top Field');

  expect(await fetchPoint(user.api, area.id)).toMatchObject({
    name: 'Top Field',
    fields,
  });
});

test("a rename conflicts with someone's other name", async () => {
  await updatePoint(user.api, area.id, {version: 1, name: 'Low Field'});

  await expect(renamePoint(workspace, area, 'Top Field')).rejects.toThrow(
    PointConflictError,
  );
});
