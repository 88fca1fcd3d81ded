"""How rare a word is in general English."""

from functools import lru_cache

from wordfreq import zipf_frequency

from analysis.text.lexicon import WORD_CACHE_SIZE

# Zipf frequencies: the base-10 logarithm of a word's occurrences per billion words.
COMMON_ZIPF_FREQUENCY = 6.0
RARE_ZIPF_FREQUENCY = 3.0


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_rarity(word: str) -> float:
    """Return 0 for a word as common as "time", rising to 1 for one as rare as "dahlia"."""
    rarity = (COMMON_ZIPF_FREQUENCY - zipf_frequency(word, "en")) / (COMMON_ZIPF_FREQUENCY - RARE_ZIPF_FREQUENCY)
    return min(max(rarity, 0.0), 1.0)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_zipf_frequency(word: str) -> float:
    """Return 0 for a word that no English text has, such as the misheard "snurged"."""
    return zipf_frequency(word, "en")
