from datetime import UTC, date, datetime

import pytest

from analysis.deadlines import get_reference_date, resolve_due_date
from analysis.deadlines.holiday_dates import get_holiday_date
from analysis.deadlines.lexicon import generate_holiday_entries

WEDNESDAY = date(2027, 3, 3)
FRIDAY = date(2027, 3, 5)
SATURDAY = date(2027, 3, 6)


def parametrize_expressions(expressions_by_date):
    cases = [
        (expression, date.fromisoformat(iso_date))
        for iso_date, expressions in expressions_by_date.items()
        for expression in expressions
    ]
    return pytest.mark.parametrize(("expression", "expected"), cases)


@parametrize_expressions(
    {
        "2027-03-05": ["Friday", "by Friday", "before Friday", "this Friday", "this coming Friday", "Fri"],
        "2027-03-06": ["Sat", "by this Sat"],
        "2027-03-10": ["Wednesday", "a week today"],
        "2027-03-12": [
            "next Friday",
            "Friday next week",
            "next week on Friday",
            "Friday next",
            "a week on Friday",
            "a week from Friday",
            "Friday week",
            "Friday the 12th",
            "the Friday after next",
            "two Fridays from now",
        ],
        "2027-03-15": ["Monday two weeks from now", "next to next Monday", "Monday the week after next"],
    }
)
def test_weekday_resolves_to_expected_week(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@parametrize_expressions(
    {
        "2027-03-03": [
            "today",
            "tonight",
            "end of day",
            "right after this call",
            "by close of play",
            "this arvo",
            "today itself",
            "by 5 p.m.",
            "before lunch",
            "within the hour",
        ],
        "2027-03-04": [
            "first thing in the morning",
            "tomorrow EOD",
            "by half past four tomorrow",
            "after 2 pm tomorrow",
        ],
        "2027-03-05": [
            "by five thirty pm on Friday",
            "COB Friday",
            "Friday at 5.30",
            "the day after tomorrow",
            "by day after",
        ],
        "2027-03-09": [
            "Tuesday morning next week",
            "March 9 10 am",
            "at five on the ninth",
            "seven in the evening of the 9th",
        ],
    }
)
def test_time_of_day_does_not_change_day(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@parametrize_expressions(
    {
        "2027-03-05": ["this week", "end of the week", "EOW", "before the weekend", "before the week is out"],
        "2027-03-07": ["over the weekend"],
        "2027-03-08": ["start of next week", "the start of the week"],
        "2027-03-09": ["early next week"],
        "2027-03-10": ["mid next week"],
        "2027-03-12": ["next week", "end of next week", "w/c 8 March", "the week of the 8th", "calendar week 10"],
        "2027-03-19": ["the week after next", "next to next week"],
        "2027-03-31": ["end of month", "by month end", "end of the quarter", "by March end", "Q1"],
        "2027-04-30": ["next month"],
        "2027-05-31": ["before June", "May"],
        "2027-06-04": ["the first week of June", "June first week"],
        "2027-06-15": ["mid-June", "the middle of June"],
        "2027-06-30": [
            "by June",
            "next quarter",
            "the second quarter of the year",
            "end of H1",
            "the first half of the year",
        ],
        "2027-07-30": ["the last working day of July"],
        "2027-10-22": ["the second to last Friday of October"],
        "2027-10-29": ["the last Friday of October"],
        "2027-12-31": ["end of year", "by year's end"],
        "2028-03-31": ["next March", "Q1 next year", "next year March"],
    }
)
def test_period_resolves_to_its_due_day(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@parametrize_expressions(
    {
        "2027-03-04": ["the next business day", "within 24 hours"],
        "2027-03-05": ["in a couple of days", "in a day or two", "in forty-eight hours", "after two days"],
        "2027-03-06": ["in three days", "in 2-3 days"],
        "2027-03-08": ["three working days", "within 3 business days"],
        "2027-03-13": ["in a week and a half", "in one week and three days"],
        "2027-03-17": ["in a fortnight", "in two weeks' time", "over the next couple of weeks"],
        "2027-04-02": ["within thirty (30) days"],
        "2027-04-03": ["in a month", "within the next month"],
        "2027-07-01": ["in a hundred and twenty days"],
    }
)
def test_duration_counts_from_reference_date(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@parametrize_expressions(
    {
        "2026-12-01": ["1 December 2026"],
        "2027-03-03": ["March 3rd", "the third"],
        "2027-03-15": ["the 15th", "the fifteenth", "by 15th", "Monday, March 15"],
        "2027-03-25": ["2027-03-25", "25/03/2027", "3/25/27", "25.03.2027", "3/25", "25-Mar-27"],
        "2027-04-02": ["the second", "the 2nd of next month"],
        "2028-02-29": ["February 29"],
        "2028-05-21": ["May twenty-first twenty twenty-eight", "the 21st of May next year", "21 May '28"],
    }
)
def test_calendar_date_resolves_to_stated_year_or_next_occurrence(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@parametrize_expressions(
    {
        "2027-03-28": ["by Easter"],
        "2027-04-05": ["the second Monday after Easter"],
        "2027-11-25": ["before Thanksgiving"],
        "2027-11-26": ["Black Friday"],
        "2027-12-24": ["Christmas Eve", "the Friday before Christmas", "the day before Christmas"],
        "2028-02-14": ["Valentine’s Day", "valentines day"],
    }
)
def test_holiday_resolves_to_next_occurrence(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@parametrize_expressions(
    {
        "2027-03-04": ["by Friday, no, Thursday", "friday sorry i mean tomorrow", "today or tomorrow"],
        "2027-03-05": ["Thursday or Friday", "Thursday, make that Friday", "between Thursday and Friday"],
        "2027-03-11": ["next Tuesday, no, Thursday", "Tuesday next week, sorry, Thursday", "next Tuesday or Thursday"],
        "2027-06-04": ["June 3rd, no, the 4th", "June 2 to 4", "the 3rd of June, no, the 4th"],
    }
)
def test_correction_or_later_alternative_takes_precedence(expression, expected):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) == expected


@pytest.mark.parametrize(
    "expression",
    [
        "",
        "ASAP",
        "next sprint",
        "next meeting",
        "in a few days",
        "end of the financial year",
        "in the new year",
        "01/02/2027",
        "February 30",
        "Friday the 13th",
        "Tuesday 5 March",
        "the fifth Friday of March",
        "last Friday",
        "two days ago",
        "every Friday",
        "in 9999 years",
        "a few days before Christmas",
    ],
)
def test_expression_without_single_upcoming_date_is_unresolved(expression):
    assert resolve_due_date(expression, reference_date=WEDNESDAY) is None


def test_this_friday_on_friday_is_reference_date():
    assert resolve_due_date("this Friday", reference_date=FRIDAY) == FRIDAY


def test_end_of_week_on_saturday_is_reference_date():
    assert resolve_due_date("end of the week", reference_date=SATURDAY) == SATURDAY


def test_every_listed_holiday_has_date():
    holidays = {holiday for _, _, holiday in generate_holiday_entries()}

    assert {get_holiday_date(holiday, 2027).year for holiday in holidays} == {2027}


def test_reference_date_is_local_date():
    assert get_reference_date(datetime(2027, 3, 4, 1, 30, tzinfo=UTC), "America/Chicago") == WEDNESDAY


def test_reference_date_rejects_naive_datetime():
    with pytest.raises(ValueError, match="has no UTC offset"):
        get_reference_date(datetime.fromisoformat("2027-03-04T01:30"), "UTC")
