from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hedgerow.core.errors import ForbiddenError, ValidationFailedError
from hedgerow.core.idempotency import claim_id
from hedgerow.events.publisher import publish_event
from hedgerow.events.schemas import Event, EventType
from hedgerow.friendships.queries import are_friends
from hedgerow.groups.models import GroupMemberRecord, GroupRecord
from hedgerow.groups.queries import get_group, get_member_ids
from hedgerow.groups.schemas import GroupCreate
from hedgerow.shares.service import publish_share_change
from hedgerow.sync.revisions import lock_owners


def create_group(session: Session, user_id: UUID, body: GroupCreate) -> None:
    if claim_id(session, GroupRecord, body.id, user_id, body.model_dump_json()):
        return
    group = GroupRecord(id=body.id, owner_id=user_id, name=body.name)
    session.add(group)
    _publish_change(session, group)


def rename_group(session: Session, user_id: UUID, group_id: UUID, name: str) -> None:
    group = _lock_own_group(session, user_id, group_id)
    group.name = name
    _publish_change(session, group)


def delete_group(session: Session, user_id: UUID, group_id: UUID) -> None:
    group = _lock_own_group(session, user_id, group_id)
    _publish_change(session, group)
    publish_share_change(session, user_id, get_member_ids(session, group_id))
    session.delete(group)


def add_member(session: Session, user_id: UUID, group_id: UUID, member_id: UUID) -> None:
    group = _lock_own_group(session, user_id, group_id)
    if not are_friends(session, user_id, member_id):
        raise ValidationFailedError({"userId": "Only friends can be added to a group."})
    if member_id not in get_member_ids(session, group_id):
        session.add(GroupMemberRecord(group_id=group_id, user_id=member_id))
        _publish_change(session, group)
        publish_share_change(session, user_id, {member_id})


def remove_member(session: Session, user_id: UUID, group_id: UUID, member_id: UUID) -> None:
    """The owner removes any member; a member removes only themselves."""
    lock_group = _lock_group if member_id == user_id else _lock_own_group
    group = lock_group(session, user_id, group_id)
    if member_id in get_member_ids(session, group_id):
        remove_membership(session, group, member_id)


def remove_membership(session: Session, group: GroupRecord, member_id: UUID) -> None:
    _publish_change(session, group)
    publish_share_change(session, group.owner_id, {member_id})
    session.execute(delete(GroupMemberRecord).filter_by(group_id=group.id, user_id=member_id))


def list_member_groups(session: Session, owner_id: UUID, member_id: UUID) -> Sequence[GroupRecord]:
    return session.scalars(
        select(GroupRecord)
        .join(GroupMemberRecord)
        .where(GroupRecord.owner_id == owner_id, GroupMemberRecord.user_id == member_id)
        .order_by(GroupRecord.created_at)
    ).all()


def _lock_group(session: Session, user_id: UUID, group_id: UUID) -> GroupRecord:
    lock_owners(session, get_group(session, user_id, group_id).owner_id)
    # The group or the membership may have gone while this transaction waited for the lock.
    return session.get_one(GroupRecord, get_group(session, user_id, group_id).id)


def _lock_own_group(session: Session, user_id: UUID, group_id: UUID) -> GroupRecord:
    group = _lock_group(session, user_id, group_id)
    if group.owner_id != user_id:
        raise ForbiddenError("Only the group's owner can change it.")
    return group


def _publish_change(session: Session, group: GroupRecord) -> None:
    user_ids = {group.owner_id, *get_member_ids(session, group.id)}
    publish_event(session, user_ids, Event(type=EventType.GROUPS_CHANGED, owner_id=group.owner_id))
