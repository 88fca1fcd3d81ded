from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.action_items.relevance import MODEL_PATH
from analysis.json_lines import read_json_lines
from evaluation.task_relevance import train_relevance_model
from evaluation.training import save_linear_model


class Command(BaseCommand):
    help = "Fits the task relevance model to a JSON Lines file of long meetings whose action items cite segments."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)
        parser.add_argument("--output-path", type=Path, default=MODEL_PATH)

    def handle(self, *args: Any, path: Path, output_path: Path, **options: Any) -> None:
        model = train_relevance_model(read_json_lines(path))
        save_linear_model(model, output_path)
        self.stdout.write(f"output_path={output_path} weight_count={len(model.weights)}")
