"""Runs a logistic regression on named features. `evaluation.training` writes the JSON weight files."""

import json
import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path


@dataclass(frozen=True)
class LinearModel:
    weights: Mapping[str, float]
    bias: float

    def predict_probability(self, features: Mapping[str, float]) -> float:
        """Return the probability of the positive class. A feature without a weight is ignored."""
        logit = self.bias + sum(self.weights.get(name, 0.0) * value for name, value in features.items())
        # This form of the logistic function cannot overflow.
        return 0.5 * (1 + math.tanh(logit / 2))


@cache
def load_linear_model(path: Path) -> LinearModel:
    return LinearModel(**json.loads(path.read_text(encoding="utf-8")))


def build_unit_vector(prefix: str, terms: Iterable[str]) -> dict[str, float]:
    """Return one feature `prefix=term` for each distinct term, scaled so that the vector has unit length."""
    names = dict.fromkeys(f"{prefix}={term}" for term in terms)
    return {name: 1 / math.sqrt(len(names)) for name in names}
