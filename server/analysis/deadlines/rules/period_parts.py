"""A day or a week inside a period."""

from calendar import SATURDAY, SUNDAY, THURSDAY
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from analysis.deadlines.arithmetic import (
    Period,
    clamp_to_reference_date,
    get_next_occurrence,
    get_period,
    get_period_due_date,
    list_days,
)
from analysis.deadlines.patterns import RuleList
from analysis.deadlines.rules.fragments import CALENDAR_UNIT, DATE_PREPOSITION, DEADLINE_PREPOSITION, PERIOD_PART

RULES = RuleList()

POSITION = "the? position:(ORDINAL|REVERSE_ORDINAL)"
OF_PERIOD = "(of|in) period:PERIOD"
PART = f"the? very? ({PERIOD_PART} (to|or))? part:{PERIOD_PART} (part? of|on? in)? around?"
OFFSET_BY_PART_AND_UNIT = {
    ("early", "week"): relativedelta(days=1),
    ("early", "month"): relativedelta(day=10),
    ("early", "quarter"): relativedelta(day=31),
    ("early", "year"): relativedelta(months=2, day=31),
    ("middle", "week"): relativedelta(days=2),
    ("middle", "month"): relativedelta(day=15),
    ("middle", "quarter"): relativedelta(months=1, day=15),
    ("middle", "year"): relativedelta(months=5, day=30),
}


def select_day(days: Sequence[date], position: int) -> date:
    """Return the day at the one-based `position`, which counts from the end when it is negative."""
    if not 1 <= abs(position) <= len(days):
        raise ValueError(f"position={position} is out of range for day_count={len(days)}")
    return days[position - 1 if position > 0 else position]


def get_part_date(part: str, period: Period, reference_date: date) -> date:
    if part in ("start", "beginning", "early", "middle"):
        return period.start + OFFSET_BY_PART_AND_UNIT.get((part, period.unit), relativedelta())
    return get_period_due_date(period, reference_date)


@RULES.register("PAST", "earlier (PERIOD|DAY|in the WORD)")
def match_earlier_part() -> bool:
    """Example: "earlier this week"."""
    return True


@RULES.register(
    "REVERSE_ORDINAL", "(position:ORDINAL to?)? last", before="(WEEKDAY|day|workday|week|weekend|month|quarter) (of|in)"
)
def parse_reverse_ordinal(position: int = 1) -> int:
    """Example: "last" is -1, and "second to last" is -2."""
    return -position


@RULES.register("DAY", f"{POSITION} weekday:WEEKDAY (of|in)? period:PERIOD")
def resolve_nth_weekday(position: int, weekday: int, period: Period) -> date:
    """Example: "the last Friday of October", "the first Monday in June"."""
    return select_day([day for day in list_days(period) if day.weekday() == weekday], position)


@RULES.register("DAY", f"{POSITION} unit:(day|workday) {OF_PERIOD}")
def resolve_nth_day(position: int, unit: str, period: Period) -> date:
    """Example: "the last working day of the month"."""
    return select_day([day for day in list_days(period) if unit == "day" or day.weekday() < SATURDAY], position)


@RULES.register("PERIOD", f"{POSITION} unit:(week|weekend) {OF_PERIOD}")
def resolve_nth_week(position: int, unit: str, period: Period) -> Period:
    """Example: "the second week of June". As in ISO 8601, a week belongs to the period that has its Thursday."""
    week = get_period(unit, resolve_nth_weekday(position, THURSDAY if unit == "week" else SATURDAY, period))
    return replace(week, end=min(week.end, period.end))


@RULES.register("PERIOD", f"{POSITION} unit:(month|quarter|half) {OF_PERIOD}")
def resolve_nth_subperiod(position: int, unit: str, period: Period) -> Period:
    """Example: "the ninth month of next year", "the first half of June"."""
    if unit == "half":
        return replace(period, end=get_part_date("middle", period, period.start)) if position == 1 else period
    start_dates = [day for day in list_days(period) if day.day == 1 and get_period(unit, day).start == day]
    return get_period(unit, select_day(start_dates, position))


@RULES.register("DAY", "day_number:NUMBER of? period:PERIOD", after="on")
@RULES.register("DAY", "period:PERIOD (on the?|by the?|the)? day_number:ORDINAL", is_phrase_final=True)
@RULES.register("DAY", "the? day_number:ORDINAL of? period:PERIOD", "the? day_number:NUMBER of period:PERIOD")
def resolve_day_of_relative_month(day_number: int, period: Period) -> date | None:
    """Example: "the 20th of next month", "next month on the 20th"."""
    return period.start.replace(day=day_number) if period.unit == "month" else None


@RULES.register("DAY", "the? day_number:ORDINAL of the month")
def resolve_day_of_implicit_month(day_number: int, reference_date: date) -> date:
    """Example: "the first of the month"."""
    return get_next_occurrence(day_number, None, reference_date)


@RULES.register("DAY", f"{PART} period:PERIOD", "period:PERIOD 's? part:end")
def resolve_period_part(part: str, period: Period, reference_date: date) -> date:
    """Example: "early next week", "mid-June", "the end of Q3", "March end"."""
    return clamp_to_reference_date(get_part_date(part, period, reference_date), period, reference_date)


@RULES.register("DAY", f"the? unit:{CALENDAR_UNIT} 's? part:end", after=f"{DATE_PREPOSITION}|at")
@RULES.register("DAY", f"the unit:{CALENDAR_UNIT} ((is|'s) (out|over|up)|ends)", after=DEADLINE_PREPOSITION)
@RULES.register("DAY", f"{PART} the? unit:{CALENDAR_UNIT}", not_before="of (DAY|the ORDINAL)")
def resolve_implicit_period_part(unit: str, reference_date: date, part: str = "end") -> date:
    """Example: "the end of the month", "by year end". "The start of the week" said on a Thursday is next Monday."""
    period = get_period(unit, reference_date)
    if get_part_date("early" if part in ("start", "beginning") else part, period, reference_date) < reference_date:
        period = get_period(unit, reference_date, offset=1)
    return resolve_period_part(part, period, reference_date)


@RULES.register("DAY", "the? day_number:ORDINAL", after="(week|weekend) (of|commencing|beginning|starting|ending)")
def resolve_day_that_names_week(day_number: int, reference_date: date) -> date:
    """Example: "the 14th" in "the week of the 14th"."""
    return get_next_occurrence(day_number, None, reference_date)


@RULES.register("PERIOD", "(the? week relation:(of|commencing|beginning|starting|ending)|w c) on? WEEKDAY? day:DAY")
def resolve_week_of_day(day: date, relation: str = "commencing") -> Period:
    """Example: "the week of 8 March", "w/c 8 March". A Sunday names the week that follows it."""
    return get_period("week", day, offset=1 if day.weekday() == SUNDAY and relation != "ending" else 0)


@RULES.register("PERIOD", "the? weekend of day:DAY", "day:DAY weekend")
def resolve_weekend_of_day(day: date) -> Period:
    """Example: "the weekend of Halloween" is the weekend nearest to it."""
    return get_period("weekend", day - timedelta(days=2))
