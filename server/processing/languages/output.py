"""Translation of the analysis's English output into a brief's language."""

from collections.abc import Iterable, Sequence
from contextlib import suppress

from processing.languages.names import find_english_names, split_owners
from processing.languages.translator import translate_from_english
from translation import PIVOT_LANGUAGE, TranslationUnavailableError

# The models drop it.
BULLET = "• "


class OutputTranslator:
    """Caches its results, so that `preload_texts` does the slow work before a transaction takes the user's lock."""

    def __init__(self, language: str, *, names: Iterable[str | None] = ()) -> None:
        self.language = language
        self._names = split_owners(names)
        self._translations: dict[str, str] = {"": ""}

    def preload_texts(self, english_texts: Iterable[str]) -> None:
        """Translates line by line, which keeps the shape of a list. Raises TranslationUnavailableError."""
        lines = sorted({line for text in english_texts for line in text.splitlines()} - self._translations.keys())
        if lines:
            names = self._names.union(*map(find_english_names, lines))
            texts = [line.removeprefix(BULLET) for line in lines]
            translations = translate_from_english(texts, language=self.language, names=names)
            for line, translation in zip(lines, translations, strict=True):
                self._translations[line] = BULLET + translation if line.startswith(BULLET) else translation

    def translate_texts(self, english_texts: Sequence[str]) -> list[str]:
        self.preload_texts(english_texts)
        return ["\n".join(self._translations[line] for line in text.splitlines()) for text in english_texts]

    def translate_text(self, english_text: str) -> str:
        return self.translate_texts([english_text])[0]


def preload_first_available(
    languages: Sequence[str], english_texts: Sequence[str], *, names: Sequence[str | None]
) -> OutputTranslator:
    """Returns a translator into the first of `languages` that has a model, or else one that keeps the English."""
    for language in languages:
        with suppress(TranslationUnavailableError):
            translator = OutputTranslator(language, names=names)
            translator.preload_texts(english_texts)
            return translator
    return OutputTranslator(PIVOT_LANGUAGE)
