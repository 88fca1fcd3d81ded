from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from analysis.meetings import analyze_meeting
from analysis.summaries.tests.helpers import build_segments, get_texts, summarize_turns
from analysis.types import ActionItem

SAMPLE_TRANSCRIPTS = [
    "Okay, let's get started. We decided to move the launch to March. Anna, to send the report by Friday. "
    "Marcus, can you book the venue by the fifteenth?",
    "Okay, let's get started. We decided to move the launch to March, Anna, to send the report by Friday, Marcus. "
    "Can you book the venue by the 15th?",
]
RULE_WORDS = (
    "we I we'll let's it's it that the my a no not so and to on is decided agreed go with keep make revisit what about "
    "whether launch March two Anna's actually welcome meeting next week th against do have cut because which , . ?"
)


@pytest.fixture(params=SAMPLE_TRANSCRIPTS, ids=["exact", "recognised"])
def sample_brief(request):
    return analyze_meeting(build_segments(f"1: {request.param}"), reference_date=date(2027, 1, 8))


def test_title_names_the_main_topics(sample_brief):
    assert sample_brief.title == "March launch and venue"


def test_summary_gives_decisions_then_next_steps(sample_brief):
    assert get_texts(sample_brief.summary) == [
        "It was agreed to move the launch to March.",
        "Anna will send the report, and Marcus will book the venue.",
    ]


def test_title_prefers_the_announced_name():
    brief = summarize_turns("1: Welcome to the spring launch review.", "2: The venue costs two thousand dollars.")

    assert brief.title == "Spring launch review"


def test_title_is_the_subject_that_the_opening_states():
    brief = summarize_turns("1: This is a follow-up on the website redesign.", "2: We decided to drop the hero video.")

    assert brief.title == "Website redesign"


def test_title_keeps_the_number_of_a_series():
    assert summarize_turns("1: Welcome to the core developers call number 85.").title == "Core developers call 85"


def test_title_of_a_meeting_that_opens_with_a_dated_event():
    assert (
        summarize_turns("1: So the regatta is on the 19th of June.", "2: The trailer is broken.").title
        == "Regatta planning"
    )


def test_title_names_the_kind_of_meeting():
    brief = summarize_turns("1: We are quorate.", "2: We decided to replace the elevator.")

    assert brief.title == "Committee meeting: elevator"


def test_stated_purpose_opens_the_summary_and_gives_the_title():
    brief = summarize_turns("1: We're here to choose a payroll vendor.", "2: Let's go with Acme.")

    assert brief.title == "Payroll vendor"
    assert get_texts(brief.summary) == ["The purpose was to choose a payroll vendor.", "It was agreed to go with Acme."]


def test_summary_leaves_out_a_fact_about_no_main_topic():
    brief = summarize_turns("1: We decided to drop the hero video.", "2: We are at seventy-one percent.")

    assert "percent" not in " ".join(get_texts(brief.summary))


def test_mass_noun_topic_has_no_article():
    brief = summarize_turns("1: Let's talk about speech recognition.", "2: I tried the speech recognition.")

    assert brief.summary[0].text == "The meeting was about speech recognition."


def test_greeting_in_another_language_is_no_topic():
    assert summarize_turns("1: Boa tarde.", "2: We decided to drop the hero video.").title == "Hero video"


def test_summary_names_no_speaker_label():
    task = ActionItem("Book the venue", (0,), owner="Speaker 1", owner_speaker="Speaker 1")

    brief = summarize_turns("1: I'll book the venue.", action_items=[task])

    assert get_texts(brief.summary) == ["The main topic was the venue.", "The next step is to book the venue."]


def test_key_point_in_the_summary_leaves_its_list():
    brief = summarize_turns("1: What about the pricing test?", "2: The pricing test needs two more weeks.")

    assert get_texts((*brief.summary, *brief.key_points)).count("The pricing test needs two more weeks.") == 1


def test_key_point_does_not_repeat_a_task():
    task = ActionItem("Review the supplier contract", (0,), owner="Legal")

    brief = summarize_turns("1: Legal is going to review the supplier contract on Monday.", action_items=[task])

    assert not any("Monday" in text for text in get_texts((*brief.summary, *brief.key_points)))


def test_transcript_without_words_gives_an_empty_brief():
    brief = summarize_turns("1: Um.")

    assert (brief.title, brief.summary) == ("Meeting notes", ())


@settings(deadline=None)
@given(st.lists(st.lists(st.sampled_from(RULE_WORDS.split()), max_size=10), max_size=4))
def test_every_line_of_any_transcript_cites_existing_segments(word_lists):
    brief = summarize_turns(*(f"{index % 2}: {' '.join(words)}" for index, words in enumerate(word_lists)))

    for line in (*brief.summary, *brief.key_points, *brief.decisions, *brief.follow_ups):
        assert line.segment_indexes
        assert set(line.segment_indexes) <= set(range(len(word_lists)))
