import type {Layer, Map as LeafletMap} from 'leaflet';
import {createContext, useContext, useEffect} from 'react';

export const LeafletContext = createContext<LeafletMap | null>(null);

/** Keeps the layer that `createLayer` returns on the map. Memoise `createLayer`. */
export function useLayer(createLayer: () => Layer): void {
  const map = useContext(LeafletContext);
  useEffect(() => {
    if (!map) {
      return;
    }
    const layer = createLayer().addTo(map);
    return () => void layer.remove();
  }, [map, createLayer]);
}
