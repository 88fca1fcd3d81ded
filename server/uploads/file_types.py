"""The accepted file extensions and their size limits."""

MEBIBYTE = 1024 * 1024

AUDIO_CONTENT_TYPES = {
    "aac": "audio/aac",
    "caf": "audio/x-caf",
    "m4a": "audio/mp4",
    "mp3": "audio/mpeg",
    "wav": "audio/wav",
    "webm": "audio/webm",
}
DOCUMENT_FILE_TYPES = ("pdf", "docx", "txt")

MAX_LENGTH_BY_FILE_TYPE = {
    **dict.fromkeys(AUDIO_CONTENT_TYPES, 500 * MEBIBYTE),
    **dict.fromkeys(DOCUMENT_FILE_TYPES, 25 * MEBIBYTE),
}
