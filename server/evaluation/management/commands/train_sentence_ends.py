from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.json_lines import parse_segments, read_json_lines
from analysis.text.boundaries import MODEL_PATH
from evaluation.sentence_ends import train_sentence_end_model
from evaluation.training import save_linear_model


class Command(BaseCommand):
    help = "Fits the sentence end model to the punctuation of JSON Lines files of meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")
        parser.add_argument("--output-path", type=Path, default=MODEL_PATH)

    def handle(self, *args: Any, paths: list[Path], output_path: Path, **options: Any) -> None:
        model = train_sentence_end_model(parse_segments(row) for path in paths for row in read_json_lines(path))
        save_linear_model(model, output_path)
        self.stdout.write(f"output_path={output_path} weight_count={len(model.weights)}")
