"""The characters of a page, through PDFium's C interface."""

import ctypes
import math
import re
import sys

import pypdfium2.raw as pdfium
from pypdfium2 import PdfPage

from documents.limits import MAX_PAGE_CHARACTER_COUNT, check_limit

BOLD_FONT_PATTERN = re.compile(rb"bold|black|heavy|demi|cmbx|sfbx|-medi$", re.IGNORECASE)
FONT_NAME_BUFFER_SIZE = 256
# PDFium's substitutes for a hyphen at the end of a line: by character, and in `get_text_range`.
LINE_END_HYPHEN = "\x02"
RANGE_LINE_END_HYPHEN = "\ufffe"
MAX_SKEW_DEGREES = 10
MIN_FONT_SIZE = 0.1

Bounds = tuple[float, float, float, float]


class PageGlyphs:
    """Each method takes an index into `text`."""

    def __init__(self, page: PdfPage) -> None:
        self._text_page = page.get_textpage()
        self._handle = self._text_page.raw
        self._page_bounds = page.get_bbox()
        self._rectangle = pdfium.FS_RECTF()
        self._matrix = pdfium.FS_MATRIX()
        self._font_name = ctypes.create_string_buffer(FONT_NAME_BUFFER_SIZE)
        character_count = self._text_page.count_chars()
        check_limit("page_character_count", character_count, MAX_PAGE_CHARACTER_COUNT)
        self.text = self._read_text(character_count)

    def _read_text(self, character_count: int) -> str:
        """`get_text_range` is one call, but it can leave out characters, which shifts the indexes after them."""
        text: str = self._text_page.get_text_range()
        if len(text) == character_count:
            return text.replace(RANGE_LINE_END_HYPHEN, LINE_END_HYPHEN)
        codes = (pdfium.FPDFText_GetUnicode(self._handle, index) for index in range(character_count))
        return "".join([chr(code) if code <= sys.maxunicode else "\0" for code in codes])

    def get_page_height(self, quarter_turns: int) -> float:
        left, bottom, right, top = self._page_bounds
        return right - left if quarter_turns % 2 else top - bottom

    def get_bounds(self, index: int, quarter_turns: int) -> Bounds:
        """Returns left, top, right and bottom, on the page turned so that text with `quarter_turns` is upright."""
        box = self._rectangle
        pdfium.FPDFText_GetLooseCharBox(self._handle, index, box)
        left, bottom, right, top = self._page_bounds
        match quarter_turns:
            case 0:
                return box.left - left, top - box.top, box.right - left, top - box.bottom
            case 1:
                return box.bottom - bottom, box.left - left, box.top - bottom, box.right - left
            case 2:
                return right - box.right, box.bottom - bottom, right - box.left, box.top - bottom
            case _:
                return top - box.top, right - box.right, top - box.bottom, right - box.left

    def get_transform(self, index: int) -> tuple[float, int | None]:
        """Returns the printed font size and the counterclockwise quarter turns, which are None for diagonal text."""
        matrix = self._matrix
        pdfium.FPDFText_GetMatrix(self._handle, index, matrix)
        font_size = abs(pdfium.FPDFText_GetFontSize(self._handle, index)) * math.hypot(matrix.c, matrix.d)
        degrees = math.degrees(math.atan2(matrix.b, matrix.a))
        is_diagonal = abs(math.remainder(degrees, 90)) > MAX_SKEW_DEGREES
        return max(font_size, MIN_FONT_SIZE), None if is_diagonal else round(degrees / 90) % 4

    def is_bold(self, index: int) -> bool:
        pdfium.FPDFText_GetFontInfo(self._handle, index, self._font_name, FONT_NAME_BUFFER_SIZE, None)
        return bool(BOLD_FONT_PATTERN.search(self._font_name.value))

    def is_unmapped(self, index: int) -> bool:
        """Tells whether the font gives no character for the glyph."""
        return pdfium.FPDFText_HasUnicodeMapError(self._handle, index) == 1
