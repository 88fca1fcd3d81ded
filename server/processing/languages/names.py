"""Finds the names that a translation must not change. Unprotected, "Guillermo" becomes "William"."""

import re
from collections.abc import Iterable

from analysis.action_items.names import remove_accents
from analysis.action_items.owners import EVERYONE
from analysis.action_items.vocabulary import WORDS
from analysis.text import is_common_word
from processing.languages.translator import translate_to_english

OWNER_SEPARATOR = " and "

WORD_PATTERN = re.compile(r"[^\W\d_]{2,}")
INNER_WORD_PATTERN = re.compile(rf"(?<=[\w,] ){WORD_PATTERN.pattern}")
VOCATIVE_PATTERN = re.compile(rf"(?<=, ){WORD_PATTERN.pattern}(?=[,.?!])")
# Protected only when they are known to name a speaker or an owner.
MONTH_GIVEN_NAMES = frozenset({"April", "May", "June", "August"})
# Languages in which a capital inside a sentence does not mark a name.
NOUN_CAPITALIZING_LANGUAGES = ("de",)


def split_owners(owners: Iterable[str | None]) -> set[str]:
    """Example: "Ana and Tom" gives both names, and "Everyone" none."""
    return {name for owner in owners if owner for name in owner.split(OWNER_SEPARATOR)} - {EVERYONE}


def find_english_names(text: str) -> set[str]:
    """Example: "Ana" and "Northwind" in "Ana writes to Northwind on Friday"."""
    rare_words = {word for word in INNER_WORD_PATTERN.findall(text) if not is_common_word(word.lower())}
    words = rare_words | set(filter(is_given_name, WORD_PATTERN.findall(text)))
    return {word for word in words - MONTH_GIVEN_NAMES if word.istitle() and word.lower() not in WORDS["non_name"]}


def find_source_names(text: str, *, language: str) -> set[str]:
    """Leaves out names in other scripts, which the analysis recognises only when they are transliterated."""
    words = set(WORD_PATTERN.findall(text))
    candidates = sorted(
        word for word in words if word.istitle() and word.lower() not in words and remove_accents(word).isascii()
    )
    marked_text = "" if language in NOUN_CAPITALIZING_LANGUAGES else text
    vocatives, inner_words = set(VOCATIVE_PATTERN.findall(marked_text)), set(INNER_WORD_PATTERN.findall(marked_text))
    translations = translate_to_english(candidates, language=language)
    return {
        word
        for word, translation in zip(candidates, translations, strict=True)
        if word in vocatives or is_given_name(translation) or (word in inner_words and is_given_name(word))
    }


def is_given_name(word: str) -> bool:
    return remove_accents(word.lower()) in WORDS["given_name"] and word not in MONTH_GIVEN_NAMES
