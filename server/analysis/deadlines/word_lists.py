"""The word lists in data/."""

import tomllib
from pathlib import Path
from typing import Any


def read_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / "data" / file_name).read_text(encoding="utf-8"))


WORD_LISTS = read_data_file("words.toml")
DETERMINERS = frozenset(WORD_LISTS["determiners"])
PREPOSITIONS = frozenset(WORD_LISTS["prepositions"])
OBJECT_STARTS = DETERMINERS | frozenset(WORD_LISTS["object_pronouns"])
FUNCTION_WORDS = OBJECT_STARTS | PREPOSITIONS | frozenset(WORD_LISTS["boundary_words"])


def build_alternation(list_name: str) -> str:
    """Return a token pattern that matches any word of the list `list_name`."""
    return f"({'|'.join(WORD_LISTS[list_name])})"
