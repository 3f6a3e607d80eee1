from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import (
    PASSWORD,
    build_field,
    build_point,
    create_friendship,
    create_point,
    create_share,
    generate_id,
    read_field_errors,
    read_json,
    update_point,
)
from tests.media.samples import upload_document, upload_photo, upload_video


def build_photos(*media, label="Photos"):
    return build_field(label, "image", [item["id"] for item in media])


def can_read(user, media):
    return user.get(f"/media/{media['id']}").status_code == 200


def set_avatar(user, media):
    return user.patch("/users/me", json={"avatarMediaId": media and media["id"]})


def test_access_follows_the_share_of_the_referring_point(team):
    shared_photo, private_photo = upload_photo(team.owner), upload_photo(team.owner)
    point = create_point(team.owner, fields=[build_photos(shared_photo)])
    create_point(team.owner, fields=[build_photos(private_photo)])
    create_friendship(team.owner, team.stranger)
    share = create_share(team.owner, team.stranger, point=point)
    assert can_read(team.stranger, shared_photo)
    assert not can_read(team.stranger, private_photo)

    read_json(team.owner.delete(f"/shares/{share['id']}"))

    assert not can_read(team.stranger, shared_photo)


def test_editor_keeps_the_owners_photo_and_adds_their_own(team):
    owner_photo, editor_photo = upload_photo(team.owner), upload_photo(team.editor)
    field = build_photos(owner_photo)
    point = create_point(team.owner, fields=[field])

    field["value"].append(editor_photo["id"])
    read_json(update_point(team.editor, point, fields=[field]))

    assert can_read(team.viewer, owner_photo)
    assert can_read(team.viewer, editor_photo)


def test_readable_media_of_another_point_cannot_be_referenced(team):
    photo = upload_photo(team.owner)
    create_point(team.owner, fields=[build_photos(photo)])

    body = build_point(fields=[build_field(), build_photos(photo)])

    assert "fields.1.value" in read_field_errors(team.editor.post("/points", json=body))
    assert "avatarMediaId" in read_field_errors(set_avatar(team.editor, photo))


@pytest.mark.parametrize(
    ("field_type", "upload"),
    [("image", upload_video), ("video", upload_document), ("file", upload_photo)],
)
def test_kind_must_match_the_field_type(user, field_type, upload):
    body = build_point(fields=[build_field("Media", field_type, [upload(user)["id"]])])

    assert "kind of file" in read_field_errors(user.post("/points", json=body))["fields.0.value"]


def test_refused_save_keeps_the_replaced_photo(user):
    photo = upload_photo(user)
    field = build_photos(photo)
    point = create_point(user, fields=[field])

    response = update_point(user, point, fields=[{**field, "value": [generate_id()]}])

    assert "no longer available" in read_field_errors(response)["fields.0.value"]
    assert can_read(user, photo)


def test_photo_moved_to_another_item_is_kept(user):
    photo = upload_photo(user)
    field = build_photos(photo)
    point = create_point(user, fields=[field])

    moved_field = build_photos(photo, label="Before")
    read_json(update_point(user, point, fields=[moved_field], deletedFieldIds=[field["id"]]))

    assert can_read(user, photo)


def test_files_go_with_the_last_reference(user, tasks, list_stored_files):
    photo = upload_photo(user)
    tasks.run_all()
    field = build_photos(photo)
    first_point, second_point = (create_point(user, fields=[field]) for _ in range(2))
    read_json(set_avatar(user, photo))

    read_json(update_point(user, first_point, deletedFieldIds=[field["id"]]))
    read_json(user.delete(f"/points/{second_point['id']}"))
    assert can_read(user, photo)
    read_json(set_avatar(user, None))

    assert not can_read(user, photo)
    assert list_stored_files() == []


def test_avatar_is_readable_by_any_user_and_survives_other_updates(team):
    photo = upload_photo(team.owner)
    read_json(set_avatar(team.owner, photo))

    account = read_json(team.owner.patch("/users/me", json={"bio": "Shepherd"}))

    assert account["avatarMediaId"] == photo["id"]
    assert can_read(team.stranger, photo)


def test_account_deletion_keeps_only_media_on_other_owners_points(team, list_stored_files):
    kept_photo, own_photo, avatar, _ = (upload_photo(team.editor) for _ in range(4))
    read_json(
        update_point(team.editor, create_point(team.owner), fields=[build_photos(kept_photo)])
    )
    create_point(team.editor, fields=[build_photos(own_photo)])
    read_json(set_avatar(team.editor, avatar))

    body = {"password": PASSWORD, "keepPosts": True}
    read_json(team.editor.post("/users/me/deletion", json=body))

    assert can_read(team.owner, kept_photo)
    assert list_stored_files() == ["original"]


def test_reference_that_races_with_a_removal_never_dangles(team):
    for _ in range(8):
        photo = upload_photo(team.editor)
        field = build_photos(photo)
        old_point, new_point = create_point(team.editor, fields=[field]), create_point(team.owner)

        with ThreadPoolExecutor() as executor:
            removal = executor.submit(team.editor.delete, f"/points/{old_point['id']}")
            save = executor.submit(update_point, team.editor, new_point, fields=[field])

        assert removal.result().status_code == 204
        assert (save.result().status_code, can_read(team.editor, photo)) in {
            (200, True),
            (422, False),
        }
