import io
import zipfile
import zlib
from contextlib import closing
from dataclasses import replace
from itertools import pairwise, starmap
from pathlib import Path

from docx2python.bullets_and_numbering import BulletGenerator
from docx2python.docx_reader import DocxReader
from lxml import etree

from documents.blocks import Block, DocumentText
from documents.errors import DocumentError
from documents.headings import is_unstyled_heading
from documents.limits import (
    MAX_CHARACTER_COUNT,
    MAX_PAGE_COUNT,
    MAX_PARAGRAPH_COUNT,
    MAX_UNPACKED_SIZE,
    MAX_XML_SIZE,
    check_limit,
)
from documents.word.body import BodyReader
from documents.word.elements import Element, get_attribute, get_name, get_property
from documents.word.runs import RunReader

HEADING_STYLE_NAMES = ("heading", "title", "subtitle")
ENCRYPTED_ENTRY_FLAG = 0x1
PACKAGE_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    etree.LxmlError,
    EOFError,
    LookupError,
    ValueError,
    NotImplementedError,
)


def read_docx(path: Path) -> DocumentText:
    try:
        # The reader's own context manager suppresses exceptions.
        with closing(DocxReader(io.BytesIO(path.read_bytes()))) as package:
            check_archive(package.zipf)
            document = read_package(package)
    except PACKAGE_ERRORS as error:
        raise DocumentError("corrupt_file", f"Reading the Word package raised {type(error).__name__}") from error
    check_limit("page_count", document.page_count, MAX_PAGE_COUNT, "too_many_pages")
    return document


def check_archive(archive: zipfile.ZipFile) -> None:
    entries = archive.infolist()
    if any(entry.flag_bits & ENCRYPTED_ENTRY_FLAG for entry in entries):
        raise DocumentError("password_protected", "The archive is encrypted")
    if any(entry.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED) for entry in entries):
        raise DocumentError("corrupt_file", "The archive has a compression method that Word does not use")
    check_limit("unpacked_size", sum(entry.file_size for entry in entries), MAX_UNPACKED_SIZE)
    xml_size = sum(entry.file_size for entry in entries if entry.filename.endswith((".xml", ".rels")))
    check_limit("xml_size", xml_size, MAX_XML_SIZE)


def read_package(package: DocxReader) -> DocumentText:
    [root] = parse_parts(package, "officeDocument")
    if get_name(root) != "document":
        raise DocumentError("corrupt_file", f"root_element={get_name(root)} is not that of a Word document")
    check_limit("paragraph_count", sum(1 for _ in root.iter("{*}p")), MAX_PARAGRAPH_COUNT)
    check_limit("character_count", sum(len(element.text or "") for element in root.iter("{*}t")), MAX_CHARACTER_COUNT)
    notes = {
        (get_name(note), get_attribute(note, "id")): note
        for part in [*parse_parts(package, "footnotes"), *parse_parts(package, "endnotes")]
        for note in part
    }
    heading_style_ids = {
        get_attribute(style, "styleId")
        for part in parse_parts(package, "styles")
        for style in part
        if (get_property(style, "name") or "").lower().startswith(HEADING_STYLE_NAMES)
    }
    runs = RunReader(notes)
    blocks = list(BodyReader(runs, BulletGenerator(package.numId2Attrs), heading_style_ids).read_blocks(root))
    return DocumentText(runs.page, [*starmap(mark_unstyled_heading, pairwise(blocks)), *blocks[-1:]])


def mark_unstyled_heading(block: Block, next_block: Block) -> Block:
    """Example: "Risks" in body type above a sentence."""
    is_heading = block.kind == "paragraph" and is_unstyled_heading(block.text, next_block.text)
    return replace(block, kind="heading") if is_heading else block


def parse_parts(package: DocxReader, part_type: str) -> list[Element]:
    """The library's own `root_element` merges adjacent runs, whatever their formatting."""
    paths = {part.path for part in package.files_of_type(part_type) if "glossary" not in part.path}
    check_limit("xml_size", sum(package.zipf.getinfo(path).file_size for path in paths), MAX_XML_SIZE)
    parser = etree.XMLParser(resolve_entities=False, remove_comments=True, remove_pis=True)
    return [etree.parse(package.zipf.open(path), parser).getroot() for path in sorted(paths)]
