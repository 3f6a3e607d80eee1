import {deletePoint} from '../../../src/services/api/points';
import {
  createArea,
  createGrantee,
  createShare,
  createSpot,
  createUser,
} from '../../testing/seeding';
import {server} from './server';

let owner, viewer, area;

beforeEach(async () => {
  owner = await createUser(server, 'Oak Farm');
  viewer = await createGrantee(server, owner, 'Ben', 'viewer');
  area = await createArea(owner);
});

function fetchPage(cursor) {
  return viewer.api({url: `/owners/${owner.id}/points`, params: {cursor}});
}

test('a full sync ends at the cursor that the owner list names', async () => {
  const page = await fetchPage();

  expect(page).toMatchObject({
    points: [{id: area.id}],
    role: 'viewer',
    hasMore: false,
    isReset: false,
  });
  expect((await viewer.api({url: '/owners'})).items).toMatchObject([
    {id: viewer.id},
    {id: owner.id, displayName: 'Oak Farm', syncCursor: page.syncCursor},
  ]);
});

test('a delta holds only the changes and removals', async () => {
  const {syncCursor} = await fetchPage();
  const spot = await createSpot(owner);
  await deletePoint(owner.api, area.id);

  expect(await fetchPage(syncCursor)).toMatchObject({
    points: [{id: spot.id}],
    removedIds: [area.id],
    isReset: false,
  });
});

test('a changed grant resets the cursor', async () => {
  const {syncCursor} = await fetchPage();
  await createShare(owner, viewer, 'editor', area.id);

  expect(await fetchPage(syncCursor)).toMatchObject({
    points: [{id: area.id}],
    role: 'viewer',
    pointRoles: {[area.id]: 'editor'},
    isReset: true,
  });
});

test('an owner who stopped sharing answers 404', async () => {
  await owner.api({method: 'DELETE', url: `/shares/${viewer.shareId}`});

  await expect(fetchPage()).rejects.toMatchObject({status: 404});
});
