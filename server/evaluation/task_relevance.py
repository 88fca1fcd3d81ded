"""Trains the model that finds where a long meeting hands out work."""

from collections.abc import Iterable

from analysis.action_items.relevance import extract_features
from analysis.action_items.utterances import build_utterances
from analysis.json_lines import parse_reference_date, parse_segments
from analysis.linear_model import LinearModel
from evaluation.action_items import Row
from evaluation.training import fit_linear_model, prune_linear_model

REGULARIZATION = 2.0
MIN_FEATURE_COUNT = 20
MIN_WEIGHT = 0.05
# About one utterance in a hundred is positive.
POSITIVE_SAMPLE_WEIGHT = 10.0


def train_relevance_model(rows: Iterable[Row]) -> LinearModel:
    """An utterance is positive when an action item cites its segment. Meetings without citations are left out."""
    feature_rows, labels = [], []
    for row in rows:
        cited_indexes = {index for label in row["action_items"] for index in label["segment_indexes"]}
        if not cited_indexes:
            continue
        utterances = build_utterances(parse_segments(row), reference_date=parse_reference_date(row))
        for utterance, features in extract_features(utterances):
            feature_rows.append(features)
            labels.append(any(token.segment_index in cited_indexes for token in utterance.tokens))
    sample_weights = [POSITIVE_SAMPLE_WEIGHT if label else 1.0 for label in labels]
    model = fit_linear_model(
        feature_rows, labels, regularization=REGULARIZATION, min_count=MIN_FEATURE_COUNT, sample_weights=sample_weights
    )
    return prune_linear_model(model, min_weight=MIN_WEIGHT)
