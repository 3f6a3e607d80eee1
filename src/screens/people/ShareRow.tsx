import {ActivityIndicator} from 'react-native';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {useDialogs} from '../../hooks/useDialogs';
import {useSetShareRole} from '../../hooks/useShares';
import {useTheme} from '../../styles/themeContext';
import type {Share, ShareRole} from '../../types/people';
import {getGranteeName, ROLE_VERBS} from '../../utils/people/shares';
import {RoleBadge} from './RoleBadge';
import {useAllPointsLabel} from './useAllPointsLabel';
import {useConfirmUnshare} from './useConfirmUnshare';

interface ShareRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  share: Share;
}

/** A share with its role. A press offers the other role, or to stop sharing. */
export function ShareRow({share, ...rowProps}: ShareRowProps) {
  const {colors} = useTheme();
  const {chooseOption} = useDialogs();
  const confirmUnshare = useConfirmUnshare();
  const allPointsLabel = useAllPointsLabel();
  const {mutate, isPending} = useSetShareRole(share);

  async function changeShare(): Promise<void> {
    const points = share.pointId ? `“${share.pointName}”` : allPointsLabel;
    const choice = await chooseOption<ShareRole | 'stop'>({
      title: getGranteeName(share),
      message: `Can ${ROLE_VERBS[share.role]} ${points}.`,
      options: [
        share.role === 'editor'
          ? {value: 'viewer', label: 'Make viewer', icon: 'visibility'}
          : {value: 'editor', label: 'Make editor', icon: 'edit'},
        {value: 'stop', label: 'Stop sharing', icon: 'block'},
      ],
    });
    if (choice === 'stop') {
      if (await confirmUnshare(share)) {
        mutate(null);
      }
    } else if (choice) {
      mutate(choice);
    }
  }

  return (
    <ListRow
      {...rowProps}
      disabled={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <RoleBadge role={share.role} />
        )
      }
      onPress={changeShare}
    />
  );
}
