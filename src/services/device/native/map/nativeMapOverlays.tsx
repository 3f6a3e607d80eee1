import {useMemo, useRef} from 'react';
import {Platform, View} from 'react-native';
import {
  Circle,
  Marker,
  Polygon,
  Polyline,
  UrlTile,
  type MapMarker,
} from 'react-native-maps';
import {toLatLng} from '../../../../utils/map/mercator';
import type {
  CircleProps,
  MapOverlays,
  PolygonProps,
  PolylineProps,
  SymbolMarkerProps,
  TileLayerProps,
  ViewMarkerProps,
} from '../../types/map';
import {toCoordinate} from './coordinates';
import {SYMBOL_IMAGES} from './symbolImages';

// No overlay is tappable: the map reports the position, and the app hit-tests it.

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const TIP_ANCHOR = {x: 0.5, y: 1};
/** Google on iOS measures dashes in metres, so its lines stay solid. */
const DASH_PATTERN = Platform.select({android: [16, 14]});

function NativePolygon({rings, ...style}: PolygonProps) {
  const [outerRing = [], ...holes] = useMemo(
    () => rings.map(ring => ring.map(vertex => toCoordinate(toLatLng(vertex)))),
    [rings],
  );
  return (
    <Polygon
      {...style}
      coordinates={outerRing}
      holes={holes}
      tappable={false}
    />
  );
}

function NativePolyline({path, color, width, isDashed, zIndex}: PolylineProps) {
  const coordinates = useMemo(() => path.map(toCoordinate), [path]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
      tappable={false}
    />
  );
}

function NativeCircle({center, radiusM, fillColor}: CircleProps) {
  return (
    <Circle
      center={toCoordinate(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={fillColor}
    />
  );
}

function NativeSymbolMarker({position, symbol, ...props}: SymbolMarkerProps) {
  const source = SYMBOL_IMAGES[symbol];
  return (
    <Marker
      {...props}
      {...(Platform.OS === 'ios' ? {icon: source} : {image: source})}
      coordinate={toCoordinate(position)}
      anchor={symbol.startsWith('pin') ? TIP_ANCHOR : CENTER_ANCHOR}
      tracksViewChanges={false}
      tappable={false}
    />
  );
}

function NativeViewMarker({position, zIndex, children}: ViewMarkerProps) {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker
      ref={marker}
      coordinate={toCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      tappable={false}>
      <View collapsable={false} onLayout={() => marker.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

function NativeTileLayer(layer: TileLayerProps) {
  const {urlTemplate, isYFlipped, minZoom, maxZoom} = layer;
  return (
    <UrlTile
      // iOS reads these four only when the layer is created.
      key={[urlTemplate, isYFlipped, minZoom, maxZoom].join()}
      minimumZ={minZoom}
      maximumZ={maxZoom}
      flipY={isYFlipped}
      urlTemplate={urlTemplate}
      opacity={layer.opacity}
      zIndex={layer.zIndex}
    />
  );
}

export const nativeMapOverlays: MapOverlays = {
  Polygon: NativePolygon,
  Polyline: NativePolyline,
  Circle: NativeCircle,
  SymbolMarker: NativeSymbolMarker,
  ViewMarker: NativeViewMarker,
  TileLayer: NativeTileLayer,
};
