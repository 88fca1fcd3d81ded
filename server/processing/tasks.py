from typing import Any

from celery import current_app, shared_task
from celery.signals import worker_process_init
from django.conf import settings

from processing.jobs.chunk_storage import delete_unused_chunks
from processing.jobs.execution import run_next_step
from processing.jobs.guests import purge_idle_guests
from processing.jobs.recovery import recover_steps
from processing.warm_up import load_models

# Ends a step that hangs while its lease is still being renewed. The longest normal one translates a long document.
STEP_TIME_LIMIT_SECONDS = 45 * 60


@shared_task(time_limit=STEP_TIME_LIMIT_SECONDS)
def run_step(queue: str) -> None:
    run_next_step(queue)


@shared_task
def recover_stalled_jobs() -> None:
    recover_steps()


@shared_task
def purge_unused_chunks() -> None:
    delete_unused_chunks()


@shared_task
def purge_guest_records() -> None:
    purge_idle_guests()


@worker_process_init.connect
def warm_up_worker_process(**kwargs: Any) -> None:
    if settings.WARM_UP_WORKERS:
        load_models(current_app.amqp.queues.consume_from.keys())
