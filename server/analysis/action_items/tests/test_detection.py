import re

import pytest

from analysis.action_items.candidates import match_constructions
from analysis.action_items.constructions import (
    DEFINITIONS,
    WRAP_UP_CONSTRUCTIONS,
    assignments,
    commitments,
    needs,
    paraphrases,
    requests,
    wrap_ups,
)
from analysis.action_items.detection import find_candidates
from analysis.action_items.tests.helpers import build_utterance, extract_texts

ALL_DEFINITIONS = (
    *DEFINITIONS,
    *paraphrases.DEFINITIONS,
    assignments.define_named_dated_work,
    requests.define_imperative,
    commitments.define_own_dated_work,
    needs.define_dated_work,
)


def get_example(define):
    example = re.search('"(.+)"', define.__doc__).group(1)
    return example if example.endswith("?") else f"{example}."


@pytest.mark.parametrize("define", ALL_DEFINITIONS)
def test_construction_matches_its_example(define):
    candidates = find_candidates(build_utterance(get_example(define)))

    assert define.__name__ in [f"define_{candidate.construction.name}" for candidate in candidates]


@pytest.mark.parametrize("define", ALL_DEFINITIONS)
def test_accepted_example_gives_one_task_with_its_verb(define):
    example = get_example(define)
    verb = find_candidates(build_utterance(example))[-1].verb

    assert [text.split()[0].lower() for text in extract_texts(example, "Okay, will do.")] == [verb]


@pytest.mark.parametrize("define", wrap_ups.DEFINITIONS)
def test_wrap_up_construction_matches_its_example(define):
    candidates = match_constructions(build_utterance(get_example(define)), WRAP_UP_CONSTRUCTIONS)

    assert [f"define_{candidate.construction.name}" for candidate in candidates] == [define.__name__]


def test_two_verbs_with_own_objects_are_two_tasks():
    assert extract_texts("I'll print the flyers and book the hall.") == ["Print the flyers", "Book the hall"]


def test_second_step_on_same_object_is_one_task():
    assert extract_texts("I'll draft the letter and send it.") == ["Draft the letter and send it"]


def test_list_of_objects_is_one_task():
    assert extract_texts("I'll order cups, plates and forks.") == ["Order cups, plates and forks"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I need to flameproof the dresses.", "Flameproof the dresses"),
        ("Tom, X-ray the pack by Friday.", "X-ray the pack"),
        ("Issue demand letters by Friday.", "Issue demand letters"),
        ("Chase the supplier by Friday.", "Chase the supplier"),
    ],
)
def test_unusual_verb_starts_task(text, expected):
    assert extract_texts(text) == [expected]


def test_promise_to_inform_named_person_is_task():
    assert extract_texts("I'll let Devin know about the delay.") == ["Let Devin know about the delay"]


def test_plural_subject_of_passive_becomes_object():
    assert extract_texts("The gutters need clearing.") == ["Clear the gutters"]


@pytest.mark.parametrize("task", ["Check whether we have to pay VAT", "Find out who's going to sign the lease"])
def test_construction_inside_embedded_question_starts_no_task(task):
    assert extract_texts(f"I'll {task[0].lower()}{task[1:]}.") == [task]
