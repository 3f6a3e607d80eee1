import type {ReactNode} from 'react';
import {MapCanvas} from '../../components/map/MapCanvas';
import {useBaseMapType, useIsBaseMapCovered} from '../../hooks/useTileLayers';
import {useMapState} from '../../hooks/useMap';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {MapInsets, Viewport} from '../../types/geometry';
import {MIN_ZOOM} from '../../utils/map/camera';
import {TileAttribution} from './layers/TileNotices';
import {TileOverlays} from './layers/TileOverlays';
import {PointOverlays} from './PointOverlays';
import {useCameraTarget} from './useCameraTarget';
import {useMapTap} from './useMapTap';
import {useScene} from './useScene';

interface PointMapProps {
  insets: MapInsets;
  /** When false, taps select nothing, as while the user draws. */
  isSelectable?: boolean;
  /** Shown over the camera's centre. */
  centerContent?: ReactNode;
  /** Further overlays. */
  children?: ReactNode;
}

/** The Map tab's map: the tile layers, the cached points, their selection and the remembered camera. */
export function PointMap({
  insets,
  isSelectable = true,
  centerContent,
  children,
}: PointMapProps) {
  const {mapStore, mapSettingsStore} = useWorkspace();
  const baseMapType = useBaseMapType();
  const isBaseMapCovered = useIsBaseMapCovered();
  const target = useCameraTarget();
  const sceneContext = useScene(useMapState(state => state.viewport));
  const handleTap = useMapTap(sceneContext);

  function handleViewportChange(viewport: Viewport) {
    const {center, zoom} = viewport;
    mapStore.setState({viewport, center});
    // The world view of an empty map is not saved, so the first points are fitted later.
    if (zoom > MIN_ZOOM + 1) {
      mapSettingsStore.setState({lastCamera: {center, zoom}});
    }
  }

  return (
    <>
      <MapCanvas
        target={target}
        insets={insets}
        baseMapType={baseMapType}
        isBaseMapCovered={isBaseMapCovered}
        centerContent={centerContent}
        onPress={isSelectable ? handleTap : undefined}
        onCenterChange={center => mapStore.setState({center})}
        onViewportChange={handleViewportChange}>
        <TileOverlays />
        {sceneContext && <PointOverlays context={sceneContext} />}
        {children}
      </MapCanvas>
      <TileAttribution bottom={insets.bottom} />
    </>
  );
}
