"""A private Redis, the API and workers as child processes, for the benchmarks and the fault tests."""

import os
import re
import secrets
import signal
import socket
import subprocess
import sys
import tempfile
import time
import uuid
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing, contextmanager, suppress
from pathlib import Path
from typing import TypeVar
from unittest.mock import patch
from urllib.parse import urlsplit

import httpx
import redis
from django.db import connection

from evaluation.api_client import ApiClient

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[1]

Value = TypeVar("Value")


def wait_until(get_value: Callable[[], Value | None], *, timeout_seconds: float = 180) -> Value:
    """Returns the first truthy result of `get_value`. A refused connection counts as no result."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(httpx.ConnectError, redis.ConnectionError):
            if value := get_value():
                return value
        time.sleep(0.1)
    raise TimeoutError(f"The condition was not met within {timeout_seconds=}")


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


class Cluster:
    """Runs with production settings and the default models. Media, mail and logs are written to `directory`."""

    def __init__(self, directory: Path, *, database_url: str) -> None:
        self.directory = directory
        self.redis_port, self.api_port = find_free_port(), find_free_port()
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{HOST}:{self.redis_port}/0",
            "EMAIL_URL": f"filemail:///{directory / 'mail'}",
            "DEFAULT_FROM_EMAIL": "afterword@example.com",
            "MEDIA_ROOT": str(directory / "media"),
            "MODEL_DIRECTORY": str(directory / "models"),
            "DOWNLOAD_MODELS": "false",
            "AWS_STORAGE_BUCKET_NAME": "",
            "LANGUAGE_MODEL_URL": "",
        }

    def start_process(self, name: str, command: Sequence[str]) -> None:
        with (self.directory / f"{name}.log").open("ab") as log_file:
            # A process group of its own, so that one signal reaches a worker and its children.
            self.processes[name] = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log_file, stderr=log_file, process_group=0
            )

    def start_redis(self) -> None:
        options = f"--bind {HOST} --port {self.redis_port}".split()
        self.start_process("redis", ["redis-server", *options, "--dir", str(self.directory), "--save", ""])
        wait_until(redis.Redis(HOST, self.redis_port).ping)

    def start_api(self, options: str = "") -> None:
        arguments = f"-m uvicorn config.asgi:application --host {HOST} --port {self.api_port} {options}"
        self.start_process("api", [sys.executable, *arguments.split(), "--timeout-worker-healthcheck=60"])
        with self.create_client() as client:
            wait_until(lambda: client.get("/health").is_success)

    def start_worker(self, queue: str, options: str = "") -> None:
        arguments = f"-m celery --app config worker --queues {queue} --hostname {queue} --without-mingle {options}"
        self.start_process(queue, [sys.executable, *arguments.split()])

    def read_log(self, name: str) -> str:
        return (self.directory / f"{name}.log").read_text()

    def kill_process(self, name: str) -> None:
        process = self.processes.pop(name)
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def close(self) -> None:
        for name in list(self.processes):
            self.kill_process(name)

    def create_client(self) -> ApiClient:
        return ApiClient(f"http://{HOST}:{self.api_port}")

    def sign_in(self, email: str | None = None) -> ApiClient:
        """Without `email`, creates a new account."""
        client, email = self.create_client(), email or f"{uuid.uuid4().hex}@example.com"
        client.post("/auth/code", json={"email": email}).raise_for_status()
        response = client.post("/auth/verify", json={"email": email, "code": self.read_latest_code()})
        client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['accessToken']}"
        return client

    def read_latest_code(self) -> str:
        mail_path = max((self.directory / "mail").iterdir(), key=lambda path: path.stat().st_mtime_ns)
        return re.findall(r"(?<=\s)\d{6}\b", mail_path.read_text())[-1]


@contextmanager
def use_temporary_database() -> Iterator[str]:
    """Switches this process to a new, migrated database on the server of DATABASE_URL, and provides its URL."""
    original_name = connection.settings_dict["NAME"]
    # Pooled connections would keep the old name.
    connection.close()
    connection.close_pool()  # type: ignore[attr-defined]
    with patch.dict(connection.settings_dict["TEST"], NAME=f"afterword_temporary_{secrets.token_hex(4)}"):
        name = connection.creation.create_test_db(verbosity=0, serialize=False)
    url = urlsplit(os.environ.get("DATABASE_URL", ""))
    try:
        yield f"postgres://{url.netloc}/{name}?{url.query}"
    finally:
        connection.creation.destroy_test_db(original_name, verbosity=0)


@contextmanager
def open_temporary_cluster() -> Iterator[Cluster]:
    """Provides a cluster with Redis running, on a temporary database."""
    with (
        use_temporary_database() as database_url,
        tempfile.TemporaryDirectory() as directory,
        closing(Cluster(Path(directory), database_url=database_url)) as cluster,
    ):
        try:
            cluster.start_redis()
            yield cluster
        except Exception:
            sys.stderr.writelines(map(cluster.read_log, cluster.processes))
            raise
