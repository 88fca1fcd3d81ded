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
]


class DocumentError(Exception):
    """A fault of the document, which a retry cannot fix."""

    def __init__(self, code: DocumentErrorCode, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
