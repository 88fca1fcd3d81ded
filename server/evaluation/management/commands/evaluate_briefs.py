from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.json_lines import read_json_lines
from evaluation.briefs import score_briefs


class Command(BaseCommand):
    help = "Scores the decisions and key points of briefs on JSON Lines files of labelled meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")

    def handle(self, *args: Any, paths: list[Path], **options: Any) -> None:
        for name, value in score_briefs(row for path in paths for row in read_json_lines(path)).items():
            self.stdout.write(f"{name}={value:.3f}")
