"""From the words of a page to its blocks."""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import chain, groupby

from documents.blocks import Block
from documents.headings import can_be_heading, is_unstyled_heading
from documents.layout.bands import build_bands, order_cells
from documents.layout.boxes import TextBox, group_lines, is_larger, measure_vertical_overlap
from documents.layout.columns import Lines, split_regions
from documents.layout.fragments import build_fragments
from documents.layout.paragraphs import Column, build_paragraphs
from documents.layout.rows import format_rows, list_texts
from documents.tables import format_row

MARGIN_FRACTION = 0.17
MAX_MARGIN_LINE_COUNT = 3
# In ems, between a margin's text and the body.
MIN_MARGIN_GAP = 0.9


def read_page_layout(words: Sequence[TextBox], *, page: int, page_height: float) -> list[Block]:
    fragments = build_fragments(words)
    if not fragments:
        return []
    body_size = find_body_font_size(fragments)
    lines = group_lines(fragments)
    start = count_margin_lines(lines, edge=0, page_height=page_height, body_size=body_size)
    footer_count = count_margin_lines(
        lines[start:][::-1], edge=page_height, page_height=page_height, body_size=body_size
    )
    end = len(lines) - footer_count
    return [
        *read_margin(lines[:start], page),
        *(block for region in split_regions(lines[start:end]) for block in read_region(region, page, body_size)),
        *read_margin(lines[end:], page),
    ]


def find_body_font_size(fragments: Sequence[TextBox]) -> float:
    character_counts: Counter[float] = Counter()
    for fragment in fragments:
        character_counts[round(fragment.font_size, 1)] += len(fragment.text)
    return character_counts.most_common(1)[0][0]


def count_margin_lines(lines: Lines, *, edge: float, page_height: float, body_size: float) -> int:
    """Counts the first of `lines` that lie near the page's `edge` and apart from the rest."""
    for count, line in enumerate(lines[:MAX_MARGIN_LINE_COUNT], start=1):
        box = max(line, key=lambda box: box.font_size)
        if abs(box.bottom - edge) > MARGIN_FRACTION * page_height or is_larger(box.font_size, body_size):
            break
        if count == len(lines) or -measure_vertical_overlap(box, lines[count][0]) > MIN_MARGIN_GAP * box.font_size:
            # Several lines in the body's size are a paragraph.
            return count if count == 1 or is_larger(body_size, box.font_size) else 0
    return 0


def read_margin(lines: Lines, page: int) -> list[Block]:
    return [Block(format_row(list_texts(order_cells(list(line)))), page, "margin") for line in lines]


def read_region(lines: Lines, page: int, body_size: float) -> Iterator[Block]:
    fragments = list(chain.from_iterable(lines))
    column = Column(min(box.left for box in fragments), max(box.right for box in fragments))
    bands = list(build_bands(lines))
    row_texts = format_rows(bands)
    for is_table, indexes in groupby(range(len(bands)), key=row_texts.__contains__):
        if is_table:
            yield from (Block(row_texts[index], page, "row") for index in indexes)
            continue
        paragraphs = list(build_paragraphs([bands[index][0] for index in indexes], column))
        for paragraph, next_text in zip(paragraphs, [*list_texts(paragraphs[1:]), ""], strict=True):
            yield Block(paragraph.text, page, "heading" if is_heading(paragraph, next_text, body_size) else "paragraph")


def is_heading(paragraph: TextBox, next_text: str, body_size: float) -> bool:
    if paragraph.is_bold or is_larger(paragraph.font_size, body_size):
        return can_be_heading(paragraph.text)
    return is_unstyled_heading(paragraph.text, next_text)
