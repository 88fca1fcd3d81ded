"""Chooses the one earlier meeting that a new meeting follows up."""

import re
import uuid
from collections import Counter
from collections.abc import Mapping, Sequence

from analysis.linear_model import load_linear_model
from analysis.topics.features import FeatureExtractor, compute_missing_name_weight
from analysis.topics.profiles import OPENING_CHARACTER_COUNT, Profile, build_profile
from analysis.topics.repetition import is_repeated_memo
from analysis.topics.terms import DATA_DIRECTORY
from analysis.types import Segment

MODEL_PATH = DATA_DIRECTORY / "follow_up_model.json"
MIN_PROBABILITY = 0.5
MIN_ODDS_RATIO = 3.0
MIN_SHARED_RARITY = 1.0
MIN_SHARED_RARITY_WITH_CUE = 0.4
MIN_SUBJECT_NAME_WEIGHT = 0.3

FOLLOW_UP_CUE_PATTERN = re.compile(r"\bfollow(?:ing)?[- ]?up\b", re.IGNORECASE)


def propose_topic_key(segments: Sequence[Segment], *, candidates: Mapping[str, Sequence[Segment]]) -> str:
    """Return the key of the one candidate that `segments` follow up, or a new key."""
    probabilities = predict_follow_up_probabilities(segments, candidates=candidates)
    best, second = sorted([*probabilities.values(), 0.0, 0.0], reverse=True)[:2]
    # The odds ratio is cross-multiplied, since a probability can be 0 or 1.
    is_unique = best * (1 - second) > MIN_ODDS_RATIO * second * (1 - best)
    if best >= MIN_PROBABILITY and is_unique:
        return max(probabilities, key=probabilities.__getitem__)
    return uuid.uuid4().hex


def predict_follow_up_probabilities(
    segments: Sequence[Segment], *, candidates: Mapping[str, Sequence[Segment]]
) -> dict[str, float]:
    profile = build_profile(segments)
    earlier_profiles = {key: build_profile(earlier_segments) for key, earlier_segments in candidates.items()}
    candidate_counts = Counter(key for earlier in earlier_profiles.values() for key in earlier.weights)
    extractor = FeatureExtractor(profile, candidate_counts=candidate_counts)
    return {key: _predict_probability(profile, earlier, extractor) for key, earlier in earlier_profiles.items()}


def _predict_probability(profile: Profile, earlier: Profile, extractor: FeatureExtractor) -> float:
    if _has_different_subject_names(profile, earlier):
        return 0.0
    if is_repeated_memo(profile, earlier):
        return 1.0
    if not _has_enough_shared_terms(profile, earlier):
        return 0.0
    return load_linear_model(MODEL_PATH).predict_probability(extractor.extract_features(earlier))


def _has_different_subject_names(profile: Profile, earlier: Profile) -> bool:
    """Meetings of one kind about two clients can share every other term, which would outweigh the names."""
    name_weights = compute_missing_name_weight(profile, earlier), compute_missing_name_weight(earlier, profile)
    return min(name_weights) >= MIN_SUBJECT_NAME_WEIGHT


def _has_enough_shared_terms(profile: Profile, earlier: Profile) -> bool:
    """Require one rare term or several common ones, or less after a cue: "A quick follow-up on the launch"."""
    shared_rarity = sum(profile.terms[key].rarity for key in profile.weights if key in earlier.weights)
    has_cue = FOLLOW_UP_CUE_PATTERN.search(profile.text[:OPENING_CHARACTER_COUNT])
    return shared_rarity >= (MIN_SHARED_RARITY_WITH_CUE if has_cue else MIN_SHARED_RARITY)
