"""Mozilla's translation models, which its Remote Settings service lists as one record per file."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any

import httpx
from fxtranslate import discovery

from model_files.installation import TIMEOUT, DownloadError, RemoteFile, download_file, install_model
from translation import NeuralTranslator, TranslationUnavailableError, Translator
from translation.neural import LanguagePair, load_engine

Record = Mapping[str, Any]

# fxtranslate reads major version 3. A version such as "3.0a1" is a pre-release.
RELEASE_VERSION = re.compile(r"3\.(\d+)")
REQUIRED_FILE_TYPES = (("model", "vocab"), ("model", "srcvocab", "trgvocab"))
# Every pair copies a year, whatever its source language.
SAMPLE_TEXT = "2025"


def create_translator(*, model_directory: Path, download_urls: Mapping[str, str] | None) -> Translator:
    """Return a translator that downloads a missing pair on first use, unless `download_urls` is None."""
    if download_urls is None:
        return NeuralTranslator(model_directory)

    def download_pair(pair: LanguagePair) -> None:
        try:
            install_translation_pair(pair, model_directory, download_urls)
        except DownloadError as error:
            raise TranslationUnavailableError(str(error)) from error

    return NeuralTranslator(model_directory, download_pair)


def install_translation_pair(pair: LanguagePair, model_directory: Path, download_urls: Mapping[str, str]) -> None:
    def stage_model(directory: Path) -> None:
        response = httpx.get(download_urls["translation_records"], timeout=TIMEOUT, follow_redirects=True)
        for record in _select_records(response.raise_for_status().json()["data"], pair):
            _download_record(record, download_urls["translation_files"], directory)
        if not load_engine(directory).translate_long(SAMPLE_TEXT).strip():
            raise ValueError(f"The translation of {SAMPLE_TEXT!r} is empty")

    install_model(pair.get_path(model_directory), stage_model)


def _select_records(records: Iterable[Record], pair: LanguagePair) -> list[Record]:
    """Return the files of the pair's newest complete release. A vocabulary fits only the model it was released with."""
    releases: dict[tuple[int, str], dict[str, Record]] = defaultdict(dict)
    for record in records:
        version = RELEASE_VERSION.fullmatch(record["version"])
        if version and (record["sourceLanguage"], record["targetLanguage"]) == pair:
            releases[int(version[1]), record.get("architecture") or ""][record["fileType"]] = record
    for _, release in sorted(releases.items(), reverse=True):
        for file_types in REQUIRED_FILE_TYPES:
            if release.keys() >= set(file_types):
                return [release[file_type] for file_type in file_types]
    raise LookupError(f"The records hold no complete release of pair={pair}")


def _download_record(record: Record, base_url: str, directory: Path) -> None:
    attachment = record["attachment"]
    # The local name comes from the known file type, so that a record cannot name a path.
    path = directory / f"{record['fileType']}.{'bin' if record['fileType'] == 'model' else 'spm'}"
    download_file(RemoteFile(base_url, attachment["location"], attachment["hash"]), path)
    path.write_bytes(discovery.verify_and_decompress(path.read_bytes(), record["decompressedHash"]))
