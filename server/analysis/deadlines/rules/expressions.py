"""Readings that are safe only when the whole text is known to be a deadline. The text starts with "by"."""

from datetime import date

from analysis.deadlines.arithmetic import Duration, add_duration
from analysis.deadlines.patterns import RuleList
from analysis.deadlines.rules.durations import create_duration
from analysis.deadlines.rules.fragments import DURATION_UNIT

FIRST_RULES = RuleList()
LAST_RULES = RuleList()

UNIT_BY_ABBREVIATION = {"h": "hour", "d": "day", "w": "week", "mo": "month", "y": "year"}


@FIRST_RULES.register("DURATION", "count:NUMBER unit:(h|d|w|mo|y)", f"count:NUMBER coming unit:{DURATION_UNIT}")
def parse_terse_duration(count: int, unit: str) -> Duration:
    """Example: "in 3d", "the 2 coming weeks"."""
    return create_duration(count, UNIT_BY_ABBREVIATION.get(unit, unit))


@FIRST_RULES.register("TIME", "NUMBER", after="^ by at", before="$")
def match_bare_time() -> bool:
    """Example: "at three"."""
    return True


@FIRST_RULES.register("ORDINAL", "day? day_number:NUMBER", after="on the?|^ by the|^ by", before="$|at")
def parse_bare_day_number(day_number: int) -> int:
    """Example: "on 15", "15 at 8:00"."""
    return day_number


@LAST_RULES.register(
    "DAY", "(after|the? (next|coming)?) (about|around)? duration:DURATION (out|after)?", after="^ by", before="$"
)
def resolve_bare_duration(duration: Duration, reference_date: date) -> date:
    """Example: "five working days", or "after two days" in Indian English."""
    return add_duration(reference_date, duration)


@LAST_RULES.register("DAY", "now|this day|the? same day", after="^ by+", before="$")
def resolve_now(reference_date: date) -> date:
    """Example: "now", which in a sentence is usually a discourse marker."""
    return reference_date


@LAST_RULES.register("DAY", "the? (next|following) day|the day after", after="^ by+ on?", before="$")
def resolve_next_day(reference_date: date) -> date:
    """Example: "the next day", which in a sentence usually follows another date."""
    return add_duration(reference_date, Duration(days=1))


@LAST_RULES.register("DAY", "first:DAY (to|until)? second:DAY")
def resolve_range(first: date, second: date) -> date | None:
    """Example: "Monday to Wednesday", which in a sentence can be a rescheduling."""
    return second if first <= second else None
