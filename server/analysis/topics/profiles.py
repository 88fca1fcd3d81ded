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
from analysis.text import STOP_WORDS, get_rarity, is_common_word, load_word_classes, stem_word
from analysis.text.lexicon import WORD_CACHE_SIZE
from analysis.types import Segment

MAX_TERM_COUNT = 120
SUBJECT_TERM_COUNT = 3

# Plain patterns in place of the tagging tokeniser, since one match reads dozens of whole meetings.
WORD_PATTERN = re.compile(r"\b[^\W\d_]\w{2,}\b(?!['’]t)")
_NAME = r"[A-Z][^\W\dA-Z_]+"
PROPER_NAME_PATTERN = re.compile(rf"(?<=[a-z] ){_NAME}\b")
ADDRESSEE_PATTERN = re.compile(rf"(?:^|[,.?!] |[Tt]hanks |Hi )({_NAME})(?=[,.?!])", re.MULTILINE)
AGENT_PATTERN = re.compile(rf"\b({_NAME}) (?:(?:can|could|will|would|do|are) you|said|says|thinks|asked|please)\b")
TOPIC_WORD_CLASSES = load_word_classes(Path(__file__).parent / "data" / "word_classes.txt")
IGNORED_WORDS = STOP_WORDS | TIME_WORDS | WORD_CLASSES["ordinal"] | ACTION_ITEM_WORDS["given_name"]
IGNORED_STEMS = frozenset(
    stem_word(word)
    for words in (*TOPIC_WORD_CLASSES.values(), WORD_CLASSES["generic_noun"], WORD_CLASSES["generic_adjective"])
    for word in words
)


@dataclass(frozen=True)
class Profile:
    """`weights` is a unit vector over the stems that are most frequent here and rarest in general English.

    `rarities` holds every stem. `subject_names` are the proper names among the top stems: a client or a project.
    """

    weights: Mapping[str, float]
    rarities: Mapping[str, float]
    subject_names: frozenset[str]
    word_count: int


def build_profile(segments: Sequence[Segment]) -> Profile:
    text = "\n".join(segment.text for segment in segments)
    names = _find_person_names(text, segments)
    counts: Counter[str] = Counter()
    rarities: dict[str, float] = {}
    for word, count in Counter(WORD_PATTERN.findall(text.lower())).items():
        if word not in names and (stem := _get_topic_stem(word)):
            counts[stem] += count
            rarities[stem] = min(get_rarity(word), rarities.get(stem, 1.0))
    weights = {stem: rarities[stem] * math.log2(1 + count) for stem, count in counts.items()}
    top_stems = heapq.nlargest(MAX_TERM_COUNT, weights, key=weights.__getitem__)
    norm = math.hypot(*(weights[stem] for stem in top_stems)) or 1.0
    name_counts = Counter(map(stem_word, PROPER_NAME_PATTERN.findall(text)))
    return Profile(
        weights={stem: weights[stem] / norm for stem in top_stems},
        rarities=rarities,
        subject_names=frozenset(
            stem for stem in top_stems[:SUBJECT_TERM_COUNT] if name_counts[stem] >= max(2, counts[stem] / 2)
        ),
        word_count=len(text.split()),
    )


def _find_person_names(text: str, segments: Sequence[Segment]) -> set[str]:
    """The same people meet about many topics, so their names are no evidence: "Thanks, Bisi." "Femi, can you ...?"."""
    spoken_names = {name.lower() for pattern in (ADDRESSEE_PATTERN, AGENT_PATTERN) for name in pattern.findall(text)}
    speaker_names = {
        word for speaker in {segment.speaker or "" for segment in segments} for word in speaker.lower().split()
    }
    return {name for name in spoken_names | speaker_names if not is_common_word(name)}


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _get_topic_stem(word: str) -> str | None:
    return None if word in IGNORED_WORDS or stem_word(word) in IGNORED_STEMS else stem_word(word)
