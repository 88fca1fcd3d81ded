"""A Redis server, the API and a worker as child processes, on the test database."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress
from urllib.parse import urlsplit

import httpx
import redis
from django.db import connection

from config.settings.environment import SERVER_DIRECTORY

HOST = "127.0.0.1"


def wait_until(get_value, *, timeout_seconds=90):
    """Returns the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError, redis.ConnectionError):
            if value := get_value():
                return value
        time.sleep(0.02)
    raise TimeoutError(f"The condition was not met within {timeout_seconds=}")


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.media_root = directory / "media"
        self.redis_port, self.api_port = find_free_port(), find_free_port()
        self.api_url = f"http://{HOST}:{self.api_port}"
        self.processes = {}
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "processing.tests.faults.settings",
            "DATABASE_URL": get_test_database_url(),
            "REDIS_URL": f"redis://{HOST}:{self.redis_port}/0",
            "MEDIA_ROOT": str(self.media_root),
        }

    def start_process(self, name, command):
        # A session of its own, so that one signal reaches a worker and its children.
        self.processes[name] = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=self.environment, start_new_session=True
        )

    def start_redis(self):
        options = f"--bind {HOST} --port {self.redis_port} --loglevel warning".split()
        self.start_process("redis", ["redis-server", *options, "--dir", self.directory, "--save", ""])
        wait_until(redis.Redis.from_url(self.environment["REDIS_URL"]).ping)

    def start_api(self):
        arguments = f"-m uvicorn config.asgi:application --host {HOST} --port {self.api_port} --log-level warning"
        self.start_process("api", [sys.executable, *arguments.split()])
        wait_until(lambda: httpx.get(f"{self.api_url}/languages", trust_env=False).is_success)

    def start_worker(self, name, options):
        arguments = f"-m celery --app config --quiet worker --hostname {name} --without-mingle {options}"
        self.start_process(name, [sys.executable, *arguments.split()])

    def start_speech_worker(self):
        self.start_worker("speech", "--queues speech --concurrency 2")

    def kill_process(self, name):
        process = self.processes.pop(name)
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def kill_all_processes(self):
        for name in reversed(list(self.processes)):
            self.kill_process(name)
