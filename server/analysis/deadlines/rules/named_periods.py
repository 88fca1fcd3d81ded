"""Months, quarters, halves and years that are named without a day."""

from datetime import date

from analysis.deadlines.arithmetic import Period, get_numbered_period, get_period
from analysis.deadlines.patterns import RuleList
from analysis.deadlines.rules.fragments import (
    CALENDAR_UNIT,
    DATE_INTRODUCTION,
    DEADLINE_PREPOSITION,
    PERIOD_PART,
    YEAR_SUFFIX,
)

RULES = RuleList()

PERIOD_INTRODUCTION = f"{DATE_INTRODUCTION}|{PERIOD_PART}|in|during|within"
QUARTER_PATTERNS = (
    f"the? number:ORDINAL quarter ({YEAR_SUFFIX}|of the year)?",
    "year:YEAR q number:NUMBER",
    f"(q|quarter) number:NUMBER {YEAR_SUFFIX}?",
)


@RULES.register("PERIOD", "the? month:MONTH after_next")
def resolve_month_after_next(month: int, reference_date: date) -> Period:
    """Example: "the March after next"."""
    return get_period("month", resolve_next_named_month(month, reference_date).start, offset=12)


@RULES.register("PERIOD", "this? (next|coming) month:MONTH")
def resolve_next_named_month(month: int, reference_date: date) -> Period:
    """Example: "next June" is the first June after the current month."""
    return get_numbered_period("month", month, None, get_period("month", reference_date, offset=1).start)


@RULES.register("PERIOD", "(this|the month of)? month:MONTH", after=PERIOD_INTRODUCTION, is_phrase_final=True)
@RULES.register("PERIOD", "month:MONTH", after=f"{DEADLINE_PREPOSITION}|{PERIOD_PART} of?")
@RULES.register("PERIOD", "month:MONTH", before="end")
@RULES.register("PERIOD", f"month:MONTH {YEAR_SUFFIX}", "year:(YEAR|RELATIVE_YEAR) in? month:MONTH", "this month:MONTH")
def resolve_month(month: int, reference_date: date, year: int | None = None) -> Period:
    """Example: "by June", "November 2027"."""
    return get_numbered_period("month", month, year, reference_date)


@RULES.register("PERIOD", *QUARTER_PATTERNS, after=PERIOD_INTRODUCTION, is_phrase_final=True)
@RULES.register("PERIOD", *QUARTER_PATTERNS, before="end")
def resolve_quarter(number: int, reference_date: date, year: int | None = None) -> Period | None:
    """Example: "by Q3", "in the first quarter of next year"."""
    return get_numbered_period("quarter", number, year, reference_date) if 1 <= number <= 4 else None


@RULES.register("PERIOD", f"h number:NUMBER {YEAR_SUFFIX}?", after=PERIOD_INTRODUCTION, is_phrase_final=True)
def resolve_half_year(number: int, reference_date: date, year: int | None = None) -> Period | None:
    """Example: "by the end of H1"."""
    return get_numbered_period("half", number, year, reference_date) if number in (1, 2) else None


@RULES.register("PERIOD", f"calendar week number:NUMBER {YEAR_SUFFIX}?", f"week number:NUMBER {YEAR_SUFFIX}")
def resolve_iso_week(number: int, reference_date: date, year: int | None = None) -> Period:
    """Example: "calendar week 23", "week 23 of 2027". A bare "week 3" can count from the start of a term."""
    current_year, current_number, _ = reference_date.isocalendar()
    default_year = current_year if number >= current_number else current_year + 1
    return get_period("week", date.fromisocalendar(year or default_year, number, 1))


@RULES.register(
    "PERIOD", "(the year)? year:YEAR", after=f"{DEADLINE_PREPOSITION}|{PERIOD_PART}|of|in", is_phrase_final=True
)
@RULES.register("PERIOD", "year:RELATIVE_YEAR")
def resolve_year(year: int, reference_date: date) -> Period | None:
    """Example: "by 2028", "next year". A past year is history or an amount: "cut it by 2000"."""
    return get_period("year", date(year, 1, 1)) if year >= reference_date.year else None


@RULES.register(
    "PERIOD", "the? unit:weekend", after=f"^|{DEADLINE_PREPOSITION}|over|at|on|during|after", not_before="of"
)
@RULES.register("PERIOD", f"the unit:{CALENDAR_UNIT}", after="within|(WEEKDAY|day|workday|week|weekend|half) (of|in)")
def resolve_implicit_period(unit: str, reference_date: date) -> Period:
    """Example: "over the weekend", "within the month", "the last day of the quarter"."""
    return get_period(unit, reference_date)
