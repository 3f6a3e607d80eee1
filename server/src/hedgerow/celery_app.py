import logging
from datetime import timedelta

from celery import Celery, current_task

from hedgerow.auth.tasks import delete_expired_credentials
from hedgerow.core.request_logging import current_request_id
from hedgerow.core.resources import Resources
from hedgerow.core.settings import Settings
from hedgerow.core.tasks import Task, get_task_name
from hedgerow.core.uploads import delete_abandoned_uploads
from hedgerow.imports.tasks import delete_expired_imports, process_import, resume_pending_imports
from hedgerow.mail.tasks import send_pending_mail
from hedgerow.media.tasks import create_thumbnails, delete_expired_media, enqueue_pending_thumbnails
from hedgerow.models import import_models

logger = logging.getLogger(__name__)

# Every task, with its interval if it also runs periodically.
TASKS: dict[Task[...], timedelta | None] = {
    send_pending_mail: timedelta(seconds=15),
    delete_expired_credentials: timedelta(hours=1),
    create_thumbnails: None,
    enqueue_pending_thumbnails: timedelta(minutes=1),
    delete_expired_media: timedelta(hours=1),
    delete_abandoned_uploads: timedelta(hours=1),
    process_import: None,
    resume_pending_imports: timedelta(seconds=15),
    delete_expired_imports: timedelta(hours=1),
}


def create_celery_app(settings: Settings) -> Celery:
    import_models()
    resources = Resources(settings)
    for task, interval in TASKS.items():
        _register_task(resources, task, interval)
    return resources.celery


def _register_task(resources: Resources, task: Task[...], interval: timedelta | None) -> None:
    name = get_task_name(task)

    @resources.celery.task(name=name, shared=False)
    def run_task(*args: object, **kwargs: object) -> None:
        current_request_id.set(current_task.request.get("request_id", "-"))
        try:
            task(resources, *args, **kwargs)
        except Exception:
            # Celery would log the exception's message. A periodic task repeats the work.
            logger.exception("Task %s failed.", name)

    if interval:
        resources.celery.conf.beat_schedule[name] = {"task": name, "schedule": interval}
