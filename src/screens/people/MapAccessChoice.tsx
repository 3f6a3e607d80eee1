import {ActivityIndicator} from 'react-native';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {ListRow} from '../../components/ListRow';
import {useSetShareRole} from '../../hooks/useShares';
import {useTheme} from '../../styles/themeContext';
import type {Grantee, Share, ShareRole} from '../../types/people';
import {
  findShare,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
} from '../../utils/people/shares';
import {useAllPointsLabel} from './useAllPointsLabel';
import {useConfirmUnshare} from './useConfirmUnshare';

const CHOICES: (ShareRole | null)[] = [null, 'viewer', 'editor'];

interface MapAccessChoiceProps {
  grantee: Grantee;
  shares: Share[];
}

/** Sets a friend's or a group's role on all of the user's points. */
export function MapAccessChoice({grantee, shares}: MapAccessChoiceProps) {
  const {colors} = useTheme();
  const share = findShare(shares, grantee, null);
  const {mutate, isPending, variables} = useSetShareRole(share ?? grantee);
  const confirmUnshare = useConfirmUnshare();
  const currentRole = share?.role ?? null;

  async function chooseRole(role: ShareRole | null): Promise<void> {
    if (role === currentRole) {
      return;
    }
    if (role || (share && (await confirmUnshare(share)))) {
      mutate(role);
    }
  }

  return (
    <RowGroup
      title="Access to your map"
      footer={`Covers ${useAllPointsLabel()}, and any you add later.`}>
      {CHOICES.map(role => {
        const title = role ? ROLE_LABELS[role] : 'Not shared';
        const subtitle = role ? ROLE_DESCRIPTIONS[role] : undefined;
        return isPending && variables === role ? (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            trailing={<ActivityIndicator color={colors.accent} />}
          />
        ) : (
          <ChoiceRow
            key={title}
            role="radio"
            title={title}
            subtitle={subtitle}
            isChecked={role === currentRole}
            disabled={isPending}
            onPress={() => chooseRole(role)}
          />
        );
      })}
    </RowGroup>
  );
}
