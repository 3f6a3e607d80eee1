"""Inserts the accounts that most tests start from. Going through the API would take far longer."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from hedgerow.auth.schemas import Registration
from hedgerow.auth.service import register_user
from hedgerow.core.resources import get_session_resources
from hedgerow.core.search_keys import build_search_key
from hedgerow.friendships.models import FriendshipRecord
from hedgerow.shares.models import ShareRecord
from hedgerow.users.models import UserRecord
from tests.factories import PASSWORD, ApiUser, build_api_user


@dataclass
class Team:
    """`editor` and `viewer` have that role on all of `owner`'s points; `stranger` has none."""

    owner: ApiUser
    editor: ApiUser
    viewer: ApiUser
    stranger: ApiUser


def insert_user(client, session, display_name):
    registration = Registration(email=f"{uuid4().hex}@example.com", password=PASSWORD)
    result = register_user(session, get_session_resources(session).settings, registration)
    record = session.get_one(UserRecord, result.user.id)
    record.display_name, record.search_key = display_name, build_search_key(display_name)
    return build_api_user(client, result.model_dump(mode="json"))


def insert_team(client, session):
    names = ("Owner", "Editor", "Viewer", "Stranger")
    team = Team(*(insert_user(client, session, name) for name in names))
    owner_id = UUID(team.owner.id)
    for role in ("editor", "viewer"):
        user_id = UUID(getattr(team, role).id)
        session.add(
            FriendshipRecord(requester_id=owner_id, addressee_id=user_id, status="accepted")
        )
        session.add(ShareRecord(id=uuid4(), owner_id=owner_id, grantee_user_id=user_id, role=role))
    return team
