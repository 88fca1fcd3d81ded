"""The limits that docs/documents.md states."""

from documents.errors import DocumentError, DocumentErrorCode

MEBIBYTE = 1024 * 1024

MAX_FILE_SIZE = 25 * MEBIBYTE
MAX_PAGE_COUNT = 500
MAX_SCANNED_PAGE_COUNT = 300
MAX_UNPACKED_SIZE = 200 * MEBIBYTE
# The part of a Word file that is parsed. Its tree takes about ten times as much memory.
MAX_XML_SIZE = 30 * MEBIBYTE
MAX_CHARACTER_COUNT = 2_000_000
MAX_PAGE_CHARACTER_COUNT = 100_000
# In a Word file, each table cell and each blank line is a paragraph.
MAX_PARAGRAPH_COUNT = 150_000
MAX_PASSAGE_COUNT = 20_000


def check_limit(name: str, value: int, limit: int, code: DocumentErrorCode = "document_too_long") -> None:
    if value > limit:
        raise DocumentError(code, f"{name}={value} exceeds {limit=}")
