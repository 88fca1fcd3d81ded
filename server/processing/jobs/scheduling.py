"""The queue of steps.

PostgreSQL holds the queue. A Celery message only tells a worker to take the most urgent step, so a repeated message is
harmless, a lost one can be sent again, and a short job overtakes the chunks of a long one.
"""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import signature
from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now
from django.utils import timezone

from processing.jobs.stages import Stage, get_stage_options
from processing.models import Job, Step

# Longer than a chunk takes, so new jobs go first. Finite, so a stream of them cannot starve a long recording.
PRIORITY_DELAY_PER_CHUNK = timedelta(seconds=20)

ArgumentsByChunk = Mapping[int, dict[str, Any]]


def enqueue_stage(job: Job, stage: Stage) -> None:
    enqueue_steps(job, stage, {0: {}})


def enqueue_steps(job: Job, stage: Stage, arguments_by_chunk: ArgumentsByChunk) -> None:
    """The steps start in the mapping's order. One that an earlier attempt has already added is left as it is."""
    queue = get_stage_options(stage).queue.value
    steps = [
        Step(
            job=job,
            stage=stage,
            chunk_index=chunk_index,
            queue=queue,
            priority_time=timezone.now() + rank * PRIORITY_DELAY_PER_CHUNK,
            arguments=arguments,
        )
        for rank, (chunk_index, arguments) in enumerate(arguments_by_chunk.items(), min(arguments_by_chunk, default=0))
    ]
    Step.objects.bulk_create(steps, ignore_conflicts=True)
    transaction.on_commit(lambda: notify_workers(queue, step_count=len(steps)), robust=True)


def notify_workers(queue: str, *, step_count: int) -> None:
    for _ in range(step_count):
        signature("processing.tasks.run_step").apply_async((queue,), queue=queue)


def list_waiting_steps(queue: str) -> QuerySet[Step]:
    return Step.objects.filter(queue=queue, is_done=False, lease_expires_at=None).order_by("priority_time")


@transaction.atomic
def lease_next_step(queue: str) -> Step | None:
    step = list_waiting_steps(queue).select_related("job").select_for_update(skip_locked=True, of=["self"]).first()
    if step:
        step.attempt_count += 1
        Step.objects.filter(id=step.id).update(attempt_count=step.attempt_count, lease_expires_at=get_lease_expiry())
    return step


def filter_leased_step(step: Step) -> QuerySet[Step]:
    """Is empty once the job has ended, or the step has been taken from this worker."""
    return Step.objects.filter(id=step.id, attempt_count=step.attempt_count, lease_expires_at__isnull=False)


def get_lease_expiry() -> Any:
    """Uses the database's clock, since those of the workers' machines can differ."""
    return Now() + timedelta(seconds=settings.STEP_LEASE_SECONDS)
