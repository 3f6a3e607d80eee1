from sqlalchemy import delete

from hedgerow.auth.models import PasswordResetRecord, TokenFamilyRecord
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.sso.models import SsoAttemptRecord


def delete_expired_credentials(resources: Resources) -> None:
    with resources.begin_session() as session:
        for model in (TokenFamilyRecord, PasswordResetRecord, SsoAttemptRecord):
            session.execute(delete(model).where(model.expires_at < get_current_time()))
