"""Character classes, and the normalization of extracted text."""

import re
import unicodedata

from analysis.passages import SUPERSCRIPT_DIGITS

# Thai, Han, kana and their punctuation are written without spaces.
UNSPACED_PATTERN = re.compile(r"[\u0e00-\u0e7f\u2e80-\u30ff\u3400-\u9fff\uff00-\uffef]")
# Ligatures, Arabic presentation forms and Han radicals. NFKC on all text would also turn "m²" into "m2".
GLYPH_VARIANT_PATTERN = re.compile(r"[\ufb00-\ufdff\ufe10-\ufe19\ufe30-\ufe48\ufe70-\ufefc\u2e80-\u2fdf]+")
# Control characters and surrogates, which PostgreSQL can refuse, and marks without width.
INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\xad\u200b\ud800-\udfff\ufeff\ufffe\uffff]")
# The Symbol and Wingdings fonts have their bullets in the private use area.
SYMBOL_BULLET_PATTERN = re.compile(r"^[\uf000-\uf0ff]")
SUPERSCRIPT_TABLE = str.maketrans("0123456789", SUPERSCRIPT_DIGITS)


def normalize_text(text: str) -> str:
    text = GLYPH_VARIANT_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match.group()), text)
    text = " ".join(INVISIBLE_PATTERN.sub("", text).split())
    return unicodedata.normalize("NFC", SYMBOL_BULLET_PATTERN.sub("•", text))


def convert_to_superscript(text: str) -> str:
    """Keeps a footnote mark apart from the number before it: "$4,200¹" and not "$4,2001"."""
    return text.translate(SUPERSCRIPT_TABLE)


def is_numeric(text: str) -> bool:
    """Examples: "$4,200.00", "12%", "3 March 2027" and "INV-2041", but not "12 High Street"."""
    digit_count = sum(map(str.isdigit, text))
    return digit_count > 0 and 2 * digit_count >= sum(map(str.isalpha, text))
