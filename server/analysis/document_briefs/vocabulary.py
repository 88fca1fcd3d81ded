"""The word lists of data/, as sets and as patterns."""

import re
from collections.abc import Iterable
from functools import cache
from itertools import groupby
from pathlib import Path

from analysis.action_items.vocabulary import WORDS as MEETING_WORDS
from analysis.text import TokenPattern, load_word_classes, load_word_map

DATA_DIRECTORY = Path(__file__).parent / "data"
WORDS = {
    name: phrases
    for file_name in ("grammar.txt", "quantities.txt", "documents.txt")
    for name, phrases in load_word_classes(DATA_DIRECTORY / file_name).items()
}
GIVEN_NAMES = MEETING_WORDS["given_name"] | MEETING_WORDS["ambiguous_name"]
LABELS_BY_VERB = load_word_map(DATA_DIRECTORY / "verb_labels.txt")
WORDS["labelling_verb"] = frozenset(LABELS_BY_VERB)
WORDS["bill_due_label"] = WORDS["due_label"] | WORDS["expiry_label"]
WORDS["document_type"] = WORDS["contract_type"] | WORDS["bill_type"] | WORDS["price_type"] | WORDS["other_type"]
WORDS["function_word"] = frozenset().union(
    *(WORDS[name] for name in ("determiner", "preposition", "conjunction", "pronoun", "auxiliary", "adverb"))
)


def build_alternation(phrases: Iterable[str]) -> str:
    """Matches the longest phrase in any case. `re` tries alternatives one by one, so they are grouped by initial."""
    groups = groupby(
        sorted(phrases, key=lambda phrase: (phrase[0], -len(phrase), phrase)), key=lambda phrase: phrase[0]
    )
    branches = (
        f"{re.escape(initial)}(?:{'|'.join(re.escape(phrase[1:]) for phrase in group)})" for initial, group in groups
    )
    return f"(?i:{'|'.join(branches)})"


def compile_phrases(phrases: Iterable[str]) -> re.Pattern[str]:
    return re.compile(rf"(?<![\w-]){build_alternation(phrases)}(?![\w-])")


@cache
def get_class_pattern(class_name: str) -> re.Pattern[str]:
    return compile_phrases(WORDS[class_name])


def has_phrase(text: str, class_name: str) -> bool:
    return bool(get_class_pattern(class_name).search(text))


def compile_pattern(pattern: str) -> TokenPattern:
    return TokenPattern(pattern, WORDS)
