"""`python -m hedgerow.sync.rotate_epoch` makes every phone sync afresh. Run it after a restore."""

from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from hedgerow.core.resources import Resources
from hedgerow.core.settings import Settings, load_settings
from hedgerow.sync.models import DatabaseEpochRecord


def rotate_epoch(session: Session) -> None:
    session.execute(update(DatabaseEpochRecord).values(epoch=uuid4()))


if __name__ == "__main__":
    with Resources(load_settings(Settings)).begin_session() as command_session:
        rotate_epoch(command_session)
    print("The database epoch has changed. Every phone reloads its points at its next sync.")
