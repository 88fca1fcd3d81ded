"""Decodes a text file."""

import re
from pathlib import Path

import charset_normalizer
import py3langid
import wordfreq

from documents.blocks import DocumentText
from documents.errors import DocumentError
from documents.limits import MAX_CHARACTER_COUNT, check_limit
from documents.plain_text import read_page_texts

MAX_BYTES_PER_CHARACTER = 4
PAGE_BREAK = "\f"
BINARY_SIGNATURES = (b"%PDF-", b"PK\x03\x04", b"{\\rtf")
# What Windows and classic Mac programs write for the Latin script, the most common first.
LATIN_CODE_PAGES = ("cp1252", "mac_roman", "cp1250", "cp1254", "cp1257")
MIN_LATIN_ASCII_FRACTION = 0.75
SAMPLE_SIZE = 50_000
NON_ASCII_TOKEN_PATTERN = re.compile(r"(?<![^ -@\n\r\t])[A-Za-z]*[^\x00-\x7f][^ -@\n\r\t]*")
TYPOGRAPHY_PATTERN = re.compile(r"^[“‘«¿¡£¥§]|[”’»…™®]$|^[€•©½¼¾°–]|’(?=(?:s|t|d|m|ll|re|ve)$)|[—\xa0]")


def read_text_file(path: Path) -> DocumentText:
    check_limit("file_size", path.stat().st_size, MAX_BYTES_PER_CHARACTER * MAX_CHARACTER_COUNT)
    return read_page_texts(decode_text(path.read_bytes()).rstrip().split(PAGE_BREAK))


def decode_text(data: bytes) -> str:
    """The library confuses the Latin code pages ("£40" becomes "Ł40"), so a dictionary chooses among those."""
    match = charset_normalizer.from_bytes(data).best()
    if match is None or data.startswith(BINARY_SIGNATURES):
        raise DocumentError("corrupt_file", "The file is not plain text in any known encoding")
    sample = data[:SAMPLE_SIZE]
    if match.encoding.startswith("utf") or len(sample.decode("ascii", "ignore")) < MIN_LATIN_ASCII_FRACTION * len(
        sample
    ):
        return str(match)
    encodings = (*LATIN_CODE_PAGES, match.encoding)
    return data.decode(min(encodings, key=lambda name: count_unknown_words(sample.decode(name, "replace"))), "replace")


def count_unknown_words(text: str) -> int:
    """Counts the tokens with non-ASCII characters that are neither punctuation nor words of the text's language."""
    language, _ = py3langid.classify(text)
    vocabulary = wordfreq.get_frequency_dict(language if language in wordfreq.available_languages() else "en", "small")
    tokens = NON_ASCII_TOKEN_PATTERN.findall(text)
    words = (word for token in tokens for word in TYPOGRAPHY_PATTERN.split(token))
    return sum(not word.isascii() and word.casefold() not in vocabulary for word in words)
