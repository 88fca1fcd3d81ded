"""Builds the words of a page with Arabic or Hebrew from the positions of single glyphs."""

import unicodedata
from collections.abc import Sequence
from dataclasses import replace

from documents.layout.boxes import TextBox, merge_boxes
from documents.layout.fragments import MIN_SPACE_WIDTH, measure_gap, split_drawn_lines

# In ems.
MAX_KERNING_GAP = 0.16


def build_visual_words(glyphs: Sequence[TextBox]) -> list[TextBox]:
    """Returns words whose characters run from left to right."""
    return [word for line in split_drawn_lines(glyphs) for word in split_words(attach_marks(line))]


def split_words(line: Sequence[TextBox]) -> list[TextBox]:
    """The letters of a ligature share one box, and PDFium gives them reversed. The stable sort keeps that order."""
    groups: list[list[TextBox]] = []
    for glyph in sorted(line, key=get_center):
        if not groups or is_word_gap(groups[-1][-1], glyph):
            groups.append([])
        groups[-1].append(glyph)
    return [replace(merge_boxes(group, "".join(glyph.text for glyph in group)), has_space=True) for group in groups]


def is_word_gap(left_glyph: TextBox, right_glyph: TextBox) -> bool:
    has_space = left_glyph.has_space or right_glyph.has_space
    return measure_gap(left_glyph, right_glyph) > (MIN_SPACE_WIDTH if has_space else MAX_KERNING_GAP)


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
