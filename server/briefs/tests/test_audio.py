import pytest
from asgiref.sync import async_to_sync

from billing.tests.factories import spend_runs
from briefs.tests.factories import create_brief
from common.tests.responses import get_error
from uploads.tests.factories import create_upload
from uploads.tests.tus_client import create_media_key, patch_chunk, post_upload


@pytest.fixture
def audio_path(member):
    upload = create_upload(member, b"0123456789", chunk_size=4)
    return f"/sessions/{create_brief(member, upload=upload).sessions.get().id}/audio"


@pytest.fixture
def imported_session(member):
    return create_brief(member).sessions.get()


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


@pytest.mark.parametrize("range_header", ["", "bytes=5-2", "bytes=0-1,4-5", "bytes=-", "items=0-1"])
def test_request_without_a_usable_range_gets_the_whole_file(member_client, audio_path, range_header):
    response = member_client.get(audio_path, headers={"Range": range_header, "Accept": "audio/*"})

    assert (response.status_code, response["Content-Type"], response["Content-Length"]) == (200, "audio/wav", "10")
    assert read_body(response) == b"0123456789"


@pytest.mark.parametrize(
    ("range_header", "expected_range", "expected_body"),
    [
        ("bytes=0-0", "bytes 0-0/10", b"0"),
        ("bytes=3-8", "bytes 3-8/10", b"345678"),
        ("bytes=4-", "bytes 4-9/10", b"456789"),
        ("bytes=8-99", "bytes 8-9/10", b"89"),
        ("bytes=-3", "bytes 7-9/10", b"789"),
        ("bytes=-99", "bytes 0-9/10", b"0123456789"),
    ],
)
def test_range_is_served_across_chunks(member_client, audio_path, range_header, expected_range, expected_body):
    response = member_client.get(audio_path, headers={"Range": range_header})

    assert (response.status_code, response["Content-Range"]) == (206, expected_range)
    assert read_body(response) == expected_body


@pytest.mark.parametrize("range_header", ["bytes=10-", "bytes=-0"])
def test_range_past_the_end_is_not_satisfiable(member_client, audio_path, range_header):
    response = member_client.get(audio_path, headers={"Range": range_header})

    assert get_error(response) == (416, "range_not_satisfiable")
    assert response["Content-Range"] == "bytes */10"


def test_session_without_audio_is_not_found(member_client, imported_session):
    assert get_error(member_client.get(f"/sessions/{imported_session.id}/audio")) == (404, "not_found")


def test_audio_of_an_imported_session_is_attached_with_no_run_left(member, member_client, imported_session):
    spend_runs(member, 10)
    since = member_client.get("/sync").json()["since"]
    media_key = create_media_key(member_client, 4, sessionId=imported_session.id)

    patch_chunk(member_client, media_key, 0, b"0123")

    [brief] = member_client.get("/sync", {"since": since}).json()["briefs"]
    assert brief["sessions"][0]["mediaKey"] == media_key
    assert member.uploads.get().expires_at is None


def test_session_audio_cannot_be_replaced(member, member_client):
    session = create_brief(member, upload=create_upload(member)).sessions.get()

    assert get_error(post_upload(member_client, 4, sessionId=session.id)) == (409, "conflict")


def test_document_cannot_be_stored_as_session_audio(member_client, imported_session):
    response = post_upload(member_client, 4, file_type="pdf", sessionId=imported_session.id)

    assert get_error(response) == (415, "unsupported_type")


def test_guest_cannot_store_session_audio(guest, guest_client):
    session = create_brief(guest).sessions.get()

    assert get_error(post_upload(guest_client, 4, sessionId=session.id)) == (401, "unauthorized")


def test_audio_of_a_session_deleted_during_the_upload_is_discarded(member, member_client, imported_session):
    media_key = create_media_key(member_client, 4, sessionId=imported_session.id)
    member_client.delete(f"/briefs/{imported_session.brief_id}")

    assert patch_chunk(member_client, media_key, 0, b"0123").status_code == 204
    assert not member.uploads.exists()
