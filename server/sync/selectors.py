"""The change feed. Its query count does not depend on the number of records."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from billing.selectors import Account, get_account
from briefs.models import Brief, Task
from briefs.selectors import BRIEF_RELATIONS, list_tasks
from common.transactions import read_consistently

PAGE_SIZES: dict[type[Brief | Task], int] = {Brief: 200, Task: 1000}


@dataclass(frozen=True)
class ChangePage:
    briefs: list[Brief]
    deleted_brief_ids: list[UUID]
    tasks: list[Task]
    account: Account
    since: int
    has_more: bool
    server_time: datetime


def get_changes(*, user: User, since: int) -> ChangePage:
    """Returns the records whose revision is above `since`.

    All revisions up to `user.revision` are committed, so the page ends there at the latest. A record that changes
    meanwhile gets a higher revision and appears on a later page.
    """
    if since > user.revision:
        # The cursor predates a restore of the database.
        since = 0
    until = find_last_page_revision(user=user, since=since)
    briefs, tasks = list_changed_records(user=user, since=since, until=until) if since < until else ([], [])
    return ChangePage(
        briefs=[brief for brief in briefs if brief.content],
        deleted_brief_ids=[brief.id for brief in briefs if brief.deleted],
        tasks=tasks,
        account=get_account(user=user),
        since=until,
        has_more=until < user.revision,
        server_time=timezone.now(),
    )


def find_last_page_revision(*, user: User, since: int) -> int:
    """A page holds whole revisions, so it exceeds PAGE_SIZES by the remainder of its last one."""
    if user.revision - since <= 1:
        return user.revision
    revisions = [user.revision]
    for model, page_size in PAGE_SIZES.items():
        changed_records = model.objects.filter(user=user, revision__gt=since).order_by("revision")
        revisions += changed_records.values_list("revision", flat=True)[page_size - 1 : page_size]
    return min(revisions)


def list_changed_records(*, user: User, since: int, until: int) -> tuple[list[Brief], list[Task]]:
    is_on_page = Q(revision__gt=since, revision__lte=until)
    briefs = Brief.objects.filter(is_on_page, user=user).prefetch_related(*BRIEF_RELATIONS).order_by("revision")
    with read_consistently():
        return list(briefs), list(list_tasks(user=user).filter(is_on_page))
