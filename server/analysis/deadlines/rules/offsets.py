"""Dates at a distance from the reference date, from another date or from an event."""

from datetime import date, timedelta

from analysis.deadlines.arithmetic import (
    Duration,
    Period,
    add_duration,
    get_period_due_date,
    get_weekday_after,
    get_weekday_on_or_after,
)
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.durations import create_duration
from analysis.deadlines.rules.fragments import DETERMINER

RULES = RuleList()

ANCHOR = "anchor:(DAY|EVENT)"
APPROXIMATION = "(about|around|like|say|maybe|just|exactly|another)"


@RULES.register("DAY", f"(in|within)? duration:DURATION (from|after|following) {ANCHOR}")
@RULES.register("DAY", f"within duration:DURATION of {ANCHOR}")
def resolve_duration_after(duration: Duration, anchor: date) -> date:
    """Example: "a week from Friday", "two days after the launch"."""
    return add_duration(anchor, duration)


@RULES.register("DAY", f"(at least)? duration:DURATION before {ANCHOR}")
def resolve_duration_before(duration: Duration, anchor: date) -> date:
    """Example: "two days before the launch"."""
    return add_duration(anchor, duration, sign=-1)


@RULES.register("DAY", "duration:DURATION on? anchor:DAY")
def resolve_weeks_on_day(duration: Duration, anchor: date) -> date | None:
    """Example: "a week on Friday", "a fortnight tomorrow", but not "two hours on Friday"."""
    return add_duration(anchor, duration) if duration.days and duration.days % 7 == 0 else None


@RULES.register("DAY", "anchor:DAY unit:(week|fortnight)", not_before="NUMBER")
def resolve_day_with_week_suffix(anchor: date, unit: str, reference_date: date) -> date | Unresolved:
    """Example: "Friday week", "tomorrow fortnight". "Christmas week" is no offset."""
    is_upcoming = anchor - reference_date <= timedelta(weeks=1)
    return add_duration(anchor, create_duration(1, unit)) if is_upcoming else UNRESOLVED


@RULES.register("DAY", f"the? unit:(day|workday|week|month) direction:(before|after) {ANCHOR}")
@RULES.register("DAY", f"the DAY_PART direction:(before|after) {ANCHOR}", f"the eve of {ANCHOR}")
def resolve_adjacent_unit(anchor: date, direction: str = "before", unit: str = "day") -> date:
    """Example: "the day after the launch", "the night before the audit"."""
    return add_duration(anchor, create_duration(1, unit), sign=1 if direction == "after" else -1)


@RULES.register("DAY", f"(the|the? position:ORDINAL) day:DAY direction:(before|after) {ANCHOR}")
def resolve_adjacent_weekday(day: date, direction: str, anchor: date, position: int = 1) -> date:
    """Example: "the Friday before Christmas", "the second Monday after Easter"."""
    if direction == "after":
        return get_weekday_after(day.weekday(), anchor) + timedelta(weeks=position - 1)
    return get_weekday_on_or_after(day.weekday(), anchor) - timedelta(weeks=position)


@RULES.register("DAY", f"give (me|us) {APPROXIMATION}? duration:DURATION", not_before="of|off|'s", is_phrase_final=True)
@RULES.register("DAY", "(in|within)? duration:DURATION (from now|later|hence)")
def resolve_duration_from_now(duration: Duration, reference_date: date) -> date:
    """Example: "three days from now", "a fortnight hence", "give me a week"."""
    return add_duration(reference_date, duration)


@RULES.register(
    "DAY",
    f"within DURATION (of|from|after|following) (the date of)? {DETERMINER}? (WORD|EVENT|EVENT_NOUN|PERIOD) date?",
    f"in? DURATION (before|after) ({DETERMINER} WORD|that|PERIOD)",
    "the DAY (before|after) (that|$)",
)
def match_offset_from_unknown_date() -> Unresolved:
    """Example: "within 30 days of receipt", "the Monday after that"."""
    return UNRESOLVED


@RULES.register(
    "DAY",
    "(in|within|over|during) the? (next|coming) duration:DURATION",
    f"(within|inside) {APPROXIMATION}? duration:DURATION",
)
@RULES.register(
    "DAY", f"in {APPROXIMATION}? duration:DURATION", not_before="blocks|slots|chunks|increments|intervals|sprints"
)
def resolve_duration_after_preposition(duration: Duration, reference_date: date) -> date:
    """Example: "in two weeks", "within five working days", "over the next couple of days"."""
    return add_duration(reference_date, duration)


@RULES.register("DAY", "day:DAY DAY_PART? (before|after) EVENT", "after EVENT on? day:DAY")
def match_day_with_event(day: date) -> date:
    """Example: "tomorrow before the standup"."""
    return day


@RULES.register("DAY", "anchor:EVENT", after="by", is_phrase_final=True)
@RULES.register("DAY", "anchor:EVENT (starts|begins|happens)?", after="before|until")
@RULES.register("DAY", "the (day|DAY_PART) of anchor:EVENT")
def resolve_event_deadline(anchor: date) -> date:
    """Example: "before the board meeting", "on the day of the launch", but not "by the review team"."""
    return anchor


@RULES.register("DAY", "before period:PERIOD", not_before="'s")
def resolve_day_before_period(period: Period, reference_date: date) -> date:
    """Example: "before June" is 31 May, and "before next week" and "before the weekend" are this Friday."""
    if period.start <= reference_date:
        return get_period_due_date(period, reference_date)
    return max(reference_date, period.start - timedelta(days=3 if period.unit == "week" else 1))
