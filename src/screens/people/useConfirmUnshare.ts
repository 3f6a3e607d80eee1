import {useDialogs} from '../../hooks/useDialogs';
import type {Share} from '../../types/people';
import {getGranteeName} from '../../utils/people/shares';
import {useAllPointsLabel} from './useAllPointsLabel';

export function useConfirmUnshare(): (share: Share) => Promise<boolean> {
  const {confirmAction} = useDialogs();
  const allPointsLabel = useAllPointsLabel();
  return share =>
    confirmAction({
      title: `Stop sharing with ${getGranteeName(share)}?`,
      message: `They lose ${share.pointId ? `“${share.pointName}”` : allPointsLabel}, with the posts and photos, unless another share gives them access.`,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
}
