import pytest

from analysis.summaries.tests.helpers import LONG_DISCUSSION, get_texts, summarize_turns
from analysis.types import ActionItem


def find_decisions(*turns):
    return get_texts(summarize_turns(*turns).decisions)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We decided to move the launch to March.", "Move the launch to March."),
        ("So, um, we've we've agreed not to renew the lease, you know.", "Do not renew the lease."),
        ("The decision is to outsource the payroll.", "Outsource the payroll."),
        ("We settled on the blue logo.", "Go with the blue logo."),
        ("We agreed that the budget stays at ten thousand.", "The budget stays at ten thousand."),
        ("Oak flooring it is, then.", "Go with oak flooring."),
        ("Okay, yes, let's go with tulips.", "Go with tulips."),
        ("The board approved the merger.", "The board approved the merger."),
        ("The offsite is cancelled.", "The offsite is cancelled."),
        ("We're switching to monthly billing.", "Switch to monthly billing."),
        ("We're not offering refunds.", "Do not offer refunds."),
        ("So no visitors after nine, that's final.", "There will be no visitors after nine."),
        ("We decided against the rebrand.", "Do not go ahead with the rebrand."),
        ("So we're not doing the trade show.", "Do not go ahead with the trade show."),
        ("We have consensus on dropping the opcode.", "Drop the opcode."),
        ("The budget stays at ten thousand.", "The budget stays at ten thousand."),
        ("Going forward, all migrations need a second reviewer.", "All migrations need a second reviewer."),
        ("We'll postpone the audit, which is a relief.", "Postpone the audit."),
    ],
)
def test_decision_is_rewritten_as_a_whole_line(text, expected):
    assert find_decisions(f"1: {text}") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "If the test fails, we'll postpone the launch.",
        "Maybe we'll drop the newsletter.",
        "We haven't decided to cancel the offsite.",
        "I don't think we'll cancel the offsite.",
        "Did we decide to cancel the offsite?",
        "Should we cancel the offsite?",
        "Last year we decided to close the Leeds office.",
        "Let's move on to the next item.",
        "Let's go ahead and get started.",
        "We'll keep them off it.",
        "Let's go with three.",
        "The cash agreed to the last dollar.",
        "We should drop the newsletter.",
    ],
)
def test_unsettled_or_unreadable_remark_is_no_decision(text):
    assert find_decisions(f"1: {text}") == []


def test_accepted_proposal_is_a_decision():
    assert find_decisions("1: Shall we drop the late fees?", "2: Yes.") == ["Drop the late fees."]


def test_refused_proposal_is_no_decision():
    assert find_decisions("1: Let's drop the demo.", "2: No, sales needs it.") == []


def test_pronoun_is_replaced_by_the_subject_of_the_question():
    assert find_decisions("1: What about the workshop?", "2: Let's postpone it.") == ["Postpone the workshop."]


def test_pronoun_with_two_possible_antecedents_drops_the_line():
    assert find_decisions("1: Does the workshop clash with the audit?", "2: Let's postpone it.") == []


def test_corrected_date_replaces_the_first():
    decisions = find_decisions("1: Let's move the launch to March.", "2: Hmm.", "1: Actually, let's make it April.")

    assert decisions == ["Move the launch to April."]


def test_corrected_decision_cites_the_correction_first():
    brief = summarize_turns("1: Let's move the launch to March.", "2: Hmm.", "1: Actually, let's make it April.")

    assert brief.decisions[0].segment_indexes == (2, 0)


def test_reversed_decision_shows_only_its_final_form():
    decisions = find_decisions(
        "1: We decided to cancel the offsite.", "2: The hotel is paid for.", "1: Okay, then we'll keep the offsite."
    )

    assert decisions == ["Keep the offsite."]


def test_withdrawn_decision_appears_nowhere():
    brief = summarize_turns("1: The spring offsite is cancelled.", "1: No wait, scratch that.")

    assert "cancelled" not in " ".join(get_texts((*brief.summary, *brief.key_points, *brief.decisions)))


def test_decision_ends_where_an_unpunctuated_task_starts():
    decisions = find_decisions("1: we decided to move the launch to march anna to send the report by friday")

    assert decisions == ["Move the launch to March."]


def test_decision_that_repeats_an_owned_task_is_left_out():
    task = ActionItem("Cancel the newsletter", (0,), owner="Ana")

    assert summarize_turns("1: We'll cancel the newsletter.", action_items=[task]).decisions == ()


def test_explicit_decision_replaces_a_task_that_nobody_took():
    task = ActionItem("Hire two agents", (0,))

    brief = summarize_turns("1: We decided to hire two agents.", action_items=[task])

    assert (get_texts(brief.decisions), brief.action_items) == (["Hire two agents."], ())


