"""The word classes of the summary rules, and patterns over them."""

from collections.abc import Sequence
from functools import cache, lru_cache
from pathlib import Path

from wordfreq import zipf_frequency

from analysis.text import TokenPattern, is_common_word, load_word_classes, stem_word
from analysis.text.lexicon import WORD_CACHE_SIZE

MIN_ZIPF_FREQUENCY = 1.5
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


@lru_cache(maxsize=WORD_CACHE_SIZE)
def is_unknown_word(word: str) -> bool:
    """Tell whether English writing hardly has the word. Said only once, it is likely a recogniser's error."""
    return zipf_frequency(word, "en") < MIN_ZIPF_FREQUENCY and not is_common_word(word)
