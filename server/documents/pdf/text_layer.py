"""Reads the positioned words of a page's text layer."""

import re
from collections import defaultdict

from pypdfium2 import PdfPage

from documents.blocks import Block
from documents.characters import UNSPACED_PATTERN, convert_to_superscript
from documents.layout import TextBox, read_page_layout
from documents.layout.direction import RIGHT_TO_LEFT_PATTERN
from documents.pdf.glyphs import LINE_END_HYPHEN, PageGlyphs
from documents.pdf.right_to_left import build_visual_words

WORD_PATTERN = re.compile(rf"[^\s{LINE_END_HYPHEN}]+{LINE_END_HYPHEN}?")
GLYPH_PATTERN = re.compile(r"\S")
UNSPACED_PAIR_PATTERN = re.compile(rf"{UNSPACED_PATTERN.pattern}\s*{UNSPACED_PATTERN.pattern}")
MAX_SUPERSCRIPT_SIZE_RATIO = 0.87
SAMPLE_SIZE = 40
VERTICAL_QUARTER_TURNS = 3


def read_text_layer(page: PdfPage, page_number: int) -> list[Block]:
    """Reads each orientation separately, the most frequent first. Diagonal text is a watermark, and is left out."""
    glyphs = PageGlyphs(page)
    if is_garbled(glyphs):
        return []
    # PDFium's order and spaces are unreliable in right-to-left text, so its words are rebuilt from single glyphs.
    has_right_to_left = bool(RIGHT_TO_LEFT_PATTERN.search(glyphs.text))
    boxes_by_turns = read_boxes(glyphs, GLYPH_PATTERN if has_right_to_left else WORD_PATTERN)
    blocks = []
    for quarter_turns, boxes in sorted(boxes_by_turns.items(), key=lambda item: -len(item[1])):
        words = build_visual_words(boxes) if has_right_to_left else boxes
        blocks += read_page_layout(words, page=page_number, page_height=glyphs.get_page_height(quarter_turns))
    return blocks


def is_garbled(glyphs: PageGlyphs) -> bool:
    indexes = range(0, len(glyphs.text), len(glyphs.text) // SAMPLE_SIZE + 1)
    return sum(map(glyphs.is_unmapped, indexes)) > len(indexes) / 2


def is_vertical(glyphs: PageGlyphs) -> bool:
    """Chinese and Japanese can run from top to bottom, in upright glyphs."""
    pairs = list(UNSPACED_PAIR_PATTERN.finditer(glyphs.text))
    sample = pairs[:: len(pairs) // SAMPLE_SIZE + 1]
    bounds = ((glyphs.get_bounds(pair.start(), 0), glyphs.get_bounds(pair.end() - 1, 0)) for pair in sample)
    descending_count = sum(second[1] - first[1] > abs(second[0] - first[0]) for first, second in bounds)
    return len(pairs) >= SAMPLE_SIZE / 4 and descending_count > len(sample) * 3 / 4


def read_boxes(glyphs: PageGlyphs, pattern: re.Pattern[str]) -> dict[int, list[TextBox]]:
    boxes_by_turns = defaultdict(list)
    is_vertical_page = is_vertical(glyphs)
    for match in pattern.finditer(glyphs.text):
        font_size, quarter_turns = glyphs.get_transform(match.start())
        if quarter_turns is not None:
            quarter_turns = VERTICAL_QUARTER_TURNS if is_vertical_page else quarter_turns
            boxes_by_turns[quarter_turns].append(read_box(glyphs, *match.span(), font_size, quarter_turns))
    return boxes_by_turns


def read_box(glyphs: PageGlyphs, start: int, end: int, font_size: float, quarter_turns: int) -> TextBox:
    left, top, right, bottom = glyphs.get_bounds(start, quarter_turns)
    right = max(right, glyphs.get_bounds(end - 1, quarter_turns)[2])
    mark_start = find_footnote_mark(glyphs, start, end, font_size)
    text = glyphs.text[start:mark_start] + convert_to_superscript(glyphs.text[mark_start:end])
    has_space = glyphs.text[start - 1 : start] == " "
    return TextBox(
        text.replace(LINE_END_HYPHEN, "-"), left, top, right, bottom, font_size, glyphs.is_bold(start), has_space
    )


def find_footnote_mark(glyphs: PageGlyphs, start: int, end: int, font_size: float) -> int:
    """Returns the index of the small digits that end the word `glyphs.text[start:end]`, or else `end`."""
    digits_end = index = start + len(glyphs.text[start:end].rstrip(".,;:)"))
    while index > start and glyphs.text[index - 1].isdigit():
        if glyphs.get_transform(index - 1)[0] > MAX_SUPERSCRIPT_SIZE_RATIO * font_size:
            break
        index -= 1
    return index if index < digits_end else end
