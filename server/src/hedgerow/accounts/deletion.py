from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hedgerow.accounts.schemas import AccountDeletion
from hedgerow.auth.passwords import verify_password
from hedgerow.auth.token_families import revoke_user_tokens
from hedgerow.core.errors import ValidationFailedError
from hedgerow.core.settings import Settings
from hedgerow.friendships.service import publish_profile_change
from hedgerow.imports.service import remove_user_import_files
from hedgerow.media.references import remove_user_media
from hedgerow.points.storage import delete_owner_points
from hedgerow.posts.service import remove_author
from hedgerow.sso.service import verify_reauthentication
from hedgerow.sync.revisions import lock_owners
from hedgerow.users.models import UserRecord


def delete_account(
    session: Session, settings: Settings, user_id: UUID, body: AccountDeletion
) -> None:
    """Delete the user, and do here whatever a foreign key cannot.

    What the user owns goes by ON DELETE CASCADE. What the user wrote on other owners' points stays
    with a null author, which the app shows as "Former member".
    """
    _require_reauthentication(session, settings, user_id, body)
    lock_owners(session, user_id)
    publish_profile_change(session, user_id)
    revoke_user_tokens(session, user_id)

    remove_user_import_files(session, user_id)
    remove_author(session, user_id, keep_posts=body.keep_posts)
    delete_owner_points(session, user_id)
    remove_user_media(session, user_id)

    session.execute(delete(UserRecord).where(UserRecord.id == user_id))


def _require_reauthentication(
    session: Session, settings: Settings, user_id: UUID, body: AccountDeletion
) -> None:
    # Not 401, which the app would take for an expired token.
    if body.sso:
        if not verify_reauthentication(session, user_id, body.sso):
            raise ValidationFailedError({"sso": "Sign in again with this account to confirm."})
        return
    password_hash = session.get_one(UserRecord, user_id).password_hash
    if not verify_password(settings, body.password or "", password_hash):
        raise ValidationFailedError({"password": "This is not your password."})
