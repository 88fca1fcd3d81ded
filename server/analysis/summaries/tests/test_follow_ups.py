import pytest

from analysis.summaries.tests.helpers import get_texts, summarize_turns


def find_follow_ups(*turns):
    return get_texts(summarize_turns(*turns).follow_ups)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Let's come back to annual pricing once the test ends.", "Revisit annual pricing once the test ends."),
        ("Let's park the rebrand for now.", "Revisit the rebrand."),
        ("We'll discuss the budget next week.", "Discuss the budget next week."),
        ("We haven't decided whether to renew the lease.", "Decide whether to renew the lease."),
        ("We still haven't figured out who pays for the server.", "Decide who pays for the server."),
        ("We don't know yet when the permit arrives.", "Find out when the permit arrives."),
        ("The open question is who pays for the insurance.", "Work out who pays for the insurance."),
        ("We're still waiting on the permit.", "We are still waiting on the permit."),
        ("The venue is still undecided.", "The venue is still undecided."),
    ],
)
def test_open_matter_is_a_follow_up(text, expected):
    assert find_follow_ups(f"1: {text}") == [expected]


def test_question_that_nobody_can_answer_is_a_follow_up():
    assert find_follow_ups("1: Who is doing the catering?", "2: No idea.") == ["Who is doing the catering?"]


def test_open_question_with_a_dangling_pronoun_is_left_out():
    assert find_follow_ups("1: Should they get laptops?", "2: No idea.") == []


def test_answered_question_is_no_follow_up():
    assert find_follow_ups("1: Who is doing the catering?", "2: The hotel.") == []


def test_matter_that_is_decided_later_is_no_follow_up():
    assert find_follow_ups("1: Let's come back to the logo.", "2: Fine.", "1: We settled on the blue logo.") == []


def test_deferred_proposal_is_a_follow_up():
    follow_ups = find_follow_ups("1: I propose we issue guest permits.", "2: Hmm.", "3: Let's table that.")

    assert follow_ups == ["Decide whether to issue guest permits."]


def test_deferred_question_names_its_subject():
    follow_ups = find_follow_ups("1: Can we talk about the travel budget?", "2: Let's discuss that next time.")

    assert follow_ups == ["Discuss the travel budget next time."]
