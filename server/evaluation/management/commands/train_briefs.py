from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.json_lines import read_json_lines
from analysis.summaries.vocabulary import DATA_DIRECTORY
from evaluation.briefs import train_models
from evaluation.training import save_linear_model


class Command(BaseCommand):
    help = "Fits the decision and key point models to a JSON Lines file of labelled meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)
        parser.add_argument("--output-directory", type=Path, default=DATA_DIRECTORY)

    def handle(self, *args: Any, path: Path, output_directory: Path, **options: Any) -> None:
        for file_name, model in train_models(read_json_lines(path)).items():
            save_linear_model(model, output_directory / file_name)
            self.stdout.write(f"output_path={output_directory / file_name} weight_count={len(model.weights)}")
