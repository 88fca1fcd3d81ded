"""Resumes jobs after a worker has died or Redis has lost its messages."""

import logging

from celery import current_app
from django.db import transaction
from django.db.models.functions import Now

from accounts.models import User
from common.errors import ErrorCode
from processing.jobs.lifecycle import fail_job, lock_job
from processing.jobs.scheduling import list_waiting_steps, notify_workers
from processing.jobs.stages import Queue
from processing.models import Step

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 4


def recover_steps() -> None:
    """Only a lease counts as an attempt, so a step can wait for any length of time without failing its job."""
    requeue_expired_steps()
    for queue in Queue:
        notify_workers(queue.value, step_count=list_waiting_steps(queue).count() - count_messages(queue.value))


def count_messages(queue: str) -> int:
    with current_app.connection_for_write() as connection:
        return connection.default_channel.queue_declare(queue).message_count  # type: ignore[attr-defined]


def requeue_expired_steps() -> None:
    expired_steps = Step.objects.filter(is_done=False, lease_expires_at__lte=Now())
    for step in list(expired_steps):
        with transaction.atomic():
            job = lock_job(step.job_id) if try_lock_owner(step) else None
            if job is None or not expired_steps.filter(id=step.id).update(lease_expires_at=None):
                continue
            logger.warning("job_id=%s stage=%s stalled at attempt_count=%d", job.id, step.stage, step.attempt_count)
            if step.attempt_count >= MAX_ATTEMPT_COUNT:
                fail_job(job, ErrorCode.PROCESSING_FAILED)


def try_lock_owner(step: Step) -> bool:
    """A frozen worker can still hold the lock, and waiting for it would stall the interactive queue."""
    return User.objects.filter(jobs=step.job_id).select_for_update(no_key=True, skip_locked=True, of=["self"]).exists()
