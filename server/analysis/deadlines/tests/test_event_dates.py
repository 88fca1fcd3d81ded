from datetime import date

import pytest

from analysis.deadlines import find_event_dates, resolve_due_date

REFERENCE_DATE = date(2027, 3, 3)
EVENT_DATE = date(2027, 6, 7)


@pytest.mark.parametrize(
    ("sentences", "expected_name"),
    [
        (["The launch is on June 7th."], "launch"),
        (["the board meeting has been moved to the seventh of june"], "board meeting"),
        (["The board meets on June 7th."], "board meeting"),
        (["The Easter review is on June 7th."], "easter review"),
        (["We open on the 7th of June."], "opening"),
        (["We go live on June 7th."], "go live"),
        (["The concrete pour is on June 7th."], "concrete pour"),
        (["Do we have a date for the mediation?", "We do, it's confirmed for June 7th."], "mediation"),
        (["When is the audit?", "June 7th."], "audit"),
        (["The launch is on May 5th.", "We moved the launch to June 7th."], "launch"),
    ],
)
def test_statement_gives_event_its_date(sentences, expected_name):
    assert find_event_dates(sentences, reference_date=REFERENCE_DATE) == {expected_name: EVENT_DATE}


@pytest.mark.parametrize(
    "sentence",
    [
        "The launch was on Friday.",
        "The launch is in June.",
        "The launch is not on Friday.",
        "I'll plan the launch on Friday.",
    ],
)
def test_sentence_without_upcoming_event_day_gives_no_date(sentence):
    assert find_event_dates([sentence], reference_date=REFERENCE_DATE) == {}


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("before the product launch", EVENT_DATE),
        ("ahead of launch", EVENT_DATE),
        ("before we launch", EVENT_DATE),
        ("two days before the launch", date(2027, 6, 5)),
        ("two working days before the launch", date(2027, 6, 3)),
        ("the Friday before the launch", date(2027, 6, 4)),
        ("the day after the launch", date(2027, 6, 8)),
        ("within a week of the launch", date(2027, 6, 14)),
        ("before the audit", None),
    ],
)
def test_deadline_counts_from_event_date(expression, expected):
    event_dates = {"product launch": EVENT_DATE}

    assert resolve_due_date(expression, reference_date=REFERENCE_DATE, event_dates=event_dates) == expected


@pytest.mark.parametrize("expression", ["before the client meeting", "before the review", "before the launch"])
def test_different_or_ambiguous_event_is_unresolved(expression):
    event_dates = {
        "meeting": EVENT_DATE,
        "design review": EVENT_DATE,
        "budget review": REFERENCE_DATE,
        "launch party": EVENT_DATE,
    }

    assert resolve_due_date(expression, reference_date=REFERENCE_DATE, event_dates=event_dates) is None
