import pytest

from hedgerow.core.body_limit import MEGABYTE
from tests.factories import create_user, generate_id, read_error, read_field_errors, read_json
from tests.media.samples import build_photo, build_video, send_upload


def test_repeated_upload_returns_the_first(user, list_stored_files):
    media_id = generate_id()

    responses = [read_json(send_upload(user, build_photo(), id=media_id)) for _ in range(2)]

    assert responses[0] == responses[1]
    assert responses[0]["id"] == media_id
    assert list_stored_files() == ["original"]


def test_id_cannot_be_reused_for_other_content_or_by_another_user(client, user):
    media_id = read_json(send_upload(user, b"first"))["id"]

    assert read_error(send_upload(user, b"second", id=media_id)) == (409, "id_conflict")
    assert send_upload(create_user(client), b"first", id=media_id).status_code == 409


@pytest.mark.parametrize(
    ("kind", "content", "expected_reason"),
    [
        ("image", b"<svg onload='alert(1)'/>", "isn't a photo"),
        ("image", build_video(), "isn't a photo"),
        ("video", build_photo(), "isn't a video"),
        ("video", b"#EXTM3U\nclip.ts", "isn't a video"),
        ("file", b"", "is empty"),
    ],
    ids=["svg", "video", "photo", "playlist", "empty"],
)
def test_mislabelled_file_is_refused(user, list_stored_files, kind, content, expected_reason):
    response = send_upload(user, content, kind=kind)

    assert expected_reason in read_field_errors(response)["file"]
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("header", "limit_mb"), [(build_photo(), 20), (b"%PDF-", 50)], ids=["photo", "pdf"]
)
def test_limit_follows_the_content_when_no_kind_is_declared(user, header, limit_mb):
    response = send_upload(user, header.ljust(limit_mb * MEGABYTE + 1, b"\0"))

    assert read_error(response) == (413, "payload_too_large")
    assert f"{limit_mb} MB" in response.json()["fieldErrors"]["file"]


def test_photo_at_the_limit_is_accepted(user):
    content = build_photo().ljust(20 * MEGABYTE, b"\0")

    assert send_upload(user, content, kind="image").status_code == 201


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../Bodenprüfung.txt", "Bodenprüfung.txt"),
        ("C:\\scans\\a\r\nb.txt", "ab.txt"),
        ("x" * 300 + ".txt", "x" * 196 + ".txt"),
        ("scans/", "file"),
    ],
    ids=["relative", "windows", "long", "directory"],
)
def test_file_name_is_cleaned(user, file_name, expected_name):
    assert read_json(send_upload(user, b"text", fileName=file_name))["fileName"] == expected_name


def test_malformed_form_is_refused(user):
    assert "file" in read_field_errors(user.post("/media", data={"file": "text"}))
    assert "id" in read_field_errors(send_upload(user, b"text", id="7"))
