from dataclasses import replace
from datetime import date

import pytest

from analysis.answers import Content, answer_question
from analysis.types import ActionItem, BriefDraft, BriefLine, Segment

BRIEF = BriefDraft(
    "Launch",
    summary=(BriefLine("The meeting covered the launch.", (0,)),),
    key_points=(BriefLine("The beta has 350 testers.", (1,)),),
    decisions=(BriefLine("Move the launch to June.", (2, 3)), BriefLine("Use the blue logo.", (4,))),
    follow_ups=(BriefLine("Do we need a caterer?", (5,)),),
    key_numbers=(BriefLine("$4,200", (6,), label="Monthly rent"),),
    concerns=(BriefLine("The lease renews automatically.", (7,)),),
    action_items=(
        ActionItem("Book the party", (8,), owner="Tom and Priya Nair", due_date=date(2027, 3, 9)),
        ActionItem("Send the report", (9,), owner="Ana", due_date=date(2027, 3, 5)),
        ActionItem("Order the badges", (10,), owner="Speaker 2", is_done=True),
    ),
)
REPORT_TEXT = "Ana: Send the report (deadline: Friday 5 March 2027)"
PARTY_TEXT = "Tom and Priya Nair: Book the party (deadline: Tuesday 9 March 2027)"


def ask_question(question, brief=BRIEF, **fields):
    return answer_question(question, Content([Segment("Hello.", "Lee")] * 11, brief, **fields))


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("What was decided?", "• Move the launch to June.\n• Use the blue logo."),
        ("What does Ana have to do?", REPORT_TEXT),
        ("What are the deadlines?", f"• {REPORT_TEXT}\n• {PARTY_TEXT}"),
        ("What are the key points?", "The beta has 350 testers."),
        ("What are the open questions?", "Do we need a caterer?"),
        ("What are the key numbers?", "Monthly rent: $4,200"),
        ("What are the concerns?", "The lease renews automatically."),
    ],
)
def test_question_that_the_app_suggests_is_answered(question, expected_text):
    assert ask_question(question).text == expected_text


@pytest.mark.parametrize(
    "owner", ["Will", "May", "Finance", "Dr. Ito", "José", "the design team", "Risk", "IT", "李明"]
)
def test_suggested_question_works_for_any_owner(owner):
    brief = replace(BRIEF, action_items=(*BRIEF.action_items, ActionItem("Pay the bill", (0,), owner=owner)))

    assert ask_question(f"What does {owner} have to do?", brief).text == f"{owner}: Pay the bill"


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("Summarise", "The meeting covered the launch."),
        ("What is this meeting about?", "The meeting covered the launch."),
        ("What did we decide about the logo?", "Use the blue logo."),
        ("When is the report due?", REPORT_TEXT),
        ("Who attended?", "Lee"),
        ("What is due on Friday?", REPORT_TEXT),
        ("Who is sending the report?", REPORT_TEXT),
        ("What are Priya's tasks?", PARTY_TEXT),
        ("What does Speaker 2 need to do?", "Speaker 2: Order the badges (already done)"),
        ("When is the launch?", "Move the launch to June."),
    ],
)
def test_question_selects_matching_lines(question, expected_text):
    assert ask_question(question).text == expected_text


@pytest.mark.parametrize(
    "question",
    [
        "When are the badges due?",
        "When is the party?",
        "What does Lee have to do?",
        "What does Zoe have to do?",
        "What was decided about hiring?",
    ],
)
def test_question_that_no_line_answers_is_not_covered(question):
    assert ask_question(question) is None


def test_each_listed_line_has_one_citation():
    assert ask_question("What was decided?").segment_indexes == (2, 4)


def test_first_person_means_the_user():
    assert ask_question("What do I have to do?", user_names=["Ana Ruiz"]).text == REPORT_TEXT


def test_people_who_share_a_first_name_are_kept_apart():
    brief = replace(BRIEF, action_items=(*BRIEF.action_items, ActionItem("Pay the bill", (0,), owner="Priya Shah")))

    assert ask_question("What does Priya Nair have to do?", brief).text == PARTY_TEXT


def test_long_list_says_how_many_lines_it_omits():
    brief = replace(BRIEF, decisions=BRIEF.decisions * 12)

    assert ask_question("What was decided?", brief).text.endswith("\nThe brief has 4 more.")


def test_price_question_without_a_topic_gets_the_key_amounts():
    brief = BriefDraft("Renewal", key_numbers=(BriefLine("£497", (0,), "Premium"),))

    assert answer_question("What will it cost?", Content([Segment("It rises to £497.")], brief)).text == "Premium: £497"
