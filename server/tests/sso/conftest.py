import socket
from threading import Thread

import pytest
import uvicorn
from fastapi import FastAPI

from dev.server.openid_provider import build_provider_settings, create_provider_router
from hedgerow.core.settings import Settings


@pytest.fixture(scope="package")
def provider_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        app = FastAPI()
        app.include_router(create_provider_router(base_url, base_url))
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield base_url
        server.should_exit = True
        thread.join()


@pytest.fixture
def configure_provider(resources, monkeypatch):
    def apply_settings(base_url):
        overrides = {key.lower(): value for key, value in build_provider_settings(base_url).items()}
        settings = Settings(**{**dict(resources.settings), **overrides})
        monkeypatch.setattr(resources, "settings", settings)

    return apply_settings
