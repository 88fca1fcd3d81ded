"""The last stage: every deadline becomes one DAY token that includes its time of day and its qualifiers."""

from datetime import date, timedelta

from analysis.deadlines.arithmetic import Period, get_period_due_date
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.fragments import DEADLINE_PREPOSITION, TIME_PREPOSITION

RULES = RuleList()

TIME_OF_DAY = "(TIME|DAY_END|DAY_BOUNDARY|(in the?)? DAY_PART)"
RECURRENCE = "((every|each) other? (day|workday|week|month|DAY_PART|DURATION)|daily|weekly|on? PLURAL_WEEKDAY)"


@RULES.register("DAY", "period:PERIOD")
def resolve_period(period: Period, reference_date: date) -> date:
    """Example: "next week" is its Friday, and "next month" its last day."""
    return get_period_due_date(period, reference_date)


@RULES.register(
    "TIME", "hour:(NUMBER|DECIMAL)", after="at|by|before|around|until", before="on? DAY|in the DAY_PART|TIME"
)
@RULES.register(
    "TIME", "hour:(NUMBER|DECIMAL)", after="DAY DAY_PART? (at|by|before|around) (around|about)?", is_phrase_final=True
)
def match_bare_hour(hour: int | str) -> bool | None:
    """Example: "by five on Friday", "tomorrow at 9"."""
    return True if float(hour) <= 24 else None


@RULES.register(
    "DAY",
    f"day:DAY ({TIME_PREPOSITION}? {TIME_OF_DAY})+",
    "day:DAY ORDINAL half",
    "the? (DAY_PART|end|start|close) of day:DAY",
    f"(TIME|DAY_END|DAY_BOUNDARY) {TIME_OF_DAY}? (on|of|in)? day:DAY",
    "(in the)? DAY_PART on? day:DAY",
)
def match_day_with_time(day: date) -> date:
    """Example: "5 pm on Friday", "tomorrow morning at nine", "first thing Monday"."""
    return day


@RULES.register("PAST", f"PAST ({TIME_PREPOSITION}? {TIME_OF_DAY})+", f"{TIME_OF_DAY} PAST")
def match_past_day_with_time() -> bool:
    """Example: "yesterday at 5 pm"."""
    return True


@RULES.register("HABIT", f"{RECURRENCE} (on DAY|{TIME_PREPOSITION} {TIME_OF_DAY})", f"{TIME_OF_DAY} {RECURRENCE}")
def match_recurrence() -> bool:
    """Example: "every week on Monday", "by 5 pm daily"."""
    return True


@RULES.register("IDIOM", "at DAY_END", before="it|it's|we|we're|you|you're|they|they're|that|this|the|i|i'm|there|what")
def match_end_of_day_idiom() -> bool:
    """Example: "at the end of the day it's their decision"."""
    return True


@RULES.register("IMPLIED_DAY", "(DAY_BOUNDARY|TIME)? in the day_part:DAY_PART", not_before="of", is_phrase_final=True)
@RULES.register(
    "IMPLIED_DAY", "the? day_part:DAY_PART", after=DEADLINE_PREPOSITION, not_before="of", is_phrase_final=True
)
def resolve_day_part(day_part: str, reference_date: date) -> date:
    """Example: "by evening" is the reference date, and "in the morning" is the next day."""
    return reference_date + timedelta(days=1 if day_part == "morning" else 0)


@RULES.register("IMPLIED_DAY", "TIME+", after=f"{DEADLINE_PREPOSITION}|at|around|this")
@RULES.register("IMPLIED_DAY", "DAY_END", "(right|straight|just)? (after|post) TIME")
def resolve_time_without_day(reference_date: date) -> date:
    """Example: "by 5 pm", "end of day", "after lunch"."""
    return reference_date


@RULES.register("TIME", "IMPLIED_DAY", before="CLAUSE_GAP (on|by) DAY")
@RULES.register("TIME", "IMPLIED_DAY", after="(^|on|by|and|so) DAY CLAUSE_GAP")
def match_time_of_distant_day() -> bool:
    """Example: "on Friday I'll send it by noon", where noon is not that of the reference date."""
    return True


@RULES.register("DAY", "day:IMPLIED_DAY")
def accept_implied_day(day: date) -> date:
    """Example: "I'll send it by noon", in a clause that names no day."""
    return day


@RULES.register(
    "DAY",
    "between first:DAY and second:DAY",
    "either? first:DAY or (maybe|on|by|possibly)* second:DAY",
    "first:DAY through second:DAY",
)
def resolve_alternatives(first: date, second: date) -> date:
    """Example: "today or tomorrow". The later date is the deadline."""
    return max(first, second)


@RULES.register(
    "DAY",
    "(VAGUE|some time|any time|anytime|later on?|late|early) (on|in|towards|around|before)? day:DAY",
    "day:DAY (at the very? latest|latest|itself|ish|or so|or earlier|or sooner|VAGUE)+",
)
def match_qualified_day(day: date) -> date:
    """Example: "sometime next week", "Friday at the latest", "today itself"."""
    return day


@RULES.register("DAY", "(right|straight|just|VAGUE)? after (DAY|EVENT)")
@RULES.register("DAY", "the? next time", after=f"{DEADLINE_PREPOSITION}|for")
def match_open_ended_date() -> Unresolved:
    """Example: "after Christmas", "by next time"."""
    return UNRESOLVED


@RULES.register("DAY", "DAY_BOUNDARY", after="it|that|them|him|her", before="$|and|then")
@RULES.register("DAY", "later on?", not_before="than", is_phrase_final=True)
@RULES.register("DAY", "VAGUE+", not_before="of")
def match_vague_phrase() -> Unresolved:
    """Example: "ASAP", "soon", "later", "I'll do it first thing"."""
    return UNRESOLVED
