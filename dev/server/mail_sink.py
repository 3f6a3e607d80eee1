"""An SMTP server that prints each message and keeps it for `GET /dev/mail`."""

import asyncio
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    body: str


class MailSink:
    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []

    async def start_server(self) -> asyncio.Server:
        """Listen on a free port of the loopback interface."""
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
        )

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(str(message["To"]), str(message["Subject"]), message.get_content())
        self.messages.append(mail)
        print(f"Mail to {mail.to}: {mail.subject}\n{mail.body}", flush=True)
        return "250 OK"

    async def list_messages(self, to: str | None = None) -> list[ReceivedMail]:
        """List the received messages, newest first."""
        return [mail for mail in reversed(self.messages) if to in (None, mail.to)]
