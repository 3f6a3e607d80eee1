"""The ASGI application of each production API process."""

from hedgerow.app import create_app
from hedgerow.core.request_logging import configure_logging
from hedgerow.core.settings import Settings, load_settings

configure_logging()
app = create_app(load_settings(Settings))
