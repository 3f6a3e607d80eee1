import {uploadPicture, uploadPictures} from '../../dev/demo/pictureFiles';
import {uploadDocument} from '../../dev/testing/mediaSeeding';
import {buildField, createArea, createUser} from '../../dev/testing/seeding';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';
import {denySource, pickFiles} from '../support/pickers';
import {
  getButton,
  openPointEditor,
  openPointSheet,
} from '../support/pointScreens';

const REPORT_NAME =
  'Soil analysis of the long meadow beside the old mill race, autumn 2026.pdf';

async function createOwnerWithMedia() {
  const owner = await createUser(server, 'Oak Farm');
  const photoIds = await uploadPictures(owner, ['wheat.jpg', 'sheep.jpg']);
  const videoId = await uploadPicture(owner, 'ploughing.mp4');
  const report = await uploadDocument(owner, REPORT_NAME);
  const fields = [
    buildField('Photos', 'image', photoIds),
    buildField('Reports', 'file', [report.id]),
    buildField('Videos', 'video', [videoId]),
  ];
  await createArea(owner, {fields});
  return owner;
}

test('sheet and gallery', async ({openApp}) => {
  const page = await openApp(await createOwnerWithMedia());
  await openPointSheet(page, 'Long Meadow');
  await captureState(page, 'media/sheet');

  await getButton(page, 'Photo 1 of 2').click();
  await captureState(page, 'media/gallery');
  await getButton(page, 'Next').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await getButton(page, 'Close gallery').click();

  await getButton(page, 'Video 1 of 1').click();
  await captureState(page, 'media/gallery-video');
  const stopFailing = await failRequests(page, 'GET /media/*');
  await getButton(page, 'Play video').click();
  await expect(page.getByText("Couldn't play this video.")).toBeVisible();
  await captureState(page, 'media/gallery-video-error');
  await stopFailing();
  await getButton(page, 'Retry').click();
  await captureState(page, 'media/gallery-video-playing');
});

test('file download', async ({openApp}) => {
  const owner = await createUser(server, 'Oak Farm');
  const report = await uploadDocument(owner, REPORT_NAME);
  await createArea(owner, {
    fields: [buildField('Reports', 'file', [report.id])],
  });
  const page = await openApp(owner);
  await openPointSheet(page, 'Long Meadow');
  await stallRequests(page, 'GET /media/*');
  // A real click would scroll the page while the sheet is still rising.
  await page.getByRole('button', {name: /^Open Soil/}).dispatchEvent('click');
  await captureState(page, 'media/file-downloading');
});

test('sheet offline, with nothing cached', async ({openApp}) => {
  const page = await openApp(await createOwnerWithMedia());
  await page.getByRole('img', {name: 'Long Meadow'}).waitFor();
  await goOffline(page);
  await openPointSheet(page, 'Long Meadow');
  await captureState(page, 'media/sheet-offline');

  await getButton(page, 'Photo 1 of 2').click();
  await captureState(page, 'media/gallery-offline');
});

test('picking', async ({openApp}) => {
  const page = await openApp(await createOwnerWithMedia());
  await openPointEditor(page, 'Long Meadow');
  await denySource(page, 'camera');
  await denySource(page, 'library');
  await getButton(page, 'Add photo to Photos').click();
  await captureState(page, 'media/source');
  await getButton(page, 'Take photo').click();
  await captureState(page, 'media/camera-denied');
  await getButton(page, 'Choose from library').click();
  await captureState(page, 'media/library-denied');
});

test('sending', async ({openApp}) => {
  const page = await openApp(await createOwnerWithMedia());
  await openPointEditor(page, 'Long Meadow');
  await getButton(page, 'Add photo to Photos').click();
  await pickFiles(page, 'Choose from library', ['bales.jpg', 'gate.jpg']);
  await getButton(page, 'Remove photo 4').waitFor();
  await getButton(page, 'Add video to Videos').click();
  await pickFiles(page, 'Record video', ['ploughing.mp4']);
  await getButton(page, 'Remove video 2').waitFor();
  await captureState(page, 'media/editor');

  await stallRequests(page, 'POST /media');
  await getButton(page, 'Save').click();
  await captureState(page, 'media/editor-sending');
  await getButton(page, 'Stop sending').click();

  await failRequests(page, 'POST /media');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'media/editor-failed');

  await failRequests(page, 'POST /media', {
    status: 413,
    code: 'payload_too_large',
    fieldErrors: {file: 'This is over the limit of 20 MB.'},
  });
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/20 MB/)).toBeVisible();
  await captureState(page, 'media/editor-rejected');
});

test('avatar', async ({openApp}) => {
  const page = await openApp(await createUser(server, null));
  await getButton(page, 'Add photo').click();
  await pickFiles(page, 'Choose from library', ['tractor.jpg']);
  await getButton(page, 'Change photo').waitFor();
  await captureState(page, 'media/avatar');
});
