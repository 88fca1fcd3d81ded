from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """The `code` of an error response, or the `errorCode` of a failed job. The app translates it."""

    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CONFLICT = auto()
    DELETED = auto()
    REQUEST_TOO_LARGE = auto()
    RANGE_NOT_SATISFIABLE = auto()
    THROTTLED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()

    QUOTA_EXCEEDED = auto()
    INVALID_RECEIPT = auto()

    UNSUPPORTED_TUS_VERSION = auto()
    OFFSET_MISMATCH = auto()
    TOO_MANY_UPLOADS = auto()
    UPLOAD_MISSING = auto()
    FILE_TOO_LARGE = auto()
    UNSUPPORTED_TYPE = auto()
    STORAGE_FULL = auto()

    NO_SPEECH = auto()
    NO_TEXT = auto()
    CORRUPT_FILE = auto()
    AUDIO_TOO_LONG = auto()
    PASSWORD_PROTECTED = auto()
    LEGACY_FORMAT = auto()
    TOO_MANY_PAGES = auto()
    DOCUMENT_TOO_LONG = auto()
    LANGUAGE_UNAVAILABLE = auto()
    NOTHING_TO_SIMPLIFY = auto()
    RESULT_EXPIRED = auto()
    CANCELLED = auto()
    PROCESSING_FAILED = auto()


# Every other code is sent with 400.
STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.OFFSET_MISMATCH: HTTPStatus.CONFLICT,
    ErrorCode.UPLOAD_MISSING: HTTPStatus.CONFLICT,
    ErrorCode.DELETED: HTTPStatus.GONE,
    ErrorCode.UNSUPPORTED_TUS_VERSION: HTTPStatus.PRECONDITION_FAILED,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_TYPE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.RANGE_NOT_SATISFIABLE: HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
    ErrorCode.THROTTLED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.TOO_MANY_UPLOADS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVER_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORAGE_FULL: HTTPStatus.INSUFFICIENT_STORAGE,
}


class ApiError(Exception):
    """A refusal by a service or a view, sent as `{code, detail}`. `detail` is for developers."""

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
        self.headers = headers or {}
        self.status = STATUS_BY_CODE.get(code, HTTPStatus.BAD_REQUEST)
