"""Joins the lines of a wrapped paragraph."""

import re
from collections.abc import Sequence
from itertools import pairwise

from wordfreq import zipf_frequency

from analysis.passages import get_marker_length, has_final_mark
from documents.characters import UNSPACED_PATTERN

FIELD_PATTERN = re.compile(r"[^\W\d_a-z][\w/#.'’()-]*(?: [\w/#.'’()%&-]+){0,3}(?::\s|：)")
ADDRESS_PATTERN = re.compile(r"\S+@|www\.|https?:")
BROKEN_WORD_PATTERN = re.compile(r"(\w+)[-‐\xad]$")
_MONTH = "(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*"
NUMBER_CONTEXT_PATTERN = re.compile(rf"\b(?:{_MONTH}|(?i:section|clause|article|page)|of|to|than|is)$")
FIRST_WORD_PATTERN = re.compile(r"\w*")
MIN_WRAPPED_LENGTH = 18
# Zipf frequencies: the base-10 logarithm of a word's occurrences per billion words.
FUNCTION_WORD_FREQUENCY = 6.55
STANDALONE_WORD_FREQUENCY = 3.7
SOLID_COMPOUND_FREQUENCY = 2.6


def is_continuation(previous_line: str, line: str, *, is_previous_full: bool) -> bool:
    """`is_previous_full` tells whether `previous_line` reaches the margin, so that its break can be a wrap."""
    if get_marker_length(line):
        return is_previous_full and is_wrapped_number(previous_line, line)
    if is_unfinished(previous_line):
        return True
    if FIELD_PATTERN.match(line):
        return False
    if line[0].islower() and not has_final_mark(previous_line) and not ADDRESS_PATTERN.match(line):
        return is_previous_full or len(previous_line) >= MIN_WRAPPED_LENGTH
    return is_previous_full and (line.isupper() or not previous_line.isupper())


def is_wrapped_number(previous_line: str, line: str) -> bool:
    """Example: "31. The keys" below "leave by March" is no numbered clause."""
    return line[0].isdigit() and bool(NUMBER_CONTEXT_PATTERN.search(previous_line[-12:]))


def is_unfinished(line: str) -> bool:
    """Examples: "rent is due on the" and "the agree-"."""
    last_word = line.rpartition(" ")[2]
    if BROKEN_WORD_PATTERN.search(last_word[-2:]):
        return True
    return is_function_word(last_word) and not last_word.isupper()


def is_function_word(word: str) -> bool:
    return word.isalpha() and zipf_frequency(word, "en") >= FUNCTION_WORD_FREQUENCY


def join_lines(lines: Sequence[str]) -> str:
    return "".join(terminate_line(line, next_line) for line, next_line in pairwise(lines)) + lines[-1]


def terminate_line(line: str, next_line: str) -> str:
    """Returns `line` with the space that precedes `next_line`, or without the hyphen of a broken word."""
    if match := BROKEN_WORD_PATTERN.search(line[-40:]):
        suffix = FIRST_WORD_PATTERN.findall(next_line)[0]
        return line if is_hyphenated_compound(match[1], suffix) else line[:-1]
    return line if UNSPACED_PATTERN.match(line[-1]) or UNSPACED_PATTERN.match(next_line) else f"{line} "


def is_hyphenated_compound(prefix: str, suffix: str) -> bool:
    """Examples: "third-party" and "30-day", but not "agree-ment" or "with-out"."""
    if not (prefix + suffix).isalpha() or suffix.istitle():
        return True
    if zipf_frequency(prefix + suffix, "en") >= SOLID_COMPOUND_FREQUENCY:
        return False
    is_word_pair = min(zipf_frequency(prefix, "en"), zipf_frequency(suffix, "en")) >= STANDALONE_WORD_FREQUENCY
    return prefix.lower() in ("non", "self") or is_word_pair
