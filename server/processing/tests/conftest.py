import pytest

from dev import stub_pipeline
from dev.sample_transcripts import parse_transcript
from processing.jobs.stages import Stage
from uploads.storage import download_upload


@pytest.fixture(autouse=True)
def model_directory(settings, tmp_path):
    """Hides the models that a developer has downloaded."""
    settings.MODEL_DIRECTORY = tmp_path / "models"


@pytest.fixture
def text_recognizer(settings, monkeypatch):
    """Reads an audio upload as the text of its transcript."""

    def store_uploaded_transcript(step):
        with download_upload(step.job.upload) as path:
            stub_pipeline.store_transcript(step, parse_transcript(path.read_text(encoding="utf-8")))

    settings.STAGE_HANDLERS = "dev.stub_pipeline.HANDLERS"
    monkeypatch.setitem(stub_pipeline.HANDLERS, Stage.TRANSCRIBE_SPEECH, store_uploaded_transcript)


@pytest.fixture
def tagging_translator(settings):
    settings.TRANSLATOR_FACTORY = "dev.translator.TaggingTranslator"


@pytest.fixture
def spanish_translator(settings):
    settings.TRANSLATOR_FACTORY = "processing.tests.spanish.PhraseTableTranslator"
