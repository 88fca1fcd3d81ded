"""Finds the other passages of a long meeting in which the subject of a decision is proposed, agreed or recapped."""

import math
from collections.abc import Sequence

from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import GENERIC_STEMS, Phrase
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import get_class_stems
from analysis.text import stem_word

MAX_SOURCE_COUNT = 4
MIN_SEGMENT_GAP = 3
MIN_KEY_STEM_WEIGHT = 0.8
MIN_SHARED_STEM_COUNT = 2
UNINFORMATIVE_STEMS = GENERIC_STEMS.union(
    *map(get_class_stems, ("procedure_verb", "setting_verb", "inclusion_verb", "removal_verb", "incomplete_ending"))
)
# "Price" and "colour" can be the subject of a decision. "Feature" and "function" cannot.
VAGUE_STEMS = get_class_stems("attribute_noun") - get_class_stems("setting_noun")


def find_sources(
    phrase: Phrase, clause: Clause, probabilities: Sequence[float], transcript: Transcript
) -> tuple[Clause, ...]:
    """Return one clause of each passage, ranked by its decision probability and its overlap with `phrase`."""
    scores = {
        other: probabilities[other.index] * math.sqrt(transcript.sum_weights(shared_stems))
        for other in transcript.clauses
        if (shared_stems := phrase.stems & other.body.stems) and _names_subject(shared_stems, phrase, transcript)
    }
    passages = [clause]
    for other in sorted(scores, key=scores.__getitem__, reverse=True):
        if len(passages) > MAX_SOURCE_COUNT:
            break
        if all(abs(other.segment_indexes[0] - cited.segment_indexes[0]) >= MIN_SEGMENT_GAP for cited in passages):
            passages.append(other)
    return tuple(passages[1:])


def find_cited_segment_index(phrase: Phrase, source: Clause) -> int:
    """A clause can span segments. Return the one that holds most words of `phrase`."""
    indexes = [token.segment_index for token in source.body.tokens if stem_word(token.word) in phrase.stems]
    return max(indexes, key=indexes.count, default=source.segment_indexes[0])


def _names_subject(shared_stems: frozenset[str], phrase: Phrase, transcript: Transcript) -> bool:
    """Require a distinctive word of the decision, or two ordinary ones. The meeting's main subject is not enough."""
    informative_stems = shared_stems - UNINFORMATIVE_STEMS
    specific_stems = informative_stems - transcript.main_stems
    if specific_stems and len(informative_stems) >= MIN_SHARED_STEM_COUNT:
        return True
    return any(
        stem in phrase.subject_stems or transcript.stem_weights[stem] >= MIN_KEY_STEM_WEIGHT
        for stem in specific_stems - VAGUE_STEMS
    )
