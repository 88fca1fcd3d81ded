"""The run ledger. The job id is the idempotency key, so each function is safe to repeat."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.revisions import lock_user
from billing.models import Run, RunStatus
from billing.selectors import get_account
from common.errors import ApiError, ErrorCode


@transaction.atomic
def reserve_run(*, user: User, job_id: UUID) -> None:
    """Takes one run from the quota, unless the job is already paid for."""
    lock_user(user_id=user.id)
    if is_run_paid(user=user, job_id=job_id):
        return
    require_remaining_run(user=user)
    Run(job_id=job_id, payer=user, user=user, status=RunStatus.RESERVED, reserved_at=timezone.now()).save()


def charge_run(*, job_id: UUID) -> None:
    Run.objects.filter(job_id=job_id, status=RunStatus.RESERVED).update(status=RunStatus.CHARGED)


def release_run(*, job_id: UUID) -> None:
    """Returns a reservation to the quota. A charged run stays charged."""
    Run.objects.filter(job_id=job_id, status=RunStatus.RESERVED).update(status=RunStatus.RELEASED)


def is_run_paid(*, user: User, job_id: UUID) -> bool:
    """Raises not_found for another user's job."""
    run = Run.objects.filter(job_id=job_id).first()
    if run is None:
        return False
    if run.user_id != user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"job_id={job_id} does not exist")
    return run.status != RunStatus.RELEASED


def require_remaining_run(*, user: User) -> None:
    quota = get_account(user=user).quota
    if quota.is_exhausted:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, f"runs_used={quota.runs_used} has reached limit={quota.limit}")
