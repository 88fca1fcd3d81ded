"""An upload's bytes in the default storage.

Object stores cannot append, and consecutive chunks may reach different API machines. Each chunk is therefore its own
object, and readers concatenate them.
"""

import tempfile
from collections.abc import Generator, Iterator
from contextlib import contextmanager
from itertools import pairwise
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from uploads.models import Upload


def get_directory_name(upload: Upload) -> str:
    return f"uploads/{upload.id}"


def get_chunk_name(upload: Upload, chunk_offset: int) -> str:
    return f"{get_directory_name(upload)}/{chunk_offset:010d}"


def write_chunk(upload: Upload, chunk: bytes) -> None:
    """Stores `chunk` at `upload.offset`, replacing whatever a failed attempt left there."""
    default_storage.save(get_chunk_name(upload, upload.offset), ContentFile(chunk))


def read_range(upload: Upload, *, start: int, end: int) -> Generator[bytes, None, None]:
    """Yields the bytes [start, end), one chunk at a time."""
    for chunk_start, chunk_end in pairwise([*upload.chunk_offsets, upload.offset]):
        read_start, read_end = max(start, chunk_start), min(end, chunk_end)
        if read_start < read_end:
            with default_storage.open(get_chunk_name(upload, chunk_start)) as chunk_file:
                chunk_file.seek(read_start - chunk_start)
                data = chunk_file.read(read_end - read_start)
            yield data


@contextmanager
def download_upload(upload: Upload) -> Iterator[Path]:
    """Provides the upload as a temporary local file."""
    with tempfile.NamedTemporaryFile(suffix=f".{upload.file_type}") as local_file:
        local_file.writelines(read_range(upload, start=0, end=upload.length))
        local_file.flush()
        yield Path(local_file.name)


def delete_directory(directory_name: str) -> None:
    """Deletes a storage directory that has no subdirectories. A missing one is not an error."""
    try:
        _, file_names = default_storage.listdir(directory_name)
    except FileNotFoundError:
        return
    for file_name in file_names:
        default_storage.delete(f"{directory_name}/{file_name}")
    default_storage.delete(directory_name)
