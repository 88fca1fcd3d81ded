"""Reduces a meeting to the terms that set it apart from general English."""

import heapq
import math
import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from analysis.action_items.vocabulary import WORDS as ACTION_ITEM_WORDS
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES
from analysis.text import STOP_WORDS, get_rarity, load_word_classes, stem_word
from analysis.text.lexicon import WORD_CACHE_SIZE
from analysis.types import Segment

MAX_TERM_COUNT = 100

# A plain pattern in place of the tagging tokeniser, since one match reads dozens of whole meetings.
WORD_PATTERN = re.compile(r"\b[^\W\d_]\w{2,}\b(?!['’]t)")
TOPIC_WORD_CLASSES = load_word_classes(Path(__file__).parent / "data" / "word_classes.txt")
IGNORED_WORDS = STOP_WORDS | TIME_WORDS | WORD_CLASSES["ordinal"] | ACTION_ITEM_WORDS["given_name"]
IGNORED_STEMS = frozenset(
    stem_word(word)
    for words in (*TOPIC_WORD_CLASSES.values(), WORD_CLASSES["generic_noun"], WORD_CLASSES["generic_adjective"])
    for word in words
)


@dataclass(frozen=True)
class Profile:
    """`weights` is a vector of unit length over stems."""

    weights: Mapping[str, float]


def build_profile(segments: Sequence[Segment]) -> Profile:
    text = "\n".join(segment.text for segment in segments)
    counts: Counter[str] = Counter()
    rarities: dict[str, float] = {}
    for word, count in Counter(WORD_PATTERN.findall(text.lower())).items():
        if stem := _get_topic_stem(word):
            counts[stem] += count
            rarities[stem] = min(get_rarity(word), rarities.get(stem, 1.0))
    weights = {stem: rarities[stem] * math.log2(1 + count) for stem, count in counts.items()}
    top_stems = heapq.nlargest(MAX_TERM_COUNT, weights, key=weights.__getitem__)
    norm = math.hypot(*(weights[stem] for stem in top_stems)) or 1.0
    return Profile({stem: weights[stem] / norm for stem in top_stems})


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _get_topic_stem(word: str) -> str | None:
    return None if word in IGNORED_WORDS or stem_word(word) in IGNORED_STEMS else stem_word(word)
