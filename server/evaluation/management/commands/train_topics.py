from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.topics.matching import MODEL_PATH
from evaluation.topics import read_pairs, train_follow_up_model
from evaluation.training import save_linear_model


class Command(BaseCommand):
    help = "Fits the follow-up model to JSON Lines files of labelled pairs or teams of meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")
        parser.add_argument("--output-path", type=Path, default=MODEL_PATH)

    def handle(self, *args: Any, paths: list[Path], output_path: Path, **options: Any) -> None:
        model = train_follow_up_model(map(read_pairs, paths))
        save_linear_model(model, output_path)
        self.stdout.write(f"output_path={output_path} weight_count={len(model.weights)}")
