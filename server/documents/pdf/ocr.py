"""Recognizes a scanned page with Tesseract."""

import logging
import math
import os

import pytesseract
from PIL.Image import Image
from pypdfium2 import PdfPage

from documents.blocks import Block
from documents.errors import DocumentError
from documents.layout import read_page_layout
from documents.legibility import is_legible
from documents.pdf.ocr_words import build_words

logger = logging.getLogger(__name__)

DOTS_PER_INCH = 300
POINTS_PER_INCH = 72
# A little more than a legal-size page. Phone scanners often declare one point for each pixel.
MAX_PIXEL_COUNT = 12_000_000
TIMEOUT_SECONDS = 120
MIN_ORIENTATION_CONFIDENCE = 1


def recognize_page(page: PdfPage, page_number: int, languages: str) -> list[Block]:
    """Returns no block for a page without legible text."""
    # Tesseract inherits this. On a busy machine its threads spin, and a page takes minutes instead of seconds.
    os.environ["OMP_THREAD_LIMIT"] = "1"
    try:
        image = rotate_upright(render_page(page))
        table = pytesseract.image_to_data(
            image, languages, f"--dpi {DOTS_PER_INCH}", output_type=pytesseract.Output.DICT, timeout=TIMEOUT_SECONDS
        )
    except pytesseract.TesseractNotFoundError as error:
        logger.error("A scanned page needs Tesseract, which is not on PATH")
        raise DocumentError("processing_failed", "Tesseract is not installed") from error
    words = build_words(table)
    if not is_legible(" ".join(word.text for word in words)):
        return []
    return read_page_layout(words, page=page_number, page_height=image.height)


def render_page(page: PdfPage) -> Image:
    width, height = page.get_size()
    scale = min(DOTS_PER_INCH / POINTS_PER_INCH, math.sqrt(MAX_PIXEL_COUNT / (width * height)))
    image = page.render(scale=scale, grayscale=True).to_pil()
    # pytesseract writes the image to a file in this format. Its default, PNG, spends a second on compression.
    image.format = "PPM"
    return image


def rotate_upright(image: Image) -> Image:
    try:
        result = pytesseract.image_to_osd(
            image, config=f"--dpi {DOTS_PER_INCH}", output_type=pytesseract.Output.DICT, timeout=TIMEOUT_SECONDS
        )
    except pytesseract.TesseractError:
        # The page has too few characters to show its orientation.
        return image
    if result["rotate"] and result["orientation_conf"] >= MIN_ORIENTATION_CONFIDENCE:
        return image.rotate(-result["rotate"], expand=True)
    return image
