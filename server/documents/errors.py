from typing import Literal

DocumentErrorCode = Literal[
    "no_text",
    "corrupt_file",
    "password_protected",
    "legacy_format",
    "unsupported_type",
    "file_too_large",
    "too_many_pages",
    "document_too_long",
    "processing_failed",
]


class DocumentError(Exception):
    """A failure that another attempt cannot fix."""

    def __init__(self, code: DocumentErrorCode, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
