import type {LatLng} from '../../types/geometry';
import type {CachedPoint} from '../../types/point';
import type {AreaPart} from './areaParts';
import {getProjectedSize} from './bounds';
import {
  getWorldSize,
  offsetLatLng,
  projectLatLng,
  unprojectPoint,
  type WorldPoint,
} from './mercator';

const MAX_LABEL_LENGTH = 22;
/** Average advance, in points, of a character of the label font. */
const CHARACTER_WIDTH = 6.6;
const WIDE_CHARACTER_WIDTH = 12;
const FIRST_WIDE_CHARACTER = '\u2e80';
const LABEL_HEIGHT = 16;
/** One line of text fits a little beyond the part's largest inscribed circle. */
const WIDTH_PER_CLEARANCE = 2.2;
const LABEL_PADDING = 12;
const SPOT_RADIUS = 10;

export interface AreaLabel {
  pointId: string;
  text: string;
  position: LatLng;
  /** Estimated, in screen points. */
  width: number;
}

/** Moves a label above or below the first spot that would cover it. */
function avoidSpots(
  position: LatLng,
  textWidth: number,
  spots: WorldPoint[],
  zoom: number,
): LatLng {
  const {x, y} = projectLatLng(position);
  const reachX = (textWidth / 2 + SPOT_RADIUS) / getWorldSize(zoom);
  const reachY = (LABEL_HEIGHT / 2 + SPOT_RADIUS) / getWorldSize(zoom);
  const spot = spots.find(
    other => Math.abs(other.x - x) < reachX && Math.abs(other.y - y) < reachY,
  );
  return spot
    ? unprojectPoint({x, y: spot.y + (spot.y < y ? reachY : -reachY)})
    : position;
}

/** Returns `name` as it is drawn, with its estimated width in screen points. */
function measureName(name: string) {
  const characters = Array.from(name);
  if (characters.length > MAX_LABEL_LENGTH) {
    characters.splice(MAX_LABEL_LENGTH - 1, Infinity, '…');
  }
  const textWidth = characters.reduce(
    (width, character) =>
      width +
      (character < FIRST_WIDE_CHARACTER
        ? CHARACTER_WIDTH
        : WIDE_CHARACTER_WIDTH),
    0,
  );
  return {text: characters.join(''), textWidth};
}

/** Returns the label of `area` whether or not it fits: above a `part` that it would hide. */
export function buildSelectionLabel(
  area: CachedPoint,
  part: AreaPart,
  spots: WorldPoint[],
  zoom: number,
): AreaLabel {
  const {text, textWidth} = measureName(area.name);
  const {position} = part.getLabelAnchor();
  const [, , , north] = part.bounds;
  const height = getProjectedSize(part.bounds).height * getWorldSize(zoom);
  const offset = {right: 0, down: -LABEL_HEIGHT};
  return {
    pointId: area.id,
    text,
    position:
      height < 3 * LABEL_HEIGHT
        ? offsetLatLng({...position, lat: north}, offset, zoom)
        : avoidSpots(position, textWidth, spots, zoom),
    width: textWidth + LABEL_PADDING,
  };
}

/** Returns the label of `area` when its name fits inside `part` at `zoom`. */
export function fitAreaLabel(
  area: CachedPoint,
  part: AreaPart,
  spots: WorldPoint[],
  zoom: number,
): AreaLabel | null {
  const {text, textWidth} = measureName(area.name);
  const requiredSize =
    Math.max(textWidth, 2 * LABEL_HEIGHT) / getWorldSize(zoom);
  // The extent rules out most parts before the costly anchor is computed.
  if (part.extent < requiredSize) {
    return null;
  }
  const {position, clearance} = part.getLabelAnchor();
  return clearance * WIDTH_PER_CLEARANCE >= requiredSize
    ? {
        pointId: area.id,
        text,
        position: avoidSpots(position, textWidth, spots, zoom),
        width: textWidth + LABEL_PADDING,
      }
    : null;
}

/** Drops each label that would overlap an earlier one at `zoom`. */
export function omitOverlappingLabels(
  labels: AreaLabel[],
  zoom: number,
): AreaLabel[] {
  const worldSize = getWorldSize(zoom);
  const boxes: (WorldPoint & {width: number})[] = [];
  return labels.filter(({position, width}) => {
    const {x, y} = projectLatLng(position);
    const isClear = boxes.every(
      box =>
        Math.abs(box.y - y) * worldSize >= LABEL_HEIGHT ||
        Math.abs(box.x - x) * worldSize >= (box.width + width) / 2,
    );
    if (isClear) {
      boxes.push({x, y, width});
    }
    return isClear;
  });
}
