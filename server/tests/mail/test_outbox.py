import aiosmtplib

from hedgerow.mail.tasks import send_pending_mail
from tests.mail_fixtures import run_mail_sink
from tests.processes import run_in_parallel


def request_mail(user):
    user.client.post("/auth/password-reset", json={"email": user.email})


def test_mail_waits_for_the_smtp_server(user, tasks, resources, settings):
    request_mail(user)
    tasks.run_all()

    with run_mail_sink(settings.smtp_port) as mailbox:
        send_pending_mail(resources)

    assert [mail.to for mail in mailbox] == [user.email]


def test_parallel_and_repeated_runs_send_each_mail_once(user, resources, mailbox):
    request_mail(user)
    request_mail(user)

    run_in_parallel([lambda: send_pending_mail(resources)] * 3)
    send_pending_mail(resources)

    assert len(mailbox) == 2


def test_mail_that_is_sent_again_keeps_its_message_id(user, resources, monkeypatch):
    message_ids = []

    async def send_without_reply(message, **options):
        message_ids.append(message["Message-ID"])
        raise aiosmtplib.SMTPServerDisconnected("Connection lost")

    monkeypatch.setattr(aiosmtplib, "send", send_without_reply)
    request_mail(user)

    send_pending_mail(resources)
    send_pending_mail(resources)

    assert message_ids == [message_ids[0]] * 2
