"""Production API command: `python -m hedgerow [UVICORN OPTIONS]`."""

import sys

import uvicorn

from hedgerow.core.resources import Resources
from hedgerow.core.settings import Settings, load_settings

# With `--workers`, Uvicorn would restart a process with invalid settings for ever.
Resources(load_settings(Settings)).close()
uvicorn.main(["hedgerow.main:app", *sys.argv[1:]])
