import pytest

from analysis.action_items.long_meetings import find_assignment_indexes
from analysis.action_items.readability import is_readable
from analysis.action_items.tests.helpers import extract_fields, extract_texts

SMALL_TALK = ["The weather was poor.", "The traffic was worse."] * 25
MISHEARD_TALK = "That snurged, and the trowelly was bedconceivering."


def extract_from_long_meeting(text):
    return extract_texts(*SMALL_TALK, text, *SMALL_TALK)


def test_long_meeting_keeps_task_with_deadline():
    assert extract_from_long_meeting("Ana to send the report by Friday.") == ["Send the report"]


def test_long_meeting_keeps_plain_promise():
    assert extract_from_long_meeting("I'll email the supplier.") == ["Email the supplier"]


@pytest.mark.parametrize("text", ["We need to reduce the size.", "I'll add a button.", "I'll write some stuff."])
def test_long_meeting_drops_thinking_aloud(text):
    assert extract_from_long_meeting(text) == []


def test_long_meeting_reads_clipped_assignment_in_wrap_up():
    fields = extract_fields(
        *SMALL_TALK, *SMALL_TALK, "So for the next meeting, marketing gonna be working on the user requirements."
    )

    assert fields == [("Work on the user requirements", "Marketing", None)]


def test_assignment_passage_needs_share_of_highest_relevance():
    assert find_assignment_indexes([0.3, 0.0, 0.0, 0.0, 0.9, 0.3]) == {4, 5}


def test_meeting_with_low_relevance_has_no_assignment_passage():
    assert find_assignment_indexes([0.1, 0.05]) == set()


@pytest.mark.parametrize("text", ["Figure out how", "Write some stuff down", "Send to the board", "Look at this"])
def test_text_without_object_is_unreadable(text):
    assert not is_readable(text)


def test_garbled_transcript_drops_undated_imperative():
    assert extract_texts((1, MISHEARD_TALK), (1, "Bring the mule.")) == []


def test_garbled_transcript_keeps_dated_imperative():
    assert extract_texts((1, MISHEARD_TALK), (1, "Bring the mule tomorrow.")) == ["Bring the mule"]


def test_long_meeting_keeps_deadline_counted_from_now():
    assert extract_from_long_meeting("I'll add a test two weeks from now.") == ["Add a test"]
