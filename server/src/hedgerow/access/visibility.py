"""Who can see which point, and with which role. Every read of shared data starts here."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Enum,
    Select,
    bindparam,
    case,
    func,
    literal,
    null,
    or_,
    select,
    type_coerce,
    union_all,
)
from sqlalchemy.orm import Session

from hedgerow.access.roles import ROLE_RANKS, Role, require_role
from hedgerow.groups.models import GroupMemberRecord
from hedgerow.points.errors import PointNotFoundError
from hedgerow.points.models import PointRecord
from hedgerow.shares.models import ShareRecord
from hedgerow.users.models import UserRecord

ROLE_TYPE = Enum(Role, native_enum=False, values_callable=lambda roles: list(map(str, roles)))

# One row for each way in which a user reaches an owner's points: a direct share, a group share or
# ownership. A null `point_id` covers all of the owner's points.
GRANTS = union_all(
    select(
        ShareRecord.grantee_user_id.label("user_id"),
        ShareRecord.owner_id,
        ShareRecord.point_id,
        ShareRecord.role.label("role"),
        ShareRecord.created_at.label("granted_at"),
    ).where(ShareRecord.grantee_user_id.is_not(None)),
    select(
        GroupMemberRecord.user_id,
        ShareRecord.owner_id,
        ShareRecord.point_id,
        ShareRecord.role,
        func.greatest(ShareRecord.created_at, GroupMemberRecord.created_at),
    ).join(GroupMemberRecord, GroupMemberRecord.group_id == ShareRecord.grantee_group_id),
    select(
        UserRecord.id,
        UserRecord.id.label("owner_id"),
        null(),
        literal(Role.OWNER, ROLE_TYPE),
        UserRecord.created_at,
    ),
).subquery("grants")
GRANT_ROLE = type_coerce(GRANTS.c.role, ROLE_TYPE)


def select_visible_points(user_id: UUID | BindParameter[UUID]) -> Select[PointRecord, Role]:
    """Select each point that `user_id` can see, with the user's highest role as `role`.

    Narrow it with `where`, `join` or `with_only_columns`.
    """
    point_grants = (
        select(GRANT_ROLE)
        .where(
            GRANTS.c.user_id == user_id,
            GRANTS.c.owner_id == PointRecord.owner_id,
            or_(GRANTS.c.point_id.is_(None), GRANTS.c.point_id == PointRecord.id),
        )
        .correlate(PointRecord)
    )
    highest_role = point_grants.order_by(case(ROLE_RANKS, value=GRANT_ROLE).desc()).limit(1)
    return select(PointRecord, highest_role.scalar_subquery().label("role")).where(
        point_grants.exists()
    )


def select_visible_point_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    return select_visible_points(user_id).with_only_columns(PointRecord.id)


# The caller's role on the enclosing statement's point. Null for a point that is not visible, which
# saves evaluating the grants a second time in a condition.
CALLER_ROLE = select_visible_points(bindparam("user_id")).selected_columns.role
POINT_ACCESS = select(PointRecord.owner_id, CALLER_ROLE).where(
    PointRecord.id == bindparam("point_id")
)
OWNER_GRANTS = select(GRANTS.c.user_id, GRANTS.c.point_id).where(
    GRANTS.c.owner_id == bindparam("owner_id")
)


def require_point(
    session: Session, user_id: UUID, point_id: UUID, minimum_role: Role = Role.VIEWER
) -> UUID:
    """Return the point's owner id: 404 if it is not visible, 403 below `minimum_role`."""
    row = session.execute(POINT_ACCESS, {"user_id": user_id, "point_id": point_id}).one_or_none()
    if row is None or row.role is None:
        raise PointNotFoundError(point_id)
    owner_id: UUID = row.owner_id
    require_role(row.role, minimum_role)
    return owner_id


def get_audience_ids(
    session: Session, owner_id: UUID, point_ids: Collection[UUID] | None = None
) -> set[UUID]:
    """Return the users, the owner included, who see any of `point_ids` (default: any point)."""
    grants = session.execute(OWNER_GRANTS, {"owner_id": owner_id})
    return {
        user_id
        for user_id, point_id in grants
        if point_ids is None or point_id is None or point_id in point_ids
    }
