"""Weekdays and days of the month that are named without a month."""

from datetime import date, timedelta
from itertools import islice

from analysis.deadlines.arithmetic import (
    Duration,
    Period,
    add_duration,
    generate_occurrences,
    get_next_occurrence,
    get_weekday_after,
    get_weekday_in_week,
    get_weekday_on_or_after,
)
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.fragments import DATE_INTRODUCTION, DEADLINE_PREPOSITION, REVISION, TIME_PREPOSITION
from analysis.deadlines.word_lists import build_alternation

RULES = RuleList()

WEEKDAY = "weekday:WEEKDAY"
MODIFIED_WEEKDAY = f"this? (next|coming)? {WEEKDAY}"
FROM_NOW = "(from (now|DAY)|later|hence)"
NON_DATE_CONTINUATION = f"of|NUMBER|DURATION|{build_alternation('ranked_nouns')}"
# A weekday that agrees only with a later occurrence of the day number is more likely a speaker's error.
MAX_OCCURRENCE_COUNT = 3


@RULES.register("WEEKDAY", f"{WEEKDAY} (DAY_PART|{TIME_PREPOSITION}? TIME)+", before="of? PERIOD|DAY|the ORDINAL")
def match_weekday_with_time(weekday: int) -> int:
    """Example: "Tuesday morning" in "Tuesday morning next week"."""
    return weekday


@RULES.register("PAST", "WEEKDAY of? PAST", "PAST on? WEEKDAY", "WEEKDAY just? gone")
def match_past_weekday() -> bool:
    """Example: "Tuesday last week", "Friday just gone"."""
    return True


@RULES.register("DAY", f"{MODIFIED_WEEKDAY} day:DAY", f"day:DAY {WEEKDAY}")
def verify_weekday(weekday: int, day: date) -> date | Unresolved:
    """Example: "Friday 5 March". A weekday that contradicts the date leaves it unresolved."""
    return day if day.weekday() == weekday else UNRESOLVED


@RULES.register(
    "DAY", f"the? {WEEKDAY} (of|in)? period:PERIOD", f"period:PERIOD (on|by|before|say|probably|maybe)? the? {WEEKDAY}"
)
@RULES.register("DAY", f"WEEKDAY of? period:PERIOD {REVISION} {WEEKDAY}", not_before="of? PERIOD")
def resolve_weekday_of_week(weekday: int, period: Period) -> date | None:
    """Example: "Friday next week", "next week on Friday"."""
    return get_weekday_in_week(weekday, period.start) if period.unit in ("week", "weekend") else None


@RULES.register("DAY", f"{MODIFIED_WEEKDAY} the? day_number:ORDINAL", not_before="NUMBER", is_phrase_final=True)
def resolve_weekday_with_ordinal(weekday: int, day_number: int, reference_date: date) -> date | Unresolved:
    """Example: "Friday the 12th"."""
    days = islice(generate_occurrences(day_number, reference_date), MAX_OCCURRENCE_COUNT)
    return next((day for day in days if day.weekday() == weekday), UNRESOLVED)


@RULES.register("DAY", f"{MODIFIED_WEEKDAY} the? day? day_number:NUMBER", before="$|at|TIME")
def resolve_weekday_with_number(weekday: int, day_number: int, reference_date: date) -> date | Unresolved:
    """Example: "Friday 23 at 4", but not "by Friday 23 people"."""
    return resolve_weekday_with_ordinal(weekday, day_number, reference_date)


@RULES.register(
    "DAY",
    f"{WEEKDAY} in duration:DURATION {FROM_NOW}?",
    f"{WEEKDAY} duration:DURATION {FROM_NOW}",
    f"in? duration:DURATION {FROM_NOW} on {WEEKDAY}",
    f"in duration:DURATION on the? {WEEKDAY}",
)
def resolve_weekday_at_offset(weekday: int, duration: Duration, reference_date: date) -> date:
    """Example: "Monday two weeks from now", "in two months on Tuesday"."""
    day = add_duration(reference_date, duration)
    return get_weekday_on_or_after(weekday, day) if duration.months else get_weekday_in_week(weekday, day)


@RULES.register(
    "DAY",
    f"the? {WEEKDAY} after_next",
    f"count:NUMBER weekday:(PLURAL_WEEKDAY|WEEKDAY) {FROM_NOW}",
    "in count:NUMBER weekday:PLURAL_WEEKDAY time?",
)
def resolve_counted_weekday(weekday: int, reference_date: date, count: int = 2) -> date:
    """Example: "three Fridays from now". "The Friday after next" is the second Friday."""
    return get_weekday_after(weekday, reference_date) + timedelta(weeks=count - 1)


@RULES.register("DAY", f"{WEEKDAY} modifier:next", before="$|at|please|then|and|so")
@RULES.register("DAY", f"(the|this)? modifier:(next|following|next_to_next) {WEEKDAY}")
def resolve_next_weekday(weekday: int, modifier: str, reference_date: date) -> date:
    """Example: "next Friday" and "Friday next" are the Friday of the following week."""
    return get_weekday_in_week(weekday, reference_date + timedelta(weeks=2 if modifier == "next_to_next" else 1))


@RULES.register("DAY", f"this {WEEKDAY}", not_before="coming")
def resolve_this_weekday(weekday: int, reference_date: date) -> date:
    """Example: "this Friday", which said on a Friday is that day."""
    return get_weekday_on_or_after(weekday, reference_date)


@RULES.register("DAY", f"((this|the)? coming)? {WEEKDAY} coming?")
def resolve_weekday(weekday: int, reference_date: date) -> date:
    """Example: "Friday" and "this coming Friday" are the first Friday after the reference date."""
    return get_weekday_after(weekday, reference_date)


@RULES.register(
    "DAY", "the? day_number:ORDINAL", after=f"{DATE_INTRODUCTION}|it|them", not_before=NON_DATE_CONTINUATION
)
def resolve_high_ordinal(day_number: int, reference_date: date) -> date | None:
    """Example: "he said the fifteenth". Ordinals from the tenth up rarely rank anything but days."""
    return get_next_occurrence(day_number, None, reference_date) if 10 <= day_number <= 31 else None


@RULES.register("DAY", "the day_number:NUMBER", after="by|before", before="$")
def resolve_cardinal_day(day_number: int, reference_date: date) -> date | None:
    """Example: "by the twenty eight", where a recogniser has dropped the "th"."""
    return resolve_high_ordinal(day_number, reference_date)


@RULES.register(
    "DAY",
    "the day_number:ORDINAL",
    after=DATE_INTRODUCTION,
    not_before=f"{NON_DATE_CONTINUATION}|DAY",
    is_phrase_final=True,
)
def resolve_middle_ordinal(day_number: int, reference_date: date) -> date | None:
    """Example: "make it the fifth", but not "on the fifth slide"."""
    return get_next_occurrence(day_number, None, reference_date) if 4 <= day_number <= 9 else None


@RULES.register(
    "DAY",
    "the day_number:ORDINAL",
    after=f"{DEADLINE_PREPOSITION}|on|DURATION (from|after)|DAY (or|no|sorry|actually)",
    not_before=f"{NON_DATE_CONTINUATION}|DAY|DAY_PART|(and|or) the? ORDINAL WORD",
    is_phrase_final=True,
)
@RULES.register("DAY", "day_number:ORDINAL", after="by|on", before="$|at|itself|only|sir|please|DAY_PART|DAY_END|TIME")
def resolve_low_ordinal(day_number: int, reference_date: date) -> date:
    """Example: "by the second", or "by 2nd" in Indian English, but not "by the second draft"."""
    return get_next_occurrence(day_number, None, reference_date)
