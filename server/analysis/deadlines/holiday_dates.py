"""Dates of named holidays."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache

import holidays


@dataclass(frozen=True)
class Holiday:
    """An entry of data/holidays.toml."""

    name: str
    month: int = 0
    day: int = 0
    country: str = ""
    calendar_name: str = ""
    offset_days: int = 0


@lru_cache(maxsize=256)
def get_holiday_date(holiday: Holiday, year: int) -> date:
    """Return the first day of `holiday`. Raises ValueError when its calendar does not cover `year`."""
    if not holiday.country:
        return date(year, holiday.month, holiday.day)
    name_pattern = re.compile(rf"\b{re.escape(holiday.calendar_name)}\b(?! Holiday| \(observed)")
    for categories in ((holidays.PUBLIC,), holidays.country_holidays(holiday.country).supported_categories):
        calendar = holidays.country_holidays(holiday.country, years=year, language="en_US", categories=categories)
        if days := [day for day, name in calendar.items() if name_pattern.search(name)]:
            return min(days) + timedelta(days=holiday.offset_days)
    raise ValueError(f"calendar_name={holiday.calendar_name!r} has no date in year={year}")


def get_next_holiday_date(holiday: Holiday, earliest_date: date) -> date:
    day = get_holiday_date(holiday, earliest_date.year)
    return day if day >= earliest_date else get_holiday_date(holiday, earliest_date.year + 1)
