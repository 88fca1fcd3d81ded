"""Decides whether the best sentence is about the question at all."""

import numpy as np

from analysis.answers.models import ModelName, Models
from analysis.answers.search import Search

MIN_SUPPORT_PROBABILITY = 0.5


def is_supported(search: Search, sentence_index: int, models: Models) -> bool:
    features = build_support_features(search, sentence_index)
    return models[ModelName.SUPPORT].predict_probability(features) >= MIN_SUPPORT_PROBABILITY


def build_support_features(search: Search, sentence_index: int) -> dict[str, float]:
    rarities = search.rarities * search.is_required
    return {
        "best_context_coverage": float(search.measure_coverage(search.context_matches).max()),
        "nearby_coverage": float(search.measure_coverage(search.nearby_matches[sentence_index])),
        "source_coverage": float(search.measure_coverage(search.source_matches)),
        "matched_rarity": float(np.log1p((search.context_matches @ search.rarities).max())),
        "missing_rarity": float((rarities * (search.source_matches == 0)).max()),
    }
