import type {LatLng} from '../../types/geometry';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = String.raw`([-+−]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})['′’](?:\s*(${NUMBER})["″”])?)?)?\s*([NSEW]?)`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\)?$`);
/** "12,5" is a decimal number, "1,2,3" has two readings, and "12 5" may be part of a name. */
const AMBIGUOUS_PAIR = /^[-\d,]+$|^\d+ \d+$/;
const GROUPS_PER_ANGLE = 5;

function parseAngle(groups: (string | undefined)[]) {
  const [sign = '', degrees, minutes, seconds, hemisphere = ''] = groups;
  const toNumber = (digits = '0') => Number(digits.replace(',', '.'));
  const magnitude =
    toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return {
    value: /[-−SW]/.test(sign + hemisphere) ? -magnitude : magnitude,
    isLongitude: /[EW]/.test(hemisphere),
    isLatitude: /[NS]/.test(hemisphere),
  };
}

/**
 * Reads a position in decimal degrees or in degrees, minutes and seconds.
 * Latitude comes first unless hemisphere letters say otherwise.
 */
export function parseCoordinates(text: string): LatLng | null {
  const trimmedText = text.trim().toUpperCase();
  const groups = PAIR.exec(trimmedText)?.slice(1);
  if (!groups || AMBIGUOUS_PAIR.test(trimmedText)) {
    return null;
  }
  const first = parseAngle(groups);
  const second = parseAngle(groups.slice(GROUPS_PER_ANGLE));
  const [lat, lng] = first.isLongitude ? [second, first] : [first, second];
  const isValid =
    !lat.isLongitude &&
    !lng.isLatitude &&
    Math.abs(lat.value) <= 90 &&
    Math.abs(lng.value) <= 180;
  return isValid ? {lat: lat.value, lng: lng.value} : null;
}

export function formatCoordinates({lat, lng}: LatLng): string {
  return [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(', ');
}
