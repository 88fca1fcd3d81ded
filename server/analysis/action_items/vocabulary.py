"""The word classes of `data/`, and token patterns that can refer to them as `<name>`."""

from pathlib import Path

from analysis.text import TokenPattern, load_word_classes

DATA_DIRECTORY = Path(__file__).parent / "data"
WORDS = {name: words for path in DATA_DIRECTORY.glob("*.txt") for name, words in load_word_classes(path).items()}

# In `Utterance.symbols`, these replace each word of a person's name and of a deadline.
NAME = "NAME"
DATE = "DATE"


def compile_pattern(pattern: str) -> TokenPattern:
    return TokenPattern(pattern, WORDS)
