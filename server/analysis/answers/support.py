"""Decides whether the best sentence is about the question at all."""

import numpy as np

from analysis.answers.features import find_term_pairs
from analysis.answers.models import ModelName, Models
from analysis.answers.search import Search

# Below one half, since unrelated questions outnumber answerable ones in training.
MIN_SUPPORT_PROBABILITY = 0.15


def is_supported(search: Search, sentence_index: int, models: Models) -> bool:
    features = build_support_features(search, sentence_index)
    return models[ModelName.SUPPORT].predict_probability(features) >= MIN_SUPPORT_PROBABILITY


def build_support_features(search: Search, sentence_index: int) -> dict[str, float]:
    is_name = np.array([term.is_name for term in search.question.terms])
    return {
        "best_context_coverage": float(search.measure_coverage(search.context_matches).max()),
        "nearby_coverage": float(search.measure_coverage(search.nearby_matches[sentence_index])),
        "best_nearby_coverage": float(search.measure_coverage(search.nearby_matches).max()),
        "has_term_pair": float(find_term_pairs(search).max()),
        "matched_rarity": float(np.log1p((search.context_matches @ search.rarities).max())),
        "has_missing_name": float(any(is_name & (search.source_matches == 0))),
    }
