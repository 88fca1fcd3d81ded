"""A job's decoded audio, in the media storage that all workers share."""

from contextlib import suppress

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from processing.models import ACTIVE_STATUSES, Job
from uploads.storage import delete_directory

ROOT_DIRECTORY = "chunks"


def get_chunk_name(job: Job, chunk_index: int) -> str:
    return f"{ROOT_DIRECTORY}/{job.chunk_directory_id}/{chunk_index}"


def save_chunk(job: Job, chunk_index: int, data: bytes) -> None:
    default_storage.save(get_chunk_name(job, chunk_index), ContentFile(data))


def read_chunk(job: Job, chunk_index: int) -> bytes:
    with default_storage.open(get_chunk_name(job, chunk_index)) as chunk_file:
        return chunk_file.read()


def delete_unused_chunks() -> None:
    """Goes by the storage's listing, which also has the chunks of deleted accounts."""
    try:
        directory_names, _ = default_storage.listdir(ROOT_DIRECTORY)
    except FileNotFoundError:
        return
    # Read after the listing, so that it includes the job of every listed directory that is in use.
    active_ids = Job.objects.filter(status__in=ACTIVE_STATUSES).values_list("chunk_directory_id", flat=True)
    for directory_name in set(directory_names) - set(map(str, active_ids)):
        # A cancelled job's worker may still be adding a chunk. The next call deletes it.
        with suppress(OSError):
            delete_directory(f"{ROOT_DIRECTORY}/{directory_name}")
