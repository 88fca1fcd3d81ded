"""Turns PDF, Word and text files, and the text of photos, into passages. docs/documents.md lists the rules."""

from documents.blocks import Block, DocumentText
from documents.errors import DocumentError
from documents.files import extract_passages, read_file, read_photo_texts
from documents.passages import build_passages
from documents.pdf import recognize_pages

__all__ = [
    "Block",
    "DocumentError",
    "DocumentText",
    "build_passages",
    "extract_passages",
    "read_file",
    "read_photo_texts",
    "recognize_pages",
]
