from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from billing.selectors import Account, get_account
from briefs.models import Brief, BriefContent, Task
from briefs.selectors import build_not_found_error, get_brief, list_briefs, list_tasks
from common.transactions import read_consistently
from processing.models import Job, JobKind, JobStatus


@dataclass(frozen=True)
class JobResult:
    job: Job
    briefs: list[Brief]
    tasks: list[Task]
    account: Account


@dataclass(frozen=True)
class BriefStatus:
    id: UUID
    job: Job
    brief: Brief | None
    tasks: list[Task]


def get_ready_brief(*, user: User, brief_id: UUID) -> tuple[Brief, BriefContent]:
    """Returns a brief with its original content. Raises not_found while its first job is running."""
    brief = get_brief(user=user, brief_id=brief_id)
    content = brief.content
    if content is None:
        raise build_not_found_error(Brief, brief_id)
    return brief, content


def get_job_brief(job: Job) -> tuple[Brief, BriefContent]:
    assert job.brief_id is not None
    return get_ready_brief(user=job.user, brief_id=job.brief_id)


@read_consistently()
def get_job_result(*, user: User, job_id: UUID) -> JobResult:
    job = user.jobs.filter(id=job_id).first()
    if job is None:
        raise build_not_found_error(Job, job_id)
    account = get_account(user=user)
    if job.status != JobStatus.READY:
        return JobResult(job, [], [], account)
    briefs = list(list_briefs(user=user).filter(Q(id=job.brief_id) | Q(id=job.target_brief_id)))
    tasks = list(list_tasks(user=user).filter(Q(brief__in=briefs) | Q(id=job.task_id)))
    return JobResult(job, briefs, tasks, account)


@read_consistently()
def get_brief_status(*, user: User, brief_id: UUID) -> BriefStatus:
    # An imported brief has had no job.
    job = user.jobs.filter(brief_id=brief_id).order_by("submitted_at").last() or Job(status=JobStatus.READY, progress=1)
    is_merged = job.kind == JobKind.CREATE and job.target_brief_id is not None
    if not is_merged:
        get_brief(user=user, brief_id=brief_id)
    brief = list_briefs(user=user).filter(id=brief_id).first()
    return BriefStatus(brief_id, job, brief, list(list_tasks(user=user).filter(brief_id=brief_id)))
