"""Trains and saves the weights that `analysis.text.LinearClassifier` applies."""

import json
from collections import Counter
from collections.abc import Mapping, Sequence
from pathlib import Path

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from analysis.text import LinearClassifier

WEIGHT_DECIMALS = 2


def train_classifier(
    feature_rows: Sequence[Mapping[str, float]],
    labels: Sequence[bool],
    *,
    sample_weights: Sequence[float] | None = None,
    inverse_regularization: float = 1.0,
    min_feature_count: int = 3,
    min_weight: float = 0.02,
) -> LinearClassifier:
    """Fit a logistic regression. Rare features and weights below `min_weight` are dropped to keep the file small."""
    counts = Counter(name for row in feature_rows for name in row)
    vectorizer = DictVectorizer().fit([{name: 1 for name, count in counts.items() if count >= min_feature_count}])
    model = LogisticRegression(C=inverse_regularization, max_iter=1000)
    model.fit(vectorizer.transform(feature_rows), labels, sample_weight=sample_weights)
    weights = {
        name: round(float(weight), WEIGHT_DECIMALS)
        for name, weight in zip(vectorizer.feature_names_, model.coef_[0], strict=True)
        if abs(weight) >= min_weight
    }
    return LinearClassifier(weights=weights, intercept=round(float(model.intercept_[0]), WEIGHT_DECIMALS))


def save_classifier(classifier: LinearClassifier, path: Path) -> None:
    content = {"intercept": classifier.intercept, "weights": classifier.weights}
    path.write_text(json.dumps(content, sort_keys=True, separators=(",", ":")) + "\n", encoding="utf-8")
