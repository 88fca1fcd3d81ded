"""Transcription of one chunk, and of a whole file on one machine."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, TypedDict

from speech.chunks import AudioChunk, FloatArray
from speech.conditioning import change_speed, get_span_samples
from speech.decoding import decode_chunks
from speech.features import ChunkFeatures, extract_features
from speech.recognizers import recognize_text
from speech.repetitions import remove_loops
from speech.segments import Segment, assemble_segments, split_into_segments
from speech.spans import Span, plan_spans
from speech.spoken_language import AUTO_LANGUAGE, resolve_language

MIN_RETRY_LOOP_WORDS = 8
RETRY_SPEED_FACTOR = 0.95

MapFunction = Callable[[Callable[[Any], Any], Iterable[Any]], Iterable[Any]]


class Transcript(TypedDict):
    language: str
    segments: list[Segment]


def transcribe_chunk(
    chunk: AudioChunk, spans: Sequence[Span], *, language: str, model_directory: Path
) -> list[Segment]:
    """Transcribe those of `spans` that start in the chunk."""
    segments = []
    for span in spans:
        if span["chunk_index"] == chunk.index:
            text = _recognize_span(get_span_samples(chunk, span), language=language, model_directory=model_directory)
            segments += split_into_segments(text, span)
    return segments


def transcribe_file(
    path: Path, *, model_directory: Path, requested_language: str = AUTO_LANGUAGE, map_function: MapFunction = map
) -> Transcript:
    """Run every step. Those that need a model go through `map_function`, which can be a process pool's `map`."""
    # Chunks wait on disk, since three hours of them exceed 400 MB.
    with TemporaryDirectory() as directory:
        features = list(map_function(partial(_extract_saved_features, directory), _save_chunks(path, directory)))
        spans = plan_spans(features)
        resolve_span_language = partial(
            resolve_language,
            load_chunk=partial(_load_chunk, directory),
            requested_language=requested_language,
            model_directory=model_directory,
        )
        [language] = map_function(resolve_span_language, [spans])
        transcribe_index = partial(_transcribe_saved_chunk, directory, spans, language, model_directory)
        segments = assemble_segments(map_function(transcribe_index, range(len(features))))
    return Transcript(language=language, segments=segments)


def _recognize_span(samples: FloatArray, *, language: str, model_directory: Path) -> str:
    """A loop replaces the rest of the span's words, so retry once at another speed and keep the longer text."""
    recognize_samples = partial(recognize_text, language=language, model_directory=model_directory)
    raw_text = recognize_samples(samples)
    text = remove_loops(raw_text)
    if len(raw_text.split()) - len(text.split()) < MIN_RETRY_LOOP_WORDS:
        return text
    return max(text, remove_loops(recognize_samples(change_speed(samples, RETRY_SPEED_FACTOR))), key=len)


def _save_chunks(path: Path, directory: str) -> Iterator[int]:
    for chunk in decode_chunks(path):
        Path(directory, str(chunk.index)).write_bytes(chunk.to_bytes())
        yield chunk.index


def _load_chunk(directory: str, index: int) -> AudioChunk:
    return AudioChunk.from_bytes(Path(directory, str(index)).read_bytes())


def _extract_saved_features(directory: str, index: int) -> ChunkFeatures:
    return extract_features(_load_chunk(directory, index))


def _transcribe_saved_chunk(
    directory: str, spans: Sequence[Span], language: str, model_directory: Path, index: int
) -> list[Segment]:
    return transcribe_chunk(_load_chunk(directory, index), spans, language=language, model_directory=model_directory)
