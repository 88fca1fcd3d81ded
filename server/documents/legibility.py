"""Tells recognized text from the noise that OCR returns for a blurred page or a picture."""

import re
import string

from documents.wrapping import is_function_word

# OCR noise consists of short runs of Latin letters and marks, so any text in a script from Hebrew onwards counts.
WELL_FORMED_PATTERN = re.compile(r"[^\W\d_]{4,}|\d[\d.,/:-]{2,}|[\u0590-\u1fff\u3040-\ud7af]")
REPEATED_LETTER_PATTERN = re.compile(r"([a-z])\1\1", re.IGNORECASE)
MIN_WELL_FORMED_FRACTION = 0.5
MIN_WELL_FORMED_LENGTH = 10


def is_legible(text: str) -> bool:
    tokens = text.split()
    well_formed_length = sum(len(token) for token in tokens if is_well_formed(token))
    # A rule or a row of leader dots counts as one character.
    total_length = sum(len(token.strip(string.punctuation)) or 1 for token in tokens)
    return well_formed_length >= max(MIN_WELL_FORMED_LENGTH, MIN_WELL_FORMED_FRACTION * total_length)


def is_well_formed(token: str) -> bool:
    is_short_word = len(token) > 1 and token.isalpha() and (is_function_word(token) or not token.isascii())
    return is_short_word or (bool(WELL_FORMED_PATTERN.search(token)) and not REPEATED_LETTER_PATTERN.search(token))
