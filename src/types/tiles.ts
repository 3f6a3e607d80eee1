/** What the user enters for a layer. */
export interface TileSource {
  name: string;
  /** As typed; see parseTileTemplate. */
  urlTemplate: string;
  attribution: string;
  minZoom: number;
  maxZoom: number;
}

export interface TileLayer extends TileSource {
  id: string;
  isVisible: boolean;
  /** From 0 to 100. */
  opacity: number;
}

/** A tile of the XYZ scheme, in which `y` counts from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}
