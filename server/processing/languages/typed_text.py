"""Translation into English of what a user typed: a question, a task or an edited line."""

from collections.abc import Collection, Sequence

from analysis.text import is_common_word, tokenize
from processing.languages.translator import translate_to_english
from translation import PIVOT_LANGUAGE, detect_language

MIN_ENGLISH_WORD_SHARE = 0.8


def translate_typed_text(text: str, *, expected_languages: Sequence[str | None], names: Collection[str] = ()) -> str:
    """Raises TranslationUnavailableError."""
    if has_english_words(text):
        return text
    language = detect_language(text, expected_languages=[*filter(None, expected_languages), PIVOT_LANGUAGE])
    return translate_to_english([text], language=language, names=names)[0]


def has_english_words(text: str) -> bool:
    """The statistical detector misreads a few English words, so the dictionary is asked first. Names do not count."""
    tokens = [token for token in tokenize(text) if token.word.isalpha()]
    words = [token.word for index, token in enumerate(tokens) if index == 0 or not token.text.istitle()]
    return sum(map(is_common_word, words)) >= MIN_ENGLISH_WORD_SHARE * len(words)
