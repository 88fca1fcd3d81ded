"""The path from audio to brief, with the real speech models."""

from unittest.mock import Mock

import pytest

import speech
from processing.jobs.chunk_storage import delete_unused_chunks
from processing.jobs.execution import run_next_step
from processing.models import Job, Step
from processing.tests.runs import (
    build_brief_request,
    get_brief,
    get_outcome,
    get_result,
    get_task,
    run_job,
    start_job,
    upload_file,
)
from speech.samples import SAMPLE_MEETING_PATH


@pytest.fixture
def recording_request(member_client):
    return build_brief_request(mediaKey=upload_file(member_client, SAMPLE_MEETING_PATH.read_bytes(), file_type="wav"))


def test_recording_gives_task_with_owner_and_due_date(member_client, recording_request):
    result = run_job(member_client, "/briefs", **recording_request)

    task = get_task(result, "report")
    [session] = get_brief(result)["sessions"]
    assert get_outcome(result) == ("ready", 1)
    assert (task["owner"], task["dueDate"]) == ("Anna", "2027-03-05")
    assert (session["mediaKey"], session["durationSec"]) == (recording_request["mediaKey"], 10)


def test_progress_rises_with_each_step(member_client, recording_request):
    job_id = start_job(member_client, "/briefs", **recording_request)

    jobs = []
    while run_next_step("speech"):
        jobs.append(get_result(member_client, job_id)["job"])

    fractions = [job["progress"] for job in jobs if job["status"] == "transcribing"]
    assert len(fractions) == 5
    assert fractions == sorted(set(fractions))


def test_finished_job_leaves_no_intermediate_data(member_client, recording_request, media_root):
    run_job(member_client, "/briefs", **recording_request)

    delete_unused_chunks()

    assert list((media_root / "chunks").iterdir()) == []
    assert not Step.objects.exists()
    assert Job.objects.get().parameters == {}


def test_chunks_of_active_job_are_kept(member_client, recording_request, media_root):
    start_job(member_client, "/briefs", **recording_request)
    run_next_step("speech")

    delete_unused_chunks()

    assert len(list(media_root.glob("chunks/*/*"))) == 1


@pytest.mark.parametrize(("content", "error_code"), [(b"", "no_speech"), (b"%PDF-1.7 not audio", "unsupported_type")])
def test_unusable_audio_fails_free_of_charge(member_client, content, error_code):
    request = build_brief_request(mediaKey=upload_file(member_client, content, file_type="wav"))

    assert get_outcome(run_job(member_client, "/briefs", **request)) == (error_code, 0)


def test_retry_can_choose_another_spoken_language(member_client, recording_request):
    first_result = run_job(member_client, "/briefs", **recording_request | {"sourceLanguage": "de"})
    retry_result = run_job(member_client, "/briefs", **recording_request | {"sourceLanguage": "en"})

    assert get_outcome(first_result) == ("language_unavailable", 0)
    assert get_outcome(retry_result) == ("ready", 1)


def test_speech_that_is_not_english_gives_no_brief(member_client, recording_request, monkeypatch):
    monkeypatch.setattr(speech, "resolve_language", Mock(side_effect=speech.SpeechError("language_unavailable", "")))

    assert get_outcome(run_job(member_client, "/briefs", **recording_request)) == ("language_unavailable", 0)
