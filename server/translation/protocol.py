from collections.abc import Collection, Sequence
from typing import Protocol


class TranslationUnavailableError(Exception):
    """A language pair's model is not installed and could not be downloaded."""

    code = "language_unavailable"


class Translator(Protocol):
    def can_translate(self, *, source_language: str, target_language: str) -> bool:
        """Return whether the models are installed or would be downloaded on first use. Nothing is loaded."""

    def translate_texts(
        self, texts: Sequence[str], *, source_language: str, target_language: str, protected_terms: Collection[str] = ()
    ) -> list[str]:
        """Return one translation per text, in which `protected_terms`, speaker labels and numbers are unchanged.

        Raises TranslationUnavailableError, also after `can_translate` returned true if the download fails.
        """
