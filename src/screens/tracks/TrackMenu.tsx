import {useState} from 'react';
import {NameDialog} from '../../components/NameDialog';
import {OverflowMenu} from '../../components/OverflowMenu';
import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {useShareTrack} from '../../hooks/useTracks';
import {useWorkspace} from '../../hooks/useWorkspace';
import {showErrorToast, showToast} from '../../services/toast';
import type {TrackSummary} from '../../services/tracking/trackSummaries';
import {MAX_TRACK_NAME_LENGTH} from '../../utils/tracking/recording';

interface TrackMenuProps {
  track: TrackSummary;
  onDeleted?(): void;
}

export function TrackMenu({track, onDeleted}: TrackMenuProps) {
  const {sync} = useWorkspace().tracking;
  const {confirmAction} = useDialogs();
  const {formatDistance} = useFormatters();
  const share = useShareTrack();
  // A list reuses this component for other tracks, so the dialog keeps its own.
  const [renamedTrack, setRenamedTrack] = useState<TrackSummary | null>(null);

  async function deleteTrack() {
    try {
      await sync.deleteTrack(track.id);
      showToast('Track deleted');
      onDeleted?.();
    } catch (error) {
      showErrorToast(error, deleteTrack);
    }
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete “${track.name}”?`,
      message: `Its ${formatDistance(track.distanceM)} route will be deleted for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTrack();
    }
  }

  return (
    <>
      <OverflowMenu
        accessibilityLabel={`Options for ${track.name}`}
        actions={[
          {
            label: 'Rename',
            icon: 'edit',
            onPress: () => setRenamedTrack(track),
          },
          {
            label: 'Share as GPX',
            icon: 'share',
            onPress: () => share.mutate(track),
          },
          {
            label: 'Delete',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
      {renamedTrack && (
        <NameDialog
          title="Rename track"
          initialName={renamedTrack.name}
          maxLength={MAX_TRACK_NAME_LENGTH}
          submitName={name => sync.renameTrack(renamedTrack.id, name)}
          onClose={() => setRenamedTrack(null)}
        />
      )}
    </>
  );
}
