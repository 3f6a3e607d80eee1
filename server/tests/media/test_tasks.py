import shutil
from datetime import timedelta

from sqlalchemy import update

from hedgerow.core.orm import get_current_time
from hedgerow.media.models import MediaRecord
from hedgerow.media.tasks import delete_expired_media, enqueue_pending_thumbnails
from tests.factories import build_field, create_point, read_json
from tests.media.samples import upload_document, upload_photo, upload_video

RENDERED_FILES = ["large.jpg", "original", "small.jpg"]


def set_upload_age(resources, **age):
    with resources.begin_session() as session:
        session.execute(
            update(MediaRecord).values(created_at=get_current_time() - timedelta(**age))
        )


def create_point_with_file(user, media):
    return create_point(user, fields=[build_field("Reports", "file", [media["id"]])])


def test_worker_renders_the_poster(user, tasks, list_stored_files):
    upload_video(user)
    assert list_stored_files() == ["original"]

    tasks.run_all()

    assert list_stored_files() == RENDERED_FILES


def test_lost_thumbnail_message_is_repeated_until_done(user, resources, tasks, list_stored_files):
    upload_photo(user)
    tasks.messages.clear()
    set_upload_age(resources, minutes=5)

    enqueue_pending_thumbnails(resources)
    tasks.run_all()
    enqueue_pending_thumbnails(resources)

    assert list_stored_files() == RENDERED_FILES
    assert tasks.messages == []


def test_unreferenced_upload_expires_after_24_hours(user, resources, list_stored_files):
    referenced, unreferenced = upload_document(user), upload_document(user)
    create_point_with_file(user, referenced)
    set_upload_age(resources, hours=23)
    delete_expired_media(resources)
    assert user.get(f"/media/{unreferenced['id']}").status_code == 200

    set_upload_age(resources, hours=25)
    delete_expired_media(resources)

    assert user.get(f"/media/{unreferenced['id']}").status_code == 404
    assert user.get(f"/media/{referenced['id']}").status_code == 200
    assert list_stored_files() == ["original"]


def test_interrupted_removal_is_completed(user, resources, list_stored_files, monkeypatch):
    point = create_point_with_file(user, upload_document(user))
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", lambda path: None)
        read_json(user.delete(f"/points/{point['id']}"))
    assert list_stored_files() == ["original"]

    delete_expired_media(resources)

    assert list_stored_files() == []
