"""Reads text that has no layout but its line breaks: a text file, or what a device recognized in photos."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby, pairwise

from analysis.passages import get_marker_length, has_final_mark
from documents.blocks import Block, DocumentText
from documents.characters import UNSPACED_PATTERN, normalize_text
from documents.headings import is_unstyled_heading
from documents.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT, check_limit
from documents.tables import format_table
from documents.wrapping import FIELD_PATTERN, is_continuation, join_lines

RULE_PATTERN = re.compile(r"[-=_*~+|:─━ ]{3,}")
HEADING_MARKUP_PATTERN = re.compile(r"#{1,6} ")
# Typists put two spaces after a sentence, so only a gap of three shows that a line is a row.
CELL_GAP_PATTERN = re.compile(r"[\t|]|(?<![.!? ]) {3,}|\.{4,}")
ROW_GAP_PATTERN = re.compile(r" *[\t|] *| ?\.{4,} *| {2,}")
FINAL_AMOUNT_PATTERN = re.compile(r"(?:[$£€¥₹]\s?\d[\d,]*\d|\d[.,]\d\d)$")
# The widths, in characters, at which editors and printed pages wrap.
WRAP_WIDTHS = range(32, 141)
# Lines of proportional type hold unequal numbers of characters.
FULL_LINE_FRACTION = 0.85


def read_page_texts(page_texts: Sequence[str]) -> DocumentText:
    check_limit("page_count", len(page_texts), MAX_PAGE_COUNT, "too_many_pages")
    check_limit("character_count", sum(map(len, page_texts)), MAX_CHARACTER_COUNT)
    blocks = [block for page, text in enumerate(page_texts, start=1) for block in read_page(text, page)]
    return DocumentText(len(page_texts), blocks)


def read_page(text: str, page: int) -> list[Block]:
    rows = list(map(split_cells, text.splitlines()))
    blocks: list[Block] = []
    for cell_count, group in groupby(rows, key=lambda cells: min(len(cells), 2)):
        if cell_count == 1:
            blocks += (Block(paragraph, page) for paragraph in unwrap_lines([cells[0] for cells in group]))
        elif cell_count:
            blocks += (Block(row_text, page, "row") for row_text in format_table(list(group)))
    return [classify_block(blocks, index) for index in range(len(blocks))]


def split_cells(line: str) -> list[str]:
    """Returns no cell for a blank line or a rule, and one for a line of prose."""
    line = line.strip().strip("|").strip()
    if RULE_PATTERN.fullmatch(line):
        return []
    marker_length = get_marker_length(line)
    content = line[marker_length:]
    first_cell, *other_cells = ROW_GAP_PATTERN.split(content) if CELL_GAP_PATTERN.search(content) else [content]
    cells = list(map(normalize_text, [line[:marker_length] + first_cell, *other_cells]))
    return cells if any(cells) else []


def unwrap_lines(lines: Sequence[str]) -> Iterator[str]:
    """Yields the paragraphs of consecutive lines."""
    wrap_width = find_wrap_width(lines)
    paragraph = [lines[0]]
    for previous_line, line in pairwise(lines):
        is_full = wrap_width is not None and is_full_line(previous_line, line, wrap_width)
        if not is_continuation(previous_line, line, is_previous_full=is_full):
            yield join_lines(paragraph)
            paragraph = []
        paragraph.append(line)
    yield join_lines(paragraph)


def find_wrap_width(lines: Sequence[str]) -> int | None:
    """Returns None for lines that are not wrapped prose, such as an address or one sentence a line."""
    width = max(map(measure_width, lines))
    is_prose = any(has_final_mark(line) or line[0].islower() for line in lines[1:])
    return width if width in WRAP_WIDTHS and is_prose and not all(map(has_final_mark, lines)) else None


def is_full_line(line: str, next_line: str, wrap_width: int) -> bool:
    is_entry = FINAL_AMOUNT_PATTERN.search(line) or (FIELD_PATTERN.match(line) and not line.split()[-1].islower())
    if is_entry or HEADING_MARKUP_PATTERN.match(line):
        return False
    next_word = "" if UNSPACED_PATTERN.match(next_line) else next_line.split()[0]
    return measure_width(f"{line} {next_word}") >= FULL_LINE_FRACTION * wrap_width


def measure_width(line: str) -> int:
    return len(line) + len(UNSPACED_PATTERN.findall(line))


def classify_block(blocks: Sequence[Block], index: int) -> Block:
    block = blocks[index]
    is_last = index == len(blocks) - 1
    if markup := HEADING_MARKUP_PATTERN.match(block.text):
        return Block(block.text[markup.end() :], block.page, "heading")
    if block.kind == "paragraph" and is_unstyled_heading(block.text, "" if is_last else blocks[index + 1].text):
        return replace(block, kind="heading")
    is_margin = (index == 0 or is_last) and len(block.text) < WRAP_WIDTHS.start and not block.text.endswith(".")
    return replace(block, kind="margin") if is_margin else block
