import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {useAccount} from '../../../hooks/useAccount';
import {useOwner} from '../../../hooks/usePoints';
import {usePostAudience} from '../../../hooks/usePosts';
import type {PostTargetChoice} from '../../../hooks/usePostTarget';
import {joinNames} from '../../../utils/postRules';

const MAX_NAME_COUNT = 4;

/** Names who will see the post. Until the server answers, it states the rule instead. */
export function PostAudience({choice}: {choice: PostTargetChoice}) {
  const {point, areaOwner, isSpotShared} = choice;
  const account = useAccount();
  const pointOwner = useOwner(point?.ownerId);
  const users = usePostAudience(point?.id ?? null).data;
  const [isExpanded, setIsExpanded] = useState(false);

  const invitedUsers = isSpotShared && areaOwner ? [areaOwner] : [];
  const names = [
    ...invitedUsers,
    ...(users ?? []).filter(user => user.id !== invitedUsers[0]?.id),
  ].map(user => user.displayName);

  function describeAudience(): string {
    if (users) {
      const maxCount = isExpanded ? names.length : MAX_NAME_COUNT;
      return names.length > 0 ? joinNames(names, maxCount) : 'you only';
    }
    return pointOwner && pointOwner.id !== account.id
      ? `${pointOwner.displayName} and everyone they share this point with`
      : joinNames([...names, 'everyone you share this point with']);
  }

  const isShortened = names.length > MAX_NAME_COUNT && !isExpanded;
  return (
    <Banner
      icon={users && names.length === 0 ? 'lock-outline' : 'visibility'}
      tone="accent"
      message={`Visible to ${describeAudience()}`}
      action={
        isShortened
          ? {label: 'Show all', onPress: () => setIsExpanded(true)}
          : undefined
      }
    />
  );
}
