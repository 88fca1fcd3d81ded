"""Decides whether the best sentence is about the question at all."""

import numpy as np

from analysis.answers.features import find_term_pairs
from analysis.answers.models import ModelName, Models
from analysis.answers.search import Array, Search
from analysis.text import get_zipf_frequency

# Below one half, since unrelated questions outnumber answerable ones in training.
MIN_SUPPORT_PROBABILITY = 0.1
# A term stands for about three words of text, and matches about three forms of its word.
CHANCES_PER_TERM = 9
MIN_ZIPF_FREQUENCY = 2.5
# Zipf frequencies count occurrences per 10**9 words.
ZIPF_EXPONENT = 9
COUNT_SMOOTHING = 0.01
LENGTH_SCALE = 5


def is_supported(search: Search, sentence_index: int, models: Models) -> bool:
    features = build_support_features(search, sentence_index)
    return models[ModelName.SUPPORT].predict_probability(features) >= MIN_SUPPORT_PROBABILITY


def build_support_features(search: Search, sentence_index: int) -> dict[str, float]:
    is_name = np.array([term.is_name for term in search.question.terms])
    is_missing = search.source_matches == 0
    return {
        "best_context_coverage": float(search.measure_coverage(search.context_matches).max()),
        "nearby_coverage": float(search.measure_coverage(search.nearby_matches[sentence_index])),
        "best_nearby_coverage": float(search.measure_coverage(search.nearby_matches).max()),
        "has_term_pair": float(find_term_pairs(search).max()),
        "has_missing_name": float(any(is_name & is_missing)),
        "missing_term_count": float(np.log1p(np.count_nonzero(search.is_required & is_missing))),
        "exact_coverage": float(search.measure_coverage(np.floor(search.source_matches))),
        "matched_keyness": float(np.log1p((search.context_matches @ measure_keyness(search)).max())),
        "source_length": float(np.log1p(search.index.term_counts.sum()) / LENGTH_SCALE),
    }


def measure_keyness(search: Search) -> Array:
    """Return the log ratio of each term's count to its expected count in any English text of the source's length.

    An hour of speech has "delay" once by chance, while a one-page letter has it only when a delay is its topic.
    """
    frequencies = np.maximum([get_zipf_frequency(term.word) for term in search.question.terms], MIN_ZIPF_FREQUENCY)
    expected_counts = CHANCES_PER_TERM * search.index.term_counts.sum() * 10 ** (frequencies - ZIPF_EXPONENT)
    ratios = (search.sentence_matches.sum(axis=0) + COUNT_SMOOTHING) / (expected_counts + COUNT_SMOOTHING)
    return np.log(np.maximum(ratios, 1))
