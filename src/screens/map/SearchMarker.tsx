import {Z_INDEXES} from '../../components/map/zIndexes';
import {useMapState} from '../../hooks/useMap';
import {useDevice} from '../../hooks/useRuntime';

/** The temporary marker of a place search. The next selection or empty tap removes it. */
export function SearchMarker() {
  const {SymbolMarker} = useDevice().mapOverlays;
  const marker = useMapState(state => state.searchMarker);
  return (
    marker && (
      <SymbolMarker
        accessibilityLabel={`Search result: ${marker.name}`}
        position={marker.position}
        symbol="pin-search"
        zIndex={Z_INDEXES.searchMarker}
      />
    )
  );
}
