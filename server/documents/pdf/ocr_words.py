"""Converts Tesseract's tight boxes on a skewed page into the level boxes that a text layer has."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import pairwise
from statistics import mean, median
from typing import Any

from documents.layout import TextBox
from documents.layout.direction import convert_to_logical_order

MIN_LINE_CONFIDENCE = 40
MIN_MARK_CONFIDENCE = 70
MIN_SKEW_WORD_COUNT = 5
# Font sizes are estimates, so those within this range of the median count as the median.
BODY_SIZE_RATIOS = (0.7, 1.35)
# Typical proportions of Latin type, in ems.
ASCENT, X_HEIGHT, DESCENT = 0.72, 0.52, 0.21
SHORT_LETTERS_PATTERN = re.compile(r"[acegmnopqrsuvwxyz.,:;-]+")
DESCENDER_PATTERN = re.compile(r"[gjpqy,;()@]")

Line = list[TextBox]


def build_words(table: Mapping[str, Sequence[Any]]) -> list[TextBox]:
    """`table` has the columns of Tesseract's TSV output."""
    lines = read_lines(table)
    if not lines:
        return []
    remove_skew(lines)
    body_size = estimate_font_size([word for line in lines for word in line])
    for previous_line, line in pairwise([[], *lines]):
        font_size, baseline = estimate_font_size(line), estimate_baseline(line)
        if BODY_SIZE_RATIOS[0] < font_size / body_size < BODY_SIZE_RATIOS[1]:
            font_size = body_size
        if line[0].text.islower() and previous_line:
            font_size = previous_line[0].font_size
        for word in line:
            word.font_size, word.top = font_size, baseline - ASCENT * font_size
            word.bottom = word.top + font_size
    return [word for line in lines for word in line]


def read_lines(table: Mapping[str, Sequence[Any]]) -> list[Line]:
    """Leaves out the lines that Tesseract finds in pictures, stamps and signatures."""
    rows_by_line = defaultdict(list)
    for values in zip(*table.values(), strict=True):
        row = dict(zip(table, values, strict=True))
        if not is_stray_mark(row):
            rows_by_line[row["block_num"], row["par_num"], row["line_num"]].append(row)
    return [
        list(map(build_word, rows))
        for rows in rows_by_line.values()
        if mean(row["conf"] for row in rows) >= MIN_LINE_CONFIDENCE
    ]


def is_stray_mark(row: Mapping[str, Any]) -> bool:
    """The rules of a table are read as vertical bars, and specks as punctuation."""
    text = row["text"].strip("| ")
    return not text or (row["conf"] < MIN_MARK_CONFIDENCE and not any(map(str.isalnum, text)))


def build_word(row: Mapping[str, Any]) -> TextBox:
    left, top, height = row["left"], row["top"], row["height"]
    visual_text = convert_to_logical_order(row["text"].strip("| "))
    ascent = X_HEIGHT if SHORT_LETTERS_PATTERN.fullmatch(visual_text) else ASCENT
    font_size = max(1, height) / (ascent + get_descent(visual_text))
    return TextBox(visual_text, left, top, left + row["width"], top + height, font_size, has_space=True)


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
    return median(word.bottom - get_descent(word.text) * word.font_size for word in line)


def estimate_font_size(line: Line) -> float:
    return median(word.font_size for word in line for _ in word.text)


def get_descent(text: str) -> float:
    return DESCENT if DESCENDER_PATTERN.search(text) else 0
