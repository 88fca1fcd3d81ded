"""Loads the jargon lists, with every inflected form of their verbs and nouns."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from functools import cache
from pathlib import Path

from analysis.text import inflect_verb, load_word_classes, load_word_map

DATA_DIRECTORY = Path(__file__).parent / "data"
WORDS = load_word_classes(DATA_DIRECTORY / "word_classes.txt")
VERB_FORMS = load_word_map(DATA_DIRECTORY / "verb_forms.txt")

FIXED_TAG = "FIXED"
NOUN_TAG = "NOUN"
INFLECTED_VERB_TAGS = ("VBZ", "VBG", "VBD", "VBN")


@cache
def load_glossary() -> Mapping[str, Mapping[str, str]]:
    """Map a lower-case phrase to its replacement for each tag: "procured" to "bought" for VBD and VBN."""
    glossary: dict[str, dict[str, str]] = defaultdict(dict)
    for phrase, tag, replacement in iterate_entries():
        glossary[phrase][tag] = glossary[phrase.replace("iz", "is")][tag] = replacement
    return dict(glossary)


def iterate_entries() -> Iterator[tuple[str, str, str]]:
    for phrase, replacement in load_word_map(DATA_DIRECTORY / "phrases.txt").items():
        yield phrase, FIXED_TAG, replacement
    for phrase in WORDS["unchanged_phrase"]:
        yield phrase, FIXED_TAG, phrase
    for noun, replacement in load_word_map(DATA_DIRECTORY / "nouns.txt").items():
        yield noun, NOUN_TAG, select_noun_form(replacement, is_plural=False)
        yield pluralize_noun(noun), NOUN_TAG, select_noun_form(replacement, is_plural=True)
    for verb, replacement in load_word_map(DATA_DIRECTORY / "verbs.txt").items():
        yield verb, "VB", replacement
        for tag in INFLECTED_VERB_TAGS:
            # "Was deprioritized" cannot become "was given lower priority to".
            is_awkward = tag == "VBN" and replacement.split()[-1] in WORDS["preposition"] and " " not in verb
            yield inflect_phrase(verb, tag), tag, inflect_phrase(verb if is_awkward else replacement, tag)


def select_noun_form(entry: str, *, is_plural: bool) -> str:
    """`entry` is a singular, or "singular | plural" when the plural is not regular."""
    singular, _, plural = entry.partition(" | ")
    return (plural or pluralize_noun(singular)) if is_plural else singular


def pluralize_noun(noun: str) -> str:
    if noun.endswith("y") and noun[-2] not in "aeou":
        return f"{noun[:-1]}ies"
    return f"{noun}es" if noun.endswith(("s", "x", "ch", "sh")) else f"{noun}s"


def inflect_phrase(phrase: str, tag: str) -> str:
    verb, *other_words = phrase.split()
    forms = dict(zip(INFLECTED_VERB_TAGS, VERB_FORMS.get(verb, "").split(), strict=False))
    return " ".join([forms.get(tag) or inflect_verb(verb, tag), *other_words])
