from uuid import UUID

import pytest
from sqlalchemy import text, update
from sqlalchemy.exc import DBAPIError

from hedgerow.core.tracebacks import format_traceback
from hedgerow.points import storage
from hedgerow.users.models import UserRecord
from tests.factories import build_point, create_user


def test_database_error_keeps_its_code_but_not_the_value(user, client, resources):
    is_other_user = UserRecord.id == UUID(create_user(client).id)
    with pytest.raises(DBAPIError, match=user.email) as error, resources.begin_session() as session:
        session.execute(update(UserRecord).where(is_other_user).values(email=user.email))

    traceback = format_traceback(error.value)

    assert "pymysql.err.IntegrityError 1062" in traceback
    assert user.email not in traceback


def test_members_of_a_group_are_listed_without_messages():
    group = ExceptionGroup("private", [KeyError("private"), FileNotFoundError(2, "private")])

    assert format_traceback(group).splitlines() == [
        "builtins.KeyError",
        "builtins.FileNotFoundError 2",
        "builtins.ExceptionGroup",
    ]


def test_503_is_logged_without_the_statement_or_its_values(user, monkeypatch, caplog):
    def fail_insert(session, owner_id, points):
        session.execute(text("SET time_zone = :name"), {"name": points[0].name})

    monkeypatch.setattr(storage, "insert_points", fail_insert)

    assert user.post("/points", json=build_point(name="Private gate")).status_code == 503
    assert "OperationalError 1298" in caplog.text
    assert "Private gate" not in caplog.text
