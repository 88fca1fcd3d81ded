"""Settings load without any environment variable, for the data commands. Servers check them here before they start."""

import sys
from typing import Any

from django.conf import settings
from django.core import checks


@checks.register(deploy=True)
def check_environment(**kwargs: Any) -> list[checks.Error]:
    names = ", ".join(settings.MISSING_ENVIRONMENT_VARIABLES)
    return [checks.Error(f"Required environment variables are not set: {names}", id="config.E001")] if names else []


def exit_if_misconfigured() -> None:
    # Celery logs and ignores an exception in a signal handler, but lets SystemExit through.
    if errors := check_environment():
        sys.exit(errors[0].msg)
