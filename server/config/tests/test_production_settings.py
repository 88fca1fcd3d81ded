import secrets
import subprocess
import sys

import pytest

from config.settings.environment import SERVER_DIRECTORY

START_API = ["-c", "import config.asgi"]
START_WORKER = ["-m", "celery", "-A", "config", "worker"]


@pytest.fixture
def environment(tmp_path):
    """Complete settings whose PostgreSQL and Redis sockets do not exist."""
    return {
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "api.example.com",
        "DATABASE_URL": f"postgres:///afterword?host={tmp_path}",
        "REDIS_URL": f"redis+socket://{tmp_path}/redis.sock",
        "EMAIL_URL": "smtp+tls://user:password@mail.example.com:587",
        "DEFAULT_FROM_EMAIL": "hello@example.com",
    }


def run_python(arguments, environment):
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=120)


def test_management_commands_start_without_environment_variables():
    result = run_python(["manage.py", "check"], {})

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("arguments", [START_API, START_WORKER], ids=["api", "worker"])
def test_server_refuses_to_start_without_its_secret_key(environment, arguments):
    del environment["SECRET_KEY"]

    result = run_python(arguments, environment)

    assert result.returncode == 1
    assert "Required environment variables are not set: SECRET_KEY" in result.stderr


def test_deployment_check_passes(environment):
    result = run_python(["manage.py", "check", "--deploy", "--fail-level=WARNING"], environment)

    assert result.returncode == 0, result.stderr


def test_deployment_check_names_a_missing_variable(environment):
    del environment["SECRET_KEY"]

    result = run_python(["manage.py", "check", "--deploy"], environment)

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr
