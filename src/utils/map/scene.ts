import type {Bounds, LatLng, Rings, Viewport} from '../../types/geometry';
import type {CachedPoint} from '../../types/point';
import {
  buildSelectionLabel,
  fitAreaLabel,
  omitOverlappingLabels,
  type AreaLabel,
} from './areaLabels';
import {getAreaParts, type AreaPart} from './areaParts';
import {
  areBoundsIntersecting,
  expandBounds,
  splitAtAntimeridian,
} from './bounds';
import {clusterEntries, countMarkers, type Cluster} from './clusters';
import {projectLatLng, toLatLng} from './mercator';
import type {IndexEntry, PointIndex} from './pointIndex';

/** The most polygons, spots, labels and clusters that the map mounts. */
export const OVERLAY_BUDGET = 500;
/** The share of the budget for clusters and the single points between them. */
const CLUSTER_BUDGET = 150;
/** While clustering, one overlay stays free for a selected point inside a cluster. */
const CLUSTERED_BUDGET = OVERLAY_BUDGET - 1;
/** Drawn beyond each edge of the view while the budget allows, so a short pan shows no gap. */
const OVERSCAN_FRACTION = 0.3;

export interface ScenePolygon {
  point: CachedPoint;
  partIndex: number;
  rings: Rings;
}

export interface SceneSpot {
  point: CachedPoint;
  position: LatLng;
  isInsideArea: boolean;
}

/** What the map draws for one viewport. */
export interface Scene {
  polygons: ScenePolygon[];
  spots: SceneSpot[];
  labels: AreaLabel[];
  clusters: Cluster[];
}

export interface SceneSource {
  index: PointIndex;
  hiddenOwnerIds: string[];
}

/** A point to draw, with its polygons in view; a spot has none. */
interface Drawable {
  point: CachedPoint;
  parts: AreaPart[];
}

/** Returns the areas of shown owners that contain `position`, smallest first. */
export function findShownAreasAt(
  {index, hiddenOwnerIds}: SceneSource,
  position: LatLng,
): CachedPoint[] {
  return index
    .findAreasAt(position)
    .filter(area => !hiddenOwnerIds.includes(area.ownerId));
}

function searchShownEntries(source: SceneSource, bounds: Bounds): IndexEntry[] {
  const entries = source.index.searchBounds(bounds);
  return source.hiddenOwnerIds.length === 0
    ? entries
    : entries.filter(
        ({point}) => !source.hiddenOwnerIds.includes(point.ownerId),
      );
}

function toDrawable(
  point: CachedPoint,
  bounds: Bounds,
  maxPartCount = CLUSTERED_BUDGET - CLUSTER_BUDGET,
): Drawable {
  const boxes = splitAtAntimeridian(bounds);
  const parts = getAreaParts(point.geometry)
    .filter(part => boxes.some(box => areBoundsIntersecting(part.bounds, box)))
    .slice(0, maxPartCount);
  return {point, parts};
}

/** Returns the leading `entries` whose overlays fit in `budget`. */
function takeWithinBudget(
  entries: IndexEntry[],
  bounds: Bounds,
  budget: number,
) {
  const drawables: Drawable[] = [];
  let overlayCount = 0;
  for (const {point} of entries) {
    const drawable = toDrawable(point, bounds);
    const cost = point.kind === 'spot' ? 1 : drawable.parts.length;
    if (overlayCount + cost > budget) {
      break;
    }
    overlayCount += cost;
    drawables.push(drawable);
  }
  const isComplete = drawables.length === entries.length;
  return {drawables, overlayCount, isComplete};
}

/** Puts the `count` largest areas first, in order, without the cost of sorting the others. */
function moveLargestFirst(areas: IndexEntry[], count: number): IndexEntry[] {
  const getSize = ({point}: IndexEntry) => point.areaM2 ?? 0;
  const minSize = new Float64Array(areas.map(getSize)).sort().at(-count) ?? 0;
  const largest: IndexEntry[] = [];
  const others: IndexEntry[] = [];
  for (const area of areas) {
    (getSize(area) >= minSize ? largest : others).push(area);
  }
  return largest.sort((a, b) => getSize(b) - getSize(a)).concat(others);
}

