"""Verified downloads and atomic installation."""

import base64
import hashlib
import shutil
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import google_crc32c
import httpx
from filelock import FileLock
from tqdm import tqdm

TIMEOUT = httpx.Timeout(30, connect=5)
LOCK_TIMEOUT_SECONDS = 600


class DownloadError(Exception):
    """A model could not be downloaded, verified or loaded."""


@dataclass(frozen=True)
class RemoteFile:
    """`checksum` is hexadecimal for SHA-256 and base64 for CRC32C, as the makers publish them."""

    base_url: str
    location: str
    checksum: str
    checksum_type: Literal["sha256", "crc32c"] = "sha256"

    @property
    def url(self) -> str:
        return f"{self.base_url.rstrip('/')}/{self.location}"


def install_model(destination: Path, stage_model: Callable[[Path], None]) -> None:
    """Have `stage_model` fill and check a directory, then rename it, so that no worker sees part of a model."""
    if destination.is_dir():
        return
    staging_directory = destination.with_name(f".{destination.name}.partial")
    try:
        destination.parent.mkdir(parents=True, exist_ok=True)
        with FileLock(destination.with_name(f".{destination.name}.lock"), timeout=LOCK_TIMEOUT_SECONDS):
            if destination.is_dir():
                return
            # A process that was killed leaves its directory behind.
            shutil.rmtree(staging_directory, ignore_errors=True)
            staging_directory.mkdir()
            try:
                stage_model(staging_directory)
                staging_directory.rename(destination)
            finally:
                shutil.rmtree(staging_directory, ignore_errors=True)
    # Besides network and disk errors, each model's loader raises types of its own.
    except Exception as error:
        raise DownloadError(f"model={destination.name} was not installed: {error}") from error


def download_file(file: RemoteFile, path: Path) -> None:
    """Stream `file` to `path`, with a progress bar when standard error is a terminal."""
    digest = hashlib.sha256() if file.checksum_type == "sha256" else google_crc32c.Checksum()
    with httpx.stream("GET", file.url, timeout=TIMEOUT, follow_redirects=True) as response, path.open("wb") as output:
        response.raise_for_status()
        byte_count = int(response.headers.get("Content-Length", 0))
        with tqdm(desc=path.name, total=byte_count, unit="B", unit_scale=True, disable=None) as progress:
            for block in response.iter_bytes():
                digest.update(block)
                progress.update(output.write(block))
    checksum = digest.hexdigest() if file.checksum_type == "sha256" else base64.b64encode(digest.digest()).decode()
    if checksum != file.checksum:
        raise ValueError(f"file={path.name} has checksum={checksum}, expected {file.checksum}")
