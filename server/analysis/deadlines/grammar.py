"""Applies the rule modules in order, from the smallest constructions to the largest."""

from collections.abc import Mapping, Sequence
from datetime import date
from functools import lru_cache
from types import MappingProxyType

from analysis.deadlines.patterns import Rule, apply_rules
from analysis.deadlines.rules import (
    ambiguous_names,
    calendar_dates,
    durations,
    events,
    named_periods,
    offsets,
    period_parts,
    phrases,
    relative_dates,
    revisions,
    times,
    weekdays,
)
from analysis.deadlines.tokens import Token, tokenize_text
from analysis.deadlines.word_lists import WORD_LISTS

NO_EVENT_DATES: Mapping[str, date] = MappingProxyType({})
TRIGGER_WORDS = frozenset(WORD_LISTS["trigger_words"])

DATE_RULES = (
    *ambiguous_names.RULES,
    *times.RULES,
    *durations.RULES,
    *relative_dates.RULES,
    *revisions.RULES,
    *calendar_dates.RULES,
    *named_periods.RULES,
    *period_parts.RULES,
    *weekdays.RULES,
    *events.NAME_RULES,
)
DEADLINE_RULES = (*DATE_RULES, *events.RULES, *offsets.RULES, *phrases.RULES)
# About four hours of talk.
SENTENCE_CACHE_SIZE = 4096


def parse_text(
    text: str, rules: Sequence[Rule], reference_date: date, event_dates: Mapping[str, date] = NO_EVENT_DATES
) -> list[Token]:
    tokens = list(_tokenize_sentence(text))
    if not any(token.symbol.isupper() or token.symbol in TRIGGER_WORDS for token in tokens):
        return tokens
    return apply_rules(rules, tokens, {"reference_date": reference_date, "event_dates": event_dates})


def get_token_date(token: Token) -> date | None:
    return token.value if isinstance(token.value, date) else None


@lru_cache(maxsize=SENTENCE_CACHE_SIZE)
def _tokenize_sentence(text: str) -> tuple[Token, ...]:
    """Cached, since each sentence is parsed once for event dates and once for deadlines."""
    return tuple(tokenize_text(text))
