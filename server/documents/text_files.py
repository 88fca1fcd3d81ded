"""Decodes a text file."""

from pathlib import Path

import charset_normalizer

from documents.blocks import DocumentText
from documents.errors import DocumentError
from documents.limits import MAX_CHARACTER_COUNT, check_limit
from documents.plain_text import read_page_texts

MAX_BYTES_PER_CHARACTER = 4
PAGE_BREAK = "\f"


def read_text_file(path: Path) -> DocumentText:
    check_limit("file_size", path.stat().st_size, MAX_BYTES_PER_CHARACTER * MAX_CHARACTER_COUNT)
    return read_page_texts(decode_text(path.read_bytes()).rstrip().split(PAGE_BREAK))


def decode_text(data: bytes) -> str:
    match = charset_normalizer.from_bytes(data).best()
    if match is None:
        raise DocumentError("corrupt_file", "The file is not text in any known encoding")
    return str(match)
