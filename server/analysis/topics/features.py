"""Measures the evidence for and against a meeting being the follow-up of an earlier one."""

import math
import re
from collections.abc import Mapping
from itertools import islice

from analysis.text import load_word_list
from analysis.topics.profiles import OPENING_CHARACTER_COUNT, Profile
from analysis.topics.terms import DATA_DIRECTORY, find_term_keys

SHORT_MEETING_WORD_COUNT = 100
LONG_MEETING_WORD_COUNT = 4000
IMBALANCE_EXPONENT = 0.2
REFERENCE_SMOOTHING = 0.2
MAIN_TERM_COUNT = 10

REFERENCE_PATTERN = re.compile(r"\b(?:the|that|those|your) (\w+(?: \w+)?)", re.IGNORECASE)
_ANNOUNCEMENT = "|".join(map(re.escape, sorted(load_word_list(DATA_DIRECTORY / "announcements.txt"))))
SUBJECT_PATTERN = re.compile(rf"\b(?:{_ANNOUNCEMENT})((?: [\w'’-]+){{1,8}})", re.IGNORECASE)


class FeatureExtractor:
    """Compares the `profile` of a new meeting with earlier ones. A `missing_` feature is counter-evidence."""

    def __init__(self, profile: Profile, *, candidate_counts: Mapping[str, int]) -> None:
        """`candidate_counts` is the number of earlier meetings that have each term key."""
        self._profile = profile
        self._candidate_counts = candidate_counts
        self._reference_weights = self._find_weights(" ".join(REFERENCE_PATTERN.findall(profile.text)))
        subject_match = SUBJECT_PATTERN.search(profile.text[:OPENING_CHARACTER_COUNT])
        self._announced_weights = self._find_weights(subject_match[1] if subject_match else "")
        self._main_weights = {
            key: weight for key, weight in islice(profile.weights.items(), MAIN_TERM_COUNT) if profile.counts[key] > 1
        }

    def extract_features(self, earlier: Profile) -> dict[str, float]:
        return {
            "similarity": math.sqrt(self._compute_cosine(earlier) / self._compute_length_balance(earlier)),
            "resolved_references": self._compute_resolved_share(earlier),
            "missing_opening_name": compute_missing_name_weight(self._profile, earlier),
            "missing_announced_terms": math.hypot(*_list_missing_weights(self._announced_weights, earlier)),
            "missing_main_terms": math.hypot(*_list_missing_weights(self._main_weights, earlier)),
        }

    def _find_weights(self, text: str) -> dict[str, float]:
        keys = find_term_keys(text)
        return {key: weight for key, weight in self._profile.weights.items() if key in keys}

    def _compute_cosine(self, earlier: Profile) -> float:
        """A term that several candidates have is the user's jargon, and counts less."""
        return sum(
            weight * earlier.weights[key] / math.sqrt(self._candidate_counts.get(key, 1))
            for key, weight in self._profile.weights.items()
            if key in earlier.weights
        )

    def _compute_length_balance(self, earlier: Profile) -> float:
        """A short follow-up can repeat only a part of a long meeting."""
        shorter, longer = sorted(
            min(max(word_count, SHORT_MEETING_WORD_COUNT), LONG_MEETING_WORD_COUNT)
            for word_count in (self._profile.word_count, earlier.word_count)
        )
        return (shorter / longer) ** IMBALANCE_EXPONENT

    def _compute_resolved_share(self, earlier: Profile) -> float:
        """A follow-up treats the earlier meeting's terms as known: "The quote came back"."""
        resolved_weight = sum(weight for key, weight in self._reference_weights.items() if key in earlier.weights)
        return resolved_weight / (sum(self._reference_weights.values()) + REFERENCE_SMOOTHING)


def compute_missing_name_weight(profile: Profile, other: Profile) -> float:
    """Return up to 1 when `profile` opens on a name that `other` never mentions: "So, the Globex renewal"."""
    return max(_list_missing_weights(profile.opening_name_weights, other), default=0.0)


def _list_missing_weights(weights: Mapping[str, float], other: Profile) -> list[float]:
    return [weight for key, weight in weights.items() if key not in other.counts and key not in other.person_keys]
