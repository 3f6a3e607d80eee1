"""Production worker entry: `celery -A hedgerow.worker worker --beat`."""

import logging

from celery.signals import setup_logging

from hedgerow.celery_app import create_celery_app
from hedgerow.core.request_logging import configure_logging
from hedgerow.core.settings import Settings, load_settings


@setup_logging.connect
def configure_worker_logging(loglevel: int, **_: object) -> None:
    """Replace Celery's log format with the API's."""
    configure_logging(loglevel)
    logging.getLogger("celery").setLevel(loglevel)


app = create_celery_app(load_settings(Settings))
