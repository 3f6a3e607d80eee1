import {pickFiles} from './pickers';
import {getButton} from './pointScreens';

export function openFeed(page) {
  return page.getByRole('tab', {name: 'Feed'}).click();
}

export async function addPictures(page, sourceName, pictureNames) {
  await getButton(page, 'Add photo or video').click();
  await pickFiles(page, sourceName, pictureNames);
  await getButton(page, `Photo 1 of ${pictureNames.length}`).waitFor();
}

export async function chooseNewSpot(page) {
  const name = 'New spot here';
  await page.getByRole('radio', {name}).click();
  await page.getByRole('radio', {name, checked: true}).waitFor();
}
