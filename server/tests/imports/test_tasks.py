import os
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update
from sqlalchemy.exc import OperationalError

from hedgerow.core.orm import get_current_time
from hedgerow.imports import jobs, staging
from hedgerow.imports.files import get_upload_path
from hedgerow.imports.models import ImportRecord
from hedgerow.imports.tasks import MAX_ATTEMPT_COUNT, delete_expired_imports, resume_pending_imports
from tests.factories import read_json
from tests.imports.api import import_file, list_points, preview_file, send_file

pytestmark = pytest.mark.usefixtures("in_process_converter")


def update_imports(resources, **values):
    with resources.begin_session() as session:
        session.execute(update(ImportRecord).values(values))


def resume_imports(user, tasks, import_id):
    """Lose the queued messages, run the periodic task, and return the import's status."""
    tasks.messages.clear()
    resume_pending_imports(tasks.resources)
    tasks.run_all()
    return read_json(user.get(f"/imports/{import_id}"))["status"]


def test_jobs_whose_message_was_lost_are_completed(user, tasks):
    import_id = read_json(send_file(user))["id"]
    assert resume_imports(user, tasks, import_id) == "ready"

    user.post(f"/imports/{import_id}/commit", json={})
    assert resume_imports(user, tasks, import_id) == "committed"


def test_job_is_taken_over_only_after_its_lease(user, tasks, resources):
    import_id = read_json(send_file(user))["id"]
    jobs.lease_job(resources, UUID(import_id))
    assert resume_imports(user, tasks, import_id) == "processing"

    update_imports(resources, leased_at=get_current_time() - jobs.LEASE_DURATION)
    assert resume_imports(user, tasks, import_id) == "ready"


def test_worker_that_lost_its_lease_creates_no_points(user, tasks, resources):
    import_id = preview_file(user, tasks)["id"]
    user.post(f"/imports/{import_id}/commit", json={})
    job = jobs.lease_job(resources, UUID(import_id))
    update_imports(resources, leased_at=get_current_time())

    jobs.create_points(resources, job)

    assert list_points(user) == []


def test_job_that_keeps_killing_workers_fails(user, tasks, resources):
    import_id = read_json(send_file(user))["id"]
    update_imports(resources, attempt_count=MAX_ATTEMPT_COUNT)

    assert resume_imports(user, tasks, import_id) == "failed"


def test_failure_in_a_later_batch_rolls_back_the_earlier_ones(user, tasks, monkeypatch):
    def fail_for_spots(session, user_id, points):
        if points[0].kind == "spot":
            raise OSError("The disk is full.")

    monkeypatch.setattr(staging, "BATCH_BYTES", 1)
    monkeypatch.setattr(jobs, "link_media", fail_for_spots)

    result = import_file(user, tasks)

    assert (result["status"], result["failure"]) == ("failed", "internal_error")
    assert list_points(user) == []


def test_commit_that_loses_its_connection_is_resumed(user, tasks, resources, monkeypatch):
    def lose_connection(session, user_id, points):
        raise OperationalError("INSERT", None, ConnectionError("connection lost"))

    import_id = preview_file(user, tasks)["id"]
    user.post(f"/imports/{import_id}/commit", json={})
    with monkeypatch.context() as patch:
        patch.setattr(jobs, "link_media", lose_connection)
        with pytest.raises(OperationalError):
            tasks.run_all()

    update_imports(resources, leased_at=get_current_time() - jobs.LEASE_DURATION)
    assert resume_imports(user, tasks, import_id) == "committed"


def test_abandoned_import_expires_with_its_file(user, tasks, resources):
    committed_id = import_file(user, tasks)["id"]
    abandoned_id = preview_file(user, tasks)["id"]
    update_imports(resources, created_at=get_current_time() - timedelta(hours=25))
    recent_id = preview_file(user, tasks)["id"]
    paths = [get_upload_path(resources.settings, item) for item in (abandoned_id, recent_id)]
    for path in paths:
        os.utime(path, (0, 0))

    delete_expired_imports(resources)

    items = read_json(user.get("/imports"))["items"]
    assert [item["id"] for item in items] == [recent_id, committed_id]
    assert [path.exists() for path in paths] == [False, True]
