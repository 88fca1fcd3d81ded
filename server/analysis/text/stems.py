"""Stems for comparing texts by their content words."""

from collections.abc import Sequence
from functools import lru_cache

import Stemmer

from analysis.text.lexicon import WORD_CACHE_SIZE, WORD_CLASSES
from analysis.text.tokens import Token, tokenize

STOP_WORDS = WORD_CLASSES["stop_word"] | WORD_CLASSES["interjection"] | WORD_CLASSES["filler"]


@lru_cache(maxsize=WORD_CACHE_SIZE)
def stem_word(word: str) -> str:
    # A Stemmer must not be shared between threads, and creating one is cheap.
    return Stemmer.Stemmer("english", 0).stemWord(word.lower())


def get_content_stems(text: str | Sequence[Token]) -> list[str]:
    """Return the stems of the words that are not stop words, in order."""
    tokens = tokenize(text) if isinstance(text, str) else text
    return [stem_word(token.word) for token in tokens if token.word not in STOP_WORDS]
