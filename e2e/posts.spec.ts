import {seedPost} from '../dev/testing/postSeeding';
import {createArea, createGrantee, createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {getButton, getTextbox} from './support/pointScreens';
import {addPictures, chooseNewSpot, openFeed} from './support/postScreens';

test('acceptance check 1: a photo posted on a new spot makes a marker and a feed entry', async ({
  openApp,
}) => {
  const user = await createUser(server, 'Oak Farm');
  const page = await openApp(user);
  await expect(
    page.getByText('No points yet — create one with a post'),
  ).toBeVisible();
  await page.evaluate(() =>
    window.previewLocation.moveTo({lat: 52.41, lng: 4.97}),
  );

  await getButton(page, 'New post').click();
  await addPictures(page, 'Take photo', ['gate.jpg']);
  await chooseNewSpot(page);
  await getButton(page, 'Post').click();

  const photo = page.getByRole('article').locator('img');
  await expect(photo).toHaveJSProperty('complete', true);
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await page.getByRole('tab', {name: 'Map'}).click();
  const marker = page.getByRole('img', {name: 'Post spot'});
  await expect(marker).toHaveAttribute('data-overlay', 'pin');
  await expect(marker).toBeInViewport();
  const {points} = await user.api({url: `/owners/${user.id}/points`});
  expect(points).toMatchObject([{geometry: {coordinates: [4.97, 52.41]}}]);
});

test("acceptance check 12: a viewer's like and comment reach the author", async ({
  openApp,
}) => {
  const author = await createUser(server, 'Oak Farm');
  const viewer = await createGrantee(server, author, 'Vera', 'viewer');
  await seedPost(author, {pointId: (await createArea(author)).id});
  const authorPage = await openApp(author);
  const viewerPage = await openApp(viewer);
  for (const page of [authorPage, viewerPage]) {
    await openFeed(page);
    await getButton(page, 'Comment, 0 comments').click();
    await getTextbox(page, 'Comment').waitFor();
  }

  await getButton(viewerPage, 'Like, 0 likes').click();
  await getTextbox(viewerPage, 'Comment').fill('I will look tomorrow');
  await getButton(viewerPage, 'Send comment').click();

  await expect(getButton(viewerPage, 'Unlike, 1 like')).toBeVisible();
  await expect(getButton(authorPage, 'Like, 1 like')).toBeVisible();
  await expect(authorPage.getByText('I will look tomorrow')).toBeVisible();
});
