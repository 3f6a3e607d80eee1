"""Development worker entry: `celery -A dev.server.worker worker`."""

from dev.server.settings import DevelopmentSettings
from hedgerow.celery_app import create_celery_app
from hedgerow.core.settings import load_settings

app = create_celery_app(load_settings(DevelopmentSettings))
