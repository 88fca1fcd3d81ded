"""The change feed. Its query count does not depend on the number of records."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from billing.selectors import Account, get_account
from briefs.models import Brief, Task
from briefs.selectors import list_briefs, list_tasks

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
    is_on_page = Q(revision__gt=since, revision__lte=until)
    return ChangePage(
        briefs=list(list_briefs(user=user).filter(is_on_page)),
        deleted_brief_ids=list(Brief.objects.filter(is_on_page, user=user, deleted=True).values_list("id", flat=True)),
        tasks=list(list_tasks(user=user).filter(is_on_page)),
        account=get_account(user=user),
        since=until,
        has_more=until < user.revision,
        server_time=timezone.now(),
    )


def find_last_page_revision(*, user: User, since: int) -> int:
    """A page holds whole revisions, so it exceeds PAGE_SIZES by the remainder of its last one."""
    revisions = [user.revision]
    for model, page_size in PAGE_SIZES.items():
        changed_records = model.objects.filter(user=user, revision__gt=since).order_by("revision")
        revisions += changed_records.values_list("revision", flat=True)[page_size - 1 : page_size]
    return min(revisions)
