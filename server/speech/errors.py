from typing import Literal

SpeechErrorCode = Literal[
    "no_speech", "corrupt_file", "unsupported_type", "file_too_large", "audio_too_long", "language_unavailable"
]


class SpeechError(Exception):
    """A fault of the recording, which a retry cannot fix."""

    def __init__(self, code: SpeechErrorCode, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
