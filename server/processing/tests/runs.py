"""Starts jobs through the API, and runs their steps in the test's own process."""

import uuid

from django.utils import timezone

from dev.sample_transcripts import read_transcript
from processing.jobs.execution import run_next_step
from processing.jobs.stages import Queue
from uploads.tests.tus_client import create_media_key, patch_chunk

# A Wednesday.
RECORDED_AT = "2027-03-03T10:00:00Z"
TRANSCRIPT = """
    Speaker 1: We decided to move the launch to June.
    Speaker 1: Ana to send the report by Friday.
    Speaker 2: I'll book the venue tomorrow.
"""
LAUNCH_TRANSCRIPT = read_transcript("product_launch")
FOLLOW_UP_TRANSCRIPT = read_transcript("product_launch_follow_up")
UNRELATED_TRANSCRIPT = read_transcript("kitchen_renovation")


def run_waiting_steps():
    while any(run_next_step(queue) for queue in Queue):
        pass


def upload_file(client, content, *, file_type):
    media_key = create_media_key(client, len(content), file_type=file_type)
    patch_chunk(client, media_key, 0, content)
    return media_key


def build_brief_request(**fields):
    return {
        "jobId": str(uuid.uuid4()),
        "id": str(uuid.uuid4()),
        "sessionId": str(uuid.uuid4()),
        "kind": "meeting",
        "sourceType": "recording",
        "recordedAt": RECORDED_AT,
        "timeZone": "Europe/London",
        "sourceLanguage": "auto",
        "outputLanguage": "en",
        "knownNames": [],
        **fields,
    }


def build_meeting_request(client, transcript=TRANSCRIPT, **fields):
    """The upload holds the transcript itself, for the `text_recognizer` fixture."""
    return build_brief_request(mediaKey=upload_file(client, transcript.encode(), file_type="wav"), **fields)


def start_job(client, path, **body):
    """Returns the job's id."""
    response = client.post(path, {"jobId": uuid.uuid4(), **body})
    assert response.status_code == 202, response.json()
    return response.json()["id"]


def get_result(client, job_id):
    return client.get(f"/jobs/{job_id}").json()


def run_job(client, path, **body):
    job_id = start_job(client, path, **body)
    run_waiting_steps()
    return get_result(client, job_id)


def run_brief_job(client, result, action, **body):
    return run_job(client, f"/briefs/{get_brief(result)['id']}/{action}", **body)


def record_meeting(client, transcript=TRANSCRIPT, **fields):
    return run_job(client, "/briefs", **build_meeting_request(client, transcript, **fields))


def record_follow_up(client, result, transcript, **fields):
    fields = {"followUpBriefId": get_brief(result)["id"], "recordedAt": "2027-03-08T10:00:00Z", **fields}
    return record_meeting(client, transcript, **fields)


def redate_session(client, result, recorded_at):
    """Changes the date of the brief's last session."""
    session_id = get_brief(result)["sessions"][-1]["id"]
    return run_brief_job(client, result, "redate", sessionId=session_id, recordedAt=recorded_at, timeZone="UTC")


def edit_record(client, path, **changes):
    assert client.put(path, {"updatedAt": timezone.now(), **changes}).status_code == 200


def get_brief(result):
    [brief] = result["briefs"]
    return brief


def get_task(result, keyword):
    [task] = [task for task in result["tasks"] if keyword in task["mentions"][0]["sourceText"]]
    return task


def get_outcome(result):
    """Returns the job's error code, or else its status, and the number of runs that the user has used."""
    return result["job"]["errorCode"] or result["job"]["status"], result["account"]["quota"]["runsUsed"]
