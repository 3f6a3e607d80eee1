"""Real servers for the tests that need another process, a socket or an outage."""

import os
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from pydantic import SecretStr

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return result


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def run_in_parallel(calls):
    """Start every call at the same moment and return the results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def build_environment(settings):
    """Return the environment that gives a production entry the same settings."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True).items()
    }
    return {**os.environ, **variables}


@contextmanager
def run_process(command, port=None, **options):
    process = subprocess.Popen(command, **options)
    try:
        if port:
            wait_until(lambda: is_listening(port) or process.poll() is not None)
        yield process
    finally:
        process.kill()
        process.wait()


@contextmanager
def run_api_process(settings):
    """Run the production entry and yield its base URL."""
    port = find_free_port()
    command = [sys.executable, "-m", "hedgerow", f"--port={port}"]
    with run_process(command, port, env=build_environment(settings)):
        yield f"http://127.0.0.1:{port}"


def run_redis_process(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_process(command, port)
