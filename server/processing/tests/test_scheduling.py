"""Leases, priorities and attempts. `faults/` repeats the main cases with real processes."""

import uuid
from unittest.mock import Mock

import pytest
from django.db.models.functions import Now

from briefs.models import Session
from common.tests.concurrency import run_concurrently
from dev.stub_pipeline import HANDLERS
from processing.jobs.recovery import MAX_ATTEMPT_COUNT, requeue_expired_steps
from processing.jobs.scheduling import enqueue_steps, lease_next_step
from processing.jobs.stages import Stage
from processing.jobs.steps import LeaseLostError, complete_step, lock_step
from processing.models import Job, Step
from processing.tests.runs import build_meeting_request, get_outcome, get_result, run_waiting_steps, start_job

pytestmark = pytest.mark.usefixtures("text_recognizer")


@pytest.fixture
def job_id(member_client):
    return start_job(member_client, "/briefs", **build_meeting_request(member_client))


def test_step_with_a_valid_lease_is_not_taken(job_id):
    lease_next_step("speech")

    requeue_expired_steps()

    assert lease_next_step("speech") is None


def test_worker_that_lost_its_lease_cannot_store_its_output(job_id):
    stalled_step = lease_next_step("speech")
    Step.objects.update(lease_expires_at=Now())
    requeue_expired_steps()
    lease_next_step("speech")

    with pytest.raises(LeaseLostError):
        complete_step(stalled_step)


@pytest.mark.django_db(transaction=True)
def test_recovery_skips_a_step_whose_worker_still_holds_the_lock(member):
    job = Job.objects.create(id=uuid.uuid4(), user=member)
    step = job.steps.create(stage=Stage.WRITE_MEETING_BRIEF, priority_time=Now(), lease_expires_at=Now())

    with lock_step(step):
        run_concurrently([requeue_expired_steps])

    assert Step.objects.get().lease_expires_at is not None


def test_new_job_overtakes_the_chunks_of_a_long_recording(member_client, job_id):
    lease_next_step("speech")
    enqueue_steps(Job.objects.get(), Stage.TRANSCRIBE_SPEECH, {index: {} for index in range(1, 50)})

    short_job_id = start_job(member_client, "/briefs", **build_meeting_request(member_client))

    assert str(lease_next_step("speech").job_id) == short_job_id


def test_step_that_always_raises_fails_its_job_free_of_charge(member_client, job_id, monkeypatch):
    handler = Mock(side_effect=RuntimeError)
    monkeypatch.setitem(HANDLERS, Stage.WRITE_MEETING_BRIEF, handler)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        run_waiting_steps()
        requeue_expired_steps()

    assert handler.call_count == MAX_ATTEMPT_COUNT
    assert get_outcome(get_result(member_client, job_id)) == ("processing_failed", 0)


def test_brief_deleted_during_the_last_step_is_not_stored(member_client, job_id, monkeypatch):
    write_brief = HANDLERS[Stage.WRITE_MEETING_BRIEF]

    def delete_and_write_brief(step):
        member_client.delete(f"/briefs/{step.job.brief_id}")
        write_brief(step)

    monkeypatch.setitem(HANDLERS, Stage.WRITE_MEETING_BRIEF, delete_and_write_brief)
    run_waiting_steps()

    assert get_outcome(get_result(member_client, job_id)) == ("cancelled", 0)
    assert not Session.objects.exists()
