"""Joins words into fragments, which end at a line's end or at the gap before another cell or column."""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from statistics import median_low

from analysis.passages import LIST_MARKER_PATTERN, has_final_mark
from documents.characters import is_numeric, normalize_text
from documents.layout.boxes import TextBox, is_same_line, merge_boxes
from documents.layout.direction import convert_to_logical_order

# Distances are in ems.
MIN_SPACE_WIDTH = 0.1
MIN_CELL_GAP = 0.75
MAX_JUSTIFIED_SPACE_WIDTH = 2.5
MAX_MARKER_GAP = 4
MAX_NARROW_COLUMN_WIDTH = 24
EDGE_TOLERANCE = 0.3
SPACE_WIDTH_TOLERANCE = 0.08
SPACES_PER_CELL_GAP = 2.8
CURRENCY_SIGNS = ("$", "£", "€", "¥")


def build_fragments(words: Sequence[TextBox]) -> list[TextBox]:
    """`words` are in drawing order, and the characters of each from left to right."""
    lines = split_drawn_lines([word for word in words if not is_leader(word)])
    groups = (
        group
        for index, line in enumerate(lines)
        for group in ([line] if is_justified(lines, index) else split_at_gaps(line))
    )
    fragments = [merge_boxes(group, text) for group in groups if (text := join_words(group))]
    for index, fragment in enumerate(fragments):
        fragment.index = index
    return fragments


def is_leader(word: TextBox) -> bool:
    """Matches the dots between a label and its number."""
    return not word.text.strip(".") and (word.has_space if len(word.text) == 1 else len(word.text) > len("..."))


def is_justified(lines: Sequence[Sequence[TextBox]], index: int) -> bool:
    """A few words stretched across a narrow column have gaps as wide as those of a table."""
    line = lines[index]
    first, last = line[0], line[-1]
    if last.right - first.left > MAX_NARROW_COLUMN_WIDTH * first.font_size or is_numeric(last.text):
        return False
    return any(word.text.islower() for word in line[1:]) and any(
        max(abs(other[0].left - first.left), abs(other[-1].right - last.right)) < EDGE_TOLERANCE * first.font_size
        for other in [*lines[max(0, index - 1) : index], *lines[index + 1 : index + 2]]
    )


def split_drawn_lines(words: Sequence[TextBox]) -> list[list[TextBox]]:
    lines: list[list[TextBox]] = []
    for word in words:
        if lines and is_same_line(lines[-1][-1], word):
            lines[-1].append(word)
        else:
            lines.append([word])
    return [sorted(line, key=lambda word: word.left) for line in lines]


def split_at_gaps(line: Sequence[TextBox]) -> Iterator[list[TextBox]]:
    gaps = [measure_gap(previous, word) for previous, word in pairwise(line)]
    min_cell_gap = compute_min_cell_gap(gaps)
    group = [line[0]]
    for gap, word in zip(gaps, line[1:], strict=True):
        follows_prefix = len(group) == 1 and is_prefix(group[0], word, is_first=group[0] is line[0])
        if gap > min_cell_gap and not follows_prefix and not is_sentence_gap(group[-1], word):
            yield group
            group = []
        group.append(word)
    yield group


def is_sentence_gap(previous: TextBox, word: TextBox) -> bool:
    """Typists and typesetters leave more space after a sentence, and justification widens it."""
    is_boundary = has_final_mark(previous.text) and word.text[0].isalpha() and len(previous.text) > len("Ref.")
    return is_boundary and measure_gap(previous, word) < MAX_JUSTIFIED_SPACE_WIDTH


def measure_gap(previous: TextBox, word: TextBox) -> float:
    return (word.left - previous.right) / max(previous.font_size, word.font_size)


def compute_min_cell_gap(gaps: Sequence[float]) -> float:
    """The spaces of a justified or monospaced line are wide too, but equal."""
    space_width = median_low(gaps) if gaps else 0
    equal_count = sum(abs(gap - space_width) < SPACE_WIDTH_TOLERANCE for gap in gaps)
    if space_width < MAX_JUSTIFIED_SPACE_WIDTH and equal_count >= max(2, len(gaps) / 2):
        return max(MIN_CELL_GAP, min(SPACES_PER_CELL_GAP * space_width, MAX_JUSTIFIED_SPACE_WIDTH))
    return MIN_CELL_GAP


def is_prefix(word: TextBox, next_word: TextBox, *, is_first: bool) -> bool:
    """Matches the number of a list item, and the currency sign that a spreadsheet sets at a cell's left edge."""
    if next_word.text[0].isdigit() and word.text in CURRENCY_SIGNS:
        return True
    is_marker = is_first and LIST_MARKER_PATTERN.fullmatch(normalize_text(word.text))
    is_number_pair = word.text[-1].isdigit() and next_word.text[0].isdigit()
    return bool(is_marker) and not is_number_pair and measure_gap(word, next_word) < MAX_MARKER_GAP


def join_words(words: Sequence[TextBox]) -> str:
    text = words[0].text + "".join(
        f" {word.text}" if abs(measure_gap(previous, word)) > MIN_SPACE_WIDTH or word.has_space else word.text
        for previous, word in pairwise(words)
    )
    return normalize_text(convert_to_logical_order(text))
