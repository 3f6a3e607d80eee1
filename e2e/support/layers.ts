import {API_URL} from './addresses';

/** Returns the template of one of the development server's layers, drone or soil. */
export function getLayerTemplate(layerName) {
  return `${API_URL}/dev/tiles/${layerName}/{z}/{x}/{y}.png`;
}

/** Fills the form of a new layer, from the open Layers sheet. */
export async function fillNewLayer(page, values) {
  await page.getByRole('button', {name: 'Add layer'}).click();
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', {name}).fill(value);
  }
}

export async function addLayer(page, values) {
  await fillNewLayer(page, values);
  await page.getByRole('button', {name: 'Save', exact: true}).click();
}

export async function setOpacity(page, layerName, percent) {
  const slider = page.getByRole('slider', {name: `Opacity of ${layerName}`});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: (width * percent) / 100, y: height / 2}});
}
