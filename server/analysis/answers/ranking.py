"""Orders the source's sentences by how well they answer a question."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from analysis.answers.facts import EXPLICIT_STRENGTH
from analysis.answers.features import AGENDA_ITEM_DISTANCE, build_ranking_features
from analysis.answers.models import ModelName, Models
from analysis.answers.questions import list_name_words
from analysis.answers.search import NEARBY_DISTANCE, TITLE_STRENGTH, Array, Search
from analysis.answers.terms import get_term

# About ten minutes of speech. A longer meeting rarely answers an open question in one sentence.
MIN_DISCUSSION_TERM_COUNT = 400
MAX_CANDIDATE_COUNT = 500
MIN_FACT_COVERAGE = 0.7
MIN_FACT_TERM_COUNT = 2


@dataclass(frozen=True)
class Candidate:
    sentence_index: int
    score: float


def rank_sentences(search: Search, models: Models) -> list[Candidate]:
    """Return the sentences that can be an answer, best first."""
    indexes, features = find_candidates(search)
    weights = models[select_ranking_model(search)].weights
    scores = np.sum([weight * features[name] for name, weight in weights.items()], axis=0)
    return sorted(map(Candidate, indexes.tolist(), scores.tolist()), key=lambda candidate: -candidate.score)


def select_ranking_model(search: Search) -> ModelName:
    is_long_meeting = search.index.is_meeting and search.index.term_counts.sum() >= MIN_DISCUSSION_TERM_COUNT
    is_discussion = is_long_meeting and search.question.fact_type is None
    return ModelName.DISCUSSION_RANKING if is_discussion else ModelName.DIRECT_RANKING


def find_candidates(search: Search) -> tuple[NDArray[np.intp], dict[str, Array]]:
    """Return the indexes and the features of the sentences that have the question's topic and its type of fact."""
    features = build_ranking_features(search)
    indexes = np.flatnonzero(find_topic_sentences(search) & find_speaker_sentences(search))
    if search.question.fact_type:
        indexes = indexes[np.argsort(-features["context_coverage"][indexes], kind="stable")[:MAX_CANDIDATE_COUNT]]
    features["fact_strength"] = np.zeros(len(search.index.sentences))
    features["fact_strength"][indexes] = [measure_fact_strength(search, index) for index in indexes.tolist()]
    indexes = np.flatnonzero(features["fact_strength"])
    return indexes, {name: values[indexes] for name, values in features.items()}


def find_topic_sentences(search: Search) -> NDArray[np.bool_]:
    """A price, a date or a person counts only in a sentence that is about what the question asks."""
    if select_ranking_model(search) == ModelName.DISCUSSION_RANKING:
        counts = search.sum_within(search.sentence_matches, before=AGENDA_ITEM_DISTANCE, after=0)
        return search.index.term_counts * search.measure_coverage(counts) > 0
    coverage = search.measure_coverage(search.context_matches)
    if search.question.fact_type is None:
        return coverage > 0
    matches = search.segment_matches
    # In "Felix joins as an engineer. He needs a mentor.", the first sentence does not say who mentors Felix.
    if search.is_required.sum() <= MIN_FACT_TERM_COUNT:
        matches = matches * (search.sum_within(search.sentence_matches, before=NEARBY_DISTANCE, after=0) > 0)
    has_enough_terms = np.count_nonzero(matches * search.is_required, axis=1) >= MIN_FACT_TERM_COUNT
    # Speech repeats its few subjects throughout, so two terms of a longer question say less there than in a document.
    if search.index.is_meeting:
        has_enough_terms &= search.measure_coverage(matches) >= MIN_FACT_COVERAGE
    return (coverage >= MIN_FACT_COVERAGE) | ((coverage > 0) & has_enough_terms)


def find_speaker_sentences(search: Search) -> NDArray[np.bool_]:
    """Only Ana's sentences answer "What did Ana say?", while one that names her also answers "When is Ana away?"."""
    question, index = search.question, search.index
    is_mentioned = np.full(len(index.sentences), not question.speakers)
    if not question.is_about_discussion:
        for word in (word for speaker in question.speakers for word in list_name_words(speaker)):
            is_mentioned[index.postings.get(get_term(word), [])] = True
    return search.is_named_speaker | is_mentioned | is_mentioned[index.antecedent_indexes]


def measure_fact_strength(search: Search, sentence_index: int) -> float:
    sentence = search.index.sentences[sentence_index]
    strength = 0 if sentence.is_heading else search.question.measure_fact_strength(sentence.text)
    # The title puts every sentence on its topic, but a percentage anywhere in a lease is not the price of the lease.
    is_title_match = search.index.has_title and search.context_matches[sentence_index].max() == TITLE_STRENGTH
    return 0 if is_title_match and strength < EXPLICIT_STRENGTH else strength
