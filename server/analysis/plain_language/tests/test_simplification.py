import re

import pytest

from analysis.plain_language import simplify_texts
from analysis.plain_language.glossary import load_glossary
from analysis.types import Segment


def simplify_text(text, **options):
    return simplify_texts([text], **options)[0]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Leverage the data.", "Use the data."),
        ("Ana utilises it.", "Ana uses it."),
        ("We are finalizing the plan.", "We are finishing the plan."),
        ("They revoked the permit.", "They withdrew the permit."),
        ("The permit was revoked.", "The permit was withdrawn."),
        ("Tom will expedite it.", "Tom will speed it up."),
        ("We found two discrepancies.", "We found two mismatches."),
        ("There are three workstreams.", "There are three areas of work."),
    ],
)
def test_replacement_is_inflected(text, expected_text):
    assert simplify_text(text) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("An amendment is needed.", "A change is needed."),
        ("This is a blocker.", "This is an obstacle."),
        ("Sign an NDA.", "Sign a non-disclosure agreement."),
        ("Lessee pays.", "The renter pays."),
    ],
)
def test_article_fits_replacement(text, expected_text):
    assert simplify_text(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "Our leverage is high.",
        "Read the amended contract.",
        "Tom provided that report.",
        "She takes a beta blocker.",
        "We have a backlog of tickets.",
        "The feature was deprioritized.",
    ],
)
def test_word_stays_where_its_replacement_does_not_fit(text):
    assert simplify_text(text) == text


@pytest.mark.parametrize(
    "text",
    [
        "Synergy Partners called.",
        "We met ROI Partners about Project Roadmap.",
        "Write to api@vendor.com.",
        "She called it a “deep dive”.",
        "Pay $4,200.50 by 5 March 2027, in Q1.",
    ],
)
def test_names_quotations_and_numbers_stay(text):
    assert simplify_text(text) == text


def test_known_name_stays_at_sentence_start():
    assert simplify_text("Lien will call.", names=["Lien Nguyen"]) == "Lien will call."


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("The tenant shall pay the rent.", "The tenant must pay the rent."),
        ("The lease shall renew.", "The lease will renew."),
        ("No tenant shall smoke.", "No tenant will smoke."),
    ],
)
def test_shall_becomes_must_only_for_a_duty(text, expected_text):
    assert simplify_text(text) == expected_text


def test_plural_abbreviation_is_spelled_out():
    assert simplify_text("Check the Q3 KPIs, etc.") == "Check the Q3 key performance indicators, and so on."


def test_definition_in_the_source_overrides_the_list():
    segments = [Segment("This is the Annual Road Review (ARR).")]

    assert simplify_text("The ARR is late.", segments=segments) == "The Annual Road Review is late."


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        (
            "Sales rose in all three regions last month, but the cost of shipping has gone up again.",
            "Sales rose in all three regions last month. But the cost of shipping has gone up again.",
        ),
        (
            "The builder must bring the goods to the site by 30 June and must keep all the records.",
            "The builder must bring the goods to the site by 30 June. The builder must keep all the records.",
        ),
        (
            "The launch will move to the end of June because the new parts have not yet left the factory.",
            "The launch will move to the end of June. This is because the new parts have not yet left the factory.",
        ),
    ],
)
def test_long_sentence_is_split(text, expected_text):
    assert simplify_text(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "If the rent is late by ten days, the owner may end the lease, and the deposit is lost.",
        "Ana said that the parts will come by the end of the week, and the price will stay the same.",
        "We did not move the launch to the end of June because the new parts were late again.",
    ],
)
def test_sentence_is_not_split_inside_a_condition_report_or_negation(text):
    assert simplify_text(text) == text


def test_no_replacement_adds_a_number():
    replacements = [text for entry in load_glossary().values() for text in entry.values()]

    assert not [text for text in replacements if re.search(r"\d", text)]
