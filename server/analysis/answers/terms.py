"""Reduces text to search terms. It skips part-of-speech tagging, which is too slow for each question's whole source."""

import re
import unicodedata
from functools import lru_cache
from pathlib import Path

from analysis.text import STOP_WORDS, get_lemma, load_word_classes, load_word_map, stem_word

DATA_DIRECTORY = Path(__file__).parent / "data"
WORDS = load_word_classes(DATA_DIRECTORY / "word_classes.txt")
EQUIVALENTS = load_word_map(DATA_DIRECTORY / "equivalents.txt")
TERM_CACHE_SIZE = 65_536

WORD_PATTERN = re.compile(r"\d+(?:[.,]\d+)+|[^\W_]+")
CLITIC_PATTERN = re.compile(r"\b(?:ca|wo|sha)n['’]t\b|(?<=\w)(?:n['’]t|['’](?:s|ll|re|ve|d|m))\b")
ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")


def split_words(text: str) -> list[str]:
    """Return lower-case words without accents or clitics: "José's café" gives "jose" and "cafe"."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text.lower()))
    return WORD_PATTERN.findall(CLITIC_PATTERN.sub("", unaccented_text))


def list_content_words(words: list[str]) -> list[str]:
    """Drop stop words, after replacing phrases and spellings by their equivalents: "move out" by "vacate"."""
    replaced_words: list[str] = []
    for word in words:
        if replaced_words and (phrase := f"{replaced_words[-1]} {word}") in EQUIVALENTS:
            replaced_words[-1] = EQUIVALENTS[phrase]
        else:
            replaced_words.append(EQUIVALENTS.get(word, word))
    return [word for word in replaced_words if word not in STOP_WORDS]


@lru_cache(maxsize=TERM_CACHE_SIZE)
def get_term(word: str) -> str:
    """Give "paid" and "paying", or "child" and "children", the same term."""
    return stem_word(get_lemma(get_lemma(word, "VERB"), "NOUN"))


def extract_terms(text: str) -> list[str]:
    return [get_term(word) for word in list_content_words(split_words(text))]


def build_alternation(class_name: str) -> str:
    """Return a regular expression for any phrase of a word class, longest first."""
    phrases = sorted(WORDS[class_name], key=lambda phrase: (-len(phrase), phrase))
    return rf"\b(?:{'|'.join(map(re.escape, phrases))})\b"
