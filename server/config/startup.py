"""Settings load without any environment variable, for the data commands. Servers check them here before they start."""

import sys

from django.conf import settings


def exit_if_misconfigured() -> None:
    # Celery logs and ignores an exception in a signal handler, but lets SystemExit through.
    if settings.MISSING_ENVIRONMENT_VARIABLES:
        sys.exit(f"Required environment variables are not set: {', '.join(settings.MISSING_ENVIRONMENT_VARIABLES)}")
