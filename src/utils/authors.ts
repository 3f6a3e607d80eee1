import type {UserSummary} from '../types/api';

const FORMER_MEMBER = {
  id: '',
  displayName: 'Former member',
  avatarMediaId: null,
};

/** Returns the author to show. The API's null means that the account was deleted. */
export function resolveAuthor(author: UserSummary | null): UserSummary {
  return author ?? FORMER_MEMBER;
}
