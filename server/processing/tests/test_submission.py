import uuid

import pytest

from accounts.services.guests import transfer_guest
from common.tests.responses import get_error
from processing.jobs import execution
from processing.jobs.recovery import requeue_expired_steps
from processing.models import Job, Step
from processing.tests.runs import (
    build_brief_request,
    build_meeting_request,
    get_brief,
    get_outcome,
    get_result,
    get_task,
    record_meeting,
    run_job,
    run_waiting_steps,
    start_job,
    upload_file,
)
from sync.tests.device import get_changes
from uploads.tests.tus_client import create_media_key

pytestmark = pytest.mark.usefixtures("text_recognizer")


def test_brief_status_follows_its_job(member_client):
    request = build_meeting_request(member_client)
    start_job(member_client, "/briefs", **request)

    queued_status = member_client.get(f"/briefs/{request['id']}").json()
    run_waiting_steps()
    ready_status = member_client.get(f"/briefs/{request['id']}").json()

    assert (queued_status["status"], queued_status["brief"]) == ("queued", None)
    assert (ready_status["status"], ready_status["brief"]["content"]["version"]) == ("ready", 1)
    assert len(ready_status["tasks"]) == 2


def test_unfinished_brief_stays_out_of_the_change_feed(member_client):
    start_job(member_client, "/briefs", **build_meeting_request(member_client))

    assert get_changes(member_client)["briefs"] == []


def test_task_spans_quote_the_stored_transcript(member_client):
    [mention] = get_task(record_meeting(member_client), "report")["mentions"]

    segments = member_client.get(f"/sessions/{mention['sessionId']}/transcript").json()["segments"]
    texts = {segment["id"]: segment["text"] for segment in segments}
    quotes = {span["kind"]: texts[span["segmentId"]][span["start"] : span["end"]] for span in mention["spans"]}
    assert quotes == {"owner": "Ana", "task": "send the report", "deadline": "by Friday"}


@pytest.mark.parametrize(("time_zone", "due_date"), [("America/Denver", "2027-03-04"), ("Asia/Tokyo", "2027-03-05")])
def test_deadline_resolves_in_the_time_zone_of_the_session(member_client, time_zone, due_date):
    result = record_meeting(member_client, recordedAt="2027-03-03T20:00:00Z", timeZone=time_zone)

    assert get_task(result, "venue")["dueDate"] == due_date


def test_repeated_request_returns_the_running_job(member_client):
    request = build_meeting_request(member_client)

    job_ids = {start_job(member_client, "/briefs", **request) for _ in range(2)}

    assert Step.objects.count() == 1
    assert get_outcome(get_result(member_client, *job_ids)) == ("queued", 1)


def test_repeated_request_does_not_run_a_finished_job_again(member_client):
    request = build_meeting_request(member_client)

    assert run_job(member_client, "/briefs", **request) == run_job(member_client, "/briefs", **request)


@pytest.mark.parametrize("field_name", ["id", "sessionId"])
def test_id_of_an_existing_record_is_refused(member_client, field_name):
    first_request = build_meeting_request(member_client)
    run_job(member_client, "/briefs", **first_request)

    request = build_meeting_request(member_client, **{field_name: first_request[field_name]})

    assert get_error(member_client.post("/briefs", request)) == (409, "conflict")


def test_job_id_of_another_kind_is_refused(member_client):
    result = record_meeting(member_client)

    body = {"jobId": result["job"]["id"], "question": "Who sends the report?"}

    assert get_error(member_client.post(f"/briefs/{get_brief(result)['id']}/ask", body)) == (409, "conflict")


def test_incomplete_upload_starts_no_job(member_client):
    request = build_brief_request(mediaKey=create_media_key(member_client, 100))

    assert get_error(member_client.post("/briefs", request)) == (409, "upload_missing")
    assert not Job.objects.exists()


def test_upload_serves_one_job(member_client):
    request = build_meeting_request(member_client)
    start_job(member_client, "/briefs", **request)

    response = member_client.post("/briefs", build_brief_request(mediaKey=request["mediaKey"]))

    assert get_error(response) == (409, "upload_missing")


def test_document_upload_is_refused_as_a_recording(member_client):
    request = build_brief_request(mediaKey=upload_file(member_client, b"Minutes", file_type="txt"))

    assert get_error(member_client.post("/briefs", request)) == (415, "unsupported_type")


@pytest.mark.parametrize(
    "fields",
    [{"timeZone": "Mars/Olympus"}, {"outputLanguage": "xx"}, {"recordedAt": "9999-12-31T00:00Z"}, {"kind": "document"}],
)
def test_invalid_field_is_refused(member_client, fields):
    request = build_brief_request(mediaKey=uuid.uuid4(), **fields)

    assert get_error(member_client.post("/briefs", request)) == (400, "invalid_request")


@pytest.mark.parametrize("known_names", [["Ana"] * 101, ["A" * 501]], ids=["count", "length"])
def test_oversized_name_list_is_refused(member_client, known_names):
    request = build_meeting_request(member_client, knownNames=known_names)

    assert get_error(member_client.post("/briefs", request)) == (400, "invalid_request")


def test_blank_question_is_refused(member_client):
    path = f"/briefs/{get_brief(record_meeting(member_client))['id']}/ask"

    assert get_error(member_client.post(path, {"jobId": uuid.uuid4(), "question": " \n"})) == (400, "invalid_request")


def test_question_survives_a_sign_in_after_its_step_was_leased(guest, guest_client, member, member_client, monkeypatch):
    path = f"/briefs/{get_brief(record_meeting(guest_client))['id']}/ask"
    job_id = start_job(guest_client, path, question="Who sends the report?")
    monkeypatch.setattr(execution, "start_step", lambda step: transfer_guest(guest=guest, account=member))

    run_waiting_steps()
    requeue_expired_steps()
    run_waiting_steps()

    assert get_result(member_client, job_id)["job"]["status"] == "ready"
