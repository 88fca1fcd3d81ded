"""Loads word lists from data files."""

from collections.abc import Mapping
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_word_list(path: Path) -> frozenset[str]:
    """Load a file with one word or phrase a line."""
    return frozenset(_read_entries(path))


@cache
def load_word_map(path: Path) -> Mapping[str, str]:
    """Load a file with one `key: value` pair a line."""
    pairs = (entry.split(":", maxsplit=1) for entry in _read_entries(path))
    return {key.strip(): value.strip() for key, value in pairs}


@cache
def load_word_classes(path: Path) -> Mapping[str, frozenset[str]]:
    """Load a file of `[name]` headings, each followed by comma-separated words or phrases."""
    classes: dict[str, set[str]] = {}
    for entry in _read_entries(path):
        if entry.startswith("["):
            phrases = classes.setdefault(entry.strip("[]"), set())
        else:
            phrases.update(phrase.strip() for phrase in entry.split(",") if phrase.strip())
    return {name: frozenset(phrases) for name, phrases in classes.items()}


def _read_entries(path: Path) -> list[str]:
    lines = (line.strip() for line in path.read_text(encoding="utf-8").splitlines())
    return [line for line in lines if line and not line.startswith("#")]
