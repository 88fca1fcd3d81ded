import pytest

from analysis.action_items.tests.helpers import extract_texts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Yeah, I'll, um, just send the, the report by Friday then.", "Send the report"),
        ("I'll order the toner because we're nearly out.", "Order the toner"),
        ("I'll have the repairs finished by Monday.", "Finish the repairs"),
        ("The register has to be audited.", "Audit the register"),
        ("I'll see about renting a tent.", "Rent a tent"),
        ("I'll check whether the part fits.", "Check whether the part fits"),
        ("We need to raise that threshold.", "Raise the threshold"),
        ("I'll redo the retention, chart by Friday.", "Redo the retention chart"),
    ],
    ids=["fillers", "reason", "causative", "passive", "gerund", "embedded_question", "demonstrative", "stray_comma"],
)
def test_sentence_becomes_short_imperative(text, expected):
    assert extract_texts(text) == [expected]


@pytest.mark.parametrize(
    ("context", "promise", "expected"),
    [
        ("The onboarding guide is out of date.", "I'll update it.", "Update the onboarding guide"),
        ("The pallets are still in the yard.", "I'll move them today.", "Move the pallets"),
        ("We're overdue for a fire drill.", "I'll schedule one.", "Schedule the fire drill"),
        ("The door seal is cracked.", "I'll order a new one.", "Order a new door seal"),
        ("The roof is leaking.", "I'll get a quote.", "Get a quote for the roof"),
    ],
    ids=["it", "them", "one", "substitute", "missing_topic"],
)
def test_object_is_completed_from_earlier_turn(context, promise, expected):
    assert extract_texts(context, promise) == [expected]


def test_pronoun_without_antecedent_gives_no_task():
    assert extract_texts("I'll send it.") == []


def test_listener_is_replaced_by_name():
    assert extract_texts("I'm Bill.", "I'll send you a revised quote.") == ["Send Bill a revised quote"]


def test_long_text_is_cut_after_a_noun():
    [text] = extract_texts(
        "I'll send the revised floor plan to the architect with the notes on the stairs for the meeting about the "
        "extension of the library."
    )

    assert text == "Send the revised floor plan to the architect with the notes on the stairs"


def test_call_after_a_complaint_names_its_subject():
    assert extract_texts("The boiler is broken again.", "I'll call the plumber.") == [
        "Call the plumber about the boiler"
    ]


def test_call_after_another_task_borrows_no_subject():
    assert extract_texts("Renew the insurance by Friday. I need to call the dentist.")[-1] == "Call the dentist"
