import * as L from 'leaflet';
import {useCallback, useRef} from 'react';
import type {
  CircleProps,
  MapOverlays,
  PolygonProps,
  PolylineProps,
  SymbolMarkerProps,
  ViewMarkerProps,
} from '../../../src/services/device/types/map';
import {toLatLng} from '../../../src/utils/map/mercator';
import {drawSymbol} from '../../mapSymbols/drawSymbol';
import {useLayer} from './leafletContext';
import {PreviewTileLayer} from './PreviewTileLayer';

/** Leaflet adds a marker's screen row to its z-index; this outweighs any row. */
const Z_INDEX_STEP = 10_000;

/** Names the layer's element for assistive technology and browser tests. */
function describeLayer(
  layer: L.Path | L.Marker,
  overlayType: string,
  label: string | undefined,
  color: string | undefined,
) {
  return layer.on('add', () => {
    const element = layer.getElement();
    if (label !== undefined) {
      element?.setAttribute('role', 'img');
      element?.setAttribute('aria-label', label);
      element?.setAttribute('data-overlay', overlayType);
      element?.setAttribute('data-color', color ?? '');
    }
  });
}

function PreviewPolygon(props: PolygonProps) {
  const {accessibilityLabel, rings, strokeColor, strokeWidth} = props;
  const {fillColor, zIndex} = props;
  useLayer(
    useCallback(() => {
      const polygon = L.polygon(
        rings.map(ring => ring.map(toLatLng)),
        {
          color: strokeColor,
          weight: strokeWidth,
          fillColor,
          fillOpacity: 1,
          smoothFactor: 0,
          pane: `shapes-${zIndex}`,
        },
      );
      return describeLayer(polygon, 'polygon', accessibilityLabel, strokeColor);
    }, [
      accessibilityLabel,
      rings,
      strokeColor,
      strokeWidth,
      fillColor,
      zIndex,
    ]),
  );
  return null;
}

function PreviewPolyline(props: PolylineProps) {
  const {accessibilityLabel, path, color, width, isDashed, zIndex} = props;
  useLayer(
    useCallback(() => {
      const line = L.polyline(path, {
        color,
        weight: width,
        dashArray: isDashed ? '5 6' : undefined,
        pane: `shapes-${zIndex}`,
      });
      return describeLayer(line, 'line', accessibilityLabel, color);
    }, [accessibilityLabel, path, color, width, isDashed, zIndex]),
  );
  return null;
}

function PreviewCircle({center: {lat, lng}, radiusM, fillColor}: CircleProps) {
  useLayer(
    useCallback(
      () =>
        L.circle([lat, lng], {
          radius: radiusM,
          stroke: false,
          fillColor,
          fillOpacity: 1,
          interactive: false,
          pane: 'shapes-1',
        }),
      [lat, lng, radiusM, fillColor],
    ),
  );
  return null;
}

function createMarker(
  position: L.LatLngTuple,
  icon: L.DivIconOptions,
  zIndex: number,
) {
  return L.marker(position, {
    icon: L.divIcon({className: '', ...icon}),
    zIndexOffset: zIndex * Z_INDEX_STEP,
    keyboard: false,
    bubblingMouseEvents: true,
  });
}

function PreviewSymbolMarker(props: SymbolMarkerProps) {
  const {accessibilityLabel, position, symbol, zIndex} = props;
  const {lat, lng} = position;
  useLayer(
    useCallback(() => {
      const [shape = '', color] = symbol.split('-');
      const {width, height, svg} = drawSymbol(symbol);
      const icon: L.DivIconOptions = {
        html: svg,
        iconSize: [width, height],
        iconAnchor: [width / 2, shape === 'pin' ? height : height / 2],
      };
      const marker = createMarker([lat, lng], icon, zIndex);
      return describeLayer(marker, shape, accessibilityLabel, color);
    }, [accessibilityLabel, lat, lng, symbol, zIndex]),
  );
  return null;
}

const CENTERED_STYLE = {
  position: 'absolute',
  display: 'flex',
  width: 'max-content',
  transform: 'translate(-50%, -50%)',
  pointerEvents: 'none',
} as const;

function PreviewViewMarker({position, zIndex, children}: ViewMarkerProps) {
  const {lat, lng} = position;
  const content = useRef<HTMLDivElement>(null);
  useLayer(
    useCallback(() => {
      const html = content.current ?? '';
      return createMarker([lat, lng], {html, iconSize: [0, 0]}, zIndex);
    }, [lat, lng, zIndex]),
  );
  // Leaflet moves the inner element; React removes only the outer one.
  return (
    <div hidden>
      <div ref={content} style={CENTERED_STYLE}>
        {children}
      </div>
    </div>
  );
}

export const previewMapOverlays: MapOverlays = {
  Polygon: PreviewPolygon,
  Polyline: PreviewPolyline,
  Circle: PreviewCircle,
  SymbolMarker: PreviewSymbolMarker,
  ViewMarker: PreviewViewMarker,
  TileLayer: PreviewTileLayer,
};
