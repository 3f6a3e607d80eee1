import type {LatLng} from './geometry';

/** One position reported by the phone. */
export interface LocationFix extends LatLng {
  /** Radius of uncertainty. Infinity when the phone reports none. */
  accuracyM: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}
