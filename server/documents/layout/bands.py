"""Groups the fragments of one region into horizontal bands: a line of prose, or a table row with wrapped cells."""

from collections.abc import Iterator, Mapping, Sequence
from itertools import chain, pairwise

from documents.characters import is_numeric
from documents.layout.boxes import TextBox, group_lines, is_same_size, measure_horizontal_overlap
from documents.layout.direction import is_right_to_left
from documents.layout.paragraphs import merge_lines
from documents.wrapping import FIELD_PATTERN

# Consecutively drawn fragments, each below the one before.
Stack = list[TextBox]
# The cells of a row in reading order, or a single line.
Band = list[TextBox]

MIN_TITLE_SIZE_RATIO = 1.4
# Distances are in ems.
MAX_LINE_GAP = 0.8
MAX_WRAPPED_LINE_GAP = 0.45
MIN_BAND_OVERLAP = 0.35


def build_bands(lines: Sequence[Sequence[TextBox]]) -> list[Band]:
    bands: list[Band] = []
    for band in iterate_drawn_bands(lines):
        if bands and is_wrapped_row(bands[-1], band):
            bands[-1] = [merge_lines([cell, *list_overlapping(cell, band)]) for cell in bands[-1]]
        else:
            bands.append(band)
    return bands


def is_wrapped_row(row: Band, band: Band) -> bool:
    """OCR reads a table line by line, so the second lines of a row's cells arrive as another band."""
    if len(row) == 1 or not band[0].text[0].islower() or (len(band) == 2 and is_numeric(band[1].text)):
        return False
    is_close = band[0].top - max(cell.bottom for cell in row) < MAX_WRAPPED_LINE_GAP * band[0].font_size
    return is_close and all(len(list_overlapping(cell, row)) == 1 for cell in band) and " " in row[0].text


def list_overlapping(box: TextBox, others: Sequence[TextBox]) -> list[TextBox]:
    return [other for other in others if measure_horizontal_overlap(box, other) > 0]


def iterate_drawn_bands(lines: Sequence[Sequence[TextBox]]) -> Iterator[Band]:
    groups = group_stacks(build_stacks(lines))
    for index, stacks in enumerate(groups):
        cells = list(map(merge_lines, stacks))
        adjacent_groups = [*groups[max(0, index - 1) : index], *groups[index + 1 : index + 2]]
        if any(measure_horizontal_overlap(*pair) > 0 for pair in pairwise(cells)):
            yield from map(order_cells, group_lines(chain.from_iterable(stacks)))
        elif len(stacks) == 1 or are_separate_blocks(stacks, adjacent_groups):
            yield from ([box] for box in sorted(chain.from_iterable(stacks), key=lambda box: box.index))
        else:
            yield order_cells(cells)


def build_stacks(lines: Sequence[Sequence[TextBox]]) -> list[Stack]:
    lines_by_fragment = {fragment: line for line in lines for fragment in line}
    stacks: list[Stack] = []
    for fragment in sorted(lines_by_fragment, key=lambda box: box.index):
        if stacks and is_stacked(stacks[-1][-1], fragment, lines_by_fragment):
            stacks[-1].append(fragment)
        else:
            stacks.append([fragment])
    return stacks


def is_stacked(upper: TextBox, lower: TextBox, lines_by_fragment: Mapping[TextBox, Sequence[TextBox]]) -> bool:
    if not upper.top < lower.top < upper.bottom + MAX_LINE_GAP * upper.font_size or not is_same_size(upper, lower):
        return False
    # A line that spans several cells of the other line lies outside the table.
    above, below = list_overlapping(lower, lines_by_fragment[upper]), list_overlapping(upper, lines_by_fragment[lower])
    if above != [upper] or below != [lower]:
        return False
    are_labels = upper.text.endswith(":") and lower.text.endswith(":")
    is_in_row = len(lines_by_fragment[lower]) > 1 and not FIELD_PATTERN.match(lower.text)
    are_values = is_numeric(upper.text) and is_numeric(lower.text)
    is_subheading = upper.is_bold and not lower.is_bold and len(lines_by_fragment[upper]) == 1
    return not (is_in_row and (are_labels or are_values or is_subheading))


def group_stacks(stacks: Sequence[Stack]) -> list[list[Stack]]:
    """Returns the groups that overlap vertically, from top to bottom, each from left to right."""
    groups: list[list[Stack]] = []
    bottom = float("-inf")
    for stack in sorted(stacks, key=lambda stack: stack[0].top):
        if stack[0].top > bottom - MIN_BAND_OVERLAP * stack[0].font_size:
            groups.append([])
        groups[-1].append(stack)
        bottom = max(bottom, stack[-1].bottom)
    return [sorted(group, key=lambda stack: stack[0].left) for group in groups]


def are_separate_blocks(stacks: Sequence[Stack], adjacent_groups: Sequence[Sequence[Stack]]) -> bool:
    """Examples: the sender's address beside the recipient's, or beside a large title."""
    first, last = stacks[0][0], stacks[-1][0]
    if max(first.font_size, last.font_size) > MIN_TITLE_SIZE_RATIO * min(first.font_size, last.font_size):
        return last.text[0].isalpha()
    return all(len(stack) > 1 for stack in stacks) and all(len(group) != len(stacks) for group in adjacent_groups)


def order_cells(cells: Band) -> Band:
    return cells[::-1] if is_right_to_left("".join(cell.text for cell in cells)) else cells
