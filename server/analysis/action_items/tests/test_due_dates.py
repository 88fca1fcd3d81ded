from datetime import date

import pytest

from analysis.action_items.tests.helpers import FRIDAY, MONDAY, THURSDAY, extract_items

PROMISE = "I'll send the report."
DATED_PROMISE = "I'll send the report by Friday."


def extract_due_dates(*turns):
    return [item.due_date for item in extract_items(*turns)]


def test_trailing_deadline_covers_both_tasks():
    assert extract_due_dates("I'll print the flyers and book the hall by Friday.") == [FRIDAY, FRIDAY]


def test_each_task_keeps_own_deadline():
    assert extract_due_dates("I'll print the flyers tomorrow and book the hall by Monday.") == [THURSDAY, MONDAY]


@pytest.mark.parametrize(
    "turns",
    [
        ["On Friday I'll send the report."],
        [PROMISE, "By when?", "Friday."],
        [PROMISE, "Friday is fine."],
        ["The report is due on Friday.", "I'll write it."],
        ["They gave us until Friday, so I'll send the report by then."],
        ["I'll send the report. I need two days."],
    ],
    ids=["fronted", "answer", "approval", "earlier_turn", "by_then", "time_allowance"],
)
def test_deadline_outside_task_phrase_is_applied(turns):
    assert extract_due_dates(*turns) == [FRIDAY]


@pytest.mark.parametrize(
    "turns",
    [
        ["I'll send the report by Friday. No, make it Monday."],
        [DATED_PROMISE, "Could you make it Monday?", "Sure."],
        [DATED_PROMISE, "Friday you are in court.", "True. Monday, then."],
    ],
    ids=["own_correction", "accepted_proposal", "objection"],
)
def test_later_correction_wins(turns):
    assert extract_due_dates(*turns) == [MONDAY]


def test_refused_date_keeps_deadline():
    assert extract_due_dates(DATED_PROMISE, "Could you make it Thursday?", "No, I'm travelling.") == [FRIDAY]


def test_date_of_other_topic_is_not_applied():
    assert extract_due_dates(PROMISE, "The car park is closed on Monday.") == [None]


@pytest.mark.parametrize(
    "text",
    [
        "I'll book the room for the June 5th party.",
        "I'll move the standup to Thursday.",
        "I'll tell the client we're shipping on Friday.",
    ],
)
def test_date_of_object_is_no_deadline(text):
    assert extract_due_dates(text) == [None]


def test_vague_deadline_keeps_its_phrase():
    [item] = extract_items("I'll send the report ASAP.")

    assert (item.due_date, item.deadline_expression) == (None, "ASAP")


@pytest.mark.parametrize(
    ("statement", "event"),
    [
        ("The launch is on March 20th.", "the launch"),
        ("We aim for discharge on March 20th.", "discharge"),
        ("The mop-up will be on March 20th.", "the mop-up"),
    ],
)
def test_deadline_counts_from_event_date(statement, event):
    assert extract_due_dates(statement, f"I'll send the report two days before {event}.") == [date(2027, 3, 18)]


@pytest.mark.parametrize("expression", ["by thirsty", "to-morrow", "to marrow"])
def test_misheard_day_is_recovered(expression):
    assert extract_due_dates(f"I'll send the report {expression}.") == [THURSDAY]


@pytest.mark.parametrize("ending", ["on sundries", "by Mandy", "on Tuscany", "to Sandy", "on money"])
def test_word_that_resembles_day_is_kept(ending):
    assert extract_due_dates(f"I'll send the report {ending}.") == [None]


def test_time_that_the_owner_needs_replaces_the_requested_deadline():
    assert extract_due_dates("Can you send the report today?", "Yes. I'll need until Thursday.") == [THURSDAY]
