import {useMapState} from '../../../hooks/useMap';
import {useDevice, useIsOnline} from '../../../hooks/useRuntime';
import {useViewedTileCaching} from '../../../hooks/useTileCache';
import {useTileLayers} from '../../../hooks/useTileLayers';
import {useWorkspace} from '../../../hooks/useWorkspace';
import type {TileLayer} from '../../../types/tiles';
import {parseTileTemplate} from '../../../utils/tiles/tileTemplate';

/** Draws from the tile server, or from the cached files when offline or when it fails. */
function LayerOverlay({layer, zIndex}: {layer: TileLayer; zIndex: number}) {
  const {mapOverlays} = useDevice();
  const {tileCache} = useWorkspace();
  const isOnline = useIsOnline();
  const hasFailed = useMapState(state => state.hasFailedByLayerId[layer.id]);
  useViewedTileCaching(layer);
  const template =
    isOnline && !hasFailed
      ? parseTileTemplate(layer.urlTemplate)
      : {urlTemplate: tileCache.getFileTemplate(layer), isYFlipped: false};
  return (
    <mapOverlays.TileLayer
      {...template}
      name={layer.name}
      minZoom={layer.minZoom}
      maxZoom={layer.maxZoom}
      opacity={layer.opacity / 100}
      zIndex={zIndex}
    />
  );
}

export function TileOverlays() {
  return useTileLayers().map(
    (layer, index) =>
      layer.isVisible && (
        <LayerOverlay key={layer.id} layer={layer} zIndex={-1 - index} />
      ),
  );
}
