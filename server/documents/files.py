"""Chooses the reader of a file or of photos."""

from collections.abc import Sequence
from pathlib import Path

from analysis.types import Segment
from documents.blocks import DocumentText
from documents.errors import DocumentError
from documents.legibility import is_legible
from documents.limits import MAX_FILE_SIZE, check_limit
from documents.passages import build_passages
from documents.pdf import read_pdf, recognize_pages
from documents.plain_text import read_page_texts
from documents.text_files import read_text_file
from documents.word import read_docx

READERS = {".pdf": read_pdf, ".docx": read_docx, ".txt": read_text_file}
# Word uses this container both for .doc files and for encrypted .docx files.
COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def extract_passages(path: Path, *, ocr_languages: str = "eng") -> list[Segment]:
    """Runs in one process what a job runs in steps."""
    document = read_file(path)
    if document.scanned_pages:
        document.add_recognized_blocks(recognize_pages(path, document.scanned_pages, ocr_languages=ocr_languages))
    return build_passages(document)


def read_file(path: Path) -> DocumentText:
    """Reads everything but scanned pages, in the format that the file's extension names."""
    check_limit("file_size", path.stat().st_size, MAX_FILE_SIZE, "file_too_large")
    data, suffix = path.read_bytes(), path.suffix.lower()
    if data.startswith(COMPOUND_FILE_SIGNATURE) and ENCRYPTED_STREAM_NAME in data:
        raise DocumentError("password_protected", "The Word file is encrypted")
    if data.startswith(COMPOUND_FILE_SIGNATURE) or suffix == ".doc":
        raise DocumentError("legacy_format", "The file has the binary format of Word 97 to 2003")
    if suffix not in READERS:
        raise DocumentError("unsupported_type", f"{suffix=} is not one of {list(READERS)}")
    return READERS[suffix](path)


def read_photo_texts(page_texts: Sequence[str]) -> DocumentText:
    """`page_texts` has the recognized text of each photo. An illegible one counts as a blank page."""
    return read_page_texts([text if is_legible(text) else "" for text in page_texts])
