"""Resolves a text that is known to be a deadline."""

from collections.abc import Mapping
from datetime import date, datetime
from zoneinfo import ZoneInfo

from analysis.deadlines.corrections import merge_corrections
from analysis.deadlines.grammar import DEADLINE_RULES, NO_EVENT_DATES, get_token_date, parse_text
from analysis.deadlines.rules import expressions

EXPRESSION_RULES = (*expressions.FIRST_RULES, *DEADLINE_RULES, *expressions.LAST_RULES)
# One of these outside the parsed date shows that the grammar covers only a part of the expression.
UNPARSED_SYMBOLS = frozenset(
    {"PAST", "DURATION", "ORDINAL", "MONTH", "YEAR", "HOLIDAY", "week", "month", "year", "last", "since", "every"}
)


def get_reference_date(recorded_at: datetime, time_zone: str) -> date:
    """Return the date of the instant `recorded_at` in the IANA zone `time_zone`."""
    if recorded_at.utcoffset() is None:
        raise ValueError(f"recorded_at={recorded_at.isoformat()} has no UTC offset")
    return recorded_at.astimezone(ZoneInfo(time_zone)).date()


def resolve_due_date(
    expression: str, *, reference_date: date, event_dates: Mapping[str, date] = NO_EVENT_DATES
) -> date | None:
    """Return the date that `expression` states, or None when it is vague, ambiguous or a past reference."""
    # The preposition gives "May" or "the second" the context that the rules require of a date.
    tokens = merge_corrections(parse_text(f"by {expression}", EXPRESSION_RULES, reference_date, event_dates))
    if any(token.symbol in UNPARSED_SYMBOLS for token in tokens):
        return None
    due_dates = {get_token_date(token) for token in tokens if token.symbol == "DAY"}
    return due_dates.pop() if len(due_dates) == 1 else None
