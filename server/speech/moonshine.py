"""English speech recognition with Moonshine."""

import os
from pathlib import Path

from moonshine_voice import ModelArch, Transcriber, get_assets_path

from speech.chunks import SAMPLE_RATE, FloatArray

# A span is already speech. The library's own detector would cut it at every pause, which raises word errors.
OPTIONS = {"vad_threshold": 0, "vad_max_segment_duration": 60, "return_audio_data": "false"}
# The encoder's convolutions fail on a shorter input.
MIN_SAMPLE_COUNT = 2048


class MoonshineRecognizer:
    def __init__(self, small_model_path: Path | None = None) -> None:
        """Load the small streaming model, or without `small_model_path` the tiny model that the package carries."""
        # Parallelism comes from worker processes; the library's thread pool triples the CPU time.
        os.environ.setdefault("MOONSHINE_ORT_SINGLE_THREAD", "1")
        if small_model_path:
            self._transcriber = Transcriber(small_model_path, ModelArch.SMALL_STREAMING, options=OPTIONS)
        else:
            self._transcriber = Transcriber(get_assets_path() / "tiny-en", ModelArch.TINY, options=OPTIONS)

    def transcribe_samples(self, samples: FloatArray) -> str:
        padding = [0.0] * (MIN_SAMPLE_COUNT - len(samples))
        transcript = self._transcriber.transcribe_without_streaming(samples.tolist() + padding, SAMPLE_RATE)
        return " ".join(line.text for line in transcript.lines)
