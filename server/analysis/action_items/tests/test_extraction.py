from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from analysis.action_items import find_task_updates
from analysis.action_items.tests.helpers import FRIDAY, MONDAY, WEDNESDAY, build_segments, extract_fields, extract_items

FRAGMENTS = [
    *("Ana", "Will", "Dr.", "I'll", "can you", "we need to", "to", "send", "have", "leave", "is", "it", "the report"),
    *("by Friday", "two weeks", "and", "with me", "no", "sure", "scratch that", "um", "'s", ",", ".", "?", "(", "é"),
]
TURNS = st.lists(st.lists(st.sampled_from(FRAGMENTS), max_size=10).map(" ".join), max_size=4)


def test_minutes_style_sentence_gives_task_owner_and_date():
    assert extract_fields("Ana to send the report by Friday.") == [("Send the report", "Ana", FRIDAY)]


@pytest.mark.parametrize(
    "texts",
    [
        ["ana to send the report by friday"],
        ["Ana, to send the report by Friday."],
        ["Ana to send the.", "Report by.", "Friday."],
        ["We decided to move the launch to Norwich, Ana, to send the report by Friday."],
        ["We decided to move the launch to Norwich Ana to send the report by Friday."],
        ["We decided to move the launch to March, Ana.", "To send the report by Friday."],
        ["We decided to move the launch to Norwich, and Ana to send the report by Friday."],
        ["We decided to move the launch to August.", "Ana to send the report by Friday."],
    ],
)
def test_result_does_not_depend_on_punctuation_or_segments(texts):
    assert extract_fields(*((1, text) for text in texts)) == [("Send the report", "Ana", FRIDAY)]


def test_misplaced_commas_keep_each_owner():
    fields = extract_fields(
        (1, "We decided to move the launch to March, Anna, to send the report by Friday, Marcus."),
        (1, "Can you book the venue by the fifteenth?"),
    )

    assert fields == [("Send the report", "Anna", FRIDAY), ("Book the venue", "Marcus", date(2027, 3, 15))]


def test_spans_cover_owner_task_and_deadline():
    text = "Okay, Ana to send the report by Friday."

    [item] = extract_items(text)

    assert [(span.kind, text[span.start : span.end]) for span in item.spans] == [
        ("owner", "Ana"),
        ("task", "send the report"),
        ("deadline", "by Friday"),
    ]


def test_segment_that_states_the_task_is_cited_first():
    [item] = extract_items("The report is due on Friday.", "I'll write the report.")

    assert item.segment_indexes == (1, 0)


def test_empty_transcript_has_no_items():
    assert extract_items() == []


@given(TURNS)
@settings(max_examples=300, deadline=None, derandomize=True)
def test_spans_stay_inside_cited_segments_for_any_text(turns):
    for item in extract_items(*turns):
        for span in item.spans:
            assert span.segment_index in item.segment_indexes
            assert 0 <= span.start < span.end <= len(turns[span.segment_index])


def test_later_session_moves_date_of_earlier_task():
    segments = build_segments("The report slips to Monday.")

    updates = find_task_updates(segments, task_texts=["Book the venue", "Send the report"], reference_date=WEDNESDAY)

    assert {index: (item.owner, item.due_date) for index, item in updates.items()} == {1: (None, MONDAY)}


def test_later_session_reassigns_earlier_task():
    segments = build_segments("Tom takes over the report.")

    updates = find_task_updates(segments, task_texts=["Send the report"], reference_date=WEDNESDAY)

    assert updates[0].owner == "Tom"
