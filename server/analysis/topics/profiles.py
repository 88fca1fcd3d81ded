"""Reduces a meeting to weighted terms."""

import heapq
import math
import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from analysis.text import is_common_word
from analysis.topics.terms import (
    MID_SENTENCE_NAME_PATTERN,
    WORD_PATTERN,
    Term,
    find_person_names,
    find_term_keys,
    get_term,
)
from analysis.types import Segment

MAX_TERM_COUNT = 120
NAME_WEIGHT = 1.4
NON_NOUN_WEIGHT = 0.6
OPENING_TERM_COUNT = 12
OPENING_NAME_TERM_COUNT = 4
OPENING_CHARACTER_COUNT = 250

QUESTION_PATTERN = re.compile(r"[^.?!\n]*\?")


@dataclass(frozen=True)
class Profile:
    """`counts` has every term key in order of first mention.

    `weights` is a unit vector over the top keys, in descending order.
    `person_keys` are the participants' names, which `counts` leaves out.
    """

    counts: Mapping[str, int]
    weights: Mapping[str, float]
    terms: Mapping[str, Term]
    opening_name_weights: Mapping[str, float]
    person_keys: frozenset[str]
    text: str
    word_count: int


def build_profile(segments: Sequence[Segment]) -> Profile:
    text = "\n".join(segment.text for segment in segments)
    person_names = find_person_names(text, {segment.speaker for segment in segments if segment.speaker})
    mid_sentence_names = set(MID_SENTENCE_NAME_PATTERN.findall(text))
    spelling_counts = Counter(WORD_PATTERN.findall(text))
    counts: Counter[str] = Counter()
    terms: dict[str, Term] = {}
    name_keys = set()
    for spelling, count in spelling_counts.items():
        word = spelling.lower()
        if word in person_names or not (term := get_term(word)):
            continue
        counts[term.key] += count
        terms.setdefault(term.key, term)
        if word not in spelling_counts and (spelling in mid_sentence_names or not is_common_word(word)):
            name_keys.add(term.key)
    weights = {
        key: _compute_weight(term, count=counts[key], term_index=term_index, is_name=key in name_keys)
        for term_index, (key, term) in enumerate(terms.items())
    }
    return Profile(
        counts=counts,
        weights=_normalize_top_weights(weights),
        terms=terms,
        opening_name_weights=_compute_opening_name_weights(text, weights=weights, name_keys=name_keys),
        person_keys=frozenset(find_term_keys(" ".join(person_names))),
        text=text,
        word_count=len(text.split()),
    )


def _compute_weight(term: Term, *, count: int, term_index: int, is_name: bool) -> float:
    """A meeting states its subject first, so its opening terms count up to double."""
    class_weight = NAME_WEIGHT if is_name else 1.0 if term.is_noun else NON_NOUN_WEIGHT
    return term.rarity * class_weight * math.log2(1 + count) * (1 + math.exp(-term_index / OPENING_TERM_COUNT))


def _compute_opening_name_weights(text: str, *, weights: Mapping[str, float], name_keys: set[str]) -> dict[str, float]:
    """Give 1 to a proper name that is both the first and the heaviest term.

    A name in a question is skipped, since it is often small talk: "How was Lisbon?".
    """
    opening_keys = name_keys & find_term_keys(QUESTION_PATTERN.sub("", text[:OPENING_CHARACTER_COUNT]))
    return {
        key: math.exp(-term_index / OPENING_NAME_TERM_COUNT) * weight / max(weights.values())
        for term_index, (key, weight) in enumerate(weights.items())
        if key in opening_keys and weight
    }


def _normalize_top_weights(weights: Mapping[str, float]) -> dict[str, float]:
    top_keys = heapq.nlargest(MAX_TERM_COUNT, weights, key=weights.__getitem__)
    norm = math.hypot(*(weights[key] for key in top_keys)) or 1.0
    return {key: weights[key] / norm for key in top_keys}
