export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Taps a point on the map, and waits for its sheet. */
export async function openPointSheet(page, name) {
  await page.getByRole('img', {name, exact: true}).click();
  await page.getByRole('heading', {name}).waitFor();
}

export async function openPointEditor(page, name) {
  await openPointSheet(page, name);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Save').waitFor();
}

export async function savePointEditor(page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({state: 'hidden'});
}

/** Drags the open sheet to its full height. */
export async function expandPointSheet(page, name) {
  await page.getByRole('heading', {name}).hover();
  await page.mouse.down();
  await page.mouse.move(100, 60, {steps: 8});
  await page.mouse.up();
}
