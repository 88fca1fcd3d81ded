"""Turns paragraphs and tables into blocks."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, replace

from docx2python.bullets_and_numbering import BulletGenerator

from documents.blocks import Block
from documents.characters import normalize_text
from documents.headings import can_be_heading, is_unstyled_heading
from documents.plain_text import split_cells
from documents.tables import format_row, format_table
from documents.word.elements import Element, find_element, get_name, get_property, is_enabled, iterate_outermost
from documents.word.runs import RunReader, is_bold

# Word's own limit.
MAX_COLUMN_COUNT = 63
MAX_REPEATED_LENGTH = 200
BODY_OUTLINE_LEVEL = "9"
LIBRARY_BULLET = "--"


@dataclass(frozen=True)
class BodyReader:
    runs: RunReader
    bullets: BulletGenerator
    heading_style_ids: Collection[str]

    def read_blocks(self, container: Element) -> Iterator[Block]:
        """A note or a text box follows the paragraph or the table that refers to it."""
        carried_text = ""
        for element in iterate_outermost(container, "p", "tbl"):
            if get_name(element) == "tbl":
                yield from self.read_table(element)
            else:
                text, page = self.runs.read_paragraph(element)
                carried_text += text
                if is_joined_to_next(element):
                    continue
                yield from self.build_paragraph_blocks(element, carried_text, page)
                carried_text = ""
            for mark, attachment in self.runs.pop_attachments():
                for index, block in enumerate(self.read_blocks(attachment)):
                    yield replace(block, text=f"{mark} {block.text}") if mark and index == 0 else block

    def build_paragraph_blocks(self, paragraph: Element, text: str, page: int) -> Iterator[Block]:
        if not text.strip():
            return
        text = self.get_list_marker(paragraph) + text.strip()
        if self.has_heading_style(paragraph) and can_be_heading(text):
            yield Block(text, page, "heading")
            return
        for cells in filter(None, map(split_cells, text.splitlines())):
            if len(cells) > 1:
                yield Block(format_row(cells), page, "row")
            elif can_be_heading(cells[0]) and (is_bold(paragraph) or is_unstyled_heading(cells[0], "")):
                yield Block(cells[0], page, "heading")
            else:
                yield Block(cells[0], page)

    def has_heading_style(self, paragraph: Element) -> bool:
        has_outline_level = get_property(paragraph, "pPr/outlineLvl") not in (None, BODY_OUTLINE_LEVEL)
        return has_outline_level or get_property(paragraph, "pPr/pStyle") in self.heading_style_ids

    def get_list_marker(self, paragraph: Element) -> str:
        marker = self.bullets.get_bullet(paragraph).strip()
        if marker[:1].isdigit():
            _, numbers = self.bullets.get_list_position(paragraph)
            return ".".join([*map(str, numbers[:-1]), marker.rstrip(")")]) + (" " if numbers[:-1] else ". ")
        return marker and f"{marker.replace(LIBRARY_BULLET, '•')} "

    def read_table(self, table: Element) -> Iterator[Block]:
        rows = [row for row in iterate_outermost(table, "tr") if find_element(row, "trPr/del") is None]
        if is_layout_table(rows):
            yield from (block for row in rows for block in self.read_blocks(row))
            return
        grid: list[list[str]] = []
        pages = []
        for row in rows:
            first_page = self.runs.page
            grid.append(self.read_row(row, grid[-1] if grid else []))
            # Each cell of a row records the same page break.
            self.runs.page = min(self.runs.page, first_page + 1)
            pages.append(self.runs.page)
        texts = format_table(grid, is_first_row_styled=is_enabled(rows[0], "trPr/tblHeader") or is_bold(rows[0]))
        yield from (Block(text, page, "row") for text, page in zip(texts, pages, strict=True))

    def read_row(self, row: Element, previous_cells: Sequence[str]) -> list[str]:
        """Returns a text for each grid column. A cell that spans rows is repeated in each of them."""
        cells = [""] * get_column_count(row, "trPr/gridBefore")
        for cell in iterate_outermost(row, "tc"):
            if get_property(cell, "tcPr/vMerge") in ("", "continue") and len(cells) < len(previous_cells):
                cells.append(previous_cells[len(cells)][:MAX_REPEATED_LENGTH])
            else:
                texts = (self.read_cell_paragraph(paragraph) for paragraph in iterate_outermost(cell, "p"))
                cells.append(normalize_text(" ".join(texts)))
            cells += [""] * (get_column_count(cell, "tcPr/gridSpan") - 1)
        return cells

    def read_cell_paragraph(self, paragraph: Element) -> str:
        return self.get_list_marker(paragraph) + self.runs.read_paragraph(paragraph)[0]


def is_joined_to_next(paragraph: Element) -> bool:
    """Tells whether a tracked change removes the paragraph's end."""
    if find_element(paragraph, "pPr/rPr/del") is None:
        return False
    next_element = paragraph.getnext()
    return next_element is not None and get_name(next_element) == "p"


def is_layout_table(rows: Sequence[Element]) -> bool:
    """A table with one column, or with tables inside, only arranges its content."""
    has_one_column = all(len(list(iterate_outermost(row, "tc"))) <= 1 for row in rows)
    return has_one_column or any(find_element(row, "tc/tbl") is not None for row in rows)


def get_column_count(element: Element, path: str) -> int:
    return min(int(get_property(element, path) or 0), MAX_COLUMN_COUNT)
