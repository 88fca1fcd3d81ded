"""Decides from the terms that two meetings share whether one follows up the other."""

import math
import uuid
from collections import Counter
from collections.abc import Mapping, Sequence

from analysis.topics.profiles import Profile, build_profile
from analysis.types import Segment

MIN_LEAD_RATIO = 1.25
MIN_SHARED_RARITY = 1.0
MIN_REPEATED_SHARE = 0.7
MISSING_NAME_PENALTY = 0.5
SHORT_MEETING_WORD_COUNT = 100
SHORT_MEETING_MIN_SIMILARITY = 0.137
LONG_MEETING_WORD_COUNT = 4000
LENGTH_EXPONENT = 0.12
IMBALANCE_EXPONENT = 0.2


def propose_topic_key(segments: Sequence[Segment], *, candidates: Mapping[str, Sequence[Segment]]) -> str:
    """Return the key of the one candidate that `segments` follow up, or a new key."""
    profile = build_profile(segments)
    others = {key: build_profile(other_segments) for key, other_segments in candidates.items()}
    candidate_counts = Counter(stem for other in others.values() for stem in other.weights)
    scores = {
        key: _compute_similarity(profile, other, candidate_counts) / _compute_min_similarity(profile, other)
        for key, other in others.items()
        if _has_enough_shared_terms(profile, other)
    }
    best_score, second_score = sorted([*scores.values(), 0.0, 0.0], reverse=True)[:2]
    is_match = best_score >= max(1.0, MIN_LEAD_RATIO * second_score)
    return max(scores, key=scores.__getitem__) if is_match else uuid.uuid4().hex


def _has_enough_shared_terms(profile: Profile, other: Profile) -> bool:
    """Ask for one rare word or several common ones, or for most of what the shorter of two memos says."""
    shared_stems = profile.weights.keys() & other.weights.keys()
    shared_rarity = math.fsum(profile.rarities[stem] for stem in shared_stems)
    total_rarity = min(math.fsum(profile.rarities.values()), math.fsum(other.rarities.values()))
    is_repetition = len(shared_stems) > 1 and shared_rarity >= MIN_REPEATED_SHARE * total_rarity
    return shared_rarity >= MIN_SHARED_RARITY or is_repetition


def _compute_similarity(profile: Profile, other: Profile, candidate_counts: Mapping[str, int]) -> float:
    """Return the cosine of the weights. A term that several candidates have is the user's jargon, and counts less."""
    product = math.fsum(
        profile.weights[stem] * other.weights[stem] / math.sqrt(candidate_counts[stem])
        for stem in profile.weights.keys() & other.weights.keys()
    )
    return product * MISSING_NAME_PENALTY ** (_lacks_subject_name(profile, other) + _lacks_subject_name(other, profile))


def _lacks_subject_name(profile: Profile, other: Profile) -> bool:
    """Tell whether `other` is about a name, such as "Acme", that `profile` never mentions."""
    return bool(other.subject_names) and other.subject_names.isdisjoint(profile.rarities)


def _compute_min_similarity(profile: Profile, other: Profile) -> float:
    """Long meetings share more words by chance. A short follow-up can repeat only a part of a long meeting."""
    shorter, longer = sorted(
        min(max(word_count, SHORT_MEETING_WORD_COUNT), LONG_MEETING_WORD_COUNT)
        for word_count in (profile.word_count, other.word_count)
    )
    length_factor = (shorter / SHORT_MEETING_WORD_COUNT) ** LENGTH_EXPONENT
    return SHORT_MEETING_MIN_SIMILARITY * length_factor * (shorter / longer) ** IMBALANCE_EXPONENT
