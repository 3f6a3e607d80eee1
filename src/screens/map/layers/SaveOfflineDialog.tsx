import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {ProgressBar} from '../../../components/ProgressBar';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMapState} from '../../../hooks/useMap';
import {useIsOnline} from '../../../hooks/useRuntime';
import {useOfflineTileDownload} from '../../../hooks/useTileCache';
import {useTileLayers} from '../../../hooks/useTileLayers';
import {getErrorMessage} from '../../../services/api/errorMessages';
import {showToast} from '../../../services/toast';
import {
  MAX_SAVED_TILE_COUNT,
  planOfflineTiles,
  type OfflinePlan,
} from '../../../utils/tiles/tileGrid';

interface DialogProps {
  onClose(): void;
}

/** Not a component, so that it updates an open Dialog: iOS cannot present a modal while one closes. */
function renderNothingToSave(message: string, onClose: () => void) {
  return (
    <Dialog title="Nothing to save" message={message} onDismiss={onClose}>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
}

function DownloadDialog({
  plan: {layerTiles, isCapped},
  onClose,
}: DialogProps & {plan: OfflinePlan}) {
  const {formatCount, formatNumber} = useFormatters();
  const isOnline = useIsOnline();
  const {mutate, isIdle, isPending, error, finishedCount, data} =
    useOfflineTileDownload();
  const tileCount = formatCount(layerTiles.length, 'tile');
  const zoomRange = `${layerTiles[0]?.tile.z} to ${layerTiles.at(-1)?.tile.z}`;
  const summary = `${tileCount} of your visible layers, at zoom ${zoomRange}. The Google base map can't be saved.`;

  function startDownload() {
    mutate(layerTiles, {
      onSuccess(savedCount) {
        if (savedCount > 0) {
          showToast(`${formatCount(savedCount, 'tile')} saved for offline use`);
          onClose();
        }
      },
    });
  }

  if (data === 0) {
    const message = 'Your layers have no tiles in this part of the map.';
    return renderNothingToSave(message, onClose);
  }
  return (
    <Dialog
      title="Save this view offline"
      message={isIdle ? summary : undefined}
      onDismiss={onClose}
      actions={
        <>
          {' '}
          {isPending ? (
            <>
              <ProgressBar
                accessibilityLabel="Saving tiles"
                fraction={finishedCount / layerTiles.length}
              />
              <AppText variant="labelStrong" isCentered>
                {formatNumber(finishedCount)} of {tileCount}
              </AppText>
            </>
          ) : (
            <Button
              label={error ? 'Retry' : 'Download'}
              icon={error ? 'refresh' : 'download'}
              isDisabled={!isOnline}
              onPress={startDownload}
            />
          )}
          <Button label="Cancel" variant="text" onPress={onClose} />
        </>
      }>
      {isIdle && isCapped && (
        <AppText variant="label" color="textSecondary">
          One download holds up to {formatNumber(MAX_SAVED_TILE_COUNT)} tiles.
          For closer detail, zoom in and save again.
        </AppText>
      )}
      <OfflineBanner detail="connect to download tiles" />
      {error && isOnline && (
        <Banner
          message={`${getErrorMessage(error)} The tiles saved so far are kept.`}
          icon="error-outline"
          tone="error"
        />
      )}
    </Dialog>
  );
}

/** Downloads the visible layers' tiles for the view in which it opened. */
export function SaveOfflineDialog({onClose}: DialogProps) {
  const layers = useTileLayers().filter(layer => layer.isVisible);
  const viewport = useMapState(state => state.viewport);
  const [plan] = useState(() => viewport && planOfflineTiles(layers, viewport));
  if (plan && plan.layerTiles.length > 0) {
    return <DownloadDialog plan={plan} onClose={onClose} />;
  }
  const direction = plan?.isCapped ? 'in' : 'out';
  const message =
    layers.length === 0
      ? 'Turn on the layers that you want to save.'
      : `Zoom ${direction} until your layers appear, then try again.`;
  return renderNothingToSave(message, onClose);
}
