import sys
from importlib.machinery import ModuleSpec
from unittest.mock import Mock

import numpy as np
import pytest

from speech import SpeechError, can_transcribe, transcribe_file
from speech.chunks import SAMPLE_RATE
from speech.recognizers import WHISPER_PATH


@pytest.fixture
def short_recording(write_audio, meeting_samples):
    return write_audio(meeting_samples[: 2 * SAMPLE_RATE])


@pytest.fixture
def foreign_recording(write_audio, meeting_samples):
    """Reversed speech is a voice in no language."""
    return write_audio(np.tile(meeting_samples[::-1], 2))


@pytest.fixture
def whisper_model(tmp_path, monkeypatch):
    (tmp_path / WHISPER_PATH).mkdir(parents=True)
    whisper = Mock(__spec__=ModuleSpec("whisper", loader=None))
    monkeypatch.setitem(sys.modules, "whisper", whisper)
    model = whisper.load_model.return_value
    model.detect_language.return_value = (None, {"en": 0.1, "es": 0.9})
    model.transcribe.side_effect = lambda samples, language, **options: {"text": f" Text in {language}."}
    return model


def test_other_language_is_refused_without_the_multilingual_model(foreign_recording, tmp_path):
    with pytest.raises(SpeechError, match="language_unavailable"):
        transcribe_file(foreign_recording, model_directory=tmp_path)


def test_similar_loops_are_not_taken_for_english(short_recording, tmp_path, monkeypatch):
    loops = ["The name of the book is a part of the nation. " * 3, "The name of the book is a very big new game. " * 3]
    monkeypatch.setattr("speech.spoken_language.recognize_text", Mock(side_effect=loops))

    with pytest.raises(SpeechError, match="language_unavailable"):
        transcribe_file(short_recording, model_directory=tmp_path)


def test_stammer_that_loops_is_still_english(short_recording, tmp_path, monkeypatch):
    monkeypatch.setattr("speech.spoken_language.recognize_text", Mock(return_value="Right, so " + "we'll " * 40))

    assert transcribe_file(short_recording, model_directory=tmp_path)["language"] == "en"


def test_chosen_english_is_never_refused(foreign_recording, tmp_path):
    assert transcribe_file(foreign_recording, model_directory=tmp_path, requested_language="en")["language"] == "en"


def test_short_english_is_accepted(short_recording, tmp_path):
    assert transcribe_file(short_recording, model_directory=tmp_path)["language"] == "en"


def test_noisy_english_is_accepted(write_audio, meeting_samples, tmp_path):
    noise = np.random.default_rng(0).normal(0, meeting_samples.std() / 2, len(meeting_samples))

    assert transcribe_file(write_audio(meeting_samples + noise), model_directory=tmp_path)["language"] == "en"


def test_chosen_language_is_unavailable_without_the_multilingual_model(short_recording, tmp_path):
    with pytest.raises(SpeechError, match="language_unavailable"):
        transcribe_file(short_recording, model_directory=tmp_path, requested_language="fr")


@pytest.mark.usefixtures("whisper_model")
def test_multilingual_model_makes_other_languages_available(tmp_path):
    assert can_transcribe("fr", model_directory=tmp_path)


def test_auto_detects_the_language_once(whisper_model, foreign_recording, tmp_path):
    transcript = transcribe_file(foreign_recording, model_directory=tmp_path)

    assert transcript["language"] == "es"
    assert {segment["text"] for segment in transcript["segments"]} == {"Text in es."}
    whisper_model.detect_language.assert_called_once()


def test_chosen_language_overrides_detection(whisper_model, short_recording, tmp_path):
    transcript = transcribe_file(short_recording, model_directory=tmp_path, requested_language="zh-Hant")

    assert (transcript["language"], transcript["segments"][0]["text"]) == ("zh-Hant", "Text in zh.")
    whisper_model.detect_language.assert_not_called()
