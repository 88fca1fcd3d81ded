"""Splits a page into regions of one column each, in reading order.

Columns and tables both have gutters. A page's columns are drawn one after the other, and a table row by row.
"""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import chain, groupby, pairwise
from typing import NamedTuple

from documents.characters import is_numeric
from documents.layout.boxes import TextBox, group_lines, measure_vertical_overlap, merge_boxes
from documents.layout.direction import is_right_to_left

Lines = Sequence[Sequence[TextBox]]

MIN_COLUMN_LINE_COUNT = 4
MAX_CANDIDATE_COUNT = 16
MAX_SPLIT_DEPTH = 8
MIN_LINES_PER_SIDE_CHANGE = 8
MIN_PROSE_WORD_COUNT = 4


class Gutter(NamedTuple):
    """No fragment of `lines[start:end]` crosses `x`."""

    x: float
    start: int
    end: int


def split_regions(lines: Lines, depth: int = 0) -> list[Lines]:
    gutters = sorted(find_gutters(lines), key=lambda gutter: gutter.start - gutter.end)
    gutter = next((gutter for gutter in gutters if separates_columns(lines[gutter.start : gutter.end], gutter.x)), None)
    if gutter is None or depth == MAX_SPLIT_DEPTH:
        return [lines] if lines else []
    fragments = list(chain.from_iterable(lines[gutter.start : gutter.end]))
    columns = list(map(group_lines, split_sides(fragments, gutter.x)))
    if is_right_to_left("".join(fragment.text for fragment in fragments)):
        columns.reverse()
    parts = [lines[: gutter.start], *columns, lines[gutter.end :]]
    return [region for part in parts for region in split_regions(part, depth + 1)]


def find_gutters(lines: Lines) -> Iterator[Gutter]:
    """Tries the positions just left of where the most fragments start."""
    edge_counts = Counter(int(fragment.left) - 2 for line in lines for fragment in line)
    for x, _ in edge_counts.most_common(MAX_CANDIDATE_COUNT):
        start = 0
        for is_crossed, group in groupby(any(box.left < x < box.right for box in line) for line in lines):
            end = start + len(list(group))
            if not is_crossed and end - start >= MIN_COLUMN_LINE_COUNT:
                yield trim_gutter(lines, Gutter(x, start, end))
            start = end


def trim_gutter(lines: Lines, gutter: Gutter) -> Gutter:
    """Leaves out short lines below the columns that were drawn after both, such as the next section's heading."""
    _, right = split_sides(list(chain.from_iterable(lines[gutter.start : gutter.end])), gutter.x)
    if not right or is_right_to_left(right[0].text):
        return gutter
    last_index, end = max(box.index for box in right), gutter.end
    while all(box.index > last_index for box in lines[end - 1]):
        end -= 1
    is_left_drawn_first = any(box.index < right[0].index for line in lines[gutter.start : end] for box in line)
    return gutter._replace(end=end) if is_left_drawn_first else gutter


def split_sides(fragments: Sequence[TextBox], x: float) -> tuple[list[TextBox], list[TextBox]]:
    return [box for box in fragments if box.left < x], [box for box in fragments if box.left >= x]


def separates_columns(lines: Lines, x: float) -> bool:
    fragments = sorted(chain.from_iterable(lines), key=lambda box: box.index)
    left, right = split_sides(fragments, x)
    if min(len(group_lines(left)), len(group_lines(right))) < 2 or not are_side_by_side(left, right):
        return False
    if has_labelled_values(lines, x) or is_wrapped_cell(left, right):
        return False
    side_change_count = sum((first.left < x) != (second.left < x) for first, second in pairwise(fragments))
    if side_change_count <= max(1, len(lines) / MIN_LINES_PER_SIDE_CHANGE):
        return True
    is_drawn_line_by_line = side_change_count >= len(lines)
    return is_drawn_line_by_line and is_prose(left) and is_prose(right)


def are_side_by_side(left: Sequence[TextBox], right: Sequence[TextBox]) -> bool:
    return measure_vertical_overlap(merge_boxes(left, ""), merge_boxes(right, "")) > 0


def is_wrapped_cell(left: Sequence[TextBox], right: Sequence[TextBox]) -> bool:
    """Example: the last item of an invoice, beside its quantity and above the totals."""
    return len(left) < MIN_LINES_PER_SIDE_CHANGE and right[0].index == left[-1].index + 1 and is_numeric(right[0].text)


def has_labelled_values(lines: Lines, x: float) -> bool:
    """Forms and OCR can give all labels first and all values afterwards."""
    sides = [split_sides(line, x) for line in lines]
    pair_count = sum(
        left[-1].text.endswith(":") or any(is_numeric(box.text) for box in right)
        for left, right in sides
        if left and right and abs(left[-1].bottom - right[0].bottom) < right[0].font_size / 4
    )
    return pair_count > sum(bool(right) for _, right in sides) / 2


def is_prose(fragments: Sequence[TextBox]) -> bool:
    """Most lines of wrapped prose start inside a sentence, unlike the cells of a table."""
    wrapped_count = sum(box.text[0].islower() and len(box.text.split()) >= MIN_PROSE_WORD_COUNT for box in fragments)
    return wrapped_count >= len(fragments) / 2
