from datetime import date

import pytest
from hypothesis import given, settings, strategies

from analysis.plans import PlanRequest, draft_plan
from analysis.plans.classification import select_work_kind
from analysis.plans.drafting import fill_template
from analysis.plans.task_phrases import format_phrase, parse_task
from analysis.plans.vocabulary import load_work_kinds
from analysis.types import ActionItem, Segment

# A Wednesday.
TODAY = date(2027, 3, 3)
SEGMENTS = [
    Segment("The posters must be blue.", "Tom"),
    Segment("Ana, can you book the venue? Keep it under $500.", "Priya"),
    Segment("Sure.", "Ana"),
]


def plan_task(text, *, segments=(), **fields):
    return draft_plan(PlanRequest(ActionItem(text, (1, 2) if segments else (), **fields), TODAY, segments))


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Fix the login bug", "software_fix"),
        ("Fix the gate", "repair"),
        ("Book flights to Lisbon", "travel"),
        ("Write an announcement about the new login", "writing"),
        ("Email Tom the budget", "sending"),
        ("Email Tom about the budget", "notifying"),
        ("Get the sign straightened", "have_done"),
        ("need to call the bank", "conversation"),
        ("Tax return", "tax_return"),
    ],
)
def test_kind_depends_on_verb_and_object(text, expected_name):
    assert select_work_kind(parse_task(text)).name == expected_name


@pytest.mark.parametrize("text", ["Send the author a list of cuts", "Send a list of cuts to the author by Friday"])
def test_object_and_recipient_are_found_in_either_order(text):
    phrases = parse_task(text)

    assert (format_phrase(phrases.object), format_phrase(phrases.recipient)) == ("a list of cuts", "the author")


def test_every_kind_has_three_or_four_steps_that_name_the_task():
    fields = {"task": "the whole task", "it": "it"}
    plans = {name: [fill_template(step, fields) for step in kind.steps] for name, kind in load_work_kinds().items()}

    assert [name for name, plan in plans.items() if len(plan) not in (3, 4) or "whole task" not in "".join(plan)] == []


def test_plan_quotes_only_its_own_constraint():
    assert "Keep in mind: “Keep it under $500.”" in plan_task("Book the venue", segments=SEGMENTS, owner="Ana")


def test_plan_reports_back_to_the_requester():
    assert plan_task("Book the venue", segments=SEGMENTS, owner="Ana")[-1] == "Let Priya know that it is done."


def test_joint_owners_divide_the_work():
    assert plan_task("Book the venue", owner="Ana and Tom")[0] == "Agree how Ana and Tom will divide the work."


def test_checkpoint_on_a_weekend_moves_to_friday():
    assert plan_task("Book the venue", due_date=date(2027, 3, 19))[0].endswith("Target date: Friday 5 March.")


def test_task_due_today_has_one_date():
    plan = plan_task("Book the venue", due_date=TODAY)

    assert [step for step in plan if "March" in step] == plan[-1:]


def test_overdue_plan_starts_with_a_new_date():
    plan = plan_task("Book the venue", segments=SEGMENTS, owner="Ana", due_date=date(2027, 3, 1))

    assert plan[0] == "This was due on Monday 1 March. Agree a new date with Priya."


def test_plan_with_every_extra_step_has_seven():
    assert len(plan_task("Book the venue", segments=SEGMENTS, owner="Ana and Tom", due_date=date(2027, 3, 1))) == 7


@settings(deadline=None)
@given(
    strategies.lists(
        strategies.sampled_from(
            ["Send", "get", "the", "Ana", "'s", "to", "and", "of", "up", "(", "{0}", "?", "税", "a"]
        )
    ).map(" ".join)
)
def test_any_text_gets_a_plan(text):
    assert 3 <= len(plan_task(text, segments=SEGMENTS)) <= 7
