import json
from collections.abc import Collection, Sequence
from itertools import cycle
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from analysis.answers.models import Models, load_models
from evaluation.answer_training import train_answer_models
from evaluation.answers import LabelledSource, judge_answers, load_sources, summarize_outcomes

FOLD_COUNT = 4


class Command(BaseCommand):
    help = "Scores the built-in answers on JSON Lines files of labelled questions, and prints one line per file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")
        parser.add_argument(
            "--cross-validate", action="store_true", help="Score each row with weights that were fitted without it."
        )

    def handle(self, *args: Any, paths: list[Path], cross_validate: bool, **options: Any) -> None:
        sources_by_path = {path: load_sources(path) for path in paths}
        fold_models = train_fold_models(sources_by_path.values()) if cross_validate else [load_models()]
        for path, sources in sources_by_path.items():
            pairs = zip(sources, cycle(fold_models))
            outcomes = (outcome for source, models in pairs for outcome in judge_answers(source, models))
            self.stdout.write(json.dumps({"path": str(path), **summarize_outcomes(outcomes)}))


def train_fold_models(source_lists: Collection[Sequence[LabelledSource]]) -> list[Models]:
    """The models at `fold_index` have not seen any source whose index modulo FOLD_COUNT equals it."""
    indexed_sources = [pair for sources in source_lists for pair in enumerate(sources)]
    return [
        train_answer_models(source for index, source in indexed_sources if index % FOLD_COUNT != fold_index)
        for fold_index in range(FOLD_COUNT)
    ]
