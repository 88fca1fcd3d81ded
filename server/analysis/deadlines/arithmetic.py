"""Calendar arithmetic. Weeks run Monday to Sunday, and quarters are calendar quarters."""

from calendar import FRIDAY, SATURDAY, monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

MONTH_COUNT_BY_UNIT = {"month": 1, "quarter": 3, "half": 6, "year": 12}
MINUTES_PER_DAY = 24 * 60
# 29 February can be eight years away.
MAX_SEARCH_MONTHS = 8 * 12 + 1


@dataclass(frozen=True)
class Period:
    """A week, weekend, month, quarter, half or year. `end` is inclusive."""

    unit: str
    start: date
    end: date


@dataclass(frozen=True)
class Duration:
    months: int = 0
    days: int = 0
    working_days: int = 0
    minutes: int = 0


def get_period(unit: str, day: date, offset: int = 0) -> Period:
    """Return the period that is `offset` periods after the one of `day`."""
    if unit in ("week", "weekend"):
        monday = day + timedelta(days=-day.weekday(), weeks=offset)
        return Period(unit, monday + timedelta(days=SATURDAY if unit == "weekend" else 0), monday + timedelta(days=6))
    month_count = MONTH_COUNT_BY_UNIT[unit]
    start = date(day.year, 1, 1) + relativedelta(months=((day.month - 1) // month_count + offset) * month_count)
    return Period(unit, start, start + relativedelta(months=month_count, days=-1))


def get_numbered_period(unit: str, number: int, year: int | None, reference_date: date) -> Period:
    """Return month, quarter or half `number` of `year`. Without `year`, return the first one that has not ended."""
    month = (number - 1) * MONTH_COUNT_BY_UNIT[unit] + 1
    period = get_period(unit, date(year or reference_date.year, month, 1))
    if year is None and period.end < reference_date:
        return get_period(unit, date(reference_date.year + 1, month, 1))
    return period


def get_period_due_date(period: Period, reference_date: date) -> date:
    """Return the Friday of a week, or the last day of any other period."""
    if period.unit != "week":
        return period.end
    return clamp_to_reference_date(min(get_weekday_in_week(FRIDAY, period.start), period.end), period, reference_date)


def clamp_to_reference_date(day: date, period: Period, reference_date: date) -> date:
    """Return `reference_date` when `day` has passed and `period` has not."""
    return reference_date if day < reference_date <= period.end else day


def get_weekday_in_week(weekday: int, day: date) -> date:
    return day + timedelta(days=weekday - day.weekday())


def get_weekday_on_or_after(weekday: int, day: date) -> date:
    return day + timedelta(days=(weekday - day.weekday()) % 7)


def get_weekday_after(weekday: int, day: date) -> date:
    return get_weekday_on_or_after(weekday, day + timedelta(days=1))


def list_days(period: Period) -> list[date]:
    return [period.start + timedelta(days=offset) for offset in range((period.end - period.start).days + 1)]


def generate_occurrences(day_number: int, earliest_date: date) -> Iterator[date]:
    """Yield the dates from `earliest_date` on whose day of the month is `day_number`."""
    for offset in range(MAX_SEARCH_MONTHS):
        year, month_index = divmod(earliest_date.year * 12 + earliest_date.month - 1 + offset, 12)
        is_valid = 1 <= day_number <= monthrange(year, month_index + 1)[1]
        if is_valid and (day := date(year, month_index + 1, day_number)) >= earliest_date:
            yield day


def get_next_occurrence(day_number: int, month: int | None, earliest_date: date) -> date:
    """Return the first matching date from `earliest_date` on. Raises ValueError when no year has one."""
    for day in generate_occurrences(day_number, earliest_date):
        if month in (None, day.month):
            return day
    raise ValueError(f"day_number={day_number} does not exist in month={month}")


def add_duration(day: date, duration: Duration, sign: int = 1) -> date:
    """Add `duration`, or subtract it when `sign` is -1. Minutes count only as whole days."""
    day += relativedelta(months=duration.months, days=duration.days + duration.minutes // MINUTES_PER_DAY) * sign
    for _ in range(duration.working_days):
        day += timedelta(days=sign)
        while day.weekday() >= SATURDAY:
            day += timedelta(days=sign)
    return day
