import logging
import traceback
from typing import Any

from psycopg import OperationalError
from redis.exceptions import RedisError

# Their messages describe a connection or a file.
INFRASTRUCTURE_ERRORS = (OSError, OperationalError, RedisError)


class RedactingFormatter(logging.Formatter):
    """Leaves out the messages of other exceptions. That of a KeyError or an IntegrityError can quote a transcript."""

    def formatException(self, exception_info: Any) -> str:  # noqa: N802
        return format_exception(exception_info[1]) if exception_info[1] else ""


def format_exception(error: BaseException) -> str:
    message = error if isinstance(error, INFRASTRUCTURE_ERRORS) else "[redacted]"
    text = f"Traceback:\n{''.join(traceback.format_tb(error.__traceback__))}{type(error).__name__}: {message}"
    return f"{format_exception(error.__context__)}\n{text}" if error.__context__ else text
