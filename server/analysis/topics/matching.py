"""Compares meetings by their rare words."""

import math
import uuid
from collections import Counter
from collections.abc import Mapping, Sequence

from analysis.text import STOP_WORDS, get_rarity, stem_word, tokenize
from analysis.types import Segment

MIN_SIMILARITY = 0.25
MIN_LEAD_RATIO = 1.25


def propose_topic_key(segments: Sequence[Segment], *, candidates: Mapping[str, Sequence[Segment]]) -> str:
    """Return the key of the one candidate that `segments` follow up, or a new key."""
    vector = _build_vector(segments)
    scores = {
        key: sum(weight * vector.get(stem, 0.0) for stem, weight in _build_vector(other).items())
        for key, other in candidates.items()
    }
    best, runner_up = sorted([*scores.values(), 0.0, 0.0], reverse=True)[:2]
    is_match = best >= max(MIN_SIMILARITY, MIN_LEAD_RATIO * runner_up)
    return max(scores, key=scores.__getitem__) if is_match else uuid.uuid4().hex


def _build_vector(segments: Sequence[Segment]) -> dict[str, float]:
    counts = Counter(token.word for segment in segments for token in tokenize(segment.text))
    weights = {stem_word(word): get_rarity(word) * math.log2(1 + counts[word]) for word in counts.keys() - STOP_WORDS}
    norm = math.hypot(*weights.values()) or 1.0
    return {stem: weight / norm for stem, weight in weights.items()}
