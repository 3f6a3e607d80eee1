import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Z_INDEXES} from '../../../src/components/map/zIndexes';
import type {MapViewProps} from '../../../src/services/device/types/map';
import type {Bounds, Camera, MapInsets} from '../../../src/types/geometry';
import {MAX_ZOOM, MIN_ZOOM} from '../../../src/utils/map/camera';
import {BASE_PANE, createBaseMap, WORLD_PANE} from './baseMap';
import {getBasePalette} from './basePalettes';
import {LeafletContext} from './leafletContext';

const OVERLAY_PANE_Z_INDEX = 400;
const BASE_PANE_Z_INDEX = 100;
const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  outline: 'none',
} as const;

function createMap(container: HTMLElement, isInteractive: boolean): L.Map {
  const map = L.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    keyboard: isInteractive,
    // An animated zoom ignores camera commands while it runs.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
  });
  map.createPane(WORLD_PANE).style.zIndex = String(BASE_PANE_Z_INDEX - 1);
  map.createPane(BASE_PANE).style.zIndex = String(BASE_PANE_Z_INDEX);
  for (let zIndex = 0; zIndex <= Z_INDEXES.line; zIndex++) {
    const pane = map.createPane(`shapes-${zIndex}`);
    pane.style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  }
  return map;
}

function getUncoveredBounds(map: L.Map, {top, bottom}: MapInsets): Bounds {
  const halfSize = map.getSize().divideBy(2);
  const center = map.project(map.getCenter());
  const northWest = map.unproject(center.subtract(halfSize).add([0, top]));
  const southEast = map.unproject(center.add(halfSize).subtract([0, bottom]));
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

function moveCamera(map: L.Map, {center, zoom}: Camera, insets: MapInsets) {
  const offset = L.point(0, (insets.bottom - insets.top) / 2);
  const viewCenter = map.unproject(map.project(center, zoom).add(offset), zoom);
  // `reset` keeps the exact centre, which a pan would round to whole pixels.
  const options = {animate: false, reset: true};
  map.setView(viewCenter, zoom, options);
}

/** Leaflet on a drawn base map. It never animates, so browser tests see a camera at rest. */
export function PreviewMapView(props: MapViewProps) {
  const {camera, insets, baseMapType, isDark, isInteractive, children} = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const palette = getBasePalette(baseMapType, isDark);

  const handleClick = useEffectEvent(({latlng}: L.LeafletMouseEvent) => {
    const {lat, lng} = latlng.wrap();
    props.onPress({lat, lng});
  });
  const handleMove = useEffectEvent((target: L.Map) =>
    props.onCameraMove(getUncoveredBounds(target, insets)),
  );
  const handleMoveEnd = useEffectEvent((target: L.Map) =>
    props.onCameraIdle(getUncoveredBounds(target, insets)),
  );
  const applyCamera = useEffectEvent((target: L.Map) =>
    moveCamera(target, camera, insets),
  );

  useEffect(() => {
    const element = container.current!;
    const created = createMap(element, isInteractive);
    applyCamera(created);
    created.on('click', event => handleClick(event));
    created.on('move', () => handleMove(created));
    created.on('moveend', () => handleMoveEnd(created));
    // A covered screen has no size; the map keeps its last one.
    const observer = new ResizeObserver(() => {
      if (element.clientWidth > 0) {
        created.invalidateSize();
      }
    });
    observer.observe(element);
    setMap(created);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    if (map) {
      applyCamera(map);
    }
  }, [map, camera]);

  useEffect(() => {
    if (map) {
      handleMove(map);
    }
  }, [map, insets.top, insets.bottom]);

  useEffect(() => {
    const baseMap = map && createBaseMap(palette).addTo(map);
    return () => void baseMap?.remove();
  }, [map, palette]);

  return (
    <>
      <div
        ref={container}
        role="region"
        aria-label="Map view"
        data-base-map={baseMapType}
        style={{...CONTAINER_STYLE, background: palette.land}}
      />
      <LeafletContext value={map}>{children}</LeafletContext>
    </>
  );
}
