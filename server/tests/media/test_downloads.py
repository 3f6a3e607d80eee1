import pytest

from tests.factories import read_json
from tests.media.samples import (
    build_photo,
    download_image,
    send_upload,
    upload_document,
    upload_photo,
    upload_video,
)


def test_range_request_gets_its_bytes(user):
    path = f"/media/{upload_video(user)['id']}"

    response = user.get(path, headers={"Range": "bytes=4-11"})

    assert response.status_code == 206
    assert response.content == user.get(path).content[4:12]


def test_response_is_cached_for_one_account_only(user):
    headers = user.get(f"/media/{upload_photo(user)['id']}").headers

    assert headers["cache-control"].startswith("private, max-age=")
    assert headers["vary"] == "Authorization"


def test_current_etag_gets_304_only_with_access(team):
    path = f"/media/{upload_photo(team.owner)['id']}"
    headers = {"If-None-Match": team.owner.get(path).headers["etag"]}

    assert team.owner.get(path, headers=headers).status_code == 304
    assert team.stranger.get(path, headers=headers).status_code == 404


def test_other_file_is_an_unchanged_attachment(user):
    content = b"<script>alert(1)</script>" * 100
    media = read_json(send_upload(user, content, "Prüfung.html"))

    response = user.get(f"/media/{media['id']}")

    assert response.content == content
    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["x-content-type-options"] == "nosniff"
    assert response.headers["content-disposition"] == (
        "attachment; filename*=utf-8''Pr%C3%BCfung.html"
    )


@pytest.mark.parametrize(("size", "expected_size"), [("small", (360, 180)), ("large", (1080, 540))])
def test_pending_thumbnail_is_rendered_on_request(user, size, expected_size):
    media = read_json(send_upload(user, build_photo(size=(2400, 1200))))

    assert download_image(user, f"/media/{media['id']}/thumbnail?size={size}").size == expected_size


def test_file_has_no_thumbnail(user):
    assert user.get(f"/media/{upload_document(user)['id']}/thumbnail").status_code == 404


def test_listing_leaves_out_unreadable_media(team):
    own_media, other_media = upload_document(team.viewer), upload_document(team.owner)

    response = team.viewer.get("/media", params={"id": [own_media["id"], other_media["id"]]})

    assert read_json(response) == {"items": [own_media]}
