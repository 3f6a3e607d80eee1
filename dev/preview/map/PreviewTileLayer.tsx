import * as L from 'leaflet';
import {useCallback, useEffect, useMemo} from 'react';
import type {FilePath} from '../../../src/services/device/types/files';
import type {TileLayerProps} from '../../../src/services/device/types/map';
import {previewFiles} from '../files';
import {useLayer} from './leafletContext';

const FILE_PREFIX = 'file:///';
/** Added to the app's negative z-indexes, to make them positive in the tile pane. */
const Z_INDEX_OFFSET = 1000;

/** Reads a file template from the preview's file store. */
class FileAwareTileLayer extends L.TileLayer {
  getTileUrl(coordinates: L.Coords): string {
    const url = super.getTileUrl(coordinates);
    if (!url.startsWith(FILE_PREFIX)) {
      return url;
    }
    const uri = previewFiles.getUri(url.slice(FILE_PREFIX.length) as FilePath);
    return uri.startsWith(FILE_PREFIX) ? L.Util.emptyImageUrl : uri;
  }
}

export function PreviewTileLayer(props: TileLayerProps) {
  const {name, urlTemplate, isYFlipped, minZoom, maxZoom} = props;
  const {opacity, zIndex} = props;
  const layer = useMemo(() => {
    const tileLayer = new FileAwareTileLayer(urlTemplate, {
      tms: isYFlipped,
      minZoom,
      maxZoom,
      errorTileUrl: L.Util.emptyImageUrl,
    });
    return tileLayer.on('add', () =>
      tileLayer.getContainer()?.setAttribute('data-tile-layer', name),
    );
  }, [name, urlTemplate, isYFlipped, minZoom, maxZoom]);
  useLayer(useCallback(() => layer, [layer]));
  useEffect(() => {
    layer.setOpacity(opacity).setZIndex(Z_INDEX_OFFSET + zIndex);
  }, [layer, opacity, zIndex]);
  return null;
}
