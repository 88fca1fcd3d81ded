"""Voice activity detection with Silero. Without it the recogniser invents text on silence."""

from functools import cache

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from onnxruntime import InferenceSession

from speech.chunks import FRAME_SAMPLES, FloatArray, compute_levels, count_frames
from speech.runtime import create_session, locate_package_file

CONTEXT_SAMPLES = 64
STATE_SHAPE = (1, 1, 128)
ONSET_PROBABILITY = 0.5
OFFSET_PROBABILITY = 0.35
MIN_SPEECH_FRAMES = count_frames(0.2)
MIN_PAUSE_FRAMES = count_frames(0.15)
# The model misses speech whose loud frames are well below this level.
MIN_LOUD_LEVEL = 0.05
MAX_GAIN = 300


@cache
def _load_session() -> InferenceSession:
    return create_session(locate_package_file("silero-vad", "silero_vad/data/silero_vad_16k_sequence.onnx"))


def compute_speech_probabilities(samples: FloatArray) -> FloatArray:
    """Return one probability for each whole frame."""
    loud_level = float(np.percentile(compute_levels(samples), 99))
    gain = MIN_LOUD_LEVEL / min(max(loud_level, MIN_LOUD_LEVEL / MAX_GAIN), MIN_LOUD_LEVEL)
    frames = sliding_window_view(np.pad(samples * gain, (CONTEXT_SAMPLES, 0)), CONTEXT_SAMPLES + FRAME_SAMPLES)
    state = np.zeros(STATE_SHAPE, dtype=np.float32)
    inputs = {"input": frames[::FRAME_SAMPLES].copy(), "h": state, "c": state}
    return _load_session().run(["speech_probs"], inputs)[0].reshape(-1)


def find_runs(mask: NDArray[np.bool_]) -> list[tuple[int, int]]:
    """Return the start and the exclusive end of each run of true values."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def find_speech_regions(probabilities: FloatArray) -> list[tuple[int, int]]:
    """Return the frame ranges of speech between pauses."""
    regions: list[tuple[int, int]] = []
    for start, end in find_runs(probabilities >= OFFSET_PROBABILITY):
        if probabilities[start:end].max() < ONSET_PROBABILITY:
            continue
        if regions and start - regions[-1][1] < MIN_PAUSE_FRAMES:
            regions[-1] = (regions[-1][0], end)
        else:
            regions.append((start, end))
    return [(start, end) for start, end in regions if end - start >= MIN_SPEECH_FRAMES]
