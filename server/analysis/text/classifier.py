"""Inference for logistic regression over named features. `evaluation.classifier_training` makes the weights."""

import json
import math
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path


@dataclass(frozen=True)
class LinearClassifier:
    weights: Mapping[str, float]
    intercept: float

    def predict_probability(self, features: Mapping[str, float]) -> float:
        """Features that have no weight are ignored."""
        score = self.intercept + sum(self.weights.get(name, 0.0) * value for name, value in features.items())
        return 0.5 * (1.0 + math.tanh(score / 2.0))


@cache
def load_classifier(path: Path) -> LinearClassifier:
    return LinearClassifier(**json.loads(path.read_text(encoding="utf-8")))
