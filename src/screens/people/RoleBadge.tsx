import {Badge} from '../../components/Badge';
import type {ShareRole} from '../../types/people';
import {ROLE_LABELS} from '../../utils/people/shares';

export function RoleBadge({role}: {role: ShareRole}) {
  return (
    <Badge
      label={ROLE_LABELS[role]}
      tone={role === 'editor' ? 'accent' : 'neutral'}
    />
  );
}
