"""Detects a transcript in which the recogniser misheard many words, so that weak evidence counts for less."""

from collections.abc import Sequence

from analysis.text import Token, get_zipf_frequency, is_common_word

MIN_NON_WORD_COUNT = 2
MIN_NON_WORD_SHARE = 0.005


def is_garbled(tokens: Sequence[Token]) -> bool:
    """Count respelled words and non-words such as "snurged". Without capitals, names would count, so none does."""
    non_words = set(filter(_is_non_word, {token.word for token in tokens if token.text.islower()}))
    non_words |= {token.word for token in tokens if _is_respelled(token)}
    has_capitals = any(token.text.istitle() and token.word != "i" for token in tokens)
    return has_capitals and len(non_words) >= max(MIN_NON_WORD_COUNT, MIN_NON_WORD_SHARE * len(tokens))


def _is_non_word(word: str) -> bool:
    return (
        word.isalpha() and not is_common_word(word) and not any(map(get_zipf_frequency, (word, word.removesuffix("s"))))
    )


def _is_respelled(token: Token) -> bool:
    """Match "Thursday" for "thirsty": the offsets of a respelled token still cover the original words."""
    return token.end - token.start != len(token.text)
