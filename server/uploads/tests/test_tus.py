import errno
import uuid
from functools import partial

import pytest

from billing.tests.factories import spend_runs
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error
from uploads.file_types import MEBIBYTE
from uploads.models import Upload
from uploads.storage import download_upload, write_chunk
from uploads.tests.tus_client import TUS_HEADERS, create_media_key, head_upload, patch_chunk, post_upload


@pytest.fixture
def media_key(member_client):
    """An upload of ten bytes that has received the first four."""
    media_key = create_media_key(member_client, 10)
    patch_chunk(member_client, media_key, 0, b"0123")
    return media_key


def read_upload(media_key):
    with download_upload(Upload.objects.get(id=media_key)) as path:
        return path.read_bytes()


def test_chunks_are_joined_in_order(member_client, media_key):
    response = patch_chunk(member_client, media_key, 4, b"456789")

    assert (response.status_code, response["Upload-Offset"], response["Tus-Resumable"]) == (204, "10", "1.0.0")
    assert read_upload(media_key) == b"0123456789"


def test_head_reports_the_offset_to_resume_from(member_client, media_key):
    response = head_upload(member_client, media_key)

    assert (response["Upload-Offset"], response["Upload-Length"], response["Cache-Control"]) == ("4", "10", "no-store")


@pytest.mark.parametrize("offset", [0, 6], ids=["repeated", "skipped"])
def test_chunk_at_another_offset_changes_nothing(member_client, media_key, offset):
    assert get_error(patch_chunk(member_client, media_key, offset, b"xxxx")) == (409, "offset_mismatch")
    assert read_upload(media_key) == b"0123"


def test_chunk_beyond_the_declared_length_changes_nothing(member_client, media_key):
    assert get_error(patch_chunk(member_client, media_key, 4, b"4567890")) == (413, "file_too_large")
    assert read_upload(media_key) == b"0123"


def test_chunk_over_the_request_limit_is_refused(member_client, media_key, settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 2

    assert get_error(patch_chunk(member_client, media_key, 4, b"456")) == (413, "request_too_large")


def test_chunk_count_is_limited(member_client, media_key, monkeypatch):
    monkeypatch.setattr("uploads.services.transfer.MAX_CHUNK_COUNT", 1)

    assert get_error(patch_chunk(member_client, media_key, 4, b"4")) == (400, "invalid_request")


def test_chunk_needs_the_tus_content_type(member_client, media_key):
    assert get_error(patch_chunk(member_client, media_key, 4, b"4", "text/plain")) == (415, "unsupported_type")


@pytest.mark.django_db(transaction=True)
def test_one_of_several_simultaneous_chunks_is_stored(member_client, media_key):
    chunks = [bytes([letter]) * 6 for letter in b"abcde"]

    responses = run_concurrently([partial(patch_chunk, member_client, media_key, 4, chunk) for chunk in chunks])

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [204, 409, 409, 409, 409]
    assert read_upload(media_key) == b"0123" + chunks[statuses.index(204)]


def test_upload_resumes_after_a_full_disk(member_client, media_key, monkeypatch):
    def write_partially(upload, chunk):
        write_chunk(upload, b"xx")
        raise OSError(errno.ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr("uploads.services.transfer.write_chunk", write_partially)
        assert get_error(patch_chunk(member_client, media_key, 4, b"456789")) == (507, "storage_full")
    patch_chunk(member_client, media_key, 4, b"456789")

    assert read_upload(media_key) == b"0123456789"


def test_empty_file_is_complete_when_created(member_client):
    assert Upload.objects.get(id=create_media_key(member_client, 0)).is_complete


@pytest.mark.parametrize(("file_type", "max_length"), [("M4A", 500 * MEBIBYTE), ("pdf", 25 * MEBIBYTE)])
def test_length_is_limited_by_file_type(member_client, file_type, max_length):
    assert post_upload(member_client, max_length, file_type=file_type).status_code == 201
    assert get_error(post_upload(member_client, max_length + 1, file_type=file_type)) == (413, "file_too_large")


@pytest.mark.parametrize("file_type", ["exe", "../wav"])
def test_unknown_file_type_is_refused(member_client, file_type):
    assert get_error(post_upload(member_client, 10, file_type=file_type)) == (415, "unsupported_type")


@pytest.mark.parametrize("purpose", [{"other": 1}, {"jobId": "1"}, {"jobId": uuid.uuid4(), "sessionId": uuid.uuid4()}])
def test_upload_needs_exactly_one_job_or_session(member_client, purpose):
    assert get_error(post_upload(member_client, 10, **purpose)) == (400, "invalid_request")


@pytest.mark.parametrize("length", [-1, "ten", ""])
def test_malformed_length_is_refused(member_client, length):
    assert get_error(post_upload(member_client, length)) == (400, "invalid_request")


@pytest.mark.parametrize("metadata", ["", "fileType ???", "fileType /w==", "fileType é"])
def test_malformed_metadata_is_refused(member_client, metadata):
    headers = {**TUS_HEADERS, "Upload-Length": "1", "Upload-Metadata": metadata}

    assert get_error(member_client.post("/uploads", headers=headers)) == (400, "invalid_request")


def test_request_needs_the_tus_version(member_client):
    assert get_error(member_client.post("/uploads")) == (412, "unsupported_tus_version")


def test_upload_for_a_new_job_needs_a_remaining_run(guest, guest_client):
    spend_runs(guest, 3)

    assert get_error(post_upload(guest_client, 10)) == (402, "quota_exceeded")
    assert not Upload.objects.exists()


def test_upload_for_a_paid_job_needs_no_remaining_run(guest, guest_client):
    job_ids = spend_runs(guest, 3)

    assert post_upload(guest_client, 10, jobId=job_ids[0]).status_code == 201


def test_browser_may_send_and_read_the_tus_headers(client):
    headers = {"Origin": "https://app.example.com", "Access-Control-Request-Method": "PATCH"}

    response = client.options("/uploads", headers=headers)

    allowed_headers = set(response["Access-Control-Allow-Headers"].split(", "))
    assert {"tus-resumable", "upload-length", "upload-metadata", "upload-offset", "x-device-id"} <= allowed_headers
    assert {"location", "upload-length", "upload-offset"} <= set(response["Access-Control-Expose-Headers"].split(", "))
