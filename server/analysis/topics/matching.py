"""Chooses the one earlier meeting that a new meeting follows up."""

import uuid
from collections import Counter
from collections.abc import Mapping, Sequence

from rapidfuzz import fuzz

from analysis.linear_model import load_linear_model
from analysis.topics.features import FeatureExtractor
from analysis.topics.profiles import Profile, build_profile
from analysis.topics.terms import DATA_DIRECTORY
from analysis.types import Segment

MODEL_PATH = DATA_DIRECTORY / "follow_up_model.json"
MIN_PROBABILITY = 0.5
MIN_ODDS_RATIO = 3.0
MIN_SHARED_RARITY = 1.0
MAX_MEMO_TERM_COUNT = 20
MIN_REPEATED_SHARE = 0.75
MIN_SPELLING_SCORE = 75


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
    if _is_repeated_memo(profile, earlier):
        return 1.0
    if not _has_enough_shared_terms(profile, earlier):
        return 0.0
    return load_linear_model(MODEL_PATH).predict_probability(extractor.extract_features(earlier))


def _is_repeated_memo(profile: Profile, earlier: Profile) -> bool:
    """Tell whether two very short recordings say the same, allowing for a misheard word: "venue" and "menu"."""
    shorter, longer = sorted((profile.counts, earlier.counts), key=len)
    if len(longer) > MAX_MEMO_TERM_COUNT:
        return False
    repeated_count = sum(any(fuzz.ratio(key, other) >= MIN_SPELLING_SCORE for other in longer) for key in shorter)
    return repeated_count > 1 and repeated_count >= MIN_REPEATED_SHARE * len(shorter)


def _has_enough_shared_terms(profile: Profile, earlier: Profile) -> bool:
    """Require one rare term or several common ones."""
    shared_rarity = sum(profile.terms[key].rarity for key in profile.weights if key in earlier.weights)
    return shared_rarity >= MIN_SHARED_RARITY
