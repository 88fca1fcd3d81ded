import uuid

import pytest

from billing.selectors import get_account
from billing.tests.factories import spend_runs
from briefs.models import Brief
from briefs.services.deletion import purge_briefs_and_tasks
from common.tests.responses import get_error
from sync.tests.device import download_snapshot, put_brief, put_snapshot
from sync.tests.factories import create_edited_brief


@pytest.fixture
def snapshot(guest, guest_client):
    """What the guest's device holds after the server has purged the brief."""
    create_edited_brief(guest, guest_client)
    snapshot = download_snapshot(guest_client)
    purge_briefs_and_tasks(guest=guest)
    return snapshot


def remove_server_state(snapshot):
    for record in (snapshot["brief"], *snapshot["tasks"]):
        del record["revision"]
    for session in snapshot["brief"]["sessions"]:
        del session["mediaKey"]
    return snapshot


@pytest.mark.parametrize("client_name", ["member_client", "guest_client"])
def test_round_trip_is_lossless(request, snapshot, client_name):
    client = request.getfixturevalue(client_name)

    assert put_snapshot(client, snapshot).status_code == 200
    assert remove_server_state(download_snapshot(client)) == remove_server_state(snapshot)


def test_import_is_free(member, member_client, snapshot):
    spend_runs(member, 10)

    assert put_snapshot(member_client, snapshot).status_code == 200
    assert get_account(user=member).quota.runs_used == 10


def test_imported_sessions_have_no_audio(member_client, snapshot):
    assert [session["mediaKey"] for session in put_snapshot(member_client, snapshot).json()["sessions"]] == [None, None]


def test_snapshot_is_ignored_when_the_server_has_the_brief(member_client, snapshot):
    expected = put_snapshot(member_client, snapshot, title="Renamed since").json()

    assert put_snapshot(member_client, snapshot).json() == expected


def test_snapshot_does_not_restore_a_deleted_brief(member_client, snapshot):
    member_client.delete(f"/briefs/{snapshot['brief']['id']}")

    assert get_error(put_snapshot(member_client, snapshot)) == (410, "deleted")


def test_snapshot_does_not_restore_a_deleted_task(member, member_client, snapshot):
    task_id = snapshot["tasks"][0]["id"]
    member_client.delete(f"/tasks/{task_id}")

    assert put_snapshot(member_client, snapshot).status_code == 200
    assert member.tasks.get(id=task_id).deleted


def test_snapshot_must_be_of_the_brief_in_the_path(member_client, snapshot):
    assert get_error(put_brief(member_client, uuid.uuid4(), snapshot=snapshot)) == (404, "not_found")
    assert not Brief.objects.exists()


def test_snapshot_without_a_transcript_stores_nothing(member_client, snapshot):
    snapshot["transcripts"].pop()

    assert get_error(put_snapshot(member_client, snapshot)) == (404, "not_found")
    assert not Brief.objects.exists()


def test_snapshot_with_a_repeated_id_stores_nothing(member_client, snapshot):
    snapshot["tasks"].append(snapshot["tasks"][0])

    assert get_error(put_snapshot(member_client, snapshot)) == (404, "not_found")
    assert not Brief.objects.exists()


def test_original_content_cannot_be_plain(member_client, snapshot):
    snapshot["brief"]["content"]["isPlainLanguage"] = True

    assert get_error(put_snapshot(member_client, snapshot)) == (400, "invalid_request")


@pytest.mark.parametrize("extra_count", [0, 300])
def test_query_count_is_constant(member_client, snapshot, django_assert_num_queries, extra_count):
    segments, tasks = snapshot["transcripts"][0]["segments"], snapshot["tasks"]
    segments += [{**segments[0], "id": uuid.uuid4()} for _ in range(extra_count)]
    tasks += [{**tasks[-1], "id": uuid.uuid4()} for _ in range(extra_count)]

    with django_assert_num_queries(32):
        assert put_snapshot(member_client, snapshot).status_code == 200
