"""The weights that `manage.py train_answers` fits."""

from collections.abc import Mapping
from enum import StrEnum, auto
from pathlib import Path

from analysis.answers.terms import DATA_DIRECTORY
from analysis.linear_model import LinearModel, load_linear_model


class ModelName(StrEnum):
    DIRECT_RANKING = auto()
    DISCUSSION_RANKING = auto()
    SUPPORT = auto()


Models = Mapping[ModelName, LinearModel]


def get_model_path(name: ModelName, directory: Path = DATA_DIRECTORY) -> Path:
    return directory / f"{name}_model.json"


def load_models() -> Models:
    return {name: load_linear_model(get_model_path(name)) for name in ModelName}
