"""Converts Tesseract's tight boxes on a skewed page into the level boxes that a text layer has."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from statistics import mean, median
from typing import Any

from documents.layout import TextBox
from documents.layout.direction import convert_to_logical_order

MIN_LINE_CONFIDENCE = 40
MIN_SKEW_WORD_COUNT = 5
# A line's height depends on which letters it has, so sizes within this range of the median count as the median.
BODY_SIZE_RATIOS = (0.6, 1.25)
ASCENT_FRACTION = 0.72

Line = list[TextBox]


def build_words(table: Mapping[str, Sequence[Any]]) -> list[TextBox]:
    """`table` has the columns of Tesseract's TSV output."""
    lines = read_lines(table)
    if not lines:
        return []
    remove_skew(lines)
    body_size = median(estimate_font_size(line) for line in lines for _ in line)
    for line in lines:
        font_size, baseline = estimate_font_size(line), estimate_baseline(line)
        if BODY_SIZE_RATIOS[0] < font_size / body_size < BODY_SIZE_RATIOS[1]:
            font_size = body_size
        for word in line:
            word.font_size, word.top = font_size, baseline - ASCENT_FRACTION * font_size
            word.bottom = word.top + font_size
    return [word for line in lines for word in line]


def read_lines(table: Mapping[str, Sequence[Any]]) -> list[Line]:
    """Leaves out the lines that Tesseract finds in pictures, stamps and signatures."""
    rows_by_line = defaultdict(list)
    for values in zip(*table.values(), strict=True):
        row = dict(zip(table, values, strict=True))
        # The rules of a table are read as vertical bars.
        if row["text"].strip("| "):
            rows_by_line[row["block_num"], row["par_num"], row["line_num"]].append(row)
    return [
        list(map(build_word, rows))
        for rows in rows_by_line.values()
        if mean(row["conf"] for row in rows) >= MIN_LINE_CONFIDENCE
    ]


def build_word(row: Mapping[str, Any]) -> TextBox:
    left, top, height = row["left"], row["top"], row["height"]
    visual_text = convert_to_logical_order(row["text"].strip("| "))
    return TextBox(visual_text, left, top, left + row["width"], top + height, height, has_space=True)


def remove_skew(lines: Sequence[Line]) -> None:
    slopes = [
        (last.bottom - first.bottom) / (last.left - first.left)
        for line in lines
        if len(line) >= MIN_SKEW_WORD_COUNT
        for first, last in zip(line, line[len(line) // 2 :], strict=False)
        if last.left != first.left
    ]
    slope = median(slopes or [0])
    for line in lines:
        for word in line:
            x_shift, y_shift = slope * word.top, -slope * word.left
            word.left, word.right = word.left + x_shift, word.right + x_shift
            word.top, word.bottom = word.top + y_shift, word.bottom + y_shift


def estimate_baseline(line: Line) -> float:
    """Descenders lower the bottom of many words, and quotation marks raise that of a few."""
    return sorted(word.bottom for word in line)[len(line) // 3]


def estimate_font_size(line: Line) -> float:
    ascender_top = sorted(word.top for word in line)[len(line) // 4]
    return max(1, (estimate_baseline(line) - ascender_top) / ASCENT_FRACTION)
