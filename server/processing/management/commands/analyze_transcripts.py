import json
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from analysis.json_lines import parse_reference_date, parse_segments, read_json_lines
from analysis.meetings import analyze_meeting
from analysis.types import ActionItem, BriefLine


class Command(BaseCommand):
    help = "Prints the brief of each {id, recorded_at, time_zone, segments} row of a JSON Lines file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            for row in read_json_lines(path):
                self.stdout.write(json.dumps(analyze_row(row), ensure_ascii=False))
        except KeyError as error:
            raise CommandError(
                f"path={path} has a row with a missing field or an unknown time_zone: {error}"
            ) from error
        except (OSError, TypeError, ValueError) as error:
            raise CommandError(error) from error


def analyze_row(row: Mapping[str, Any]) -> dict[str, Any]:
    brief = analyze_meeting(parse_segments(row), reference_date=parse_reference_date(row))
    return {
        "id": row["id"],
        "title": brief.title,
        "summary": " ".join(line.text for line in brief.summary),
        "key_points": serialize_lines(brief.key_points),
        "decisions": serialize_lines(brief.decisions),
        "follow_ups": serialize_lines(brief.follow_ups),
        "action_items": [serialize_action_item(item) for item in brief.action_items],
    }


def serialize_lines(lines: Sequence[BriefLine]) -> list[dict[str, Any]]:
    return [{"text": line.text, "segment_indexes": line.segment_indexes} for line in lines]


def serialize_action_item(item: ActionItem) -> dict[str, Any]:
    return {
        "text": item.text,
        "segment_indexes": item.segment_indexes,
        "owner": item.owner,
        "due_date": item.due_date.isoformat() if item.due_date else None,
    }
