"""Detects a transcript in which the recogniser misheard many words, so that weak evidence counts for less."""

from collections.abc import Sequence

from analysis.text import Token, get_zipf_frequency, is_common_word

MIN_NON_WORD_COUNT = 2
MIN_NON_WORD_SHARE = 0.005


def is_garbled(tokens: Sequence[Token]) -> bool:
    """Count non-words such as "snurged". Without capitals they cannot be told from names, so none is counted."""
    non_words = {token.word for token in tokens if token.text.islower() and _is_non_word(token.word)}
    has_capitals = any(token.text.istitle() and token.word != "i" for token in tokens)
    return has_capitals and len(non_words) >= max(MIN_NON_WORD_COUNT, MIN_NON_WORD_SHARE * len(tokens))


def _is_non_word(word: str) -> bool:
    return (
        word.isalpha() and not is_common_word(word) and not any(map(get_zipf_frequency, (word, word.removesuffix("s"))))
    )
