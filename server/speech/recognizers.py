"""Choice among the installed recognisers. A model that is downloaded while a worker runs is used from then on."""

from functools import lru_cache
from importlib.util import find_spec
from pathlib import Path

from speech.chunks import FloatArray
from speech.conditioning import equalize_speech
from speech.errors import SpeechError
from speech.moonshine import MoonshineRecognizer
from speech.multilingual import WhisperRecognizer

ENGLISH = "en"
# Relative to the model directory.
MOONSHINE_SMALL_PATH = Path("speech/moonshine-small-streaming-en")
WHISPER_PATH = Path("speech/whisper-small")

_load_moonshine = lru_cache(maxsize=1)(MoonshineRecognizer)
_load_whisper = lru_cache(maxsize=1)(WhisperRecognizer)


def is_whisper_installed() -> bool:
    return find_spec("whisper") is not None


def has_multilingual_model(model_directory: Path) -> bool:
    return (model_directory / WHISPER_PATH).is_dir() and is_whisper_installed()


def can_transcribe(language: str, *, model_directory: Path) -> bool:
    """`language` is one of the app's languages, all of which Whisper covers. No model is loaded."""
    return language == ENGLISH or has_multilingual_model(model_directory)


def check_language(language: str, *, model_directory: Path) -> None:
    if not can_transcribe(language, model_directory=model_directory):
        raise SpeechError("language_unavailable", f"language={language} needs the multilingual model")


def recognize_text(samples: FloatArray, *, language: str, model_directory: Path) -> str:
    check_language(language, model_directory=model_directory)
    samples = equalize_speech(samples)
    if language == ENGLISH:
        model_path = model_directory / MOONSHINE_SMALL_PATH
        return _load_moonshine(model_path if model_path.is_dir() else None).transcribe_samples(samples)
    return _load_whisper(model_directory / WHISPER_PATH).transcribe_samples(samples, language=language)


def recognize_language(samples: FloatArray, *, model_directory: Path) -> str:
    return _load_whisper(model_directory / WHISPER_PATH).detect_language(samples)
