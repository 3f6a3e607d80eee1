import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useFormatters} from '../../hooks/useFormatters';
import {useSetOwnerShown, useShowOnMap} from '../../hooks/useMap';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {ImportDetail} from '../../types/import';
import {ImportStep} from './ImportStep';
import {ImportTotals} from './ImportTotals';
import {SkippedFeatures} from './SkippedFeatures';
import {useConfirmUndo} from './useConfirmUndo';

export function CommittedStep({detail}: {detail: ImportDetail}) {
  const navigation = useNavigation();
  const {userId, pointSync} = useWorkspace();
  const {formatCount} = useFormatters();
  const showOnMap = useShowOnMap();
  const setOwnerShown = useSetOwnerShown();
  const {confirmUndo, isUndoing} = useConfirmUndo(detail);
  useEffect(() => void pointSync.syncPoints(), [pointSync]);

  function showPoints() {
    setOwnerShown(userId, true);
    if (detail.bbox) {
      showOnMap({bounds: detail.bbox});
    }
  }

  if (detail.undoneAt) {
    return (
      <ImportStep footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="undo"
          title="Import undone"
          message="Its points are off your map, apart from any with a later edit or a post."
        />
      </ImportStep>
    );
  }
  return (
    <ImportStep
      footer={
        <>
          <Button label="Show on map" icon="map" onPress={showPoints} />
          <Button
            label="Undo import"
            variant="text"
            isBusy={isUndoing}
            onPress={confirmUndo}
          />
        </>
      }>
      <EmptyState
        icon="check"
        title={`Imported ${formatCount(detail.pointCount, 'point')}`}
        message="Everyone you share your map with sees them too."
      />
      <ImportTotals detail={detail} />
      <SkippedFeatures detail={detail} />
    </ImportStep>
  );
}
