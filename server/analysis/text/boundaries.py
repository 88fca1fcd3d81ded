"""Finds where the sentences of one speaker's turn end."""

from collections.abc import Sequence

from analysis.text.lexicon import WORD_CLASSES
from analysis.text.tokens import Token


def find_sentence_ends(tokens: Sequence[Token]) -> list[int]:
    """Return the exclusive end index of each sentence."""
    ends = [index for index in range(1, len(tokens)) if _is_boundary(tokens[index - 1], tokens[index])]
    return [*ends, len(tokens)] if tokens else []


def _is_boundary(token: Token, next_token: Token) -> bool:
    if token.word in WORD_CLASSES["abbreviation"]:
        return False
    has_end_mark = any(mark in token.punctuation for mark in ".?!")
    if token.segment_index == next_token.segment_index or "?" in token.punctuation:
        return has_end_mark
    if token.word in WORD_CLASSES["non_final"]:
        return False
    return has_end_mark or (not token.punctuation and next_token.tag in {"PRP", "UH", "CC"})
