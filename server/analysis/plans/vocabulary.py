import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from analysis.text import load_word_classes

DATA_DIRECTORY = Path(__file__).parent / "data"
WORDS = load_word_classes(DATA_DIRECTORY / "word_classes.txt")


@dataclass(frozen=True)
class WorkKind:
    """One table of work_kinds.toml, which describes the fields."""

    name: str
    verbs: tuple[str, ...]
    nouns: tuple[str, ...]
    implied_by: tuple[str, ...]
    steps: tuple[str, ...]


@cache
def load_work_kinds() -> dict[str, WorkKind]:
    tables = tomllib.loads((DATA_DIRECTORY / "work_kinds.toml").read_text(encoding="utf-8"))
    return {
        name: WorkKind(
            name,
            verbs=split_list(table.get("verbs", "")),
            nouns=split_list(table.get("nouns", "")),
            implied_by=split_list(table.get("implied_by", "")),
            steps=tuple(table["steps"]),
        )
        for name, table in tables.items()
    }


def split_list(text: str) -> tuple[str, ...]:
    """`<name>` stands for the words of that word class."""
    items = (item.strip() for item in text.split(",") if item.strip())
    return tuple(word for item in items for word in (sorted(WORDS[item[1:-1]]) if item[0] == "<" else [item]))
