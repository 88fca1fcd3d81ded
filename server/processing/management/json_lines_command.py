"""The base of the commands that print one JSON object for each row of a JSON Lines file."""

import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from analysis.json_lines import read_json_lines
from translation import LANGUAGE_CODES

Row = Mapping[str, Any]


class JsonLinesCommand(BaseCommand):
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            for row in read_json_lines(path):
                self.stdout.write(json.dumps(self.process_row(row)))
        except KeyError as error:
            raise CommandError(f"path={path} has a row with a missing field or an unknown value: {error}") from error
        except (OSError, TypeError, ValueError) as error:
            raise CommandError(error) from error

    def process_row(self, row: Row) -> Row:
        raise NotImplementedError


def parse_language(row: Row) -> str | None:
    """Drops the region of a tag such as "es-MX"."""
    tag = str(row.get("language") or "")
    return tag if tag in LANGUAGE_CODES else tag.partition("-")[0].lower() or None
