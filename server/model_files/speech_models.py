"""The larger English model and the multilingual model."""

import json
from collections.abc import Callable, Mapping
from functools import partial
from pathlib import Path

from moonshine_voice import ModelArch
from moonshine_voice.moonshine_api import moonshine_get_stt_dependencies_string

from model_files.installation import DownloadError, RemoteFile, download_file, install_model
from speech import decode_chunks
from speech.chunks import FloatArray
from speech.moonshine import MoonshineRecognizer
from speech.multilingual import CHECKPOINT_NAME, WhisperRecognizer
from speech.recognizers import ENGLISH, MOONSHINE_SMALL_PATH, WHISPER_PATH, is_whisper_installed
from speech.samples import SAMPLE_MEETING_PATH

# From the table of models in openai-whisper's __init__.py.
WHISPER_SHA256 = "9ecf779972d90ba49c06d968637d720dd632c55bbf19d441fb42bf17a411e794"
EXPECTED_SAMPLE_PHRASE = "the report by friday"


def install_english_model(model_directory: Path, download_urls: Mapping[str, str]) -> None:
    def stage_model(directory: Path) -> None:
        for file in list_english_model_files(download_urls["moonshine"]):
            download_file(file, directory / file.location)
        _check_recognizer(MoonshineRecognizer(directory).transcribe_samples)

    install_model(model_directory / MOONSHINE_SMALL_PATH, stage_model)


def install_multilingual_model(model_directory: Path, download_urls: Mapping[str, str]) -> None:
    def stage_model(directory: Path) -> None:
        file = RemoteFile(download_urls["whisper"], f"{WHISPER_SHA256}/{CHECKPOINT_NAME}", WHISPER_SHA256)
        download_file(file, directory / CHECKPOINT_NAME)
        _check_recognizer(partial(WhisperRecognizer(directory).transcribe_samples, language=ENGLISH))

    if not is_whisper_installed():
        raise DownloadError("The multilingual model needs the openai-whisper package; see docs/models.md")
    install_model(model_directory / WHISPER_PATH, stage_model)


def list_english_model_files(base_url: str) -> list[RemoteFile]:
    """Read the names and checksums from the catalog inside moonshine-voice, so they match the installed version."""
    manifest = json.loads(
        moonshine_get_stt_dependencies_string(ENGLISH, {"model_arch": int(ModelArch.SMALL_STREAMING)})
    )
    files = manifest["groups"][0]["files"]
    return [RemoteFile(base_url, file["name"], file["checksum"], file["checksum_type"]) for file in files]


def _check_recognizer(transcribe_samples: Callable[[FloatArray], str]) -> None:
    [chunk] = decode_chunks(SAMPLE_MEETING_PATH)
    text = transcribe_samples(chunk.get_samples(chunk.start_frame, chunk.end_frame))
    if EXPECTED_SAMPLE_PHRASE not in text.lower():
        raise ValueError(f"The sample's transcript {text!r} lacks {EXPECTED_SAMPLE_PHRASE!r}")
