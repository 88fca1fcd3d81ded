"""Turns PDF, Word and text files, and the text of photos, into passages."""

import re
from collections.abc import Sequence
from pathlib import Path

import charset_normalizer
import pypdfium2
from docx2python import docx2python

from analysis.types import Segment
from documents.errors import DocumentError

__all__ = ["DocumentError", "extract_document", "extract_pages"]


def extract_document(path: Path) -> list[Segment]:
    if path.suffix == ".pdf":
        return extract_pages([page.get_textpage().get_text_range() for page in pypdfium2.PdfDocument(path)])
    if path.suffix == ".docx":
        with docx2python(path) as content:
            return extract_pages([content.text])
    return extract_pages([str(charset_normalizer.from_path(path).best() or "")])


def extract_pages(page_texts: Sequence[str]) -> list[Segment]:
    segments = [
        Segment(" ".join(paragraph.split()), page=page)
        for page, text in enumerate(page_texts, start=1)
        for paragraph in re.split(r"\n\s*\n|(?<=\.)\s*\n", text)
        if paragraph.strip()
    ]
    if not segments:
        raise DocumentError("no_text", "The document has no text")
    return segments
