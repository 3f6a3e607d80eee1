from sqlalchemy import delete

from hedgerow.auth.models import TokenFamilyRecord
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources


def delete_expired_credentials(resources: Resources) -> None:
    with resources.begin_session() as session:
        session.execute(
            delete(TokenFamilyRecord).where(TokenFamilyRecord.expires_at < get_current_time())
        )
