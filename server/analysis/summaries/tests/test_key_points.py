import pytest

from analysis.summaries.key_points.ranking import rank_key_points
from analysis.summaries.lines import write_lines
from analysis.summaries.tests.helpers import LONG_DISCUSSION, build_segments, get_texts, summarize_turns
from analysis.summaries.transcript import build_transcript


def find_key_points(text, speaker_names=None):
    transcript = build_transcript(build_segments(f"1: {text}"), speaker_names or {})
    return get_texts(write_lines(rank_key_points(transcript, outcomes=[])))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Well, um, the the appeal raised like nine thousand, by the way.", "The appeal raised nine thousand."),
        ("The bad news is the supplier's missed two deliveries.", "The supplier has missed two deliveries."),
        ("We've got forty overdue invoices, haven't we?", "We have forty overdue invoices."),
        ("That supplier missed two deliveries.", "The supplier missed two deliveries."),
        ("Their contract ends on June 30th.", "The contract ends on June 30th."),
        ("Oh, the gateway certificate expired.", "The gateway certificate expired."),
        ("The water bill's doubled.", "The water bill has doubled."),
        ("The invoice for th for the ro roof is overdue.", "The invoice for the roof is overdue."),
        ("Now, the van. It failed the inspection twice.", "The van failed the inspection twice."),
        ("Churn fell to three percent, and that surprised me.", "Churn fell to three percent."),
    ],
)
def test_spoken_fact_becomes_a_written_statement(text, expected):
    assert find_key_points(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "It failed the inspection twice.",
        "That one missed two deliveries.",
        "Your manager is three weeks late.",
        "The invoice total depends on the",
        "The budget is is going we need a sup supplier.",
        "Revenue might double in March.",
        "If the supplier fails, revenue drops ten percent.",
        "Did revenue fall ten percent?",
        "The kids were sick all weekend.",
        "Suppose the disk fills up. The backup fails twice.",
        "We talked about the supplier budget.",
    ],
)
def test_remark_that_cannot_stand_alone_is_left_out(text):
    assert find_key_points(text) == []


def test_first_person_becomes_the_speaker_name():
    key_points = find_key_points("I've signed the supplier contract.", {"Speaker 1": "Ana"})

    assert key_points == ["Ana has signed the supplier contract."]


def test_first_person_of_an_unnamed_speaker_is_left_out():
    assert find_key_points("I've signed the supplier contract.") == []


def test_statement_keeps_its_reason():
    text = "The electrician is two weeks behind because the panels have not arrived."

    assert text in find_key_points(text)


def test_number_is_not_cut_at_its_conjunction():
    assert "The scheme is one hundred." not in find_key_points("The scheme is one hundred and two percent funded.")


def test_unpunctuated_statement_keeps_its_time():
    assert find_key_points("last year we raised four thousand dollars") == [
        "Last year we raised four thousand dollars."
    ]


def find_long_meeting_texts(*turns, speaker_names=None):
    brief = summarize_turns(*turns, *["2: Which battery?"] * 2, *LONG_DISCUSSION, speaker_names=speaker_names)
    return get_texts((*brief.summary, *brief.key_points))


def test_long_meeting_forecast_keeps_its_hedge():
    text = "A larger battery would raise the production cost by ten percent."

    assert text in find_long_meeting_texts(f"1: {text}")


def test_we_is_attributed_on_a_call_between_teams():
    greetings = [f"{number}: Hello." for number in range(5, 11)]

    texts = find_long_meeting_texts(
        *greetings, "1: We fixed two battery driver bugs.", speaker_names={"Speaker 1": "Ana"}
    )

    assert "Ana said we fixed two battery driver bugs." in texts
