"""Builds the words of a page with Arabic or Hebrew from the positions of single glyphs."""

import unicodedata
from collections.abc import Sequence

from documents.layout.boxes import TextBox, merge_boxes
from documents.layout.fragments import MIN_SPACE_WIDTH, split_drawn_lines


def build_visual_words(glyphs: Sequence[TextBox]) -> list[TextBox]:
    """Returns words whose characters run from left to right.

    The letters of a ligature share one box, and PDFium gives them reversed. The stable sort by position keeps that.
    """
    groups: list[list[TextBox]] = []
    for line in split_drawn_lines(glyphs):
        right = float("-inf")
        for glyph in sorted(attach_marks(line), key=get_center):
            if glyph.left - right > MIN_SPACE_WIDTH * glyph.font_size:
                groups.append([])
            groups[-1].append(glyph)
            right = max(right, glyph.right)
    return [merge_boxes(group, "".join(glyph.text for glyph in group)) for group in groups]


def attach_marks(line: Sequence[TextBox]) -> list[TextBox]:
    """Moves each vowel mark into the nearest letter's box."""
    letters = [glyph for glyph in line if not unicodedata.combining(glyph.text)]
    marks = [glyph for glyph in line if unicodedata.combining(glyph.text)]
    for mark in marks if letters else ():
        letter = min(letters, key=lambda letter: abs(get_center(letter) - get_center(mark)))
        letter.text = mark.text + letter.text
    return letters


def get_center(glyph: TextBox) -> float:
    return (glyph.left + glyph.right) / 2
