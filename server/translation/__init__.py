"""Translation between the app's languages, and language detection of text.

    translator.can_translate(source_language=, target_language=) -> bool
    translator.translate_texts(texts, source_language=, target_language=, protected_terms=names) -> list[str]
    detect_language(text, expected_languages=["en", "es"]) -> str

`model_files.create_translator` builds the `NeuralTranslator` that downloads a missing pair on first use.
"""

from translation.detection import detect_language
from translation.languages import LANGUAGE_CODES, PIVOT_LANGUAGE
from translation.neural import NeuralTranslator
from translation.protocol import TranslationUnavailableError, Translator

__all__ = [
    "LANGUAGE_CODES",
    "PIVOT_LANGUAGE",
    "NeuralTranslator",
    "TranslationUnavailableError",
    "Translator",
    "detect_language",
]
