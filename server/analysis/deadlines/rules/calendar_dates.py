"""Dates with a named month, numeric dates and holidays."""

import re
import time
from datetime import date, timedelta

from analysis.deadlines.arithmetic import Period, get_next_occurrence, get_numbered_period, get_period
from analysis.deadlines.holiday_dates import Holiday, get_holiday_date, get_next_holiday_date
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.fragments import (
    DATE_INTRODUCTION,
    DAY_NUMBER,
    DEADLINE_PREPOSITION,
    REVISION,
    YEAR_SUFFIX,
)
from analysis.deadlines.rules.period_parts import resolve_nth_week

RULES = RuleList()

MAX_SHORT_YEAR_DISTANCE = 5
# Fractions and idioms that have the form of a day and a month.
NON_DATE_PAIRS = frozenset({"1/2", "1/3", "2/3", "1/4", "3/4", "24/7", "1/1"})


def order_day_and_month(first: int, second: int) -> tuple[int, int]:
    """Return (day, month). Raises ValueError when both orders are valid and differ, as in 01/02."""
    if first != second and max(first, second) <= 12:
        raise ValueError(f"first={first} and second={second} can both be the month")
    return max(first, second), min(first, second)


@RULES.register("DAY", "digits:NUMERIC_DATE")
def resolve_numeric_date(digits: str) -> date | None:
    """Example: "2027-03-05", "25/03/2027", "3/25/27", but not the version "1.13.10"."""
    first, second, third = re.split(r"\D", digits)
    if len(first) == 4:
        return date(int(first), int(second), int(third))
    if len(third) != 4 and (len(third) != 2 or "." in digits):
        return None
    day_number, month = order_day_and_month(int(first), int(second))
    year = int(third) if len(third) == 4 else time.strptime(third, "%y").tm_year
    return date(year, month, day_number)


@RULES.register("DAY", "digits:NUMBER_PAIR", after=f"{DEADLINE_PREPOSITION}|on|deadline|WEEKDAY|TIME", not_before="of")
def resolve_number_pair(digits: str, reference_date: date) -> date | None:
    """Example: "by 3/25", "on 25/3", "by 03/2027"."""
    if digits in NON_DATE_PAIRS:
        return None
    day_or_year, month = order_day_and_month(*map(int, re.split(r"\D", digits)))
    if day_or_year >= 1000:
        return get_period("month", date(day_or_year, month, 1)).end
    return get_next_occurrence(day_or_year, month, reference_date)


@RULES.register("PERIOD", "month:MONTH (position:ORDINAL|last) unit:week")
def resolve_week_after_month(month: int, unit: str, reference_date: date, position: int = -1) -> Period:
    """Example: "June first week" in Indian English."""
    return resolve_nth_week(position, unit, get_numbered_period("month", month, None, reference_date))


@RULES.register("DAY", f"the? {DAY_NUMBER} month:MONTH short_year:NUMBER", is_phrase_final=True)
def resolve_date_with_short_year(day_number: int, month: int, short_year: int, reference_date: date) -> date | None:
    """Example: "5-Mar-27"."""
    year = 2000 + short_year
    return date(year, month, day_number) if abs(year - reference_date.year) <= MAX_SHORT_YEAR_DISTANCE else None


@RULES.register(
    "DAY",
    f"the? ORDINAL of? month:MONTH {REVISION} the? day_number:ORDINAL",
    not_before="of|MONTH",
    is_phrase_final=True,
)
def resolve_revised_day_of_month(day_number: int, month: int, reference_date: date) -> date:
    """Example: "the 3rd of June, no, the 4th"."""
    return get_next_occurrence(day_number, month, reference_date)


@RULES.register(
    "DAY",
    f"(the|this)? (next|coming)? day_number:ORDINAL (day? of)? (this|next|coming)? month:MONTH {YEAR_SUFFIX}?",
    f"the? day_number:NUMBER of month:MONTH {YEAR_SUFFIX}?",
    f"(this|next|coming)? month:MONTH the? day_number:ORDINAL {YEAR_SUFFIX}?",
    f"(the|this|next)? day_number:NUMBER month:MONTH {YEAR_SUFFIX}?",
    "year:YEAR month:MONTH day_number:NUMBER",
    f"(this|next|coming)? month:MONTH day_number:NUMBER {YEAR_SUFFIX}?",
)
def resolve_day_and_month(day_number: int, month: int, reference_date: date, year: int | None = None) -> date:
    """Example: "the third of March", "March 3rd", "3 March 2027"."""
    return date(year, month, day_number) if year else get_next_occurrence(day_number, month, reference_date)


@RULES.register("VAGUE", "early? in the holiday:HOLIDAY")
def match_new_year_season(holiday: Holiday) -> Unresolved | None:
    """Example: "in the new year", which is not 1 January."""
    return UNRESOLVED if (holiday.month, holiday.day) == (1, 1) else None


@RULES.register("DAY", "the? next holiday:HOLIDAY")
def resolve_next_holiday(holiday: Holiday, reference_date: date) -> date:
    """Example: "next Easter"."""
    return get_next_holiday_date(holiday, reference_date + timedelta(days=1))


@RULES.register(
    "DAY", f"this? holiday:HOLIDAY {YEAR_SUFFIX}?", after=f"{DATE_INTRODUCTION}|at|over", is_phrase_final=True
)
@RULES.register("DAY", "the holiday:HOLIDAY", after=DEADLINE_PREPOSITION, is_phrase_final=True)
@RULES.register("DAY", "the? holiday:HOLIDAY", before="week|weekend")
@RULES.register("DAY", "year:(YEAR|RELATIVE_YEAR) 's? holiday:HOLIDAY", is_phrase_final=True)
def resolve_holiday(holiday: Holiday, reference_date: date, year: int | None = None) -> date:
    """Example: "by Christmas", "before Diwali 2027", but not "on Christmas cards"."""
    return get_holiday_date(holiday, year) if year else get_next_holiday_date(holiday, reference_date)
