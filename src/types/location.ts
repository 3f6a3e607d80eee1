export interface Coordinates {
  lat: number;
  lng: number;
}

/** One position reported by the phone. */
export interface LocationFix extends Coordinates {
  /** Radius of uncertainty. Infinity when the phone reports none. */
  accuracyM: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}
