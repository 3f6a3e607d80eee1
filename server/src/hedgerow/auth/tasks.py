from datetime import timedelta

from sqlalchemy import delete

from hedgerow.auth.models import PasswordResetRecord, TokenFamilyRecord
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.sso.models import SsoAttemptRecord

# A late callback needs the expired attempt's redirect URI to return to the app.
EXPIRED_ATTEMPT_RETENTION = timedelta(days=1)


def delete_expired_credentials(resources: Resources) -> None:
    now = get_current_time()
    with resources.begin_session() as session:
        for model in (TokenFamilyRecord, PasswordResetRecord):
            session.execute(delete(model).where(model.expires_at < now))
        attempt_cutoff = now - EXPIRED_ATTEMPT_RETENTION
        session.execute(
            delete(SsoAttemptRecord).where(SsoAttemptRecord.expires_at < attempt_cutoff)
        )
