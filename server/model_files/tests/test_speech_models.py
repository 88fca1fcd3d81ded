from hashlib import sha256
from types import SimpleNamespace

import numpy as np
import pytest
from moonshine_voice import ModelArch

from model_files import DownloadError, install_english_model, install_multilingual_model, speech_models
from model_files.installation import RemoteFile
from speech.recognizers import recognize_text


@pytest.fixture
def publish_english_model(mirror, monkeypatch):
    """Publish a one-file model, for which a stand-in transcriber returns the file's text."""

    def create_transcriber(path, architecture, options):
        assert architecture == ModelArch.SMALL_STREAMING
        transcript = SimpleNamespace(lines=[SimpleNamespace(text=(path / "encoder.ort").read_text())])
        return SimpleNamespace(transcribe_without_streaming=lambda samples, sample_rate: transcript)

    def publish(text):
        (mirror.directory / "encoder.ort").write_text(text)
        checksum = sha256(text.encode()).hexdigest()
        monkeypatch.setattr(
            speech_models, "list_english_model_files", lambda url: [RemoteFile(url, "encoder.ort", checksum)]
        )
        monkeypatch.setattr("speech.moonshine.Transcriber", create_transcriber)

    return publish


def test_catalog_has_a_checksum_for_every_english_model_file(mirror):
    files = speech_models.list_english_model_files(mirror.url)

    assert {(file.checksum_type, len(file.checksum)) for file in files} == {("crc32c", 8)}


def test_installed_english_model_is_used(publish_english_model, mirror, model_directory):
    publish_english_model("Send the report by Friday.")

    install_english_model(model_directory, mirror.urls)

    assert recognize_text(np.ones(512), language="en", model_directory=model_directory) == "Send the report by Friday."


def test_english_model_that_mishears_the_sample_is_not_installed(publish_english_model, mirror, model_directory):
    publish_english_model("Thanks for watching.")

    with pytest.raises(DownloadError, match="transcript"):
        install_english_model(model_directory, mirror.urls)

    assert list(model_directory.rglob("*.ort")) == []


def test_multilingual_model_is_not_downloaded_without_its_package(mirror, model_directory, monkeypatch):
    monkeypatch.setattr(speech_models, "is_whisper_installed", lambda: False)

    with pytest.raises(DownloadError, match="openai-whisper"):
        install_multilingual_model(model_directory, mirror.urls)

    assert mirror.requested_paths == []
