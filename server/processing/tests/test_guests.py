from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import create_token_client, sign_in
from billing.tests.factories import spend_runs
from briefs.models import Brief, Task, TranscriptSegment
from processing.jobs.guests import purge_idle_guests
from processing.tests.runs import (
    FOLLOW_UP_TRANSCRIPT,
    LAUNCH_TRANSCRIPT,
    TRANSCRIPT,
    UNRELATED_TRANSCRIPT,
    build_meeting_request,
    get_brief,
    get_outcome,
    get_result,
    record_meeting,
    run_job,
    run_waiting_steps,
    start_job,
)
from sync.tests.device import download_snapshot, put_snapshot
from uploads.services.purge import delete_expired_uploads
from uploads.tests.tus_client import create_media_key, patch_chunk

pytestmark = pytest.mark.usefixtures("text_recognizer")


def confirm_receipt(client, result):
    assert client.post("/guest/receipt", {"jobIds": [result["job"]["id"]]}).status_code == 204


def purge_after(*, hours):
    User.objects.update(revised_at=timezone.now() - timedelta(hours=hours))
    purge_idle_guests()


def test_receipt_purges_text_and_audio(guest_client, media_root):
    confirm_receipt(guest_client, record_meeting(guest_client))
    delete_expired_uploads()

    assert [model.objects.count() for model in (Brief, Task, TranscriptSegment)] == [0, 0, 0]
    assert not any(path.is_file() for path in media_root.rglob("*"))


def test_receipt_does_not_purge_an_account(member_client):
    confirm_receipt(member_client, record_meeting(member_client))
    purge_after(hours=25)

    assert Brief.objects.count() == 1


def test_purge_waits_for_the_receipt_of_every_job(guest_client):
    first_result = record_meeting(guest_client)
    second_job_id = start_job(guest_client, "/briefs", **build_meeting_request(guest_client, UNRELATED_TRANSCRIPT))

    confirm_receipt(guest_client, first_result)
    run_waiting_steps()
    brief_count_before_last_receipt = Brief.objects.count()
    confirm_receipt(guest_client, get_result(guest_client, second_job_id))

    assert (brief_count_before_last_receipt, Brief.objects.count()) == (2, 0)


@pytest.mark.parametrize(("hours", "outcome", "brief_count"), [(23, "ready", 1), (25, "result_expired", 0)])
def test_result_without_a_receipt_lasts_24_hours(guest_client, hours, outcome, brief_count):
    job_id = record_meeting(guest_client)["job"]["id"]

    purge_after(hours=hours)

    assert get_outcome(get_result(guest_client, job_id)) == (outcome, 1)
    assert Brief.objects.count() == brief_count


def test_guest_with_an_active_job_is_not_purged(guest_client):
    job_id = start_job(guest_client, "/briefs", **build_meeting_request(guest_client))

    purge_after(hours=25)
    run_waiting_steps()

    assert get_outcome(get_result(guest_client, job_id)) == ("ready", 1)


def test_expired_result_is_processed_again_without_a_remaining_run(guest, guest_client):
    spend_runs(guest, 2)
    request = build_meeting_request(guest_client)
    run_job(guest_client, "/briefs", **request)
    purge_after(hours=25)

    media_key = create_media_key(guest_client, len(TRANSCRIPT), jobId=request["jobId"])
    patch_chunk(guest_client, media_key, 0, TRANSCRIPT.encode())
    result = run_job(guest_client, "/briefs", **request | {"mediaKey": media_key})

    assert get_outcome(result) == ("ready", 3)
    assert get_brief(result)["id"] == request["id"]


def test_received_job_cannot_be_reused_for_another_recording(guest_client):
    first_result = record_meeting(guest_client)
    confirm_receipt(guest_client, first_result)

    result = record_meeting(guest_client, UNRELATED_TRANSCRIPT, jobId=first_result["job"]["id"])

    assert result["briefs"] == []


def test_follow_up_merges_into_a_brief_that_the_device_sends_again(guest_client):
    first_result = record_meeting(guest_client, LAUNCH_TRANSCRIPT)
    snapshot = download_snapshot(guest_client)
    confirm_receipt(guest_client, first_result)
    snapshot["tasks"][0]["done"] = True

    put_snapshot(guest_client, snapshot)
    result = record_meeting(guest_client, FOLLOW_UP_TRANSCRIPT)

    brief = get_brief(result)
    assert (brief["id"], brief["content"]["version"], len(brief["sessions"])) == (snapshot["brief"]["id"], 2, 2)
    assert [task["id"] for task in result["tasks"] if task["done"]] == [snapshot["tasks"][0]["id"]]


def test_running_job_follows_the_guest_into_an_account(guest_client):
    job_id = start_job(guest_client, "/briefs", **build_meeting_request(guest_client))

    member_client = create_token_client(sign_in(guest_client, "ana@example.com")["accessToken"])
    run_waiting_steps()

    result = get_result(member_client, job_id)
    assert get_outcome(result) == ("ready", 0)
    assert get_brief(result)["sessions"][0]["mediaKey"]
