from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from typing import Any, get_args

from django.core.management.base import BaseCommand, CommandParser

from analysis.json_lines import read_json_lines
from evaluation.deadlines import Outcome, ScoredRow, get_expected_range, is_held_out, score_row


class Command(BaseCommand):
    help = "Prints the misses and the accuracy of deadline resolution on a JSON Lines file of labelled expressions."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        results = [score_row(row) for row in read_json_lines(path)]
        for result in results:
            if result.outcome != "correct":
                self.stdout.write(format_miss(result))
        self.stdout.write(format_metrics("development", [result for result in results if not is_held_out(result.row)]))
        self.stdout.write(format_metrics("held_out", [result for result in results if is_held_out(result.row)]))
        self.stdout.write(format_metrics("all", results))


def format_miss(result: ScoredRow) -> str:
    start, end = get_expected_range(result.row)
    return (
        f"{result.outcome}: expression={result.row['expression']!r} reference_date={result.row['reference_date']} "
        f"expected={start}..{end} actual={result.due_date}"
    )


def format_metrics(split_name: str, results: Sequence[ScoredRow]) -> str:
    counts = Counter(result.outcome for result in results)
    shares = (f"{name}={counts[name]} ({counts[name] / max(len(results), 1):.1%})" for name in get_args(Outcome))
    return f"split={split_name} row_count={len(results)} {' '.join(shares)}"
