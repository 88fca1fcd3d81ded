"""Detects a short memo that was recorded twice. It has too few terms for the model once a word is misheard."""

from itertools import pairwise

from rapidfuzz import fuzz

from analysis.topics.profiles import Profile
from analysis.topics.terms import WORD_PATTERN

MAX_TERM_COUNT = 20
MIN_SHARED_TERM_COUNT = 2
MIN_BIGRAM_SHARE = 0.5
MAX_REPLACED_TERM_COUNT = 1
MIN_SPELLING_SCORE = 75


def is_repeated_memo(profile: Profile, earlier: Profile) -> bool:
    shorter, longer = sorted((profile, earlier), key=lambda memo: len(memo.counts))
    if len(longer.counts) > MAX_TERM_COUNT or len(shorter.counts.keys() & longer.counts.keys()) < MIN_SHARED_TERM_COUNT:
        return False
    replaced_count = _count_replaced_terms(shorter, longer)
    return replaced_count <= MAX_REPLACED_TERM_COUNT and _has_same_wording(shorter.text, longer.text)


def _count_replaced_terms(profile: Profile, other: Profile) -> int:
    """Count the terms that `other` has in no form, even misheard: "venue" as "value" or "menu"."""
    other_keys = other.counts.keys() - profile.counts.keys()
    return sum(
        not any(_is_plausible_mishearing(key, other_key) for other_key in other_keys)
        for key in profile.counts.keys() - other.counts.keys()
    )


def _is_plausible_mishearing(key: str, other_key: str) -> bool:
    return key[0] == other_key[0] or fuzz.ratio(key, other_key) >= MIN_SPELLING_SCORE


def _has_same_wording(text: str, other_text: str) -> bool:
    bigrams, other_bigrams = _find_bigrams(text), _find_bigrams(other_text)
    return len(bigrams & other_bigrams) >= MIN_BIGRAM_SHARE * min(len(bigrams), len(other_bigrams))


def _find_bigrams(text: str) -> set[tuple[str, str]]:
    return set(pairwise(WORD_PATTERN.findall(text.lower())))
