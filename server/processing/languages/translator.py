from collections.abc import Collection, Sequence

from django.conf import settings
from django.utils.module_loading import import_string

from model_files import create_translator
from translation import PIVOT_LANGUAGE, Translator


def create_neural_translator() -> Translator:
    download_urls = settings.MODEL_DOWNLOAD_URLS if settings.DOWNLOAD_MODELS else None
    return create_translator(model_directory=settings.MODEL_DIRECTORY, download_urls=download_urls)


def get_translator() -> Translator:
    return import_string(settings.TRANSLATOR_FACTORY)()


def can_read_language(language: str) -> bool:
    return get_translator().can_translate(source_language=language, target_language=PIVOT_LANGUAGE)


def can_write_language(language: str) -> bool:
    return get_translator().can_translate(source_language=PIVOT_LANGUAGE, target_language=language)


def translate_to_english(texts: Sequence[str], *, language: str, names: Collection[str] = ()) -> list[str]:
    return get_translator().translate_texts(
        texts, source_language=language, target_language=PIVOT_LANGUAGE, protected_terms=names
    )


def translate_from_english(texts: Sequence[str], *, language: str, names: Collection[str] = ()) -> list[str]:
    return get_translator().translate_texts(
        texts, source_language=PIVOT_LANGUAGE, target_language=language, protected_terms=names
    )
