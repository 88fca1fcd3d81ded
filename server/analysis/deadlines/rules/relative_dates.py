"""Days and periods that are named relative to the reference date."""

from datetime import date, timedelta

from analysis.deadlines.arithmetic import Duration, Period, add_duration, get_period
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.durations import create_duration
from analysis.deadlines.rules.fragments import CALENDAR_UNIT, DEADLINE_PREPOSITION, DURATION_UNIT, PERIOD_PART

RULES = RuleList()

UNIT = f"unit:{CALENDAR_UNIT}"


@RULES.register("PAST", "(the? day before)? yesterday", "DURATION (ago|back|earlier)")
@RULES.register(
    "PAST",
    f"((the|this)? (last|previous)|(the|this) past) (WEEKDAY|MONTH|HOLIDAY|DAY_PART|DURATION|{CALENDAR_UNIT})",
    not_before="of|in (MONTH|AMBIGUOUS_MONTH|the month)",
)
def match_past_reference() -> bool:
    """Example: "two days ago", "last Friday", but not "the last Friday of October"."""
    return True


@RULES.register("DAY", "day after", after="by|or", before="$|DAY_PART|itself|only")
@RULES.register("DAY", "the? day after tomorrow")
def resolve_day_after_tomorrow(reference_date: date) -> date:
    """Example: "the day after tomorrow", or "by day after" in Indian English."""
    return reference_date + timedelta(days=2)


@RULES.register("DAY", "the? next workday")
def resolve_next_working_day(reference_date: date) -> date:
    """Example: "the next business day"."""
    return add_duration(reference_date, Duration(working_days=1))


@RULES.register("DAY", "overnight", before="$|and|so")
@RULES.register("DAY", "tomorrow")
def resolve_tomorrow(reference_date: date) -> date:
    """Example: "tomorrow", "run it overnight"."""
    return reference_date + timedelta(days=1)


@RULES.register("DAY", "now", after="(i'll|we'll|will) WORD (it|that|them)", before="$|and|then")
@RULES.register("DAY", "SAME_DAY", not_before="after|before|following")
@RULES.register("DAY", "today", "tonight", "this DAY_PART")
def resolve_today(reference_date: date) -> date:
    """Example: "today", "this arvo", "right away", "I'll do it now"."""
    return reference_date


@RULES.register("of", "in", after=f"WEEKDAY|ORDINAL|{PERIOD_PART}", before=f"the next {CALENDAR_UNIT}")
def match_containing_period() -> str:
    """Example: "Friday in the next week", where the week is the calendar's."""
    return "of"


@RULES.register("DAY", f"(in|over|within) the next unit:{DURATION_UNIT} (or (so|count:NUMBER))?", "next unit:fortnight")
def resolve_rolling_period(unit: str, reference_date: date, count: int = 1) -> date:
    """Example: "within the next week", "in the next day or two". These count from the reference date."""
    return add_duration(reference_date, create_duration(count, unit))


@RULES.register("VAGUE", "(in|over|within) the? coming (day|week|month|year)")
def match_indefinite_future() -> Unresolved:
    """Example: "in the coming weeks"."""
    return UNRESOLVED


@RULES.register("PERIOD", f"the? {UNIT} after_next {CALENDAR_UNIT}?", f"the? next_to_next {UNIT}")
def resolve_period_after_next(unit: str, reference_date: date) -> Period:
    """Example: "the week after next", or "next to next week" in Indian English."""
    return get_period(unit, reference_date, offset=2)


@RULES.register("RELATIVE_YEAR", "(the|this)? modifier:(next|coming|following) calendar? year", "this calendar? year")
def resolve_relative_year(reference_date: date, modifier: str | None = None) -> int:
    """Example: "next year"."""
    return reference_date.year + (1 if modifier else 0)


@RULES.register("PERIOD", f"this {UNIT} or the? next", not_before=f"WEEKDAY|{CALENDAR_UNIT}")
def resolve_current_or_next_period(unit: str, reference_date: date) -> Period:
    """Example: "this week or next"."""
    return get_period(unit, reference_date, offset=1)


@RULES.register("PERIOD", f"this {UNIT}", "(the|this)? coming unit:weekend")
def resolve_current_period(unit: str, reference_date: date) -> Period:
    """Example: "this week", "the current quarter", "the coming weekend"."""
    return get_period(unit, reference_date)


@RULES.register("PERIOD", f"(the|this)? (next|coming|following) {UNIT}")
def resolve_next_period(unit: str, reference_date: date) -> Period:
    """Example: "next week", "the following month"."""
    return get_period(unit, reference_date, offset=1)


@RULES.register(
    "PERIOD", "the? UNDATED_PERIOD NUMBER?", after=f"{DEADLINE_PREPOSITION}|in|over|after|{PERIOD_PART} of?"
)
@RULES.register("PERIOD", "the? (this|next|coming) UNDATED_PERIOD", "(fiscal|fy) (YEAR|NUMBER|q NUMBER)")
def match_undated_period() -> Unresolved:
    """Example: "next sprint", "by the summer", "the end of the financial year"."""
    return UNRESOLVED
