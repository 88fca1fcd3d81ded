"""Finds what "it", "them" or "her" stands for."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from analysis.action_items.noun_phrases import NounPhrase, find_noun_phrases, read_noun_phrase
from analysis.action_items.utterances import Utterance, get_preceding
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern
from analysis.action_items.vocatives import find_vocatives
from analysis.text import get_rarity

MAX_UTTERANCE_DISTANCE = 8
DISTANCE_PENALTY = 1.4
MISMATCH_PENALTY = 2.5
MIN_SALIENCE = -2.5

PRONOUN_SUBJECT = compile_pattern("<opener>* (i think)? <finite_auxiliary>? (it | that | they)")
NEED_LEAD = compile_pattern("need | needs | want | wants | missing")
WORK_LEAD = compile_pattern("<work_verb> <particle>? $")
PREDICATE_LEAD = compile_pattern(
    "(it | that | they | one | i) (is | was | are | am | 's) (just | only | like | all)? $"
)
OBJECT_PREPOSITION_LEAD = compile_pattern(
    """((what | how) about | (looking | asking | asked | ask | waiting | chasing | due) (for | on) | (out | short) of
    | low on) $"""
)


class Referent(Enum):
    THING = auto()  # "it"
    THINGS = auto()  # "those"
    KIND = auto()  # "one"
    TOPIC = auto()  # "that", or an omitted object
    PERSON = auto()  # "her"
    PEOPLE = auto()  # "call them", which can also be an organisation


@dataclass(frozen=True)
class Reference:
    """A pronoun in the clause that starts at `utterance.tokens[token_index]`. It is the object of `verb`, if any."""

    utterance: Utterance
    token_index: int
    referent: Referent
    verb: str = ""
    max_distance: int = MAX_UTTERANCE_DISTANCE


def find_antecedent(utterances: Sequence[Utterance], reference: Reference) -> NounPhrase | None:
    """Return the most salient earlier noun phrase that fits the reference."""
    scored_phrases = [
        (_score_salience(phrase) + _score_fit(phrase, reference) - DISTANCE_PENALTY * distance, phrase)
        for distance, phrase in _list_earlier_phrases(utterances, reference)
    ]
    score, phrase = max(scored_phrases, key=lambda pair: pair[0], default=(0.0, None))
    return phrase if score >= MIN_SALIENCE else None


def find_afterthought(utterance: Utterance, token_index: int) -> NounPhrase | None:
    """Return "the towels" of "I'll count them today, the towels", given the index of "the"."""
    phrase = read_noun_phrase(utterance, token_index) if utterance.get_symbol(token_index) == "the" else None
    return phrase if phrase and phrase.indexes.stop == len(utterance.tokens) else None


def _list_earlier_phrases(utterances: Sequence[Utterance], reference: Reference) -> Iterator[tuple[int, NounPhrase]]:
    """Yield each concrete noun phrase with its distance. "It's the wrong shade" keeps the topic, so it adds none."""
    distance = 0
    for utterance in (reference.utterance, *get_preceding(utterances, reference.utterance, reference.max_distance)):
        addressed_indexes = {index for vocative in find_vocatives(utterance) for index in vocative}
        end = reference.token_index if utterance is reference.utterance else len(utterance.tokens)
        phrases = [
            phrase
            for phrase in find_noun_phrases(utterance)
            if phrase.indexes.stop <= end and not phrase.is_abstract and phrase.head_index not in addressed_indexes
        ]
        yield from ((distance, phrase) for phrase in phrases)
        distance += bool(phrases) and not PRONOUN_SUBJECT.match(utterance.symbols)


def _score_salience(phrase: NounPhrase) -> float:
    """Prefer what work is done on: a definite, specific thing that is needed, rather than a place or a description."""
    utterance, start = phrase.utterance, phrase.indexes.start
    is_definite = utterance.symbols[start] in {"the", "those", "that", "these"} or utterance.get_tag(start) == "PRP$"
    preceding = utterance.symbols[max(0, start - 2) : start]
    return (
        0.8 * (phrase.lemma in WORDS["document_noun"])
        + 1.2 * bool(NEED_LEAD.search(preceding))
        + 0.7 * bool(WORK_LEAD.search(preceding))
        + 0.8 * get_rarity(utterance.tokens[phrase.head_index].word)
        + 0.5 * is_sentence_topic(phrase)
        + 0.5 * is_definite
        + 0.4 * utterance.is_question
        + 0.4 * (len(phrase.indexes) - is_definite > 1)
        - 1.1 * _is_oblique(phrase)
        - 1.2 * _is_description(phrase)
    )


def is_sentence_topic(phrase: NounPhrase) -> bool:
    """Match "The gate is stuck", "Is the gate stuck?", "It's the gate", but not "The council wants a report"."""
    utterance, start, stop = phrase.utterance, phrase.indexes.start, phrase.indexes.stop
    if utterance.get_symbol(start - 1) == "am":
        return False
    has_auxiliary = utterance.get_symbol(stop) in WORDS["finite_auxiliary"]
    if (
        utterance.get_tag(stop) in {"VBZ", "VBD", "VBP"}
        and not has_auxiliary
        and utterance.get_tag(stop + 1) in {"DT", "PRP$"}
    ):
        return False
    return (
        has_auxiliary
        or utterance.is_clause_start(start)
        or (utterance.symbols[start - 1] in WORDS["finite_auxiliary"] and utterance.get_tag(start - 2) != "MD")
    )


def _is_oblique(phrase: NounPhrase) -> bool:
    """Match "in the shed", but not "they asked for a letter"."""
    preceding = phrase.utterance.symbols[: phrase.indexes.start]
    if preceding[-1:] in {("about",), ("around",), ("over",)} and phrase.utterance.get_tag(len(preceding)) == "CD":
        return False
    return (
        bool(preceding)
        and preceding[-1] in WORDS["preposition"] - {"of"}
        and not OBJECT_PREPOSITION_LEAD.search(preceding)
    )


def _is_description(phrase: NounPhrase) -> bool:
    """Match "it's a mess" and "it's the wrong shade", but not "it's the sensor cable"."""
    utterance, start = phrase.utterance, phrase.indexes.start
    is_identification = utterance.symbols[start] == "the" and utterance.get_tag(start + 1) != "JJ"
    return not is_identification and PREDICATE_LEAD.search(utterance.symbols[:start]) is not None


def _score_fit(phrase: NounPhrase, reference: Reference) -> float:
    """Penalise the wrong number or a person for "it", and favour a document after "write" or "send"."""
    if reference.referent is Referent.PERSON:
        is_place = phrase.head == NAME and phrase.utterance.get_symbol(phrase.indexes.start - 1) in {"in", "at", "from"}
        is_apposition = phrase.head != NAME and phrase.utterance.get_symbol(phrase.indexes.stop) == NAME
        return 0 if phrase.is_person and not (is_place or is_apposition) else -3 * MISMATCH_PENALTY
    if reference.referent is Referent.PEOPLE:
        return 0 if phrase.is_person and phrase.head != NAME else -0.7 * MISMATCH_PENALTY
    if phrase.head == NAME:
        return -2 * MISMATCH_PENALTY
    if reference.referent is Referent.KIND and phrase.utterance.symbols[phrase.indexes.start] in {"a", "an"}:
        return 0 if phrase.utterance.is_question else 1.5
    is_plural = reference.referent is Referent.THINGS
    has_other_number = reference.referent is not Referent.TOPIC and phrase.is_plural != is_plural
    is_typical_object = reference.verb in WORDS["document_verb"] and phrase.lemma in WORDS["document_noun"]
    return 0.8 * is_typical_object - MISMATCH_PENALTY * (has_other_number + phrase.is_person)
