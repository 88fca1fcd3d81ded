"""Scores deadline resolution on labelled expressions."""

import zlib
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any, Literal

from processing.languages.deadlines import resolve_expression
from translation import PIVOT_LANGUAGE

Outcome = Literal["correct", "wrong", "missed"]


@dataclass(frozen=True)
class ScoredRow:
    row: Mapping[str, Any]
    due_date: date | None
    outcome: Outcome


def is_held_out(row: Mapping[str, Any]) -> bool:
    """Select about a third of the rows. The hash keeps all rows with one expression on the same side."""
    return zlib.crc32(row["expression"].lower().encode()) % 3 == 0


def get_expected_range(row: Mapping[str, Any]) -> tuple[date, date]:
    start, end = row.get("expected_range") or (row["expected_date"], row["expected_date"])
    return date.fromisoformat(start), date.fromisoformat(end)


def score_row(row: Mapping[str, Any]) -> ScoredRow:
    due_date = resolve_expression(
        row["expression"],
        language=row.get("language", PIVOT_LANGUAGE),
        reference_date=date.fromisoformat(row["reference_date"]),
    )
    if due_date is None:
        return ScoredRow(row, due_date, "missed")
    start, end = get_expected_range(row)
    return ScoredRow(row, due_date, "correct" if start <= due_date <= end else "wrong")
