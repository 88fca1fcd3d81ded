"""Preparation of audio for the recogniser, which is most accurate on close, even speech without long pauses."""

from itertools import pairwise

import numpy as np
from scipy.fft import irfft, next_fast_len, rfft, rfftfreq
from scipy.ndimage import gaussian_filter1d

from speech.chunks import FRAME_SAMPLES, SAMPLE_RATE, AudioChunk, FloatArray, count_frames, split_into_frames
from speech.spans import Span

PAUSE_MARGIN_FRAMES = count_frames(0.25)

TARGET_RMS = 0.05
# The long-term spectrum of read speech at a close microphone.
TARGET_FREQUENCIES_HZ = (0, 125, 250, 500, 1000, 2000, 4000, 8000)
TARGET_LEVELS_DB = (-25, -4, 0, 0, -8, -14, -18, -23)
# The correction is partial and limited: part of the difference is the voice's own, and an empty band holds only noise.
CORRECTION_SHARE = 0.7
MAX_CORRECTION_DB = 12
SMOOTHING_BIN_COUNT = 4
RUMBLE_CUTOFF_HZ = 80

FREQUENCIES_HZ = rfftfreq(FRAME_SAMPLES, 1 / SAMPLE_RATE)
IS_TELEPHONE_BAND = (FREQUENCIES_HZ >= 250) & (FREQUENCIES_HZ < 3250)


def get_span_samples(chunk: AudioChunk, span: Span) -> FloatArray:
    """Return the span's samples without the middle of its long pauses."""
    edges = [span["start"]]
    for (_, pause_start), (pause_end, _) in pairwise(span["regions"]):
        if pause_end - pause_start > 2 * PAUSE_MARGIN_FRAMES:
            edges += [pause_start + PAUSE_MARGIN_FRAMES, pause_end - PAUSE_MARGIN_FRAMES]
    edges.append(span["end"])
    return np.concatenate(list(map(chunk.get_samples, edges[::2], edges[1::2])))


def equalize_speech(samples: FloatArray) -> FloatArray:
    """Bring at least one frame of samples to the target level, and towards the target spectrum."""
    size = next_fast_len(len(samples) + FRAME_SAMPLES, real=True)
    gains = np.interp(rfftfreq(size, 1 / SAMPLE_RATE), FREQUENCIES_HZ, _compute_gains(samples))
    equalized = irfft(rfft(samples, size) * gains.astype(np.float32), size)[: len(samples)]
    return equalized * (TARGET_RMS / max(float(equalized.std()), 1e-6))


def change_speed(samples: FloatArray, factor: float) -> FloatArray:
    return np.interp(np.arange(0, len(samples), factor), np.arange(len(samples)), samples).astype(np.float32)


def _compute_gains(samples: FloatArray) -> FloatArray:
    power = (np.abs(rfft(split_into_frames(samples) * np.hanning(FRAME_SAMPLES))) ** 2).mean(axis=0)
    levels_db = 10 * np.log10(gaussian_filter1d(power, SMOOTHING_BIN_COUNT) + 1e-18)
    corrections_db = CORRECTION_SHARE * (np.interp(FREQUENCIES_HZ, TARGET_FREQUENCIES_HZ, TARGET_LEVELS_DB) - levels_db)
    corrections_db -= np.median(corrections_db[IS_TELEPHONE_BAND])
    high_pass_gains = np.minimum(1, (FREQUENCIES_HZ / RUMBLE_CUTOFF_HZ) ** 2)
    return high_pass_gains * 10 ** (corrections_db.clip(-MAX_CORRECTION_DB, MAX_CORRECTION_DB) / 20)
