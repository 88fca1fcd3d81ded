from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting, guest_transferred
from briefs.models import Brief, Session
from briefs.signals import brief_deleted, session_moved
from common.errors import ErrorCode
from processing.jobs.lifecycle import fail_job, purge_chunks_on_commit
from processing.models import ACTIVE_STATUSES, Job
from uploads.models import Upload
from uploads.services.lifecycle import discard_uploads


@receiver(guest_transferred)
def transfer_jobs(guest: User, account: User, **kwargs: Any) -> None:
    guest.jobs.update(user=account)


@receiver(account_deleting)
def purge_account_chunks(user: User, **kwargs: Any) -> None:
    purge_chunks_on_commit()


@receiver(brief_deleted)
def cancel_brief_jobs(brief: Brief, **kwargs: Any) -> None:
    jobs = Job.objects.filter(user_id=brief.user_id, brief_id=brief.id)
    for job in jobs.filter(status__in=ACTIVE_STATUSES):
        fail_job(job, ErrorCode.CANCELLED)
    # An upload without an expiry time has since been claimed by another job.
    discard_uploads(uploads=Upload.objects.filter(jobs__in=jobs, expires_at__isnull=False))


@receiver(session_moved)
def retarget_session_jobs(session: Session, target_brief: Brief, **kwargs: Any) -> None:
    Job.objects.filter(user_id=target_brief.user_id, session_id=session.id).update(target_brief_id=target_brief.id)
