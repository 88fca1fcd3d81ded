"""Merges a date and its spoken correction into one token that has the corrected value."""

from collections.abc import Sequence
from itertools import pairwise

from analysis.deadlines.patterns import compile_suffix_pattern, join_symbols
from analysis.deadlines.tokens import Token
from analysis.deadlines.word_lists import PREPOSITIONS, WORD_LISTS

MARKERS = frozenset(WORD_LISTS["correction_markers"])
CORRECTION_WORDS = MARKERS | PREPOSITIONS | frozenset(WORD_LISTS["correction_fillers"])
REPLACEMENT_PATTERN = compile_suffix_pattern("(make (it|that)|say|call it) (by|on|before)?")
MAX_GAP_LENGTH = 12


def merge_corrections(tokens: Sequence[Token]) -> list[Token]:
    merged_tokens: list[Token] = []
    for token in tokens:
        index = find_corrected_index(merged_tokens) if token.symbol == "DAY" else None
        if index is None:
            merged_tokens.append(token)
        else:
            merged_tokens[index:] = [token._replace(start=merged_tokens[index].start)]
    return merged_tokens


def find_corrected_index(tokens: Sequence[Token]) -> int | None:
    """Return the index of the date that a date directly after `tokens` corrects."""
    for index in range(max(0, len(tokens) - MAX_GAP_LENGTH - 1), len(tokens)):
        if tokens[index].symbol != "DAY":
            continue
        gap = tokens[index + 1 :]
        if is_direct_correction(gap) or is_explained_correction(gap) or is_retraction(tokens[index], gap):
            return index
    return None


def is_direct_correction(gap: Sequence[Token]) -> bool:
    """Example: "Tuesday, *no, sorry,* Wednesday", "Tuesday, *make that* Wednesday"."""
    symbols = {token.symbol for token in gap}
    return symbols <= CORRECTION_WORDS and not symbols.isdisjoint(MARKERS | {"make", "say"})


def is_explained_correction(gap: Sequence[Token]) -> bool:
    """Example: "Monday, *actually I'm out Monday, say* Tuesday"."""
    return any(token.symbol in MARKERS for token in gap[:2]) and bool(REPLACEMENT_PATTERN.search(join_symbols(gap)))


def is_retraction(day: Token, gap: Sequence[Token]) -> bool:
    """Example: "Thursday, *no, not Thursday, I am away, by* Friday"."""
    return any(first.symbol == "not" and second.value == day.value for first, second in pairwise(gap[:4]))
