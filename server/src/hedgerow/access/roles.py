from collections.abc import Iterable
from enum import StrEnum

from hedgerow.core.errors import ForbiddenError


class Role(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


class ShareRole(StrEnum):
    """The roles that a share can grant."""

    EDITOR = "editor"
    VIEWER = "viewer"


ROLE_RANKS = {Role.VIEWER: 1, Role.EDITOR: 2, Role.OWNER: 3}


def get_highest_role(roles: Iterable[Role]) -> Role | None:
    return max(roles, key=ROLE_RANKS.__getitem__, default=None)


def require_role(role: Role, minimum_role: Role) -> None:
    if ROLE_RANKS[role] < ROLE_RANKS[minimum_role]:
        raise ForbiddenError(f"This needs the {minimum_role} role; the caller's role is {role}.")
