"""Finds the words of a transcript that can tell one topic from another."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import jellyfish

from analysis.action_items.vocabulary import WORDS as ACTION_ITEM_WORDS
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES
from analysis.text import STOP_WORDS, get_rarity, is_common_word, load_word_classes, stem_word
from analysis.text.lexicon import WORD_CACHE_SIZE, get_default_tag

DATA_DIRECTORY = Path(__file__).parent / "data"
MIN_SOUND_KEY_LENGTH = 4

IGNORED_WORDS = STOP_WORDS | TIME_WORDS | WORD_CLASSES["ordinal"] | ACTION_ITEM_WORDS["given_name"]
IGNORED_STEMS = frozenset(
    stem_word(word)
    for words in (
        *load_word_classes(DATA_DIRECTORY / "word_classes.txt").values(),
        WORD_CLASSES["generic_noun"],
        WORD_CLASSES["generic_adjective"],
    )
    for word in words
)

# Plain patterns in place of the tagging tokeniser, since one match reads dozens of whole meetings.
WORD_PATTERN = re.compile(r"\b[^\W\d_]\w{2,}\b(?!['’]t)")
_NAME = r"[A-Z][^\W\dA-Z_]+"
MID_SENTENCE_NAME_PATTERN = re.compile(rf" (?<=[a-z] )({_NAME})\b")
ADDRESSEE_PATTERN = re.compile(rf"(?:\n|[,.?!] |hanks |Hi )({_NAME})(?=[,.?!])")
AGENT_PATTERN = re.compile(rf"({_NAME}) (?:(?:can|could|will|would|do|are) you|said|says|thinks|asked|please)\b")


@dataclass(frozen=True)
class Term:
    key: str
    rarity: float
    is_noun: bool


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_term(word: str) -> Term | None:
    """Return None for a lower-case `word` that meetings on any topic share.

    The key is the stem, or its sound for a rare word outside the dictionary, which the recogniser spells in several
    ways: "Halvorsen" and "Halverson".
    """
    stem = stem_word(word)
    if word in IGNORED_WORDS or stem in IGNORED_STEMS:
        return None
    rarity = get_rarity(word)
    sound_key = jellyfish.metaphone(stem) if rarity == 1 and not is_common_word(word) else ""
    return Term(
        key=sound_key if len(sound_key) >= MIN_SOUND_KEY_LENGTH else stem,
        rarity=rarity,
        is_noun=get_default_tag(word).startswith("NN"),
    )


def find_term_keys(text: str) -> set[str]:
    return {term.key for word in WORD_PATTERN.findall(text.lower()) if (term := get_term(word))}


def find_person_names(text: str, speakers: Iterable[str]) -> set[str]:
    """The same people meet about many topics, so their names are no evidence: "Thanks, Bisi." "Femi, can you ...?"."""
    spoken_names = [name for pattern in (ADDRESSEE_PATTERN, AGENT_PATTERN) for name in pattern.findall(f"\n{text}")]
    names = {name.lower() for name in [*spoken_names, *" ".join(speakers).split()]}
    return {name for name in names if not is_common_word(name)}
