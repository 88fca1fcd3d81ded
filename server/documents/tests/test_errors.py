import pytesseract
import pytest

from documents import DocumentError
from documents.files import COMPOUND_FILE_SIGNATURE
from documents.limits import MAX_CHARACTER_COUNT, MAX_FILE_SIZE, MAX_PAGE_COUNT, MAX_SCANNED_PAGE_COUNT, MAX_XML_SIZE
from documents.tests.pdf_files import build_pdf, draw_lines
from documents.tests.word_files import build_docx, build_paragraph

PAGE = draw_lines(["The rent is $900."])
PICTURE_PAGE = "72 72 100 100 re f"
BODY = build_paragraph("The rent is $900.")
CASES = {
    "encrypted_pdf": (lambda: build_pdf(PAGE, is_encrypted=True), "pdf", "password_protected"),
    "encrypted_docx": (
        lambda: COMPOUND_FILE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"),
        "docx",
        "password_protected",
    ),
    "renamed_doc": (lambda: COMPOUND_FILE_SIGNATURE + "WordDocument".encode("utf-16-le"), "docx", "legacy_format"),
    "truncated_pdf": (lambda: build_pdf(PAGE)[:100], "pdf", "corrupt_file"),
    "truncated_docx": (lambda: build_docx(BODY)[:300], "docx", "corrupt_file"),
    "malformed_xml": (lambda: build_docx("<w:p>"), "docx", "corrupt_file"),
    "renamed_pdf": (lambda: build_pdf(PAGE), "txt", "corrupt_file"),
    "binary_txt": (lambda: bytes(range(256)) * 4, "txt", "corrupt_file"),
    "blank_pdf": (lambda: build_pdf(""), "pdf", "no_text"),
    "picture_pdf": (lambda: build_pdf(PICTURE_PAGE), "pdf", "no_text"),
    "blank_docx": (lambda: build_docx(build_paragraph(" ")), "docx", "no_text"),
    "empty_txt": (bytes, "txt", "no_text"),
    "long_pdf": (lambda: build_pdf(*[""] * (MAX_PAGE_COUNT + 1)), "pdf", "too_many_pages"),
    "long_scan": (lambda: build_pdf(*[PICTURE_PAGE] * (MAX_SCANNED_PAGE_COUNT + 1)), "pdf", "too_many_pages"),
    "large_xml": (lambda: build_docx(" " * MAX_XML_SIZE), "docx", "document_too_long"),
    "long_txt": (lambda: b"rent " * (MAX_CHARACTER_COUNT // 4), "txt", "document_too_long"),
    "large_file": (lambda: bytes(MAX_FILE_SIZE + 1), "pdf", "file_too_large"),
    "spreadsheet": (lambda: b"rent,900", "csv", "unsupported_type"),
}


@pytest.mark.parametrize(("build_content", "file_type", "expected_code"), CASES.values(), ids=CASES)
def test_unusable_file_names_its_cause(read_passages, build_content, file_type, expected_code):
    with pytest.raises(DocumentError) as error:
        read_passages(build_content(), file_type)

    assert error.value.code == expected_code


def test_missing_tesseract_fails_instead_of_skipping_a_page(read_passages, monkeypatch, tmp_path):
    monkeypatch.setattr(pytesseract.pytesseract, "tesseract_cmd", str(tmp_path / "tesseract"))

    with pytest.raises(DocumentError, match="Tesseract is not installed"):
        read_passages(build_pdf(PAGE, PICTURE_PAGE), "pdf")
