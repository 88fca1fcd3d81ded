"""Transcription of one chunk, and of a whole file in one process."""

from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypedDict

from speech.chunks import AudioChunk
from speech.decoding import decode_chunks
from speech.features import extract_features
from speech.recognizers import recognize_text
from speech.segments import Segment, assemble_segments, split_into_segments
from speech.spans import Span, plan_spans
from speech.spoken_language import AUTO_LANGUAGE, resolve_language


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
            samples = chunk.get_samples(span["start"], span["end"])
            text = recognize_text(samples, language=language, model_directory=model_directory)
            segments += split_into_segments(text, span)
    return segments


def transcribe_file(path: Path, *, model_directory: Path, requested_language: str = AUTO_LANGUAGE) -> Transcript:
    """Run every step in this process. Chunks wait on disk, since three hours of them exceed 400 MB."""
    with TemporaryDirectory() as chunk_directory:

        def load_chunk(index: int) -> AudioChunk:
            return AudioChunk.from_bytes(Path(chunk_directory, str(index)).read_bytes())

        features = []
        for chunk in decode_chunks(path):
            Path(chunk_directory, str(chunk.index)).write_bytes(chunk.to_bytes())
            features.append(extract_features(chunk))
        spans = plan_spans(features)
        language = resolve_language(
            spans, load_chunk=load_chunk, requested_language=requested_language, model_directory=model_directory
        )
        segments = assemble_segments(
            transcribe_chunk(load_chunk(index), spans, language=language, model_directory=model_directory)
            for index in range(len(features))
        )
    return Transcript(language=language, segments=segments)
