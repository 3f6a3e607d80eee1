import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE, type MapType} from 'react-native-maps';
import type {Camera} from '../../../../types/geometry';
import {MAX_ZOOM, MIN_ZOOM} from '../../../../utils/map/camera';
import type {BaseMapType, MapViewProps} from '../../types/map';
import {fromCoordinate, getRegionBounds, toCoordinate} from './coordinates';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './mapStyles';

const CAMERA_ANIMATION_MS = 350;

const MAP_TYPES: Record<BaseMapType, MapType> = {
  standard: 'standard',
  satellite: 'hybrid',
  terrain: 'terrain',
};

function toNativeCamera({center, zoom}: Camera) {
  return {center: toCoordinate(center), zoom, heading: 0, pitch: 0};
}

export function NativeMapView({
  camera,
  isCameraAnimated,
  insets,
  baseMapType,
  isDark,
  isInteractive,
  onPress,
  onCameraMove,
  onCameraIdle,
  children,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    // A command can overtake the props of its own render, so new padding gets one frame.
    const frameId = requestAnimationFrame(() => {
      if (isCameraAnimated) {
        map.current?.animateCamera(toNativeCamera(camera), {
          duration: CAMERA_ANIMATION_MS,
        });
      } else {
        map.current?.setCamera(toNativeCamera(camera));
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [camera, isCameraAnimated, isReady]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={{...insets, left: 0, right: 0}}
      paddingAdjustmentBehavior="never"
      mapType={MAP_TYPES[baseMapType]}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Culling and hit-testing assume a flat map with north up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onPress={event => onPress(fromCoordinate(event.nativeEvent.coordinate))}
      onMarkerPress={event =>
        onPress(fromCoordinate(event.nativeEvent.coordinate))
      }
      onRegionChange={region => onCameraMove(getRegionBounds(region))}
      onRegionChangeComplete={region => onCameraIdle(getRegionBounds(region))}>
      {children}
    </MapView>
  );
}
