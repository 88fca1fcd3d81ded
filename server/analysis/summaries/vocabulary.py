"""The word classes of the summary rules, and patterns over them."""

from collections.abc import Sequence
from functools import cache
from pathlib import Path

from analysis.text import TokenPattern, load_word_classes, stem_word

DATA_DIRECTORY = Path(__file__).parent / "data"
WORD_CLASSES = {
    **load_word_classes(DATA_DIRECTORY / "grammar.txt"),
    **load_word_classes(DATA_DIRECTORY / "meetings.txt"),
}
TIME_WORDS = WORD_CLASSES["time_noun"] | WORD_CLASSES["weekday"] | WORD_CLASSES["month"]


@cache
def compile_pattern(pattern: str) -> TokenPattern:
    return TokenPattern(pattern, WORD_CLASSES)


def contains_phrase(words: Sequence[str], class_name: str) -> bool:
    return compile_pattern(f"<{class_name}>").search(words) is not None


@cache
def get_class_stems(class_name: str) -> frozenset[str]:
    return frozenset(map(stem_word, WORD_CLASSES[class_name]))
