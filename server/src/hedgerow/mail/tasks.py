import asyncio
import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from uuid import UUID

import aiosmtplib
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.core.settings import Settings
from hedgerow.mail.models import OutgoingMailRecord
from hedgerow.users.models import UserRecord

logger = logging.getLogger(__name__)

MAX_RETRY_PERIOD = timedelta(hours=6)
SMTP_TIMEOUT_SECONDS = 15


def send_pending_mail(resources: Resources) -> None:
    """Drain the outbox. A message that cannot be sent stays for the next periodic run."""
    with resources.begin_session() as session:
        oldest_time = get_current_time() - MAX_RETRY_PERIOD
        session.execute(
            delete(OutgoingMailRecord).where(OutgoingMailRecord.created_at < oldest_time)
        )
        pending_ids = select(OutgoingMailRecord.id).order_by(OutgoingMailRecord.created_at)
        mail_ids = session.scalars(pending_ids).all()

    for mail_id in mail_ids:
        try:
            with resources.begin_session() as session:
                _send_mail(session, resources.settings, mail_id)
        except OSError as error:
            logger.warning("The SMTP server is unreachable: %r", error)
            return
        except aiosmtplib.SMTPException as error:
            logger.warning("Mail %s was refused: %s", mail_id, type(error).__name__)


def _send_mail(session: Session, settings: Settings, mail_id: UUID) -> None:
    mail = session.get(OutgoingMailRecord, mail_id, with_for_update={"skip_locked": True})
    if mail is None:  # Another worker has it.
        return
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = session.get_one(UserRecord, mail.recipient_id).email
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(mail.created_at)
    # A crash before the commit sends the mail again; with the same id, mail services drop the copy.
    sender_domain = parseaddr(settings.mail_sender)[1].split("@")[-1]
    message["Message-ID"] = f"<{mail.id.hex}@{sender_domain}>"
    message.set_content(mail.body)
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )
    session.delete(mail)
