"""What a caller may sync from each owner, and that owner's current revision."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Row, bindparam, select
from sqlalchemy.orm import Session

from hedgerow.access.roles import ROLE_RANKS, Role, get_highest_role
from hedgerow.access.visibility import GRANT_ROLE, GRANTS
from hedgerow.core.errors import NotFoundError
from hedgerow.sync.cursors import FIRST_POINT_ID, LAST_POINT_ID, SyncCursor
from hedgerow.sync.models import DatabaseEpochRecord, OwnerRevisionRecord
from hedgerow.users.models import UserRecord

# One statement, so that the grants and the revision come from one snapshot.
USER_GRANTS = (
    select(
        GRANTS.c.owner_id,
        GRANTS.c.point_id,
        GRANT_ROLE.label("role"),
        GRANTS.c.granted_at,
        OwnerRevisionRecord.revision,
        UserRecord.display_name,
        select(DatabaseEpochRecord.epoch).scalar_subquery().label("epoch"),
    )
    .join_from(GRANTS, OwnerRevisionRecord, OwnerRevisionRecord.owner_id == GRANTS.c.owner_id)
    .join(UserRecord, UserRecord.id == GRANTS.c.owner_id)
    .where(GRANTS.c.user_id == bindparam("user_id"))
    .order_by(GRANTS.c.owner_id)
)
OWNER_GRANTS = USER_GRANTS.where(GRANTS.c.owner_id == bindparam("owner_id"))


@dataclass(frozen=True)
class SyncScope:
    owner_id: UUID
    owner_name: str
    revision: int
    role: Role | None
    point_roles: dict[UUID, Role]
    scope_hash: str

    @property
    def start_cursor(self) -> SyncCursor:
        return SyncCursor(self.scope_hash, 0, FIRST_POINT_ID, self.revision)

    @property
    def end_cursor(self) -> SyncCursor:
        return SyncCursor(self.scope_hash, self.revision, LAST_POINT_ID, self.revision)

    def accepts_cursor(self, cursor: SyncCursor) -> bool:
        is_ahead = max(cursor.revision, cursor.base_revision) > self.revision
        return cursor.scope_hash == self.scope_hash and not is_ahead


def list_scopes(session: Session, user_id: UUID) -> list[SyncScope]:
    grants = session.connection().execute(USER_GRANTS, {"user_id": user_id})
    return [_build_scope(list(rows)) for _, rows in groupby(grants, lambda row: row.owner_id)]


def get_scope(connection: Connection, user_id: UUID, owner_id: UUID) -> SyncScope:
    parameters = {"user_id": user_id, "owner_id": owner_id}
    grants = connection.execute(OWNER_GRANTS, parameters).all()
    if not grants:
        raise NotFoundError(f"Owner {owner_id} does not exist.")
    return _build_scope(grants)


def _build_scope(grants: Sequence[Row[*tuple[Any, ...]]]) -> SyncScope:
    owner = grants[0]
    role = get_highest_role(grant.role for grant in grants if grant.point_id is None)
    minimum_rank = ROLE_RANKS[role] if role else 0
    point_roles = {
        grant.point_id: grant.role
        for grant in sorted(grants, key=lambda grant: ROLE_RANKS[grant.role])
        if ROLE_RANKS[grant.role] > minimum_rank
    }
    # `granted_at` tells a restored share from the revoked one, whose cursor has missed changes.
    grant_keys = sorted(f"{grant.point_id} {grant.role} {grant.granted_at}" for grant in grants)
    scope_key = f"{owner.epoch} {owner.owner_id} {grant_keys}"
    scope_hash = hashlib.sha256(scope_key.encode()).hexdigest()[:24]
    return SyncScope(
        owner.owner_id, owner.display_name, owner.revision, role, point_roles, scope_hash
    )
