import numpy as np
import pytest
from scipy.signal import lfilter

from speech import AudioChunk, Span
from speech.chunks import FRAME_BYTES, FRAME_SAMPLES
from speech.conditioning import PAUSE_MARGIN_FRAMES, TARGET_RMS, equalize_speech, get_span_samples


def count_span_frames(regions):
    chunk = AudioChunk(index=0, start_frame=0, end_frame=200, pcm=bytes(200 * FRAME_BYTES))
    span = Span(chunk_index=0, speaker_index=0, start=0, end=regions[-1][1], regions=regions)
    return len(get_span_samples(chunk, span)) // FRAME_SAMPLES


def measure_treble(samples):
    return np.diff(samples).std() / samples.std()


def test_long_pause_is_shortened():
    assert count_span_frames([[0, 50], [140, 190]]) == 100 + 2 * PAUSE_MARGIN_FRAMES


def test_short_pause_is_kept():
    assert count_span_frames([[0, 50], [60, 110]]) == 110


@pytest.mark.parametrize("gain", [0.001, 1])
def test_speech_reaches_the_target_level(meeting_samples, gain):
    assert equalize_speech(meeting_samples * gain).std() == pytest.approx(TARGET_RMS, rel=0.01)


def test_muffled_speech_gains_treble(meeting_samples):
    muffled_samples = lfilter([0.1], [1, -0.9], meeting_samples)

    assert measure_treble(equalize_speech(muffled_samples)) > 1.5 * measure_treble(muffled_samples)


def test_silence_stays_silent():
    assert not equalize_speech(np.zeros(FRAME_SAMPLES, dtype=np.float32)).any()
