import json
from collections.abc import Mapping
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from analysis.deadlines import resolve_due_date
from analysis.json_lines import read_json_lines


class Command(BaseCommand):
    help = "Prints {due_date} for each {expression, reference_date, language} row of a JSON Lines file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            for row in read_json_lines(path):
                due_date = resolve_row(row)
                self.stdout.write(json.dumps({"due_date": due_date.isoformat() if due_date else None}))
        except KeyError as error:
            raise CommandError(f"path={path} has a row without the field {error}") from error
        except (OSError, TypeError, ValueError) as error:
            raise CommandError(error) from error


def resolve_row(row: Mapping[str, Any]) -> date | None:
    """Return None for a `language` other than English, whose words the grammar would misread."""
    if (row.get("language") or "en").partition("-")[0] != "en":
        return None
    return resolve_due_date(row["expression"], reference_date=date.fromisoformat(row["reference_date"]))
