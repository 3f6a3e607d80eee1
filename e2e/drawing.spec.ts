import {createSpot, createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {getButton, getTextbox} from './support/pointScreens';
import {addCorners, startSketch} from './support/sketching';

test('a drawn area is saved without its undone corner', async ({openApp}) => {
  const owner = await createUser(server, 'Oak Farm');
  const spot = await createSpot(owner);
  const page = await openApp(owner);
  await page.getByRole('img', {name: spot.name}).waitFor();

  await startSketch(page, 'Draw an area');
  await addCorners(page, [
    [40, 20],
    [100, 0],
    [0, 100],
    [-100, 0],
    [-40, -40],
  ]);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Done').click();
  await getTextbox(page, 'Name').fill('Top Field');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'Top Field'})).toBeVisible();
  const {points} = await owner.api({url: `/owners/${owner.id}/points`});
  const area = points.find(point => point.name === 'Top Field');
  expect(area.geometry.coordinates[0]).toHaveLength(5);
});
