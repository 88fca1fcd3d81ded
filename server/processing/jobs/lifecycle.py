"""A job's changes of status. Each runs inside a transaction that holds the user's lock."""

from uuid import UUID

from celery import signature
from django.db import transaction

from accounts.events import send_event_on_commit
from accounts.services.revisions import lock_user
from billing.services.ledger import charge_run, release_run
from common.errors import ApiError, ErrorCode
from processing.models import Job, JobStatus
from processing.serializers.responses import JobSerializer
from uploads.services.lifecycle import release_upload


def lock_job(job_id: UUID) -> Job | None:
    """Locks the job's user, which guards the job too. Returns None when the account has been deleted."""
    locked_user_id = None
    # While this waits for a guest's lock, a sign-in can move the job to an account.
    while (job := Job.objects.filter(id=job_id).first()) and job.user_id != locked_user_id:
        try:
            locked_user_id = lock_user(user_id=job.user_id).id
        except ApiError:
            return None
    return job


def save_job(job: Job) -> None:
    job.save()
    send_event_on_commit(user_id=job.user_id, event={"type": "job", "job": dict(JobSerializer(job).data)})


def mark_job_ready(job: Job) -> None:
    charge_run(job_id=job.id)
    job.progress, job.upload = 1, None
    end_job(job, JobStatus.READY)


def fail_job(job: Job, error_code: ErrorCode) -> None:
    """The upload stays for a retry until it expires."""
    release_run(job_id=job.id)
    if job.upload_id:
        release_upload(media_key=job.upload_id)
    job.error_code = error_code
    end_job(job, JobStatus.FAILED)


def end_job(job: Job, status: JobStatus) -> None:
    """Deleting the steps discards their outputs, and stops any worker that still runs one from storing its result."""
    job.steps.only("id", "job_id").delete()
    job.status, job.parameters = status, {}
    save_job(job)
    purge_chunks_on_commit()


def purge_chunks_on_commit() -> None:
    transaction.on_commit(lambda: signature("processing.tasks.purge_unused_chunks").delay(), robust=True)
