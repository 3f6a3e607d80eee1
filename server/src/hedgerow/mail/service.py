from uuid import UUID

from sqlalchemy.orm import Session

from hedgerow.core.tasks import enqueue_task
from hedgerow.mail.models import OutgoingMailRecord
from hedgerow.mail.tasks import send_pending_mail


def queue_mail(session: Session, recipient_id: UUID, subject: str, body: str) -> None:
    session.add(OutgoingMailRecord(recipient_id=recipient_id, subject=subject, body=body))
    enqueue_task(session, send_pending_mail)
