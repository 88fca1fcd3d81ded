"""Overlapping chunks of 16 kHz mono audio. Positions are frames of 32 ms from the start of the recording."""

import struct
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import count
from typing import Self

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

SAMPLE_RATE = 16_000
FRAME_SAMPLES = 512
FRAME_MS = FRAME_SAMPLES * 1000 // SAMPLE_RATE
FRAME_BYTES = FRAME_SAMPLES * 2


def count_frames(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE / FRAME_SAMPLES)


def split_into_frames(samples: FloatArray) -> FloatArray:
    """Return a row for each whole frame."""
    return samples[: len(samples) // FRAME_SAMPLES * FRAME_SAMPLES].reshape(-1, FRAME_SAMPLES)


def compute_levels(samples: FloatArray) -> FloatArray:
    """Return the root mean square of each whole frame."""
    return split_into_frames(samples).std(axis=1)


# The first chunks are short, so that a one-minute recording also spreads over several workers.
SHORT_CHUNK_COUNT = 8
SHORT_CHUNK_FRAMES = count_frames(16)
CHUNK_FRAMES = count_frames(80)
# Context for the voice activity model, which is recurrent.
LEADING_FRAMES = count_frames(3)
# Longer than any span, so a span is transcribed whole by the chunk in which it starts.
TRAILING_FRAMES = count_frames(26)

HEADER = struct.Struct("<3I")


@dataclass(frozen=True)
class AudioChunk:
    """The frames from `start_frame` to `end_frame`. `pcm` also holds the leading and trailing overlap."""

    index: int
    start_frame: int
    end_frame: int
    pcm: bytes

    @property
    def pcm_start_frame(self) -> int:
        return max(0, self.start_frame - LEADING_FRAMES)

    @property
    def end_ms(self) -> int:
        """For the last chunk, the duration of the recording."""
        return self.end_frame * FRAME_MS

    def get_samples(self, start_frame: int, end_frame: int) -> FloatArray:
        """Return samples between -1 and 1. The range is clipped to the audio that the chunk holds."""
        start, end = (max(0, frame - self.pcm_start_frame) * FRAME_BYTES for frame in (start_frame, end_frame))
        return np.frombuffer(self.pcm[start:end], dtype=np.int16).astype(np.float32) / np.float32(2**15)

    def to_bytes(self) -> bytes:
        return HEADER.pack(self.index, self.start_frame, self.end_frame) + self.pcm

    @classmethod
    def from_bytes(cls, data: bytes) -> Self:
        index, start_frame, end_frame = HEADER.unpack_from(data)
        return cls(index, start_frame, end_frame, data[HEADER.size :])


def split_into_chunks(pcm_blocks: Iterable[bytes]) -> Iterator[AudioChunk]:
    """Regroup a stream of 16-bit samples, holding one chunk in memory at a time."""
    blocks = iter(pcm_blocks)
    buffer = bytearray()
    start_frame = buffer_start_frame = 0
    for index in count():
        end_frame = start_frame + (SHORT_CHUNK_FRAMES if index < SHORT_CHUNK_COUNT else CHUNK_FRAMES)
        byte_count = (end_frame + TRAILING_FRAMES - buffer_start_frame) * FRAME_BYTES
        while len(buffer) < byte_count and (block := next(blocks, None)) is not None:
            buffer += block
        end_frame = min(end_frame, buffer_start_frame + len(buffer) // FRAME_BYTES)
        if end_frame == start_frame:
            return
        yield AudioChunk(index, start_frame, end_frame, bytes(buffer[:byte_count]))
        consumed_frames = max(0, end_frame - LEADING_FRAMES) - buffer_start_frame
        del buffer[: consumed_frames * FRAME_BYTES]
        buffer_start_frame += consumed_frames
        start_frame = end_frame
