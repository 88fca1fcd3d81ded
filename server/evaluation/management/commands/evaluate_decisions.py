from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.json_lines import read_json_lines
from evaluation.decisions import score_decisions


class Command(BaseCommand):
    help = "Prints the precision, recall and F1 of decisions on JSON Lines files of labelled meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")

    def handle(self, *args: Any, paths: list[Path], **options: Any) -> None:
        scores = score_decisions(row for path in paths for row in read_json_lines(path))
        for citations, score in scores.items():
            self.stdout.write(
                f"citations={citations} precision={score.precision:.3f} recall={score.recall:.3f} f1={score.f1:.3f}"
            )
