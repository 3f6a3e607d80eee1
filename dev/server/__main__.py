"""`python -m dev.server` migrates the database, then runs the API, the worker and the stand-ins."""

import argparse
import os
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import uvicorn
import uvloop
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server import tiles
from dev.server.mail_sink import MailSink
from dev.server.openid_provider import build_provider_settings, create_provider_router
from dev.server.services import prepare_database, prepare_redis
from dev.server.settings import REPOSITORY_ROOT, DevelopmentSettings
from hedgerow.app import create_app
from hedgerow.core.request_logging import configure_logging
from hedgerow.core.settings import load_settings

WORKER_STOP_SECONDS = 5


def create_development_app(settings: DevelopmentSettings, mail_sink: MailSink) -> FastAPI:
    app = create_app(settings)
    browser_base_url = f"http://{settings.api_public_host}:{settings.api_port}"
    app.include_router(create_provider_router(get_base_url(settings), browser_base_url))
    app.include_router(tiles.router)
    app.add_api_route("/dev/mail", mail_sink.list_messages, include_in_schema=False)
    # The browser preview runs on another port. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def get_base_url(settings: DevelopmentSettings) -> str:
    return f"http://127.0.0.1:{settings.api_port}"


def configure_stand_ins(settings: DevelopmentSettings, smtp_port: int) -> None:
    """Set the variables, which the worker inherits, of each service that is not configured."""
    if "smtp_host" not in settings.model_fields_set:
        os.environ.update(SMTP_PORT=str(smtp_port), SMTP_SECURITY="none")
    if not settings.oidc_issuer:
        os.environ.update(build_provider_settings(get_base_url(settings)))


@contextmanager
def run_worker(settings: DevelopmentSettings) -> Iterator[None]:
    with tempfile.TemporaryDirectory() as schedule_directory:
        command = [
            *(sys.executable, "-m", "celery", "--app=dev.server.worker", "--quiet", "worker"),
            *("--beat", f"--schedule={schedule_directory}/schedule", "--concurrency=2"),
            *("--without-gossip", "--without-mingle", f"--loglevel={settings.log_level}"),
        ]
        # Its own process group, so that stopping it also stops its pool and scheduler.
        worker = subprocess.Popen(command, cwd=REPOSITORY_ROOT, process_group=0)
        try:
            yield
        finally:
            worker.terminate()
            try:
                worker.wait(WORKER_STOP_SECONDS)
            except subprocess.TimeoutExpired:
                os.killpg(worker.pid, signal.SIGKILL)


async def run_servers(has_worker: bool) -> None:
    mail_sink = MailSink()
    smtp_server = await mail_sink.start_server()
    smtp_port = smtp_server.sockets[0].getsockname()[1]
    configure_stand_ins(load_settings(DevelopmentSettings), smtp_port)
    settings = load_settings(DevelopmentSettings)
    config = uvicorn.Config(
        create_development_app(settings, mail_sink),
        host=settings.api_host,
        port=settings.api_port,
        log_level=settings.log_level.lower(),
        access_log=False,
        timeout_graceful_shutdown=2,
    )
    with ExitStack() as stack:
        if has_worker:
            stack.enter_context(run_worker(settings))
        await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and Redis keys")
    parser.add_argument("--no-worker", action="store_true", help="run the API without the worker")
    arguments = parser.parse_args()

    settings = load_settings(DevelopmentSettings)
    configure_logging(settings.log_level)
    prepare_redis(settings, arguments.reset)
    prepare_database(settings, arguments.reset)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    # Uvicorn re-raises the signal after its shutdown. Exiting by exception stops the worker too.
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: sys.exit())
    uvloop.run(run_servers(has_worker=not arguments.no_worker))


if __name__ == "__main__":
    main()
