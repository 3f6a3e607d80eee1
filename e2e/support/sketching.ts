import {getButton} from './pointScreens';

const DRAG_START = {x: 195, y: 330};
/** A pause this long before the release leaves the map with no inertia. */
const REST_MS = 150;

/** Drags the map so that the crosshair moves `right` and `down` points across it. */
export async function moveCrosshair(page, [right, down]) {
  await page.mouse.move(DRAG_START.x, DRAG_START.y);
  await page.mouse.down();
  await page.mouse.move(DRAG_START.x - right, DRAG_START.y - down, {steps: 4});
  await page.waitForTimeout(REST_MS);
  await page.mouse.up();
  await page.waitForTimeout(REST_MS);
}

export async function startSketch(page, method) {
  await getButton(page, 'Add to your map').click();
  await getButton(page, method).click();
}

export async function addCorners(page, offsets) {
  for (const offset of offsets) {
    await moveCrosshair(page, offset);
    await getButton(page, 'Add corner').click();
  }
}
