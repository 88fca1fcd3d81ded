"""Orders the source's sentences by how well they answer a question."""

from dataclasses import dataclass
from itertools import islice, pairwise

import numpy as np

from analysis.answers.models import ModelName, Models
from analysis.answers.search import NEARBY_DISTANCE, Array, Search

TOPIC_DISTANCE = 150
# About ten minutes of speech. A longer meeting rarely answers an open question in one sentence.
MIN_DISCUSSION_TERM_COUNT = 400
MAX_EXAMINED_COUNT = 300
MAX_CANDIDATE_COUNT = 100
MIN_FACT_COVERAGE = 0.7
MIN_FACT_TERM_COUNT = 2


@dataclass(frozen=True)
class Candidate:
    sentence_index: int
    score: float


def rank_sentences(search: Search, models: Models) -> list[Candidate]:
    """Return the sentences that can be an answer, best first."""
    weights = models[select_ranking_model(search)].weights
    scores = np.sum([weights.get(name, 0) * values for name, values in build_ranking_features(search).items()], axis=0)
    is_on_topic = find_topic_sentences(search)
    indexes = [int(index) for index in np.argsort(-scores, kind="stable") if is_on_topic[index]][:MAX_EXAMINED_COUNT]
    candidates = (Candidate(index, scores[index]) for index in indexes if can_answer(search, index))
    return list(islice(candidates, MAX_CANDIDATE_COUNT))


def select_ranking_model(search: Search) -> ModelName:
    is_long_meeting = search.index.sentences[0].speaker and search.index.term_counts.sum() >= MIN_DISCUSSION_TERM_COUNT
    is_discussion = is_long_meeting and search.question.fact_type is None
    return ModelName.DISCUSSION_RANKING if is_discussion else ModelName.DIRECT_RANKING


def find_topic_sentences(search: Search) -> Array:
    """A price, a date or a person counts only in a sentence that is about what the question asks."""
    if select_ranking_model(search) == ModelName.DISCUSSION_RANKING:
        return search.measure_coverage(search.nearby_matches) > 0
    coverage = search.measure_coverage(search.context_matches)
    if search.question.fact_type is None:
        return coverage > 0
    term_counts = np.count_nonzero(search.segment_matches * search.is_required, axis=1)
    return (coverage >= MIN_FACT_COVERAGE) | ((coverage > 0) & (term_counts >= MIN_FACT_TERM_COUNT))


def can_answer(search: Search, sentence_index: int) -> bool:
    sentence = search.index.sentences[sentence_index]
    if sentence.is_heading or not (sentence.terms or search.question.fact_type):
        return False
    return search.question.is_fact_stated(sentence.text)


def build_ranking_features(search: Search) -> dict[str, Array]:
    """Each feature has one value per sentence."""
    index, weights = search.index, search.term_weights
    is_named_speaker = np.array([sentence.speaker in search.question.speakers for sentence in index.sentences], float)
    segment_lengths = np.bincount(index.segment_indexes, weights=index.term_counts)[index.segment_indexes]
    earlier_counts = search.sum_within(search.sentence_matches, before=TOPIC_DISTANCE, after=0)
    return {
        "sentence_coverage": search.sentence_matches @ weights,
        "context_coverage": search.context_matches @ weights,
        "segment_coverage": search.segment_matches @ weights,
        "nearby_density": measure_density(search.count_matches(NEARBY_DISTANCE), weights),
        "topic_density": measure_density(search.count_matches(TOPIC_DISTANCE), weights),
        "earlier_density": measure_density(earlier_counts, weights),
        "has_term_pair": find_term_pairs(search),
        "is_named_speaker": is_named_speaker,
        "named_speaker_share": measure_nearby_share(search, is_named_speaker),
        "is_question": np.array([sentence.is_question for sentence in index.sentences], float),
        "sentence_length": np.log1p(index.term_counts) / 3,
        "segment_length": np.log1p(segment_lengths) / 3,
    }


def measure_density(match_counts: Array, weights: Array) -> Array:
    """Repeats count less and less, as in BM25. The densest part of the source gets 1."""
    densities = (match_counts / (match_counts + 1.5)) @ weights
    return densities / (densities.max() or 1)


def find_term_pairs(search: Search) -> Array:
    """Mark the sentences in which two terms follow each other as they do in the question."""
    pairs = set(pairwise(term.term for term in search.question.terms))
    return np.array([not pairs.isdisjoint(pairwise(sentence.terms)) for sentence in search.index.sentences], float)


def measure_nearby_share(search: Search, is_selected: Array) -> Array:
    term_counts = search.index.term_counts
    columns = np.column_stack([term_counts * is_selected, term_counts])
    selected_counts, total_counts = search.sum_within(columns, before=NEARBY_DISTANCE, after=NEARBY_DISTANCE).T
    return selected_counts / np.maximum(total_counts, 1)
