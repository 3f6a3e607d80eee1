import {
  buildCachedPoint,
  buildPointGrid,
  buildRing,
  GRID_ORIGIN,
} from '../../../dev/testing/pointGrid';
import {getViewport} from './camera';
import {resolveTap} from './hitTest';
import {getScreenDistance, offsetLatLng} from './mercator';
import {PointIndex} from './pointIndex';
import {buildScene, includeSelection, OVERLAY_BUDGET} from './scene';

const PHONE = {width: 390, height: 780, insets: {top: 0, bottom: 0}};
const TABLET = {...PHONE, width: 1024, height: 1366};
const CENTER = [GRID_ORIGIN.lng, GRID_ORIGIN.lat];

function createSource(points, hiddenOwnerIds = []) {
  const index = new PointIndex();
  points.forEach(point => index.setPoint(point));
  return {index, hiddenOwnerIds};
}

const viewAt = (zoom, frame = PHONE) =>
  getViewport({center: GRID_ORIGIN, zoom}, frame);
const countOverlays = scene => Object.values(scene).flat().length;
const buildSpot = (id, coordinates = CENTER) =>
  buildCachedPoint(id, {type: 'Point', coordinates});
const buildArea = (id, coordinates, values) =>
  buildCachedPoint(id, {type: 'Polygon', coordinates}, values);

describe('with 10,000 points', () => {
  const points = buildPointGrid(10_000);
  const source = createSource(points);

  test.each([2, 9, 11, 12, 13, 14, 15, 18])(
    'zoom %d stays within the overlay budget',
    zoom => {
      for (const frame of [PHONE, TABLET]) {
        const count = countOverlays(buildScene(source, viewAt(zoom, frame)));
        expect(count).toBeGreaterThan(0);
        expect(count).toBeLessThanOrEqual(OVERLAY_BUDGET);
      }
    },
  );

  test('an overview accounts for every point, and draws the largest areas', () => {
    const {polygons, spots, clusters} = buildScene(source, viewAt(10));

    const clusteredCount = clusters.reduce((sum, c) => sum + c.pointCount, 0);
    expect(polygons.length + spots.length + clusteredCount).toBe(10_000);
    expect(polygons[0].point.id).toBe('point-9999');
  });

  test('a close view has no clusters', () => {
    expect(buildScene(source, viewAt(15)).clusters).toEqual([]);
  });

  test('a selected point is drawn although a cluster holds it', () => {
    const viewport = viewAt(10);
    const scene = buildScene(source, viewport);

    const extended = includeSelection(scene, points[1], source, viewport);

    expect(extended.polygons.at(-1).point).toBe(points[1]);
    expect(countOverlays(extended)).toBeLessThanOrEqual(OVERLAY_BUDGET);
  });
});

test('spots are clustered before areas', () => {
  const scene = buildScene(createSource(buildPointGrid(600)), viewAt(11));

  expect(scene.polygons.length).toBeGreaterThan(440);
  const clustered = scene.clusters.flatMap(cluster => cluster.listEntries());
  expect(new Set(clustered.map(({point}) => point.kind))).toEqual(
    new Set(['spot']),
  );
});

test('each polygon of a MultiPolygon counts towards the budget', () => {
  const coordinates = buildPointGrid(1000)
    .filter(point => point.kind === 'area')
    .map(area => area.geometry.coordinates);
  const area = buildCachedPoint('estate', {type: 'MultiPolygon', coordinates});

  const scene = buildScene(createSource([area]), viewAt(11));

  expect(scene.polygons.length).toBeGreaterThan(300);
  expect(countOverlays(scene)).toBeLessThanOrEqual(OVERLAY_BUDGET);
});

test('an outline loses vertices and small holes only at low zoom', () => {
  const rings = [buildRing(CENTER, 0.004, 400), buildRing(CENTER, 0.00005)];
  const source = createSource([buildArea('field', rings)]);

  const [far] = buildScene(source, viewAt(12)).polygons;
  const [near] = buildScene(source, viewAt(20)).polygons;

  expect(far.rings).toHaveLength(1);
  expect(far.rings[0].length).toBeLessThan(40);
  expect(near.rings).toHaveLength(2);
  expect(near.rings[0].length).toBeGreaterThan(200);
});

test("a spot inside a hidden owner's area counts as outside", () => {
  const area = buildArea('field', [buildRing(CENTER, 0.001)], {ownerId: 'A'});
  const points = [area, buildSpot('trough')];

  const shown = buildScene(createSource(points), viewAt(16));
  const hidden = buildScene(createSource(points, ['A']), viewAt(16));

  expect(shown.spots[0].isInsideArea).toBe(true);
  expect(hidden.spots[0].isInsideArea).toBe(false);
  expect(hidden.polygons).toEqual([]);
});

test('a name appears only when it fits, shortened when long', () => {
  const name = 'Long Meadow by the old mill stream';
  const source = createSource([
    buildArea('field', [buildRing(CENTER, 0.001)], {name}),
  ]);

  expect(buildScene(source, viewAt(15)).labels).toEqual([]);
  expect(buildScene(source, viewAt(17)).labels).toMatchObject([
    {text: 'Long Meadow by the ol…'},
  ]);
});

test('a selected area that is too small for its name is named above it', () => {
  const area = buildArea('field', [buildRing(CENTER, 0.001)]);
  const source = createSource([area]);
  const viewport = viewAt(13);
  const scene = buildScene(source, viewport);

  const [label] = includeSelection(scene, area, source, viewport).labels;

  expect(label.pointId).toBe('field');
  expect(label.position.lat).toBeGreaterThan(GRID_ORIGIN.lat + 0.001);
});

test('of two names at one position, only one is drawn', () => {
  const rings = [buildRing(CENTER, 0.001)];
  const source = createSource([
    buildArea('one', rings),
    buildArea('two', rings),
  ]);

  expect(buildScene(source, viewAt(17)).labels).toHaveLength(1);
});

test('a name moves clear of a spot in the middle of its area', () => {
  const area = buildArea('field', [buildRing(CENTER, 0.001)]);
  const source = createSource([area, buildSpot('trough')]);

  const [{position}] = buildScene(source, viewAt(17)).labels;

  expect(getScreenDistance(position, GRID_ORIGIN, 17)).toBeGreaterThan(16);
});

describe('resolveTap', () => {
  function tapAt(points, offset, zoom = 16) {
    const source = createSource(points);
    const position = offsetLatLng(GRID_ORIGIN, offset, zoom);
    return resolveTap(position, buildScene(source, viewAt(zoom)), source, zoom);
  }
  const spot = buildSpot('trough');
  const area = buildArea('field', [buildRing(CENTER, 0.002)]);

  test('prefers a spot within the tap radius to the area under it', () => {
    expect(tapAt([area, spot], {right: 20, down: 0}).points).toEqual([spot]);
    expect(tapAt([area, spot], {right: 30, down: 0}).points).toEqual([area]);
  });

  test("hits a pin's head", () => {
    expect(tapAt([spot], {right: 0, down: -34}).points).toEqual([spot]);
    expect(tapAt([spot], {right: 0, down: 34}).points).toEqual([]);
  });

  test('returns the bounds of a cluster that zooming separates', () => {
    const result = tapAt(buildPointGrid(2000), {right: 0, down: 0}, 5);

    expect(result.type).toBe('cluster');
  });

  test('lists the points of a cluster at one position', () => {
    const spots = Array.from({length: 600}, (_, id) => buildSpot(String(id)));

    expect(tapAt(spots, {right: 0, down: 0}).points).toHaveLength(600);
  });
});
