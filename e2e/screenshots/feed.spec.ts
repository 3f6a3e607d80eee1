import {uploadPictures} from '../../dev/demo/pictureFiles';
import {seedComment, seedPost} from '../../dev/testing/postSeeding';
import {createArea, createGrantee, createUser} from '../../dev/testing/seeding';
import {deletePost, POST_PAGE_SIZE} from '../../src/services/api/posts';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
} from '../support/network';
import {getButton, getTextbox, openPointSheet} from '../support/pointScreens';
import {openFeed} from '../support/postScreens';

const LONG_NAME =
  'The long meadow beside the old mill race, below the church and behind the dairy';

test('feed and post of the demo farm', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openFeed(page);
  await getButton(page, 'Post options').first().waitFor();
  await captureState(page, 'feed/feed');

  await getButton(page, 'Post options').first().click();
  await captureState(page, 'feed/menu');

  await page.getByRole('menuitem', {name: 'Delete post'}).click();
  await captureState(page, 'feed/delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Comment, 2 comments').first().click();
  await page.getByText('The jetter is booked').waitFor();
  await captureState(page, 'feed/post');

  await goOffline(page);
  await getTextbox(page, 'Comment').fill('I can be there at eight.');
  await getButton(page, 'Send comment').click();
  await captureState(page, 'feed/post-offline');

  await page.reload();
  await openFeed(page);
  await page.getByText('showing saved posts').waitFor();
  await captureState(page, 'feed/offline');
});

test("posts in a point's sheet", async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openPointSheet(page, 'Long Meadow');
  // A real click would scroll the page to the tab while the sheet is still rising.
  await page.getByRole('tab', {name: 'Posts 2'}).dispatchEvent('click');
  await captureState(page, 'feed/point-posts');

  await getButton(page, 'Close').click();
  await openPointSheet(page, 'Home Close');
  await page.getByRole('tab', {name: 'Posts'}).dispatchEvent('click');
  await page.getByText('No posts').waitFor();
  await captureState(page, 'feed/point-posts-empty');
});

test('feed without posts', async ({openApp}) => {
  let stopFailing, releaseRequests;
  const page = await openApp(await createUser(server, 'Oak Farm'), {
    async beforeLoad(newPage) {
      stopFailing = await failRequests(newPage, 'GET /posts');
      releaseRequests = await stallRequests(newPage, 'GET /posts');
    },
  });
  await openFeed(page);
  await captureState(page, 'feed/loading');

  releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'feed/error');

  await goOffline(page);
  await getButton(page, 'Retry').click();
  await page
    .getByText(/offline/)
    .last()
    .waitFor();
  await captureState(page, 'feed/offline-empty');

  await stopFailing();
  await goOnline(page);
  await page.getByText('No posts').waitFor();
  await captureState(page, 'feed/empty');
});

test('post with long names, which is then deleted', async ({openApp}) => {
  const owner = await createUser(
    server,
    'Lower Hatherington Estate and Dairy Farm',
  );
  const viewer = await createGrantee(server, owner, 'Vera', 'viewer');
  const post = await seedPost(owner, {
    pointId: (await createArea(owner, {name: LONG_NAME})).id,
    caption:
      'The whole north side needs clearing before the drill arrives. '.repeat(
        5,
      ),
    mediaIds: await uploadPictures(owner, ['wheat.jpg', 'tractor.jpg']),
  });
  const page = await openApp(viewer);
  await openFeed(page);
  await getButton(page, 'Post options').waitFor();
  await captureState(page, 'feed/long-names');

  await getButton(page, 'Comment, 0 comments').click();
  await page.getByText('No comments yet').scrollIntoViewIfNeeded();
  await captureState(page, 'feed/post-no-comments');

  await failRequests(page, 'GET /posts/*/comments');
  await seedComment(owner, post.id, 'Thursday suits.');
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureState(page, 'feed/comments-error');

  await deletePost(owner.api, post.id);
  await page.getByText('Post not available').waitFor();
  await captureState(page, 'feed/post-deleted');
});

test('end of a long feed', async ({openApp}) => {
  const owner = await createUser(server, 'Oak Farm');
  const {id: pointId} = await createArea(owner, {name: LONG_NAME});
  const mediaIds = await uploadPictures(owner, [
    'ploughing.mp4',
    'wheat.jpg',
    'bales.jpg',
    'sheep.jpg',
    'gate.jpg',
  ]);
  for (let index = 0; index <= POST_PAGE_SIZE; index++) {
    await seedPost(owner, {pointId, mediaIds, caption: `Crop walk ${index}`});
  }
  const page = await openApp(owner);
  await openFeed(page);
  await page.getByText(`Crop walk ${POST_PAGE_SIZE}`).hover();
  const stopFailing = await failRequests(page, 'GET /posts');

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, 'Retry')).toBeInViewport({timeout: 500});
  }).toPass();
  await captureState(page, 'feed/next-page-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await page.getByText('Crop walk 0').scrollIntoViewIfNeeded();
  await captureState(page, 'feed/last-page');
});
