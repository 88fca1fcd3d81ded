from django.conf import settings

from analysis.language_model import LanguageModelWriter, OllamaClient
from analysis.writer import BuiltInWriter, Writer


def get_writer() -> Writer:
    if settings.LANGUAGE_MODEL_URL:
        return LanguageModelWriter(OllamaClient(settings.LANGUAGE_MODEL_URL, settings.LANGUAGE_MODEL_NAME))
    return BuiltInWriter()
