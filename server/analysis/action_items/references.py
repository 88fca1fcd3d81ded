"""Finds what "it", "them" or "her" stands for."""

from collections.abc import Iterator, Sequence
from enum import Enum, auto

from analysis.action_items.noun_phrases import NounPhrase, find_noun_phrases, read_noun_phrase
from analysis.action_items.utterances import Utterance, get_preceding
from analysis.action_items.vocabulary import NAME, WORDS
from analysis.action_items.vocatives import find_vocatives

MAX_UTTERANCE_DISTANCE = 8
DISTANCE_PENALTY = 0.7
MISMATCH_PENALTY = 2.5
MIN_SALIENCE = -3.0


class Referent(Enum):
    THING = auto()  # "it"
    THINGS = auto()  # "those"
    TOPIC = auto()  # "that", or an omitted object
    PERSON = auto()  # "her"
    PEOPLE = auto()  # "call them", which can also be an organisation


def find_antecedent(
    utterances: Sequence[Utterance],
    utterance: Utterance,
    token_index: int,
    referent: Referent,
    *,
    max_distance: int = MAX_UTTERANCE_DISTANCE,
) -> NounPhrase | None:
    """Return the most salient noun phrase before `utterance.tokens[token_index]` that can be the `referent`."""
    scored_phrases = [
        (_score_salience(phrase) - _score_mismatch(phrase, referent) - DISTANCE_PENALTY * distance, phrase)
        for distance, phrases in enumerate(_list_earlier_phrases(utterances, utterance, token_index, max_distance))
        for phrase in phrases
    ]
    score, phrase = max(scored_phrases, key=lambda pair: pair[0], default=(0.0, None))
    return phrase if score >= MIN_SALIENCE else None


def find_afterthought(utterance: Utterance, token_index: int) -> NounPhrase | None:
    """Return "the towels" of "I'll count them today, the towels", given the index of "the"."""
    phrase = read_noun_phrase(utterance, token_index) if utterance.get_symbol(token_index) == "the" else None
    return phrase if phrase and phrase.indexes.stop == len(utterance.tokens) else None


def _list_earlier_phrases(
    utterances: Sequence[Utterance], utterance: Utterance, token_index: int, max_distance: int
) -> Iterator[list[NounPhrase]]:
    """Yield the concrete noun phrases of each recent utterance that has any, the nearest utterance first."""
    for other in (utterance, *get_preceding(utterances, utterance, max_distance)):
        addressed_indexes = {index for vocative in find_vocatives(other) for index in vocative}
        phrases = [
            phrase
            for phrase in find_noun_phrases(other)
            if not phrase.is_abstract
            and phrase.head_index not in addressed_indexes
            and (other is not utterance or phrase.indexes.stop <= token_index)
        ]
        if phrases:
            yield phrases


def _score_salience(phrase: NounPhrase) -> float:
    """Prefer what a sentence is about: a definite, specific subject or object, rather than a place or a predicate."""
    utterance, start = phrase.utterance, phrase.indexes.start
    previous_symbol = utterance.get_symbol(start - 1)
    is_definite = utterance.symbols[start] in {"the", "those", "that", "these"} or utterance.get_tag(start) == "PRP$"
    is_oblique = previous_symbol in WORDS["preposition"] - {"about", "of"}
    # In "the regulator expects a report", the work concerns the object.
    is_agent = (
        utterance.get_tag(phrase.indexes.stop) in {"VBZ", "VBD", "VBP"}
        and utterance.get_tag(phrase.indexes.stop + 1) in {"DT", "PRP$"}
        and utterance.symbols[phrase.indexes.stop] not in WORDS["finite_auxiliary"]
    )
    is_predicate = previous_symbol in {"is", "was", "are", "'s"} and utterance.get_symbol(start - 2) in {
        "it",
        "that",
        "they",
    }
    return (
        1.0 * utterance.is_clause_start(start)
        + 0.7 * is_definite
        + 0.4 * (len(phrase.indexes) - is_definite > 1)
        - 1.0 * is_oblique
        - 1.5 * is_agent
        - 0.7 * is_predicate
    )


def _score_mismatch(phrase: NounPhrase, referent: Referent) -> float:
    if referent is Referent.PERSON:
        return 0 if phrase.is_person else 3 * MISMATCH_PENALTY
    if referent is Referent.PEOPLE:
        return 0 if phrase.is_person and phrase.head != NAME else MISMATCH_PENALTY / 2
    if phrase.head == NAME:
        return 2 * MISMATCH_PENALTY
    has_other_number = referent is not Referent.TOPIC and phrase.is_plural != (referent is Referent.THINGS)
    return MISMATCH_PENALTY * (has_other_number + phrase.is_person)
