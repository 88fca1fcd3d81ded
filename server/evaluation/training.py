"""Trains the logistic regressions that `analysis.linear_model` runs."""

import json
from collections import Counter
from collections.abc import Mapping, Sequence
from pathlib import Path

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from analysis.linear_model import LinearModel

MAX_ITERATIONS = 2000
WEIGHT_DECIMALS = 3


def fit_linear_model(
    feature_rows: Sequence[Mapping[str, float]],
    labels: Sequence[bool],
    *,
    regularization: float = 1.0,
    min_count: int = 1,
    sample_weights: Sequence[float] | None = None,
) -> LinearModel:
    """Fit with an L2 penalty of `regularization`, on the features that occur in at least `min_count` rows."""
    row_counts = Counter(name for features in feature_rows for name in features)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(
        {name: value for name, value in features.items() if row_counts[name] >= min_count} for features in feature_rows
    )
    classifier = LogisticRegression(C=1 / regularization, max_iter=MAX_ITERATIONS)
    classifier.fit(matrix, labels, sample_weight=sample_weights)
    weights = zip(vectorizer.feature_names_, classifier.coef_[0].round(WEIGHT_DECIMALS).tolist(), strict=True)
    return LinearModel(
        weights={name: weight for name, weight in weights if weight},
        bias=round(float(classifier.intercept_[0]), WEIGHT_DECIMALS),
    )


def prune_linear_model(model: LinearModel, *, min_weight: float) -> LinearModel:
    """Shrink the weight file: drop the weights below `min_weight` in magnitude, and round the rest."""
    weights = {name: round(weight, 2) for name, weight in model.weights.items() if abs(weight) >= min_weight}
    return LinearModel(weights=weights, bias=model.bias)


def save_linear_model(model: LinearModel, path: Path) -> None:
    """Write one weight a line, sorted by name, so that retraining gives a readable diff."""
    content = json.dumps({"bias": model.bias, "weights": model.weights}, indent=0, sort_keys=True, ensure_ascii=False)
    path.write_text(content + "\n", encoding="utf-8")
