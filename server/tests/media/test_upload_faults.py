import errno
import os

import aiofiles
import pytest
from PIL import Image
from sqlalchemy import event, func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from hedgerow.core.body_limit import MEGABYTE
from hedgerow.core.uploads import delete_abandoned_uploads
from hedgerow.media.models import MediaRecord
from tests.factories import generate_id, read_error
from tests.media.samples import build_photo, send_upload

BODY_START = b'--cut\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\ntext'
BODY_END = b"\r\n--cut--\r\n"


def call_upload_route(client, access_token, read_message, query="", content_length=MEGABYTE):
    """Call the ASGI app, with `read_message` as the source of the body. Return the status."""
    headers = {
        "authorization": f"Bearer {access_token}",
        "content-type": "multipart/form-data; boundary=cut",
        "content-length": str(content_length),
    }
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/media",
        "query_string": query.encode(),
        "headers": [(name.encode(), value.encode()) for name, value in headers.items()],
    }
    sent_messages = []

    async def receive():
        return read_message()

    async def send(message):
        sent_messages.append(message)

    client.portal.call(client.app, scope, receive, send)
    return sent_messages[0]["status"]


def fail_on_read():
    raise AssertionError("The body was read.")


def count_media(resources):
    with resources.begin_session() as session:
        return session.scalar(select(func.count(MediaRecord.id)))


def raise_full_disk(*args, **kwargs):
    raise OSError(errno.ENOSPC, "No space left on device")


def test_invalid_token_is_refused_before_the_body_is_read(client):
    assert call_upload_route(client, "invalid", fail_on_read) == 401


@pytest.mark.parametrize(
    ("query", "size_mb"), [("kind=image", 21), ("kind=file", 51), ("kind=video", 201), ("", 201)]
)
def test_oversize_body_is_refused_before_it_is_read(client, user, query, size_mb):
    status = call_upload_route(client, user.access_token, fail_on_read, query, size_mb * MEGABYTE)

    assert status == 413


def test_no_connection_is_held_while_the_body_arrives(client, user, resources):
    connection_counts = []

    def read_message():
        connection_counts.append(resources.engine.pool.checkedout())
        return {"type": "http.request", "body": BODY_START + BODY_END}

    assert call_upload_route(client, user.access_token, read_message) == 201
    assert connection_counts == [0]


@pytest.mark.parametrize("last_type", ["http.disconnect", "http.request"])
def test_incomplete_body_leaves_nothing(client, user, resources, list_stored_files, last_type):
    messages = iter(
        [{"type": "http.request", "body": BODY_START, "more_body": True}, {"type": last_type}]
    )

    assert call_upload_route(client, user.access_token, lambda: next(messages)) == 422
    assert (list_stored_files(), count_media(resources)) == ([], 0)


@pytest.mark.parametrize(
    ("target", "name"), [(aiofiles, "open"), (Image.Image, "save"), (os, "fsync")]
)
def test_full_disk_leaves_nothing(user, resources, list_stored_files, monkeypatch, target, name):
    content = build_photo()
    monkeypatch.setattr(target, name, raise_full_disk)

    assert read_error(send_upload(user, content)) == (503, "service_unavailable")
    assert (list_stored_files(), count_media(resources)) == ([], 0)


def send_upload_with_failing_commit(user, event_name, media_id):
    def fail_commit(session):
        if any(isinstance(record, MediaRecord) for record in session):
            raise OperationalError("COMMIT", None, ConnectionResetError())

    event.listen(Session, event_name, fail_commit)
    try:
        return send_upload(user, b"text", id=media_id)
    finally:
        event.remove(Session, event_name, fail_commit)


def test_failed_commit_leaves_nothing(user, resources, list_stored_files):
    response = send_upload_with_failing_commit(user, "before_commit", generate_id())

    assert response.status_code == 503
    assert (list_stored_files(), count_media(resources)) == ([], 0)


def test_commit_that_was_applied_despite_an_error_keeps_its_file(user):
    media_id = generate_id()

    response = send_upload_with_failing_commit(user, "after_commit", media_id)

    assert response.status_code == 503
    assert user.get(f"/media/{media_id}").content == b"text"


def test_only_old_incoming_files_are_deleted(resources, settings, list_stored_files):
    directory = settings.media_directory / "incoming"
    directory.mkdir()
    (directory / "arriving").touch()
    (directory / "abandoned").touch()
    os.utime(directory / "abandoned", (0, 0))

    delete_abandoned_uploads(resources)

    assert list_stored_files() == ["arriving"]
