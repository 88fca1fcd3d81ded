from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.answers.models import get_model_path
from analysis.answers.terms import DATA_DIRECTORY
from evaluation.answer_training import train_answer_models
from evaluation.answers import load_sources
from evaluation.training import save_linear_model


class Command(BaseCommand):
    help = (
        "Fits Ask's weights to JSON Lines files of labelled questions, which must include documents and long meetings."
    )
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")
        parser.add_argument("--output-directory", type=Path, default=DATA_DIRECTORY)

    def handle(self, *args: Any, paths: list[Path], output_directory: Path, **options: Any) -> None:
        models = train_answer_models(source for path in paths for source in load_sources(path))
        for name, model in models.items():
            output_path = get_model_path(name, output_directory)
            save_linear_model(model, output_path)
            self.stdout.write(f"output_path={output_path} weight_count={len(model.weights)}")
