"""Per-chunk voice activity, level and speaker embeddings."""

import io
import math
from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray

from speech.chunks import FRAME_SAMPLES, AudioChunk, FloatArray, compute_levels, count_frames
from speech.speaker_encoder import embed_windows
from speech.voice_activity import compute_speech_probabilities, find_speech_regions

WINDOW_FRAMES = count_frames(1.6)
MAX_WINDOW_STEP_FRAMES = count_frames(1.0)
# The embeddings of shorter windows resemble each other more than their speaker.
MIN_RELIABLE_FRAMES = count_frames(0.96)


@dataclass(frozen=True)
class ChunkFeatures:
    """`speech_probabilities` and `levels` have a value per frame. `windows` has each embedding's frame range."""

    speech_probabilities: FloatArray
    levels: FloatArray
    windows: NDArray[np.int64]
    embeddings: FloatArray

    def to_bytes(self) -> bytes:
        buffer = io.BytesIO()
        np.savez(buffer, **vars(self))
        return buffer.getvalue()

    @classmethod
    def from_bytes(cls, data: bytes) -> Self:
        return cls(**np.load(io.BytesIO(data)))


def extract_features(chunk: AudioChunk) -> ChunkFeatures:
    """Analyse the chunk with context on both sides. A window belongs to the chunk that holds its centre."""
    offset = chunk.pcm_start_frame
    start, end = chunk.start_frame - offset, chunk.end_frame - offset
    samples = chunk.get_samples(offset, chunk.end_frame + WINDOW_FRAMES)
    probabilities = compute_speech_probabilities(samples)
    windows = [
        window
        for first, last in find_speech_regions(probabilities)
        for window in _split_into_windows(first + offset, last + offset)
        if chunk.start_frame <= sum(window) // 2 < chunk.end_frame
    ]
    return ChunkFeatures(
        speech_probabilities=probabilities[start:end],
        levels=compute_levels(samples)[start:end],
        windows=np.array(windows, dtype=np.int64).reshape(-1, 2),
        embeddings=embed_windows([_get_window_samples(chunk, *window) for window in windows]),
    )


def _get_window_samples(chunk: AudioChunk, start: int, end: int) -> FloatArray:
    """Repeat a short reply such as "Yep" to fill a window, the input length on which the encoder was trained."""
    samples = chunk.get_samples(start, end)
    return samples if end - start >= MIN_RELIABLE_FRAMES else np.resize(samples, WINDOW_FRAMES * FRAME_SAMPLES)


def _split_into_windows(start: int, end: int) -> list[tuple[int, int]]:
    """Cover a region evenly. No window crosses a pause, where the speaker is most likely to change."""
    length = min(WINDOW_FRAMES, end - start)
    step_count = math.ceil((end - start - length) / MAX_WINDOW_STEP_FRAMES)
    return [(int(first), int(first) + length) for first in np.linspace(start, end - length, step_count + 1)]
