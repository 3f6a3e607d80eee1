import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.server.mail_sink import MailSink


@contextmanager
def run_mail_sink(port):
    """Accept mail on `port`, and yield the list of received messages."""
    sink = MailSink()
    controller = Controller(sink, hostname="127.0.0.1", port=port, server_hostname="localhost")
    controller.start()
    try:
        yield sink.messages
    finally:
        controller.stop()


def read_reset_code(mail):
    return re.search(r"\d{8}", mail.body).group()
