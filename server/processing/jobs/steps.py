"""How a running step reads earlier outputs and stores its own."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction

from processing.jobs.lifecycle import lock_job, mark_job_ready, save_job
from processing.jobs.scheduling import enqueue_stage, filter_leased_step
from processing.jobs.stages import Stage, get_stage_options
from processing.models import Job, Step


class LeaseLostError(Exception):
    """The step's job has ended, or another worker has the step."""


@contextmanager
def lock_step(step: Step) -> Iterator[Job]:
    """Opens the transaction for any write of a running step, and provides the job's current state."""
    with transaction.atomic():
        job = lock_job(step.job_id)
        if job is None or not filter_leased_step(step).exists():
            raise LeaseLostError(f"job_id={step.job_id} stage={step.stage}")
        yield job


def start_step(step: Step) -> None:
    status = get_stage_options(step.stage).status
    if step.job.status != status:
        with lock_step(step) as job:
            job.status, job.progress = status, 0
            save_job(job)


def complete_step(step: Step, output: bytes = b"") -> None:
    """Ends a step of any stage but the last."""
    next_stage = get_stage_options(step.stage).next_stage
    with lock_step(step) as job:
        filter_leased_step(step).update(is_done=True, lease_expires_at=None, output=output)
        job.progress = max(job.progress, compute_progress(job, step.stage))
        save_job(job)
        if next_stage and not job.steps.filter(is_done=False).exists():
            enqueue_stage(job, next_stage)


@contextmanager
def complete_job(step: Step) -> Iterator[Job]:
    """Ends the last stage. What the block stores is committed together with the charge, or not at all."""
    with lock_step(step) as job:
        yield job
        mark_job_ready(job)


def compute_progress(job: Job, stage: str) -> float:
    start, end = get_stage_options(stage).progress_range
    steps = job.steps.filter(stage=stage)
    return round(start + (end - start) * steps.filter(is_done=True).count() / steps.count(), 3)


def load_outputs(job: Job, stage: Stage) -> list[bytes]:
    """Returns the outputs of a finished stage in chunk order."""
    return [bytes(step.output) for step in job.steps.filter(stage=stage).order_by("chunk_index")]
