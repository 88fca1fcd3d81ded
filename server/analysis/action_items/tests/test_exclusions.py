import pytest

from analysis.action_items.tests.helpers import extract_texts

NON_TASKS = {
    "done": "I sent the report on Friday.",
    "past_promise": "Tom said he'd fix the gate last week.",
    "regret": "Somebody should have told the landlord.",
    "negation": "Tom won't fix the gate by Friday.",
    "no_need": "No need to check the shed.",
    "hypothetical": "If it breaks again, I'll replace the pump.",
    "idea": "We could hire a temp.",
    "speculation": "Maybe I'll repaint the office one day.",
    "habit": "I'll usually check the fridge.",
    "present_habit": "I send the invoices.",
    "prediction": "The frost will damage the vines on Friday.",
    "estimate": "You'll likely hit twenty orders by Friday.",
    "absence": "I'm taking Friday off.",
    "appointment": "I'm seeing the dentist on Friday.",
    "screen_sharing": "Let me share my screen.",
    "agenda": "Today I'll explain the budget.",
    "later_in_meeting": "I'll cover the budget in a minute.",
    "idiom": "I'll be honest, it's late.",
    "quotation": "He said, you'll polish every lever by Friday.",
    "open_question": "Do we need to tell the insurer?",
    "noun_first": "Order numbers are down.",
}


@pytest.mark.parametrize("text", NON_TASKS.values(), ids=NON_TASKS)
def test_sentence_is_no_task(text):
    assert extract_texts(text) == []


def test_meeting_move_with_deadline_is_task():
    assert extract_texts("I'll explain the budget to Tom tomorrow.") == ["Explain the budget to Tom"]


def test_polite_condition_is_not_hypothetical():
    assert extract_texts("If you like, I'll book the van.") == ["Book the van"]
