"""Recognizes headings by their wording."""

from analysis.passages import CELL_SEPARATOR, get_marker_length, has_final_mark
from documents.characters import is_numeric
from documents.wrapping import FIELD_PATTERN

MAX_HEADING_LENGTH = 120
MAX_UNSTYLED_WORD_COUNT = 9
MAX_LOWER_CASE_WORD_COUNT = 4


def can_be_heading(text: str) -> bool:
    """Tells whether bold or large text is a heading, and not an emphasized sentence or amount."""
    title = text[get_marker_length(text) :]
    is_sentence = has_final_mark(title) and not title.endswith("?") and len(title.split()) > 3
    is_value = is_numeric(title.rpartition(": ")[2])
    return 0 < len(title) <= MAX_HEADING_LENGTH and not (is_sentence or is_value or title.endswith((",", ";")))


def is_unstyled_heading(text: str, next_text: str) -> bool:
    """Examples: "PAYMENT TERMS", and "4. Late payment" above a sentence."""
    title = text[get_marker_length(text) :]
    words = title.split()
    if len(words) > MAX_UNSTYLED_WORD_COUNT or not text[0].isalnum() or not can_be_heading(text):
        return False
    if FIELD_PATTERN.match(title) or any(is_numeric(word) and not word.isalnum() for word in words):
        return False
    is_capitalized = title[0].isupper() and sum(word.islower() for word in words) <= MAX_LOWER_CASE_WORD_COUNT
    return title.isupper() or (
        is_capitalized and not title.endswith((".", "!", ":")) and precedes_body(text, next_text)
    )


def precedes_body(text: str, next_text: str) -> bool:
    if CELL_SEPARATOR in next_text:
        return not any(map(str.isdigit, text[get_marker_length(text) :]))
    starts_list = get_marker_length(next_text) > 0 and get_marker_length(text) == 0
    return starts_list or (has_final_mark(next_text) and len(next_text) > len(text))