def test_long_meeting_keeps_an_explicit_decision():
    assert find_decisions(*LONG_DISCUSSION, "1: We decided to lease the van.") == ["Lease the van."]


def test_long_meeting_decision_also_cites_where_its_subject_was_discussed():
    brief = summarize_turns("2: Is the van worth buying?", *LONG_DISCUSSION[:180], "1: We decided to lease the van.")

    assert brief.decisions[0].segment_indexes == (181, 0)


def test_endorsed_suggestion_is_a_decision():
    assert find_decisions("1: We should offer free training.", "2: Good idea.") == ["Offer free training."]


@pytest.mark.parametrize(("reply", "expected"), [("I agree.", ["Drop the newsletter."]), ("Yeah.", [])])
def test_tentative_idea_needs_a_clear_endorsement(reply, expected):
    assert find_decisions("1: Maybe we should drop the newsletter.", f"2: {reply}") == expected


def test_order_that_answers_a_choice_is_a_decision():
    assert find_decisions("1: Do we keep the swamp map?", "2: Cut it.") == ["Cut the swamp map."]


def test_late_correction_changes_only_its_half_of_a_decision():
    decisions = find_decisions(
        "1: Let's push the release to the 20th and keep the beta open.",
        *LONG_DISCUSSION[:20],
        "1: Let's make the release the 21st.",
    )

    assert decisions == ["Push the release to the 21st and keep the beta open."]


def test_new_date_replaces_a_task_that_nobody_took():
    task = ActionItem("Postpone the fair", (0,), deadline_expression="until May")

    brief = summarize_turns("1: Let's postpone the fair until May.", action_items=[task])

    assert (get_texts(brief.decisions), brief.action_items) == (["Postpone the fair until May."], ())


def test_work_with_a_deadline_stays_a_task():
    task = ActionItem("Cancel the newsletter", (0,), deadline_expression="by Friday")

    assert summarize_turns("1: We'll cancel the newsletter by Friday.", action_items=[task]).action_items == (task,)


def test_long_meeting_drops_a_choice_that_nobody_discussed():
    assert find_decisions("1: Let's go for a small lunch.", *LONG_DISCUSSION) == []


@pytest.mark.parametrize(
    ("proposal", "reply", "expected"),
    [
        ("What if we moved the standup to ten?", "Good idea.", "Move the standup to ten."),
        ("How about dropping the free tier?", "Yeah, let's do that.", "Drop the free tier."),
        ("All in favour of raising the dues?", "Aye.", "Raise the dues."),
        ("Any objections to moving the retro to Thursday?", "None.", "Move the retro to Thursday."),
        ("So we're going with Acme?", "Yes.", "Go with Acme."),
        ("Do we want oak or pine?", "Oak.", "Go with oak."),
        ("The linen cover is cheaper.", "The linen cover, then.", "Go with the linen cover."),
        ("The shed has a window.", "Fine, the batteries go in the shed.", "The batteries go in the shed."),
        ("The roof takes eighteen panels.", "We'll go with fourteen.", "Go with fourteen panels."),
        ("That is five to two.", "The motion to repave the yard passes.", "Repave the yard."),
        ("Monday is a holiday.", "Tuesday it is for the release.", "Go with Tuesday for the release."),
    ],
)
def test_exchange_that_settles_a_matter_is_a_decision(proposal, reply, expected):
    assert find_decisions(f"1: {proposal}", f"2: {reply}") == [expected]


@pytest.mark.parametrize(
    ("remark", "reply"),
    [
        ("Okay, let's do the annual report.", "Sure."),
        ("Are we making progress on the roof?", "Yes."),
        ("So we're going with Acme?", "I don't know."),
        ("So we're paying for two hundred seats?", "Yes."),
        ("The hall is empty.", "We're not selling enough tickets."),
        ("How is the server?", "The load remains high."),
        ("Who has the key?", "Maria has it."),
        ("The audit came back.", "Okay. No findings."),
    ],
)
def test_exchange_that_only_reports_is_no_decision(remark, reply):
    assert find_decisions(f"1: {remark}", f"2: {reply}") == []


def test_reported_would_becomes_will():
    assert find_decisions("1: We agreed that the cover would be linen.") == ["The cover will be linen."]


def test_long_meeting_decision_cites_no_passage_that_shares_only_the_main_subject():
    brief = summarize_turns(*LONG_DISCUSSION, "1: We decided to translate the report.")

    assert brief.decisions[0].segment_indexes == (len(LONG_DISCUSSION),)