/** Clusters the spots, and then as many of the smallest areas as the budget requires. */
function clusterOverflow(entries: IndexEntry[], {bounds, zoom}: Viewport) {
  const spots = entries.filter(entry => entry.point.kind === 'spot');
  const areas = moveLargestFirst(
    entries.filter(entry => entry.point.kind === 'area'),
    OVERLAY_BUDGET,
  );

  let kept = takeWithinBudget(areas, bounds, CLUSTERED_BUDGET);
  let clustering = kept.isComplete
    ? clusterEntries(spots, zoom, CLUSTER_BUDGET)
    : null;
  if (
    !clustering ||
    kept.overlayCount + countMarkers(clustering) > CLUSTERED_BUDGET
  ) {
    kept = takeWithinBudget(areas, bounds, CLUSTERED_BUDGET - CLUSTER_BUDGET);
    const smallAreas = areas.slice(kept.drawables.length);
    clustering = clusterEntries(spots.concat(smallAreas), zoom, CLUSTER_BUDGET);
  }
  const singles = clustering.singles.map(({point}) =>
    toDrawable(point, bounds, 1),
  );
  return {
    drawables: [...kept.drawables, ...singles],
    clusters: clustering.clusters,
  };
}

function selectDrawables(source: SceneSource, viewport: Viewport) {
  const entries = searchShownEntries(source, viewport.bounds);
  const inView = takeWithinBudget(entries, viewport.bounds, OVERLAY_BUDGET);
  if (!inView.isComplete) {
    return clusterOverflow(entries, viewport);
  }
  const bounds = expandBounds(viewport.bounds, OVERSCAN_FRACTION);
  const nearbyEntries = searchShownEntries(source, bounds);
  const nearby = takeWithinBudget(nearbyEntries, bounds, OVERLAY_BUDGET);
  return {
    drawables: (nearby.isComplete ? nearby : inView).drawables,
    clusters: [],
  };
}

function buildShapes(source: SceneSource, drawables: Drawable[], zoom: number) {
  const polygons: ScenePolygon[] = [];
  const spots: SceneSpot[] = [];
  for (const {point, parts} of drawables) {
    if (point.geometry.type === 'Point') {
      const position = toLatLng(point.geometry.coordinates);
      const isInsideArea = findShownAreasAt(source, position).length > 0;
      spots.push({point, position, isInsideArea});
    }
    for (const part of parts) {
      const rings = part.getOutline(zoom);
      polygons.push({point, partIndex: part.index, rings});
    }
  }
  return {polygons, spots};
}

/** Culls, simplifies and clusters the shown owners' points for `viewport`. */
export function buildScene(source: SceneSource, viewport: Viewport): Scene {
  const {drawables, clusters} = selectDrawables(source, viewport);
  const {polygons, spots} = buildShapes(source, drawables, viewport.zoom);
  const budget = clusters.length > 0 ? CLUSTERED_BUDGET : OVERLAY_BUDGET;
  const spotPoints = spots.map(spot => projectLatLng(spot.position));
  const fittedLabels = drawables
    .map(({point, parts: [part]}) =>
      part ? fitAreaLabel(point, part, spotPoints, viewport.zoom) : null,
    )
    .filter(label => label !== null);
  const labels = omitOverlappingLabels(fittedLabels, viewport.zoom).slice(
    0,
    budget - polygons.length - spots.length - clusters.length,
  );
  return {polygons, spots, labels, clusters};
}

/** Adds `point` to `scene` when a cluster has absorbed it. */
function includePoint(
  scene: Scene,
  point: CachedPoint,
  source: SceneSource,
  viewport: Viewport,
): Scene {
  const isDrawn = [...scene.polygons, ...scene.spots].some(
    shape => shape.point.id === point.id,
  );
  if (isDrawn || scene.clusters.length === 0) {
    return scene;
  }
  const drawable = toDrawable(point, viewport.bounds, 1);
  const {polygons, spots} = buildShapes(source, [drawable], viewport.zoom);
  return {
    ...scene,
    polygons: [...scene.polygons, ...polygons],
    spots: [...scene.spots, ...spots],
  };
}

/** Adds the label of `point` when it has none. Other labels give way to it. */
function includeLabel(
  scene: Scene,
  point: CachedPoint,
  {bounds, zoom}: Viewport,
): Scene {
  const {polygons, spots, labels, clusters} = scene;
  const [part] = toDrawable(point, bounds, 1).parts;
  if (!part || labels.some(label => label.pointId === point.id)) {
    return scene;
  }
  const spotPoints = spots.map(spot => projectLatLng(spot.position));
  const label = buildSelectionLabel(point, part, spotPoints, zoom);
  return {
    ...scene,
    labels: omitOverlappingLabels([label, ...labels], zoom).slice(
      0,
      OVERLAY_BUDGET - polygons.length - spots.length - clusters.length,
    ),
  };
}

/** Returns `scene` with the selected `point` drawn and, for an area, named. */
export function includeSelection(
  scene: Scene,
  point: CachedPoint,
  source: SceneSource,
  viewport: Viewport,
): Scene {
  const extendedScene = includePoint(scene, point, source, viewport);
  return includeLabel(extendedScene, point, viewport);
}
