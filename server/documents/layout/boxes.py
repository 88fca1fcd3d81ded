"""Positioned text and its geometry."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

MAX_FONT_SIZE_RATIO = 1.12
MIN_LINE_OVERLAP = 0.5


@dataclass(slots=True, eq=False)
class TextBox:
    """A word, or a fragment: the words of one line between two wide gaps. The y axis points down."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    font_size: float
    is_bold: bool = False
    # Whether a space precedes the word, however narrow the gap is.
    has_space: bool = False
    # A fragment's position in the order in which the page was drawn or recognized.
    index: int = 0


def measure_horizontal_overlap(first: TextBox, second: TextBox) -> float:
    """Is negative for a gap."""
    return min(first.right, second.right) - max(first.left, second.left)


def measure_vertical_overlap(first: TextBox, second: TextBox) -> float:
    return min(first.bottom, second.bottom) - max(first.top, second.top)


def is_same_line(first: TextBox, second: TextBox) -> bool:
    min_height = min(first.bottom - first.top, second.bottom - second.top)
    return measure_vertical_overlap(first, second) > MIN_LINE_OVERLAP * min_height


def is_larger(font_size: float, other_font_size: float) -> bool:
    return font_size > MAX_FONT_SIZE_RATIO * other_font_size


def is_same_size(first: TextBox, second: TextBox) -> bool:
    return not is_larger(first.font_size, second.font_size) and not is_larger(second.font_size, first.font_size)


def merge_boxes(boxes: Sequence[TextBox], text: str) -> TextBox:
    return TextBox(
        text,
        left=min(box.left for box in boxes),
        top=min(box.top for box in boxes),
        right=max(box.right for box in boxes),
        bottom=max(box.bottom for box in boxes),
        font_size=max(boxes, key=lambda box: len(box.text)).font_size,
        is_bold=all(box.is_bold for box in boxes if box is boxes[-1] or box.text[:1].isalpha()),
        index=boxes[0].index,
    )


def group_lines(boxes: Iterable[TextBox]) -> list[list[TextBox]]:
    """Returns the lines from top to bottom, each with its boxes from left to right."""
    lines: list[list[TextBox]] = []
    for box in sorted(boxes, key=lambda box: box.top + box.bottom):
        if lines and is_same_line(lines[-1][0], box):
            lines[-1].append(box)
        else:
            lines.append([box])
    return [sorted(line, key=lambda box: box.left) for line in lines]
