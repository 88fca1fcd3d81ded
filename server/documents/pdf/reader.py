from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path

import pypdfium2.raw as pdfium
from pypdfium2 import PdfDocument, PdfiumError, PdfPage

from documents.blocks import Block, DocumentText
from documents.errors import DocumentError
from documents.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT, MAX_SCANNED_PAGE_COUNT, check_limit
from documents.pdf.ocr import recognize_page
from documents.pdf.text_layer import read_text_layer

PASSWORD_ERRORS = (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY)
# A scan can carry a line of real text, such as a scanner's stamp or a signature's id.
MAX_STAMP_LENGTH = 200
MIN_SCAN_AREA_FRACTION = 0.4


def read_pdf(path: Path) -> DocumentText:
    with open_pdf(path) as pdf:
        check_limit("page_count", len(pdf), MAX_PAGE_COUNT, "too_many_pages")
        document = DocumentText(len(pdf))
        character_count = 0
        for page_number in range(1, len(pdf) + 1):
            with closing(load_page(pdf, page_number)) as page:
                blocks = read_text_layer(page, page_number)
                text_length = sum(len(block.text) for block in blocks)
                if needs_ocr(page, text_length):
                    document.scanned_pages.append(page_number)
            document.blocks += blocks
            character_count += text_length
            check_limit("character_count", character_count, MAX_CHARACTER_COUNT)
    check_limit("scanned_page_count", len(document.scanned_pages), MAX_SCANNED_PAGE_COUNT, "too_many_pages")
    return document


def recognize_pages(path: Path, page_numbers: Sequence[int], *, ocr_languages: str) -> list[Block]:
    """`ocr_languages` names Tesseract's models, such as "eng+deu"."""
    blocks = []
    with open_pdf(path) as pdf:
        for page_number in page_numbers:
            with closing(load_page(pdf, page_number)) as page:
                blocks += recognize_page(page, page_number, ocr_languages)
    return blocks


@contextmanager
def open_pdf(path: Path) -> Iterator[PdfDocument]:
    try:
        with closing(PdfDocument(path)) as pdf:
            pdf.init_forms()
            yield pdf
    except PdfiumError as error:
        if error.err_code in PASSWORD_ERRORS:
            raise DocumentError("password_protected", "The PDF is encrypted") from error
        raise DocumentError("corrupt_file", f"PDFium failed with err_code={error.err_code}") from error


def load_page(pdf: PdfDocument, page_number: int) -> PdfPage:
    """Flattening moves the values of form fields into the text layer. It takes effect when the page is next loaded."""
    if pdf.formenv:
        with closing(pdf[page_number - 1]) as page:
            page.flatten()
    return pdf[page_number - 1]


def needs_ocr(page: PdfPage, text_length: int) -> bool:
    if text_length > MAX_STAMP_LENGTH:
        return False
    if text_length == 0:
        return pdfium.FPDFPage_CountObjects(page) > 0
    bounds = (image.get_bounds() for image in page.get_objects(filter=[pdfium.FPDF_PAGEOBJ_IMAGE]))
    image_area = sum((right - left) * (top - bottom) for left, bottom, right, top in bounds)
    return image_area >= MIN_SCAN_AREA_FRACTION * page.get_width() * page.get_height()
