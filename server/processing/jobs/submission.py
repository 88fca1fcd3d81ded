"""Starts a job, or answers a repeated request with the job that the first one started."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.revisions import lock_user
from billing.services.ledger import reserve_run
from briefs.selectors import build_not_found_error
from common.errors import ApiError, ErrorCode
from processing.jobs.lifecycle import save_job
from processing.jobs.scheduling import enqueue_stage
from processing.jobs.stages import Stage
from processing.models import Job, JobKind, JobStatus

FREE_KINDS = (JobKind.SPLIT, JobKind.REDATE)


@dataclass(frozen=True)
class JobInput:
    """A checked request. Every field but `first_stage` is stored on the Job."""

    first_stage: Stage
    brief_id: UUID | None = None
    session_id: UUID | None = None
    task_id: UUID | None = None
    upload_id: UUID | None = None
    parameters: dict[str, Any] = field(default_factory=dict)


@transaction.atomic
def submit_job(*, user: User, job_id: UUID, kind: JobKind, prepare: Callable[..., JobInput], **request: Any) -> Job:
    """A failed job restarts with the new `request`. `prepare` is its kind's function in `preparation`."""
    lock_user(user_id=user.id)
    job = Job.objects.filter(id=job_id).first()
    if job and job.user_id != user.id:
        raise build_not_found_error(Job, job_id)
    if job and job.kind != kind:
        raise ApiError(ErrorCode.CONFLICT, f"job_id={job_id} is in use by a job of kind={job.kind}")
    if job and job.status != JobStatus.FAILED:
        return job

    fields = dict(vars(prepare(user=user, **request)))
    first_stage = fields.pop("first_stage")
    if kind not in FREE_KINDS:
        reserve_run(user=user, job_id=job_id)
    job = Job(id=job_id, user=user, kind=kind, **fields)
    save_job(job)
    enqueue_stage(job, first_stage)
    return job
