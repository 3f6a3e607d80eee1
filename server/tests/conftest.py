"""Fixtures on real MySQL and Redis, given by TEST_DATABASE_URL and TEST_REDIS_URL."""

import os
import secrets

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url, text

from dev.server.database import create_database, drop_database
from dev.server.services import delete_redis_keys
from hedgerow.app import create_app
from hedgerow.celery_app import TASKS
from hedgerow.core.orm import Base
from hedgerow.core.settings import Settings
from hedgerow.core.tasks import get_task_name
from hedgerow.events.publisher import get_channel_name
from tests.mail_fixtures import run_mail_sink
from tests.processes import find_free_port, run_api_process
from tests.recorders import EventRecorder, TaskRecorder
from tests.team import insert_team, insert_user

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/hedgerow_test"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = make_url(os.environ.get("TEST_DATABASE_URL", DEFAULT_DATABASE_URL))
    # The suffix gives each pytest-xdist worker a database, and never names an existing one.
    url = url.set(database=f"{url.database}_{worker_id}").render_as_string(hide_password=False)
    drop_database(url)
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("TEST_REDIS_URL", DEFAULT_REDIS_URL),
        redis_key_prefix=f"hedgerow-test-{secrets.token_hex(4)}:",
        jwt_secret=secrets.token_hex(32),
        media_directory=tmp_path_factory.mktemp("media"),
        bcrypt_rounds=4,
        rate_limit_multiplier=10_000,
        smtp_host="127.0.0.1",
        smtp_port=find_free_port(),
        smtp_security="none",
        mail_sender="hedgerow@example.com",
    )


@pytest.fixture(scope="session")
def running_client(settings):
    app = create_app(settings)
    with TestClient(app) as client:
        yield client
        delete_redis_keys(app.state.resources.redis, settings)


@pytest.fixture(scope="session")
def api_process_url(settings, running_client):
    """A second API, in a process of its own, on the same database and Redis."""
    with run_api_process(settings) as base_url:
        yield base_url


@pytest.fixture
def resources(running_client):
    """The API's `Resources`, on an empty database."""
    resources = running_client.app.state.resources
    with resources.engine.begin() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in Base.metadata.tables.values():
            if table.name != "database_epoch":
                connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))
    return resources


@pytest.fixture
def tasks(resources, monkeypatch):
    """Holds the tasks that the API queues; `tasks.run_all()` runs them in this process."""
    recorder = TaskRecorder(resources, {get_task_name(task): task for task in TASKS})
    monkeypatch.setattr(resources.celery, "send_task", recorder.record)
    return recorder


@pytest.fixture
def client(running_client, tasks):
    """An anonymous HTTP client."""
    return running_client


@pytest.fixture
def events(resources):
    """Reads the events that are published to Redis."""
    with resources.redis.pubsub() as subscription:
        yield EventRecorder(resources.redis, subscription, get_channel_name(resources.settings))


@pytest.fixture
def mailbox(settings):
    """The mail that the SMTP server has received."""
    with run_mail_sink(settings.smtp_port) as messages:
        yield messages


@pytest.fixture
def user(client, resources):
    with resources.begin_session() as session:
        return insert_user(client, session, "Robin")


@pytest.fixture
def team(client, resources):
    with resources.begin_session() as session:
        return insert_team(client, session)
