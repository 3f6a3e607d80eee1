"""A task is an idempotent function whose first parameter is the worker's `Resources`."""

from collections.abc import Callable
from typing import Concatenate, ParamSpec

from sqlalchemy.orm import Session

from hedgerow.core.database import run_after_commit
from hedgerow.core.request_logging import current_request_id
from hedgerow.core.resources import Resources, get_session_resources

TaskParameters = ParamSpec("TaskParameters")
Task = Callable[Concatenate[Resources, TaskParameters], None]


def get_task_name(task: Task[...]) -> str:
    return f"{task.__module__}.{task.__name__}"


def enqueue_task(
    session: Session,
    task: Task[TaskParameters],
    *args: TaskParameters.args,
    **kwargs: TaskParameters.kwargs,
) -> None:
    """Queue `task` after the commit.

    The message is lost while Redis is down, so the pending work must also be recorded in the
    database for a periodic task to find.
    """
    celery = get_session_resources(session).celery
    name, headers = get_task_name(task), {"request_id": current_request_id.get()}
    run_after_commit(session, lambda: celery.send_task(name, args, kwargs, headers=headers))
