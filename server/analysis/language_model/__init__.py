"""The writer that uses a self-hosted Ollama server."""

from analysis.language_model.client import LanguageModelError, OllamaClient
from analysis.language_model.writer import LanguageModelWriter

__all__ = ["LanguageModelError", "LanguageModelWriter", "OllamaClient"]
