import pytest
from hypothesis import given, settings, strategies

from analysis.answers import Content, answer_question
from analysis.answers.facts import FactType, find_fact_type
from analysis.answers.sentence_index import split_sentences
from analysis.types import BriefDraft, Segment

LEASE = [
    Segment("1. Rent. Tenant shall pay $2,150 per month. The landlord is Harborview Properties."),
    Segment("2. No pets are permitted. Parking is available in bay 4."),
    Segment("3. Tenant may terminate early by paying two months' rent."),
    Segment("4. The boiler will be inspected. A cleaner visits every Friday."),
]
MEETING = [
    Segment("How much have we got for advertising?", "Tom"),
    Segment("Forty thousand.", "Ana"),
    Segment("The venue is booked. It holds two hundred people.", "Tom"),
    Segment("I think the, um, the venue is too far out.", "Priya Nair"),
]


def ask_question(question, segments):
    return answer_question(question, Content(segments, BriefDraft("Title")))


@pytest.mark.parametrize(
    ("question", "expected_text", "expected_index"),
    [
        ("How much is the rent?", "Tenant shall pay $2,150 per month.", 0),
        ("Can I have a dog?", "No pets are permitted.", 1),
        ("Can I cancel?", "Tenant may terminate early by paying two months' rent.", 2),
        ("What is Harbourview?", "The landlord is Harborview Properties.", 0),
    ],
)
def test_paraphrase_gets_the_answering_sentence(question, expected_text, expected_index):
    answer = ask_question(question, LEASE)

    assert (answer.text, answer.segment_indexes[0]) == (expected_text, expected_index)


@pytest.mark.parametrize("question", ["Is there a swimming pool?", "What is the capital of France?", "Why?"])
def test_unrelated_question_is_not_covered(question):
    assert ask_question(question, LEASE) is None


@pytest.mark.parametrize(
    ("question", "segments"),
    [
        ("How much is parking?", LEASE),
        ("When will the boiler be inspected?", LEASE),
        ("Who is the cleaner?", LEASE),
        ("What is the landlord's phone number?", LEASE),
        ("How much does the venue cost?", MEETING),
        ("How much is the software?", [Segment("The software is free of defects.")]),
    ],
)
def test_topic_without_the_fact_is_not_covered(question, segments):
    assert ask_question(question, segments) is None


def test_reply_is_quoted_with_its_question_and_cited_first():
    answer = ask_question("What is the advertising budget?", MEETING)

    assert answer.text == "Tom: “How much have we got for advertising?”\nAna: “Forty thousand.”"
    assert answer.segment_indexes == (1, 0)


def test_pronoun_is_quoted_with_its_antecedent():
    answer = ask_question("How many people does the venue hold?", MEETING)

    assert answer.text == "Tom: “The venue is booked. It holds two hundred people.”"


def test_correction_is_quoted_with_the_fact():
    segments = [Segment("The stand costs $400.", "Tom"), Segment("Sorry, make that $450.", "Tom")]

    assert (
        ask_question("How much is the stand?", segments).text == "Tom: “The stand costs $400. Sorry, make that $450.”"
    )


def test_only_the_named_speaker_is_quoted():
    answer = ask_question("What did Priya think of the venue?", MEETING)

    assert answer.text == "Priya Nair: “I think the venue is too far out.”"


def test_topic_that_the_named_speaker_did_not_raise_is_not_covered():
    assert ask_question("What did Priya say about advertising?", MEETING) is None


def test_long_discussion_is_cited_at_separate_points():
    filler = [Segment("The printer on the second floor jams every morning.", "Tom")] * 50
    battery = [Segment("The battery should last a whole year.", "Ana"), Segment("A battery adds weight.", "Tom")]

    answer = ask_question("What was said about the battery?", [*battery, *filler, *battery, *filler])

    assert {index // 52 for index in answer.segment_indexes[:2]} == {0, 1}


@pytest.mark.parametrize(
    ("question", "expected_type"),
    [
        ("What's the late fee for rent?", FactType.PRICE),
        ("In what year was it built?", FactType.DATE),
        ("How much notice is needed?", FactType.DURATION),
        ("What did Ana say when she called?", None),
        ("Can I leave when I want?", None),
    ],
)
def test_fact_type_follows_the_first_question_word(question, expected_type):
    assert find_fact_type(question) == expected_type


def test_abbreviation_does_not_end_a_sentence():
    assert split_sentences("Dr. J. Lee paid $4.50. He left.") == ["Dr. J. Lee paid $4.50.", "He left."]


TEXTS = strategies.lists(
    strategies.sampled_from(["who", "when", "how", "much", "say", "Ana", "rent", "due", "it", ".", "?", "(", "5", "租"])
).map(" ".join)


@settings(deadline=None)
@given(TEXTS, strategies.lists(strategies.builds(Segment, TEXTS, strategies.sampled_from([None, "Ana", "("]))))
def test_citations_exist_for_any_input(question, segments):
    answer = ask_question(question, segments)

    assert answer is None or set(answer.segment_indexes) <= set(range(len(segments)))


@pytest.mark.parametrize("question", ["What colour is the boiler?", "Which company inspects the boiler?"])
def test_missing_attribute_is_not_covered(question):
    assert ask_question(question, LEASE) is None


def test_sentence_inherits_the_announced_topic():
    segments = [Segment("Now, the chairs.", "Tom"), Segment("We should order sixty new ones before summer.", "Tom")]

    assert ask_question("How many chairs?", segments).segment_indexes[0] == 1


def test_spoken_explanation_includes_the_next_sentence():
    segments = [Segment("We cancelled the picnic. Heavy rain flooded the whole park.", "Tom")]

    assert "Heavy rain" in ask_question("Why was the picnic cancelled?", segments).text


def test_stray_synonym_in_a_long_meeting_is_not_covered():
    segments = [Segment("The remote control needs bigger rubber buttons.", "Tom")] * 600
    segments.append(Segment("We could move the logo.", "Ana"))

    assert ask_question("What did the team think about delays?", segments) is None


def test_quote_of_unpunctuated_text_is_bounded():
    segments = [Segment("so we kept talking " * 1000 + "and the deposit is $400", "Tom")]

    assert len(ask_question("How much is the deposit?", segments).text) < 500
