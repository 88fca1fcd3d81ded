"""Joins consecutive lines into paragraphs and headings."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import median_low

from analysis.passages import has_final_mark
from documents.characters import UNSPACED_PATTERN
from documents.layout.boxes import TextBox, is_same_size, merge_boxes
from documents.layout.direction import is_right_to_left
from documents.wrapping import is_continuation, join_lines

# Distances are in ems.
DEFAULT_LINE_PITCH = 1.5
MAX_LINE_PITCH = 2.5
PITCH_TOLERANCE = 0.25
MIN_WRAPPED_WIDTH = 10
MARGIN_TOLERANCE = 1.5
MIN_INDENT = 0.8


@dataclass(frozen=True)
class Column:
    left: float
    right: float


def build_paragraphs(lines: Sequence[TextBox], column: Column) -> Iterator[TextBox]:
    max_pitch = estimate_line_pitch(lines, column) + PITCH_TOLERANCE
    paragraph = [lines[0]]
    for previous, line in pairwise(lines):
        is_close = 0 < measure_pitch(previous, line) <= max_pitch or wraps_inside_sentence(previous, line, column)
        if not (is_close and is_same_paragraph(paragraph, line, column)):
            yield merge_lines(paragraph)
            paragraph = []
        paragraph.append(line)
    yield merge_lines(paragraph)


def merge_lines(lines: Sequence[TextBox]) -> TextBox:
    return merge_boxes(lines, join_lines([line.text for line in lines]))


def measure_pitch(previous: TextBox, line: TextBox) -> float:
    return (line.bottom - previous.bottom) / line.font_size


def estimate_line_pitch(lines: Sequence[TextBox], column: Column) -> float:
    pitches = [measure_pitch(*pair) for pair in pairwise(lines) if wraps_inside_sentence(*pair, column)]
    return median_low(pitches or [DEFAULT_LINE_PITCH])


def wraps_inside_sentence(previous: TextBox, line: TextBox, column: Column) -> bool:
    if has_final_mark(previous.text) or line.text[0].isupper() or previous.text.endswith((":", ";")):
        return False
    return 0 < measure_pitch(previous, line) < MAX_LINE_PITCH and is_full_line(previous, line, column)


def is_same_paragraph(paragraph: Sequence[TextBox], line: TextBox, column: Column) -> bool:
    previous = paragraph[-1]
    if not is_same_size(previous, line) or (previous.is_bold != line.is_bold and not line.text[0].islower()):
        return False
    indent = previous.right - line.right if is_right_to_left(line.text) else line.left - previous.left
    # The second line of a list item is indented too.
    if len(paragraph) > 1 and indent > MIN_INDENT * line.font_size and has_final_mark(previous.text):
        return False
    return is_continuation(previous.text, line.text, is_previous_full=is_full_line(previous, line, column))


def is_full_line(line: TextBox, next_line: TextBox, column: Column) -> bool:
    """Tells whether the first word of `next_line` would not have fitted on `line`."""
    if line.right - line.left < MIN_WRAPPED_WIDTH * line.font_size:
        return False
    word_length = 1 if UNSPACED_PATTERN.match(next_line.text) else len(next_line.text.partition(" ")[0])
    word_width = (next_line.right - next_line.left) * word_length / len(next_line.text)
    free_width = line.left - column.left if is_right_to_left(line.text) else column.right - line.right
    is_wide = line.right - line.left > (column.right - column.left) / 2
    return is_wide and free_width < word_width + MARGIN_TOLERANCE * line.font_size
