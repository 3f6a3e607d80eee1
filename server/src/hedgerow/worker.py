"""Production worker entry: `celery -A hedgerow.worker worker --beat`."""

from hedgerow.celery_app import create_celery_app
from hedgerow.core.settings import Settings, load_settings

app = create_celery_app(load_settings(Settings))
