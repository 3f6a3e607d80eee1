from uuid import UUID

from sqlalchemy import select

from hedgerow.points import storage
from hedgerow.points.models import PointRecord
from tests.factories import create_point


def test_deletion_in_batches_deletes_exactly_the_listed_points(user, resources, monkeypatch):
    monkeypatch.setattr(storage, "DELETE_BATCH_SIZE", 2)
    kept_id, *deleted_ids = [UUID(create_point(user)["id"]) for _ in range(6)]

    with resources.begin_session() as session:
        storage.delete_points(session, UUID(user.id), deleted_ids)

        assert session.scalars(select(PointRecord.id)).all() == [kept_id]
