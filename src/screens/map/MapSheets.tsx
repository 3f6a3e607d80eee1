import {useEffect} from 'react';
import {useMapActions, useMapState} from '../../hooks/useMap';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectPointId} from '../../store/mapStore';
import {PointSheet} from '../point/PointSheet';
import {LayersSheet} from './layers/LayersSheet';
import {OverlapSheet} from './OverlapSheet';
import {OwnersSheet} from './owners/OwnersSheet';
import {MAP_SHEET_SNAP_POINTS} from './useMapLayout';

/** Ends the selection when its point is deleted or no longer shared. */
function useDeselectionOnRemoval() {
  const {mapStore, pointCache} = useWorkspace();
  useEffect(
    () =>
      pointCache.subscribeToRemovals(pointIds => {
        const selectedId = selectPointId(mapStore.getState());
        if (selectedId !== null && pointIds.includes(selectedId)) {
          mapStore.setState({sheet: null});
        }
      }),
    [mapStore, pointCache],
  );
}

/** The one open sheet, if any. */
export function MapSheets() {
  const sheet = useMapState(state => state.sheet);
  const {closeSheet} = useMapActions();
  useDeselectionOnRemoval();
  switch (sheet?.type) {
    case 'point':
      return (
        <PointSheet
          pointId={sheet.pointId}
          snapPoints={MAP_SHEET_SNAP_POINTS}
          onClose={closeSheet}
        />
      );
    case 'overlap':
      return <OverlapSheet pointIds={sheet.pointIds} onClose={closeSheet} />;
    case 'owners':
      return <OwnersSheet onClose={closeSheet} />;
    case 'layers':
      return <LayersSheet onClose={closeSheet} />;
    case undefined:
      return null;
  }
}
