import pytest

from analysis.action_items.tests.helpers import FRIDAY, MONDAY, THURSDAY, extract_fields, extract_texts

REQUEST = "Can you call the bank by Friday?"


@pytest.mark.parametrize("redirection", ["Tom, how about you?", "Tom, could you?", "Tom?"])
def test_declined_request_goes_to_next_addressee(redirection):
    fields = extract_fields(REQUEST, "I can't, I'm away.", redirection, (3, "Yeah, all right."))

    assert fields == [("Call the bank", "Tom", FRIDAY)]


def test_next_report_does_not_take_ownerless_task():
    assert extract_fields("The gate needs fixing. Tom?", "Yes, the budget is fine.") == [("Fix the gate", None, None)]


def test_call_for_volunteer_gives_task_to_replier():
    fields = extract_fields("The gate needs fixing. Any takers?", "Give it here.")

    assert fields == [("Fix the gate", "Speaker 2", None)]


@pytest.mark.parametrize("reply", ["I can't see why not.", "I have no problem with that.", "Nope, don't mind."])
def test_negative_idiom_accepts(reply):
    assert extract_fields(REQUEST, reply) == [("Call the bank", "Speaker 2", FRIDAY)]


@pytest.mark.parametrize("reply", ["Count me out.", "I'm up to my eyes.", "Beat you to it."])
def test_idiom_declines_or_reports_completion(reply):
    assert extract_fields(REQUEST, reply) == []


@pytest.mark.parametrize("reply", ["Sure. I'll phone the surgery on Monday.", "Gladly. It goes out on Monday."])
def test_acceptance_with_date_completes_request(reply):
    assert extract_fields("Can you book the dentist?", reply) == [("Book the dentist", "Speaker 2", MONDAY)]


def test_take_care_of_it_keeps_requested_verb():
    turns = ("The filter is blocked. Can you clean it tomorrow?", "I'll take care of it.")

    assert extract_texts(*turns) == ["Clean the filter"]


@pytest.mark.parametrize("limit", ["I've got until Friday", "and that's due Friday", "that can't wait past Friday"])
def test_time_limit_is_deadline(limit):
    assert extract_fields(f"I need to renew the permit, {limit}.") == [("Renew the permit", "Speaker 1", FRIDAY)]


@pytest.mark.parametrize(
    ("text", "expected_owner"),
    [
        ("I told Engineering already, they'll clear the drain tomorrow.", "Engineering"),
        ("Ana and Tom have the tools, they have agreed to clear the drain tomorrow.", "Ana and Tom"),
        ("Oh, and Drainage will clear the drain tomorrow.", "Drainage"),
        ("My sister Ana is going to clear the drain tomorrow.", "Ana"),
        ("My brother Tom is handy, he'll clear the drain tomorrow.", "Tom"),
        ("The drain needs clearing tomorrow.", "Speaker 1"),
    ],
)
def test_indirectly_named_owner(text, expected_owner):
    assert extract_fields(text) == [("Clear the drain", expected_owner, THURSDAY)]


def test_lower_case_name_in_address_is_owner():
    assert extract_fields("Okay, joy, could you call the bank by Friday?", "Sure.") == [
        ("Call the bank", "Joy", FRIDAY)
    ]


@pytest.mark.parametrize(
    ("text", "expected_texts"),
    [
        ("Tom, hire a generator, would you?", ["Hire a generator"]),
        ("That leaves the catalogue, which I'll send to press on Friday.", ["Send the catalogue to press"]),
        ("The pads have expired. I'll order a fresh set tomorrow.", ["Order a fresh set of the pads"]),
        ("I plan on cleaning the filter and testing the pump by Friday.", ["Clean the filter", "Test the pump"]),
        ("Painting the fence is my job for tomorrow.", ["Paint the fence"]),
    ],
)
def test_task_has_complete_object(text, expected_texts):
    assert extract_texts(text) == expected_texts


@pytest.mark.parametrize(
    "text",
    [
        "He'd say, you'll dig that trench by Sunday.",
        "They wanted me to fix the gate by Friday.",
        "I thought of entering the contest next week.",
        "We should get a second truck. I could run it.",
        "If I win the lottery I'll buy the pub tomorrow.",
    ],
)
def test_recollection_or_idea_is_no_task(text):
    assert extract_texts(text, "Ha.") == []
