"""The written form of a document's passages, which `documents` produces and the analysis reads."""

import re
from collections.abc import Iterator

CELL_SEPARATOR = " | "
SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹"

_BULLET = r"[•◦▪▫■□●○‣⁃·➢►✓☐☒*–—-]"
_CLAUSE_NUMBER = r"\d{1,3}(?:\.\d{1,2})*[.)]|\d{1,3}(?:\.\d{1,2})+(?=\s+[A-Z(“\"]|$)"
_ITEM_LETTER = r"\(\d{1,2}\)|\(?(?:[a-zA-Z]|[ivx]{1,4})\)|(?:[a-hA-H]|[ivx]{1,4}|[IVX]{1,4})\."
LIST_MARKER_PATTERN = re.compile(rf"(?:{_BULLET}|{_CLAUSE_NUMBER}|{_ITEM_LETTER})(?:\s+|$)")

_CLOSING_MARKS = rf"[\"'”’)\]»」{SUPERSCRIPT_DIGITS}]*"
FINAL_MARK_PATTERN = re.compile(rf"[.!?؟।。！？]{_CLOSING_MARKS}$")
SENTENCE_END_PATTERN = re.compile(rf"[.!?؟।]{_CLOSING_MARKS}(?P<space>\s+)|[。！？]{_CLOSING_MARKS}\s*")

_TITLES = "Mr|Mrs|Ms|Mx|Dr|Dra|Prof|St|Sr|Sra|Dña|Rev|Hon|hon|Messrs|Mt"
_CONNECTIVES = r"e\.g|i\.e|vs?|cf|approx|incl|excl|U\.S|U\.K"
INNER_ABBREVIATION_PATTERN = re.compile(rf"(?<![\w.°])(?:{_TITLES}|{_CONNECTIVES}|[A-Z])$")
# These end a sentence only before a capitalized word: "Acme Inc. The", but not "Acme Inc. (the Seller)" or "No. 5".
_MONTHS = "jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec"
AMBIGUOUS_ABBREVIATION_PATTERN = re.compile(
    rf"\b(?:{_MONTHS}|inc|ltd|co|corp|nos?|art|sec|fig|ref|tel|ext|apt|est|rs|ca?|pp?|[a-z]\.[a-z])$", re.IGNORECASE
)
LETTERED_PART_PATTERN = re.compile(r"(?:Exhibit|Schedule|Appendix|Annex|Part|Plan|Unit|Building|Option|Block) [A-Z]$")
# A surname follows an initial, so the full stop in "Clinic C. The nurse" ends a sentence.
LETTER_BEFORE_OPENER_PATTERN = re.compile(r" [A-Z]\. +(?:An?|The|This|It|If|We|You|Your|Please|There|All|Any) ")
LOOKBEHIND_LENGTH = 12
MAX_SENTENCE_LENGTH = 2000
SENTENCE_PART_PATTERN = re.compile(r"\S.{0,400}(?<=\S)(?!\S)|\S{1,400}", re.DOTALL)


def has_final_mark(text: str) -> bool:
    return bool(FINAL_MARK_PATTERN.search(text[-LOOKBEHIND_LENGTH:]))


def get_marker_length(text: str) -> int:
    """Returns the length of a leading bullet or clause number with its space, or 0."""
    match = LIST_MARKER_PATTERN.match(text)
    return match.end() if match else 0


def find_sentence_ranges(text: str) -> list[tuple[int, int]]:
    """Returns `(start, end)` of each sentence. A leading clause number belongs to the first."""
    ranges = []
    start = 0
    for match in SENTENCE_END_PATTERN.finditer(text, get_marker_length(text)):
        if not match["space"] or _is_sentence_end(text, match):
            ranges.append((start, match.start() + len(match.group().rstrip())))
            start = match.end()
    return [*ranges, (start, len(text))] if start < len(text) else ranges


def iterate_bounded_ranges(text: str) -> Iterator[tuple[int, int]]:
    """Yields the sentence ranges, and splits unpunctuated text, since a rule's cost can be quadratic in a sentence."""
    for start, end in find_sentence_ranges(text):
        if end - start > MAX_SENTENCE_LENGTH:
            yield from (match.span() for match in SENTENCE_PART_PATTERN.finditer(text, start, end))
        else:
            yield start, end


def _is_sentence_end(text: str, match: re.Match[str]) -> bool:
    next_character = text[match.end() : match.end() + 1]
    window = (max(0, match.start() - LOOKBEHIND_LENGTH), match.start())
    if next_character.islower():
        return False
    if INNER_ABBREVIATION_PATTERN.search(text, *window):
        has_opener = LETTER_BEFORE_OPENER_PATTERN.match(text, max(0, match.start() - 2))
        return bool(has_opener or LETTERED_PART_PATTERN.search(text, *window))
    return next_character.isupper() or not AMBIGUOUS_ABBREVIATION_PATTERN.search(text, *window)
