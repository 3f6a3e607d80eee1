import type {ComponentType, ReactNode} from 'react';
import type {
  Bounds,
  Camera,
  LatLng,
  MapInsets,
  Rings,
} from '../../../types/geometry';
import type {OwnerColor} from '../../../types/point';

export type BaseMapType = 'standard' | 'satellite' | 'terrain';

export interface MapViewProps {
  /** The map moves whenever this is a new object. Its centre appears midway between the insets. */
  camera: Camera;
  isCameraAnimated: boolean;
  /** The provider's logo stays between the insets. */
  insets: MapInsets;
  baseMapType: BaseMapType;
  isDark: boolean;
  isInteractive: boolean;
  /** A tap on a marker may report the marker's position instead of the finger's. */
  onPress(position: LatLng): void;
  /** Receives the bounds between the insets on each frame of a movement. */
  onCameraMove(bounds: Bounds): void;
  /** Receives the bounds between the insets after a movement. */
  onCameraIdle(bounds: Bounds): void;
  /** Elements of `MapOverlays`, at any depth of components. */
  children?: ReactNode;
}

export interface PolygonProps {
  accessibilityLabel: string;
  rings: Rings;
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
  zIndex: number;
}

export interface PolylineProps {
  accessibilityLabel?: string;
  path: LatLng[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex: number;
}

export interface CircleProps {
  center: LatLng;
  radiusM: number;
  fillColor: string;
}

/** Names an image in src/assets/map. A circle is centred on its position; a pin stands on it. */
export type MapSymbol =
  | `${'circle' | 'pin'}-${OwnerColor | 'selection'}`
  | 'circle-location'
  | 'pin-search';

export interface SymbolMarkerProps {
  accessibilityLabel: string;
  position: LatLng;
  symbol: MapSymbol;
  zIndex: number;
}

export interface ViewMarkerProps {
  position: LatLng;
  zIndex: number;
  /** Rasterised once and centred on `position`. Change the marker's key to redraw it. */
  children: ReactNode;
}

export interface TileLayerProps {
  name: string;
  /** An http, https or file address whose only placeholders are {z}, {x} and {y}. */
  urlTemplate: string;
  /** True when {y} counts from the south, as in TMS. */
  isYFlipped: boolean;
  minZoom: number;
  maxZoom: number;
  /** From 0 to 1. */
  opacity: number;
  /** Negative, so that the layer lies under every other overlay. */
  zIndex: number;
}

export interface MapOverlays {
  Polygon: ComponentType<PolygonProps>;
  Polyline: ComponentType<PolylineProps>;
  Circle: ComponentType<CircleProps>;
  SymbolMarker: ComponentType<SymbolMarkerProps>;
  ViewMarker: ComponentType<ViewMarkerProps>;
  TileLayer: ComponentType<TileLayerProps>;
}
