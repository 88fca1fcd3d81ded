import json
from hashlib import sha256
from types import SimpleNamespace

import pytest

from model_files import create_translator
from translation import TranslationUnavailableError


def create_zstd_frame(content):
    """Wrap fewer than 256 bytes in a single raw block (RFC 8878)."""
    return b"\x28\xb5\x2f\xfd\x20" + bytes([len(content)]) + (len(content) << 3 | 1).to_bytes(3, "little") + content


def publish_french_files(mirror, locations):
    """Each location is "FILE_TYPE-VERSION", and is also the file's content."""
    records = []
    for location in locations:
        file_type, version = location.split("-")
        frame = create_zstd_frame(location.encode())
        (mirror.directory / location).write_bytes(frame)
        records.append(
            {
                "sourceLanguage": "en",
                "targetLanguage": "fr",
                "fileType": file_type,
                "version": version,
                "decompressedHash": sha256(location.encode()).hexdigest(),
                "attachment": {"location": location, "hash": sha256(frame).hexdigest()},
            }
        )
    (mirror.directory / "records").write_text(json.dumps({"data": records}))


@pytest.fixture
def translate_to_french(mirror, model_directory):
    translator = create_translator(model_directory=model_directory, download_urls=mirror.urls)
    return lambda: translator.translate_texts(["Hello"], source_language="en", target_language="fr")


def test_first_use_downloads_the_newest_complete_release(mirror, translate_to_french, monkeypatch):
    def create_engine(**files):
        return SimpleNamespace(translate_long=lambda text: b" ".join(files.values()).decode())

    monkeypatch.setattr("fxtranslate.Translator", create_engine)
    versions = ["3.0", "3.1", "3.2a1", "4.0"]
    publish_french_files(
        mirror, [f"{name}-{version}" for name in ("model", "vocab") for version in versions] + ["model-3.2"]
    )

    assert translate_to_french() == ["model-3.1 vocab-3.1 vocab-3.1"]


def test_model_that_does_not_load_is_not_installed(mirror, model_directory, translate_to_french):
    publish_french_files(mirror, ["model-3.0", "vocab-3.0"])

    with pytest.raises(TranslationUnavailableError):
        translate_to_french()

    assert list(model_directory.rglob("model.bin")) == []


def test_unlisted_pair_is_unavailable(mirror, translate_to_french):
    publish_french_files(mirror, [])

    with pytest.raises(TranslationUnavailableError, match="pair=en-fr"):
        translate_to_french()
