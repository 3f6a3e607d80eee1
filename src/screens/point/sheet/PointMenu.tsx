import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {OverflowMenu, type MenuAction} from '../../../components/OverflowMenu';
import {useDialogs} from '../../../hooks/useDialogs';
import {useDeletePoint} from '../../../hooks/usePointMutations';
import {useIsSketching, useSketchActions} from '../../../hooks/useSketch';
import {showErrorToast, showToast} from '../../../services/toast';
import type {CachedPoint} from '../../../types/point';
import {canEditPoint} from '../../../utils/pointRules';
import {RenamePointDialog} from './RenamePointDialog';

export function PointMenu({point}: {point: CachedPoint}) {
  const navigation = useNavigation();
  const {confirmAction} = useDialogs();
  const {mutateAsync: deletePoint} = useDeletePoint(point.id);
  const {startEditSketch} = useSketchActions();
  const isSketching = useIsSketching();
  const [isRenaming, setIsRenaming] = useState(false);

  function sendDeletion(): void {
    deletePoint().then(
      () => showToast(`Deleted “${point.name}”`),
      error => showErrorToast(error, sendDeletion),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${point.name}”?`,
      message: `The ${point.kind}, its items, its posts and its history are deleted for everyone. This can't be undone.`,
      confirmLabel: `Delete ${point.kind}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      sendDeletion();
    }
  }

  const editorActions: MenuAction[] = [
    {
      label: 'Rename',
      icon: 'drive-file-rename-outline',
      onPress: () => setIsRenaming(true),
    },
  ];
  const shapeAction: MenuAction = {
    label: point.kind === 'area' ? 'Edit boundary' : 'Move spot',
    icon: point.kind === 'area' ? 'pentagon' : 'open-with',
    onPress: () => startEditSketch(point),
  };
  const ownerActions: MenuAction[] = [
    ...(isSketching ? [] : [shapeAction]),
    {
      label: 'Share',
      icon: 'share',
      onPress: () => navigation.navigate('ShareSettings', {pointId: point.id}),
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <OverflowMenu
        accessibilityLabel="More actions"
        actions={[
          ...(canEditPoint(point.role) ? editorActions : []),
          ...(point.role === 'owner' ? ownerActions : []),
        ]}
      />
      {isRenaming && (
        <RenamePointDialog point={point} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
