"""The server holds a guest's text and audio only until the device has the result, or has been idle for 24 hours."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from accounts.models import User
from accounts.services.revisions import lock_user
from briefs.models import Brief, Task
from briefs.services.deletion import purge_briefs_and_tasks
from common.errors import ErrorCode
from processing.jobs.lifecycle import fail_job
from processing.models import ACTIVE_STATUSES, JobStatus

RETENTION_PERIOD = timedelta(hours=24)


@transaction.atomic
def confirm_receipt(*, user: User, job_ids: Collection[UUID]) -> None:
    """Does nothing for an account, to which a receipt is sent when the guest has just signed in."""
    if not user.is_guest:
        return
    lock_user(user_id=user.id)
    user.jobs.filter(id__in=job_ids, status=JobStatus.READY).update(is_received=True)
    if not user.jobs.exclude(status=JobStatus.FAILED).filter(is_received=False).exists():
        purge_guest(user)


def purge_idle_guests() -> None:
    """Covers the guests whose receipt never arrives."""
    has_records = Exists(Brief.objects.filter(user=OuterRef("id"))) | Exists(Task.objects.filter(user=OuterRef("id")))
    idle_guests = User.objects.filter(has_records, email=None, revised_at__lte=timezone.now() - RETENTION_PERIOD)
    for guest in list(idle_guests):
        with transaction.atomic():
            lock_user(user_id=guest.id)
            if idle_guests.filter(id=guest.id).exclude(jobs__status__in=ACTIVE_STATUSES).exists():
                purge_guest(guest)


def purge_guest(guest: User) -> None:
    """An expired job stays charged, so its retry is free. A received job stays ready, so it never runs again."""
    for job in guest.jobs.filter(status=JobStatus.READY, is_received=False):
        fail_job(job, ErrorCode.RESULT_EXPIRED)
    purge_briefs_and_tasks(guest=guest)
