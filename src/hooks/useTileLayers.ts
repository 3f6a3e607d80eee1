import {randomUUID} from 'expo-crypto';
import {reorderItems} from 'react-native-reorderable-list';
import {useStore} from 'zustand';
import type {BaseMapType} from '../services/device/types/map';
import type {TileLayer, TileSource} from '../types/tiles';
import {useWorkspace} from './useWorkspace';

const MIN_COVERING_OPACITY = 50;

export function useBaseMapType(): BaseMapType {
  return useStore(useWorkspace().tileSettingsStore, state => state.baseMapType);
}

/** Returns the overlay layers, topmost first. */
export function useTileLayers(): TileLayer[] {
  return useStore(useWorkspace().tileSettingsStore, state => state.layers);
}

export function useIsBaseMapCovered(): boolean {
  return useStore(useWorkspace().tileSettingsStore, ({layers}) =>
    layers.some(
      ({isVisible, opacity}) => isVisible && opacity >= MIN_COVERING_OPACITY,
    ),
  );
}

/** Each change is saved on the phone at once. */
export function useTileSettingsActions() {
  const {tileSettingsStore, tileCache} = useWorkspace();
  const changeLayers = (change: (layers: TileLayer[]) => TileLayer[]) =>
    tileSettingsStore.setState(({layers}) => ({layers: change(layers)}));
  return {
    setBaseMapType: (baseMapType: BaseMapType) =>
      tileSettingsStore.setState({baseMapType}),

    addLayer: (source: TileSource) =>
      changeLayers(layers => [
        {...source, id: randomUUID(), isVisible: true, opacity: 100},
        ...layers,
      ]),

    updateLayer: (layerId: string, changes: Partial<TileLayer>) =>
      changeLayers(layers =>
        layers.map(layer =>
          layer.id === layerId ? {...layer, ...changes} : layer,
        ),
      ),

    moveLayer: (fromIndex: number, toIndex: number) =>
      changeLayers(layers => reorderItems(layers, fromIndex, toIndex)),

    deleteLayer(layerId: string): Promise<void> {
      changeLayers(layers => layers.filter(layer => layer.id !== layerId));
      return tileCache.removeLayerTiles(layerId);
    },
  };
}
