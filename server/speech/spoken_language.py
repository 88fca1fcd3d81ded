"""The language of a recording."""

import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from difflib import SequenceMatcher
from pathlib import Path

import numpy as np

from speech.chunks import AudioChunk, FloatArray, count_frames
from speech.errors import SpeechError
from speech.recognizers import ENGLISH, check_language, has_multilingual_model, recognize_language, recognize_text
from speech.spans import Span

AUTO_LANGUAGE = "auto"

MAX_EXCERPT_COUNT = 10
EXCERPT_FRAMES = count_frames(6)
CERTAIN_AGREEMENT = 0.8
MIN_AGREEMENT = 0.45
# Word counts are over both transcripts.
MIN_WORDS_TO_ACCEPT = 20
MIN_WORDS_TO_REFUSE = 40


def resolve_language(
    spans: Sequence[Span], *, load_chunk: Callable[[int], AudioChunk], requested_language: str, model_directory: Path
) -> str:
    """Return the language to transcribe in. `load_chunk` takes a chunk index, and is called only for "auto"."""
    if requested_language != AUTO_LANGUAGE:
        check_language(requested_language, model_directory=model_directory)
        return requested_language
    excerpts = _load_excerpts(spans, load_chunk)
    if has_multilingual_model(model_directory):
        return recognize_language(np.concatenate(list(excerpts)), model_directory=model_directory)
    if not _is_english(excerpts, model_directory):
        raise SpeechError("language_unavailable", "The speech is not English, and no multilingual model is installed")
    return ENGLISH


def _load_excerpts(spans: Sequence[Span], load_chunk: Callable[[int], AudioChunk]) -> Iterator[FloatArray]:
    for span in sorted(spans, key=lambda span: span["start"] - span["end"])[:MAX_EXCERPT_COUNT]:
        end = min(span["end"], span["start"] + EXCERPT_FRAMES)
        yield load_chunk(span["chunk_index"]).get_samples(span["start"], end)


def _is_english(excerpts: Iterable[FloatArray], model_directory: Path) -> bool:
    """Moonshine writes fluent English for any language, but invented words change when the audio is slowed by 5%."""
    word_count = 0
    agreed_count = 0.0
    for samples in excerpts:
        words = _recognize_words(samples, model_directory)
        slowed_words = _recognize_words(_slow_down(samples), model_directory)
        word_count += len(words + slowed_words)
        agreed_count += SequenceMatcher(a=words, b=slowed_words).ratio() * len(words + slowed_words)
        if word_count >= MIN_WORDS_TO_ACCEPT and agreed_count >= CERTAIN_AGREEMENT * word_count:
            return True
    return word_count < MIN_WORDS_TO_REFUSE or agreed_count >= MIN_AGREEMENT * word_count


def _recognize_words(samples: FloatArray, model_directory: Path) -> list[str]:
    return re.findall(r"[\w']+", recognize_text(samples, language=ENGLISH, model_directory=model_directory).lower())


def _slow_down(samples: FloatArray) -> FloatArray:
    return np.interp(np.arange(0, len(samples), 0.95), np.arange(len(samples)), samples).astype(np.float32)
