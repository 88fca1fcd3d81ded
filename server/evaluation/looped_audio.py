"""Recordings of any length, made by repeating audio files."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import av
import numpy as np

from speech import decode_chunks
from speech.chunks import SAMPLE_RATE, FloatArray

BLOCK_SAMPLE_COUNT = 300 * SAMPLE_RATE
# Codec, sample rate and options. The AAC is the phone's; three hours of this WAV are just under 500 MiB.
ENCODINGS = {"aac": ("aac", 22_050, {"b": "48k", "aac_coder": "fast"}), "wav": ("pcm_s16le", 24_000, {})}


def read_samples(paths: Sequence[Path]) -> FloatArray:
    chunks = (chunk for path in paths for chunk in decode_chunks(path))
    return np.concatenate([chunk.get_samples(chunk.start_frame, chunk.end_frame) for chunk in chunks])


def iterate_blocks(samples: FloatArray, *, seconds: int) -> Iterator[FloatArray]:
    sample_count = seconds * SAMPLE_RATE
    for start in range(0, sample_count, BLOCK_SAMPLE_COUNT):
        yield samples[np.arange(start, min(start + BLOCK_SAMPLE_COUNT, sample_count)) % len(samples)]


def write_recording(path: Path, samples: FloatArray, *, seconds: int) -> None:
    codec_name, sample_rate, options = ENCODINGS[path.suffix[1:]]
    with av.open(str(path), "w") as container:
        stream = container.add_stream(codec_name, sample_rate, options, layout="mono")
        assert isinstance(stream, av.AudioStream)
        for block in iterate_blocks(samples, seconds=seconds):
            for second in block.reshape(-1, 1, SAMPLE_RATE):
                frame = av.AudioFrame.from_ndarray(second, format="flt", layout="mono")
                frame.sample_rate = SAMPLE_RATE
                container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
