"""Reads the JSON Lines inputs of the management commands."""

import json
from collections.abc import Iterator, Mapping
from datetime import date, datetime
from pathlib import Path
from typing import Any

from analysis.deadlines import get_reference_date
from analysis.types import Segment


def read_json_lines(path: Path | str) -> Iterator[dict[str, Any]]:
    """Yield one object per non-empty line. Raises ValueError, with the line number, for any other line."""
    with Path(path).open(encoding="utf-8") as file:
        for line_number, line in enumerate(file, start=1):
            if not line.strip():
                continue
            try:
                row = json.loads(line)
            except json.JSONDecodeError as error:
                raise ValueError(f"path={path} line_number={line_number} is not valid JSON: {error.msg}") from error
            if not isinstance(row, dict):
                raise ValueError(f"path={path} line_number={line_number} is not a JSON object")
            yield row


def parse_segments(row: Mapping[str, Any]) -> list[Segment]:
    """Convert `row["segments"]`, a list of `{text, speaker?, start_ms?, end_ms?, page?}`."""
    return [
        Segment(
            text=segment["text"],
            speaker=segment.get("speaker"),
            start_ms=segment.get("start_ms"),
            end_ms=segment.get("end_ms"),
            page=segment.get("page"),
        )
        for segment in row["segments"]
    ]


def parse_reference_date(row: Mapping[str, Any]) -> date:
    """Return the local date of `row["recorded_at"]` in `row["time_zone"]`, which defaults to UTC."""
    return get_reference_date(datetime.fromisoformat(row["recorded_at"]), row.get("time_zone") or "UTC")
