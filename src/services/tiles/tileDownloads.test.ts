import {createFakeBackend} from '../../../dev/fake-backend';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {
  attachTileServer,
  buildTileLayer,
} from '../../../dev/testing/tileServer';
import {openUserDatabase} from '../database/openDatabase';
import {createTileCache} from './tileCache';
import {cacheViewedTiles, saveTilesOffline} from './tileDownloads';

const LAYER = buildTileLayer();
const {signal} = new AbortController();

/** Every tile of the server has 10 bytes. */
async function openCache(limitBytes = 1000) {
  const device = createTestDevice(createFakeBackend());
  const {files} = device;
  const database = await openUserDatabase(device.sqlite, 'user');
  const cache = createTileCache({userId: 'user', database, files, limitBytes});
  return {
    cache,
    files,
    server: attachTileServer(device),
    /** Views the single tile 2/`x`/1. */
    viewTile(x, layer = LAYER) {
      const lng = x * 90 - 135;
      const bounds = [lng, 10, lng, 10];
      return cacheViewedTiles(cache, layer, {bounds, zoom: 2}, signal);
    },
    saveTiles(columns, options = {}) {
      const targets = columns.map(x => ({layer: LAYER, tile: {z: 9, x, y: 1}}));
      return saveTilesOffline(cache, targets, {
        signal,
        onProgress: jest.fn(),
        ...options,
      });
    },
    async listCachedTiles() {
      const stored = await files.listFiles('documents');
      return stored.map(({path}) => path.split('/').slice(-3).join('/')).sort();
    },
  };
}

test('a viewed TMS tile is stored where the file template finds it', async () => {
  const {cache, files, server, viewTile} = await openCache();
  const layer = buildTileLayer({urlTemplate: 'https://t.example/{z}/{x}/{-y}'});

  await viewTile(3, layer);

  expect(server.requestedUrls).toEqual(['https://t.example/2/3/2']);
  const [file] = await files.listFiles('documents');
  expect(files.getUri(file.path)).toBe(
    cache.getFileTemplate(layer).replace('{z}/{x}/{y}', '2/3/1'),
  );
  expect(await files.listFiles('cache')).toEqual([]);
});

test.each([
  ['a 503', async () => ({status: 503}), 'tile_server_failed'],
  ['a 403', async () => ({status: 403}), 'tile_server_failed'],
  ['a 404', async () => ({status: 404}), 'tile_server_failed'],
  [
    'a lost connection',
    () => Promise.reject(new Error()),
    'tile_server_failed',
  ],
  ['a web page', async () => ({status: 200, body: '<html>'}), 'tile_invalid'],
])(
  '%s for a cached tile is reported and keeps it',
  async (_, respond, code) => {
    const {files, server, viewTile} = await openCache();
    await viewTile(0);
    server.respond = respond;

    await expect(viewTile(0)).rejects.toMatchObject({code});

    const [file] = await files.listFiles('documents');
    expect(await files.readText(file.path)).toMatch(/^PNG/);
  },
);

test('a 404 outside the imagery is not a failure', async () => {
  const {server, viewTile, listCachedTiles} = await openCache();
  server.respond = async () => ({status: 404});

  await viewTile(0);

  expect(await listCachedTiles()).toEqual([]);
});

test('a 403 outside the imagery is not a failure, in a repeated save either', async () => {
  const {server, saveTiles} = await openCache();
  const {respond} = server;
  server.respond = url =>
    url.includes('/9/0/') ? {status: 403} : respond(url);

  expect(await saveTiles([0, 1, 2])).toBe(2);
  expect(await saveTiles([0, 1, 2])).toBe(2);
});

test('a 403 for every tile is a failure, whatever is cached', async () => {
  const {server, viewTile, saveTiles} = await openCache();
  await saveTiles([0]);
  server.respond = async () => ({status: 403});

  await expect(viewTile(0)).rejects.toMatchObject({status: 403});
  await expect(saveTiles([0, 1])).rejects.toMatchObject({status: 403});
});

test('the size limit evicts the oldest viewed tile, and never a saved one', async () => {
  const {cache, viewTile, saveTiles, listCachedTiles} = await openCache(30);
  await saveTiles([7]);

  for (const x of [0, 1, 2]) {
    await viewTile(x);
  }

  expect(await listCachedTiles()).toEqual([
    '2/1/1.png',
    '2/2/1.png',
    '9/7/1.png',
  ]);
  expect(await cache.measureUsage()).toEqual({totalBytes: 30, savedBytes: 10});
});

test('saving stops when saved tiles fill the limit', async () => {
  const {saveTiles} = await openCache(20);
  await saveTiles([0, 1]);

  await expect(saveTiles([2])).rejects.toMatchObject({
    code: 'tile_storage_full',
  });
});

test('a retry downloads only the tiles that failed', async () => {
  const {server, saveTiles} = await openCache();
  const {respond} = server;
  server.respond = url =>
    url.includes('/9/2/') ? {status: 500} : respond(url);
  await expect(saveTiles([0, 1, 2])).rejects.toMatchObject({status: 500});
  Object.assign(server, {respond, requestedUrls: []});

  expect(await saveTiles([0, 1, 2])).toBe(3);

  expect(server.requestedUrls).toEqual(['https://drone.example/9/2/1.png']);
});

test('cancelling stops the download and keeps the finished tiles', async () => {
  const {server, saveTiles, listCachedTiles} = await openCache();
  const controller = new AbortController();

  const saving = saveTiles([...Array(50).keys()], {
    signal: controller.signal,
    onProgress: count => count === 5 && controller.abort(),
  });

  await expect(saving).rejects.toMatchObject({code: 'cancelled'});
  expect(server.requestedUrls.length).toBeLessThan(20);
  expect((await listCachedTiles()).length).toBeGreaterThanOrEqual(5);
});

test("deleting a layer removes only that layer's tiles", async () => {
  const {cache, viewTile, listCachedTiles} = await openCache();
  await viewTile(0);
  await viewTile(1, buildTileLayer({id: 'soil'}));

  await cache.removeLayerTiles(LAYER.id);

  expect(await listCachedTiles()).toEqual(['2/1/1.png']);
  expect((await cache.measureUsage()).totalBytes).toBe(10);
});

test('a download that finishes after the cache closed is discarded', async () => {
  const {cache, viewTile, listCachedTiles} = await openCache();
  const viewing = viewTile(0);

  await cache.close();
  await viewing;

  expect(await listCachedTiles()).toEqual([]);
});
