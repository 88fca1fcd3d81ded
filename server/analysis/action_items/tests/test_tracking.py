import pytest

from analysis.action_items import find_same_task
from analysis.action_items.tests.helpers import FRIDAY, MONDAY, THURSDAY, extract_fields, extract_texts

REQUEST = "Can you review the contract by Friday?"


def test_accepted_request_goes_to_replier():
    assert extract_fields(REQUEST, "Can do.") == [("Review the contract", "Speaker 2", FRIDAY)]


@pytest.mark.parametrize("reply", ["No, sorry.", "Yeah, I can't, I'm away.", "I already did that."])
def test_declined_or_finished_request_is_dropped(reply):
    assert extract_fields(REQUEST, reply) == []


def test_volunteer_takes_declined_request():
    fields = extract_fields(REQUEST, "I'm swamped.", (3, "Leave it with me."))

    assert fields == [("Review the contract", "Speaker 3", FRIDAY)]


def test_refusal_with_other_date_accepts_request():
    assert extract_fields(REQUEST, "Not by Friday. Monday works.") == [("Review the contract", "Speaker 2", MONDAY)]


def test_need_without_taker_has_no_owner():
    assert extract_fields("We need to raise the threshold.", "We do.") == [("Raise the threshold", None, None)]


def test_accepted_offer_is_task():
    assert extract_texts("I could ask the council.", "Please do.") == ["Ask the council"]


def test_declined_offer_is_dropped():
    assert extract_texts("Shall I order the badges tomorrow?", "No, we have plenty.") == []


def test_omission_becomes_task_when_taken():
    fields = extract_fields("Did you call the bank?", "Not yet, I'll do it tomorrow.")

    assert fields == [("Call the bank", "Speaker 2", THURSDAY)]


@pytest.mark.parametrize("correction", ["Actually, make that Tom.", "Tom instead of Ana.", "Tom will do it instead."])
def test_later_reassignment_wins(correction):
    assert extract_fields("Ana will send the report by Friday.", correction) == [("Send the report", "Tom", FRIDAY)]


def test_same_work_with_also_is_second_task():
    fields = extract_fields("Tom will submit a timesheet by Friday.", "Ana will also submit a timesheet by Monday.")

    assert [owner for _, owner, _ in fields] == ["Tom", "Ana"]


def test_cancellation_drops_task_in_focus():
    assert extract_texts("I'll order the flyers. No, scratch that.") == []


def test_cancellation_drops_task_that_it_names():
    texts = extract_texts("I'll order the flyers.", "I'll book the hall.", "Actually, forget the flyers.")

    assert texts == ["Book the hall"]


def test_cancellation_after_change_of_topic_keeps_task():
    assert extract_texts("I'll order the flyers.", "Do we have enough chairs?", "Never mind.") == ["Order the flyers"]


def test_recap_completes_owner_and_date():
    fields = extract_fields("We need to book the venue.", "It's popular.", "To recap, Ana to book the venue by Friday.")

    assert fields == [("Book the venue", "Ana", FRIDAY)]


def test_pronoun_continues_task_of_same_sentence():
    fields = extract_fields("I have to make a reservation, I'll do that tomorrow.")

    assert fields == [("Make a reservation", "Speaker 1", THURSDAY)]


@pytest.mark.parametrize("text", ["Email the sales report", "Send the report", "Take care of the sales report"])
def test_reworded_task_is_same_task(text):
    assert find_same_task(text, ["Book the venue", "Send the sales report to Ana"]) == 1


@pytest.mark.parametrize("text", ["Send the tax report", "Send the sales report to Tom", "Review the sales report"])
def test_other_object_recipient_or_verb_is_other_task(text):
    assert find_same_task(text, ["Send the sales report to Ana"]) is None


def test_dismissal_of_later_idea_keeps_task():
    assert extract_texts("I'll book a survey.", "Should I be bleaching it?", "No, leave it.") == ["Book a survey"]


def test_request_for_information_with_deadline_is_task():
    assert extract_fields("Can you let me know the headcount by Friday?", "Sure.")[0][1:] == ("Speaker 2", FRIDAY)
