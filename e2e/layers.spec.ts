import {createArea, createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {addLayer, getLayerTemplate, setOpacity} from './support/layers';
import {goOffline} from './support/network';

async function openLayersSheet(openApp) {
  const user = await createUser(server, 'Oak Farm');
  await createArea(user, {name: 'Long Meadow'});
  const page = await openApp(user);
  await expect(page.getByRole('img', {name: 'Long Meadow'})).toBeVisible();
  await page.getByRole('button', {name: 'Layers'}).click();
  return page;
}

/** Returns the layers that show at least one tile, topmost first. */
function listDrawnLayers(page) {
  return page.locator('[data-tile-layer]').evaluateAll(layers =>
    layers
      .filter(layer =>
        [...layer.querySelectorAll('img')].some(
          tile => tile.naturalWidth === 256,
        ),
      )
      .sort((first, second) => second.style.zIndex - first.style.zIndex)
      .map(layer => [layer.dataset.tileLayer, getComputedStyle(layer).opacity]),
  );
}

test('acceptance check 7: the top layer gets opacity 40 and is dragged below the other', async ({
  openApp,
}) => {
  const page = await openLayersSheet(openApp);
  await addLayer(page, {
    Name: 'Soil',
    'Tile address': getLayerTemplate('soil'),
  });
  await addLayer(page, {
    Name: 'Drone',
    'Tile address': getLayerTemplate('drone'),
  });
  await expect
    .poll(() => listDrawnLayers(page))
    .toEqual([
      ['Drone', '1'],
      ['Soil', '1'],
    ]);

  await setOpacity(page, 'Drone', 40);
  const title = await page.getByText('Drone', {exact: true}).boundingBox();
  const handle = {x: title.x - 22, y: title.y + title.height / 2};
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(handle.x, handle.y + 110, {steps: 20});
  await page.mouse.up();

  await expect
    .poll(() => listDrawnLayers(page))
    .toEqual([
      ['Soil', '1'],
      ['Drone', '0.4'],
    ]);
});

test('saved tiles are drawn after an offline restart', async ({openApp}) => {
  const page = await openLayersSheet(openApp);
  await addLayer(page, {
    Name: 'Soil',
    'Tile address': getLayerTemplate('soil'),
    'Highest zoom': '17',
  });
  await page.getByRole('button', {name: 'Save offline'}).click();
  await page.getByRole('button', {name: 'Download'}).click();
  await expect(page.getByText(/tiles saved for offline use/)).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect.poll(() => listDrawnLayers(page)).toEqual([['Soil', '1']]);
  await expect(page.locator('[data-tile-layer] img').first()).toHaveAttribute(
    'src',
    /^blob:/,
  );
});
