import calendar
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import numpy as np
from hypothesis import example, given, settings
from hypothesis import strategies as st

from analysis.deadlines import find_deadlines, find_event_dates, get_reference_date, resolve_due_date

seeded = settings(derandomize=True, database=None, deadline=None)


def get_month_end(day):
    return day.replace(day=calendar.monthrange(day.year, day.month)[1])


any_dates = st.dates(date(2000, 1, 1), date(2099, 12, 31))
dates = any_dates | any_dates.map(get_month_end)
weekdays = st.integers(0, 6)
time_zones = st.sampled_from(
    [
        "America/Los_Angeles",
        "America/Santiago",
        "Europe/London",
        "Asia/Kolkata",
        "Australia/Lord_Howe",
        "Pacific/Kiritimati",
    ]
)
VOCABULARY = (
    "by on in the of a next this last end mid before after from or no not at to 's week month year day quarter working "
    "Friday sat May October Easter tomorrow second 31st 0 5 30 2027 9999 3/25 31/02/2027 5:30 1.5 pm morning launch "
    "sprint soon send is half few"
)
word_lists = st.lists(st.sampled_from(VOCABULARY.split()), max_size=10)


@seeded
@given(dates, st.sampled_from([time(0, 0), time(1, 30), time(2, 30), time(23, 59)]), time_zones)
@example(date(2027, 3, 13), time(23, 59), "America/Los_Angeles")  # The next day has 23 hours.
@example(date(2027, 10, 31), time(0, 0), "Europe/London")  # This day has 25 hours.
@example(date(2027, 9, 5), time(0, 0), "America/Santiago")  # This day has no midnight.
def test_tomorrow_is_next_local_date_in_every_time_zone(local_date, local_time, time_zone):
    recorded_at = datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)

    due_date = resolve_due_date("tomorrow", reference_date=get_reference_date(recorded_at, time_zone))

    assert due_date == local_date + timedelta(days=1)


@seeded
@given(dates, weekdays)
def test_weekday_is_within_following_seven_days(reference_date, weekday):
    due_date = resolve_due_date(calendar.day_name[weekday], reference_date=reference_date)

    assert due_date.weekday() == weekday
    assert 1 <= (due_date - reference_date).days <= 7


@seeded
@given(dates, weekdays)
def test_next_weekday_is_in_following_iso_week(reference_date, weekday):
    year, week, _ = (reference_date + timedelta(weeks=1)).isocalendar()

    due_date = resolve_due_date(f"next {calendar.day_name[weekday]}", reference_date=reference_date)

    assert due_date == date.fromisocalendar(year, week, weekday + 1)


@seeded
@given(dates)
@example(date(2028, 2, 1))
def test_end_of_month_is_last_day_of_reference_month(reference_date):
    assert resolve_due_date("end of the month", reference_date=reference_date) == get_month_end(reference_date)


@seeded
@given(dates)
@example(date(2028, 1, 31))
def test_one_month_never_overflows_following_month(reference_date):
    month_end = get_month_end(get_month_end(reference_date) + timedelta(days=1))

    due_date = resolve_due_date("in a month", reference_date=reference_date)

    assert due_date == month_end.replace(day=min(reference_date.day, month_end.day))


@seeded
@given(dates, st.integers(1, 31))
def test_day_of_month_is_its_first_occurrence(reference_date, day_number):
    days = (reference_date + timedelta(days=offset) for offset in range(63))

    due_date = resolve_due_date(f"the {day_number}th", reference_date=reference_date)

    assert due_date == next(day for day in days if day.day == day_number)


@seeded
@given(dates)
@example(date(2028, 2, 29))
@example(date(2096, 3, 1))  # 2100 is no leap year.
def test_leap_day_is_in_next_leap_year(reference_date):
    leap_days = (date(year, 2, 29) for year in range(2000, 2105) if calendar.isleap(year))

    due_date = resolve_due_date("29 February", reference_date=reference_date)

    assert due_date == next(day for day in leap_days if day >= reference_date)


@seeded
@given(dates, st.integers(1, 90))
def test_working_days_agree_with_numpy(reference_date, day_count):
    due_date = resolve_due_date(f"within {day_count} working days", reference_date=reference_date)

    assert due_date == np.busday_offset(reference_date, day_count, roll="backward").item()


@seeded
@given(dates, dates, st.sampled_from(["%Y-%m-%d", "%d %B %Y", "%A, %B %d, %Y", "%a %d %b %Y"]))
def test_formatted_date_round_trips(reference_date, expected, date_format):
    assert resolve_due_date(expected.strftime(date_format), reference_date=reference_date) == expected


@seeded
@given(dates, word_lists)
def test_case_and_commas_do_not_change_due_dates(reference_date, words):
    plain, punctuated = (
        [deadline.due_date for deadline in find_deadlines(text, reference_date=reference_date)]
        for text in (" ".join(words).lower(), ", ".join(words).upper())
    )

    assert plain == punctuated


@seeded
@given(st.dates(), word_lists.map(" ".join) | st.text())
def test_spans_are_ordered_and_disjoint_for_any_text(reference_date, text):
    event_dates = find_event_dates([text], reference_date=reference_date)

    deadlines = find_deadlines(text, reference_date=reference_date, event_dates=event_dates)

    offsets = [0, *(offset for deadline in deadlines for offset in (deadline.start, deadline.end)), len(text)]
    assert offsets == sorted(offsets)
