"""The base of the commands that print one JSON object for each row of a JSON Lines file."""

import json
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.serializers import Serializer, ValidationError

from common.errors import ErrorCode
from common.serializers import validate_input
from translation import LANGUAGE_CODES, TranslationUnavailableError

Row = Mapping[str, Any]


class JsonLinesCommand(BaseCommand):
    """An invalid row gets an `error_code`, so that output lines match input rows, and the exit status is then 1."""

    requires_system_checks = []
    serializer_class: type[Serializer]

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        invalid_row_count = 0
        for line_number, line in read_lines(path):
            output = self.process_line(line, line_number)
            invalid_row_count += output.get("error_code") == ErrorCode.INVALID_REQUEST
            self.stdout.write(json.dumps(output))
        if invalid_row_count:
            raise CommandError(f"path={path} has {invalid_row_count=}")

    def process_line(self, line: str, line_number: int) -> Row:
        row = None
        try:
            row = json.loads(line)
            result = self.process_row(validate_input(self.serializer_class, row))
        except TranslationUnavailableError as error:
            result = {"error_code": error.code}
        except (ValidationError, ValueError, OverflowError, RecursionError) as error:
            detail = json.dumps(error.detail) if isinstance(error, ValidationError) else error
            self.stderr.write(f"{line_number=} is invalid: {detail}")
            result = {"error_code": ErrorCode.INVALID_REQUEST}
        return {**self.get_default_output(row if isinstance(row, dict) else {}), **result}

    def get_default_output(self, row: Row) -> Row:
        """Returns the fields that every output line has, also one with an `error_code`."""
        return {"id": row.get("id")}

    def process_row(self, row: Row) -> Row:
        raise NotImplementedError


def read_lines(path: Path) -> Iterator[tuple[int, str]]:
    """Yields each line that is not blank, with its number."""
    try:
        with path.open(encoding="utf-8-sig") as file:
            yield from ((line_number, line) for line_number, line in enumerate(file, start=1) if line.strip())
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"path={path} cannot be read as UTF-8 text: {error}") from error


def parse_language(row: Row) -> str | None:
    """Drops the region of a tag such as "es-MX"."""
    tag = str(row.get("language") or "")
    return tag if tag in LANGUAGE_CODES else tag.partition("-")[0].lower() or None
