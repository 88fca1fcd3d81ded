from unittest.mock import Mock

import numpy as np
import pytest

from speech import SpeechError, transcribe_file
from speech.chunks import SAMPLE_RATE
from speech.samples import SAMPLE_MEETING_PATH


def transcribe_text(path):
    return " ".join(segment["text"] for segment in transcribe_file(path, model_directory=path.parent)["segments"])


def test_sample_meeting_is_english_with_one_speaker(tmp_path):
    transcript = transcribe_file(SAMPLE_MEETING_PATH, model_directory=tmp_path)

    assert transcript["language"] == "en"
    assert {segment["speaker"] for segment in transcript["segments"]} == {"Speaker 1"}


def test_sentence_across_a_chunk_border_is_transcribed_once(write_audio, meeting_samples):
    path = write_audio(np.pad(meeting_samples, (11 * SAMPLE_RATE, 0)))

    assert transcribe_text(path).count("send the report by Friday") == 1


def test_span_that_loops_is_recognized_again(write_audio, meeting_samples, monkeypatch):
    monkeypatch.setattr("speech.pipeline.recognize_text", Mock(side_effect=["So " + "we'll " * 20, "So we'll start."]))

    assert transcribe_text(write_audio(meeting_samples[: 2 * SAMPLE_RATE])) == "So we'll start."


def test_quiet_recording_is_transcribed(write_audio, meeting_samples):
    assert "send the report by Friday" in transcribe_text(write_audio(meeting_samples / 300))


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(np.zeros(5 * SAMPLE_RATE), id="silence"),
        pytest.param(np.random.default_rng(0).normal(0, 0.0003, 5 * SAMPLE_RATE), id="quiet_noise"),
        pytest.param(np.zeros(100), id="shorter_than_a_frame"),
        pytest.param(np.random.default_rng(0).normal(0, 0.1, 5 * SAMPLE_RATE), id="noise"),
        pytest.param(0.3 * np.sin(np.arange(5 * SAMPLE_RATE) / 6), id="tone"),
    ],
)
def test_audio_without_a_voice_has_no_speech(write_audio, samples):
    with pytest.raises(SpeechError, match="no_speech"):
        transcribe_text(write_audio(samples))


def test_empty_file_has_no_speech(tmp_path):
    (tmp_path / "upload").touch()

    with pytest.raises(SpeechError, match="no_speech"):
        transcribe_text(tmp_path / "upload")
