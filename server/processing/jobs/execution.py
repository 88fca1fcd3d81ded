"""Runs a step in a worker, and turns its failure into a failed job or another attempt."""

import errno
import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from django.conf import settings
from django.db import Error as DatabaseError
from django.db import OperationalError, connection
from django.db.models.functions import Now
from django.utils.module_loading import import_string

from common.errors import ErrorCode
from processing.jobs.lifecycle import fail_job
from processing.jobs.scheduling import filter_leased_step, get_lease_expiry, lease_next_step
from processing.jobs.steps import LeaseLostError, lock_step, start_step
from processing.models import Step

logger = logging.getLogger(__name__)

RENEWALS_PER_LEASE = 4
# The brief, session or task that the job works on was deleted or moved after the job was submitted.
CANCELLATION_CODES = (ErrorCode.NOT_FOUND, ErrorCode.DELETED, ErrorCode.CONFLICT)


def run_next_step(queue: str) -> bool:
    """Returns False when no step is waiting."""
    step = lease_next_step(queue)
    if step is None:
        return False
    # If the database is unreachable, the lease expires by itself.
    with suppress(LeaseLostError, OperationalError):
        try:
            with keep_lease(step):
                start_step(step)
                import_string(settings.STAGE_HANDLERS)[step.stage](step)
        except Exception as error:
            handle_step_error(step, error)
    return True


def handle_step_error(step: Step, error: Exception) -> None:
    with lock_step(step) as job:
        error_code = get_error_code(error)
        # After a sign-in, the step has looked for the account's records under the guest.
        if error_code and job.user_id == step.job.user_id:
            fail_job(job, error_code)
        else:
            logger.error("job_id=%s stage=%s failed", job.id, step.stage, exc_info=error)
            filter_leased_step(step).update(lease_expires_at=Now())


def get_error_code(error: Exception) -> ErrorCode | None:
    """Returns None for an unexpected error, which another attempt may not meet."""
    if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
        return ErrorCode.STORAGE_FULL
    # ApiError, SpeechError, DocumentError and TranslationUnavailableError all have this attribute.
    code = getattr(error, "code", "")
    if code in CANCELLATION_CODES:
        return ErrorCode.CANCELLED
    return ErrorCode(code) if code in tuple(ErrorCode) else None


@contextmanager
def keep_lease(step: Step) -> Iterator[None]:
    """Renews the lease from a thread, so that it is short and still covers a step of any length."""
    stop_event = threading.Event()
    thread = threading.Thread(target=renew_lease_until, args=(step, stop_event), daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def renew_lease_until(step: Step, stop_event: threading.Event) -> None:
    while not stop_event.wait(settings.STEP_LEASE_SECONDS / RENEWALS_PER_LEASE):
        try:
            filter_leased_step(step).update(lease_expires_at=get_lease_expiry())
        except DatabaseError as error:
            logger.warning("The lease of step_id=%s was not renewed: %s", step.id, error)
        finally:
            connection.close()
