"""Finds the deadlines of a sentence."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from analysis.deadlines.context import is_deadline
from analysis.deadlines.corrections import merge_corrections
from analysis.deadlines.grammar import DEADLINE_RULES, NO_EVENT_DATES, get_token_date, parse_text
from analysis.deadlines.tokens import Token, get_symbol, tokenize_text
from analysis.deadlines.word_lists import PREPOSITIONS, WORD_LISTS

PARTICLE_COMPLEMENTS = WORD_LISTS["particle_complements"]


@dataclass(frozen=True)
class Deadline:
    """`expression` is `text[start:end]`. `due_date` is None when the expression is vague or ambiguous."""

    start: int
    end: int
    expression: str
    due_date: date | None


def find_deadlines(
    text: str, *, reference_date: date, event_dates: Mapping[str, date] = NO_EVENT_DATES
) -> list[Deadline]:
    """Return each phrase of `text` that can be a deadline, with its preposition and time of day, in text order.

    Past references ("since Friday") and dates that belong to an object ("the June 5th party") are left out.
    """
    tokens = merge_corrections(parse_text(text, DEADLINE_RULES, reference_date, event_dates))
    deadlines = []
    for index, token in enumerate(tokens):
        if token.symbol != "DAY":
            continue
        first_symbol = get_symbol(tokenize_text(text[token.start : token.end]), 0)
        if is_deadline(tokens, index, first_symbol):
            start = tokens[find_first_index(tokens, index, first_symbol)].start
            deadlines.append(Deadline(start, token.end, text[start : token.end], get_token_date(token)))
    return deadlines


def find_first_index(tokens: Sequence[Token], index: int, first_symbol: str) -> int:
    """Return the index of the preposition of the date at `index`, or `index` when it has none."""
    if get_symbol(tokens, index - 1) == "the":
        index, first_symbol = index - 1, "the"
    previous_symbol = get_symbol(tokens, index - 1)
    if previous_symbol in PARTICLE_COMPLEMENTS:
        has_preposition = first_symbol in PARTICLE_COMPLEMENTS[previous_symbol]
    else:
        has_preposition = previous_symbol in PREPOSITIONS or previous_symbol == "for"
    return index - 1 if has_preposition else index
