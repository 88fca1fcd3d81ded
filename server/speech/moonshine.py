"""English speech recognition with Moonshine."""

import os
import re
from pathlib import Path

from moonshine_voice import ModelArch, Transcriber, get_assets_path

from speech.chunks import SAMPLE_RATE, FloatArray

# A span is already speech. The library's own detector would cut it at every pause, which raises word errors.
OPTIONS = {"vad_threshold": 0, "vad_max_segment_duration": 60, "return_audio_data": "false"}

DOUBLED_PUNCTUATION = re.compile(r"(?<=\w)([,.?!])\1(?!\1)")
NOT_AFTER_ABBREVIATION = r"(?<!\b\w\.)(?<!\.\.)(?<!\b(?:vs|Co|St)\.)(?<!\b(?:etc|Inc|Ltd)\.)"
LOWER_CASE_SENTENCE_START = re.compile(rf"(?<=[.?!]){NOT_AFTER_ABBREVIATION} [a-z]")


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
        """The encoder needs at least 2048 samples, fewer than the shortest span has."""
        transcript = self._transcriber.transcribe_without_streaming(samples.tolist(), SAMPLE_RATE)
        return repair_punctuation(" ".join(line.text for line in transcript.lines))


def repair_punctuation(text: str) -> str:
    """Undo two faults of the model: "No,, leave it. it works" becomes "No, leave it. It works"."""
    return LOWER_CASE_SENTENCE_START.sub(lambda match: match[0].upper(), DOUBLED_PUNCTUATION.sub(r"\1", text))
