from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from evaluation.topics import compute_merge_results, read_pairs


class Command(BaseCommand):
    help = "Prints the share of merged pairs for a JSON Lines file of labelled pairs or teams of meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        for group, results in sorted(compute_merge_results(read_pairs(path)).items()):
            share = sum(results) / max(len(results), 1)
            self.stdout.write(f"group={group} pair_count={len(results)} merged={sum(results)} ({share:.1%})")
