"""The ways in which English introduces a task. Each pattern matches the words before the task's verb."""

from collections.abc import Callable
from dataclasses import replace

from analysis.action_items.constructions import (
    assignments,
    commitments,
    implied_verbs,
    needs,
    omissions,
    paraphrases,
    requests,
    wrap_ups,
)
from analysis.action_items.constructions.fragments import PEOPLE
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm

__all__ = [
    "CONSTRUCTIONS",
    "DATED_WORK",
    "DEFINITIONS",
    "IMPERATIVE",
    "NAMED_DATED_WORK",
    "OWN_DATED_WORK",
    "PARAPHRASES",
    "PEOPLE",
    "WRAP_UP_CONSTRUCTIONS",
    "Construction",
    "SpeechAct",
    "VerbForm",
]

# When two constructions lead to the same verb, the earlier one wins.
DEFINITIONS = (
    *requests.DEFINITIONS,
    *assignments.DEFINITIONS,
    *commitments.DEFINITIONS,
    *needs.DEFINITIONS,
    *implied_verbs.DEFINITIONS,
    *omissions.DEFINITIONS,
)


def _build_construction(define: Callable[[], Construction]) -> Construction:
    return replace(define(), name=define.__name__.removeprefix("define_"))


CONSTRUCTIONS = tuple(map(_build_construction, DEFINITIONS))
WRAP_UP_CONSTRUCTIONS = tuple(map(_build_construction, wrap_ups.DEFINITIONS))
# These require no particular words before the verb, so they are tried only where no other construction matches.
PARAPHRASES = tuple(map(_build_construction, paraphrases.DEFINITIONS))
IMPERATIVE = _build_construction(requests.define_imperative)
OWN_DATED_WORK = _build_construction(commitments.define_own_dated_work)
NAMED_DATED_WORK = _build_construction(assignments.define_named_dated_work)
DATED_WORK = _build_construction(needs.define_dated_work)
