from dataclasses import dataclass
from datetime import date, datetime

from dateutil.relativedelta import relativedelta
from django.db.models import Max
from django.utils import timezone

from accounts.models import User
from billing.models import Plan, RunStatus

RUN_LIMITS = {Plan.GUEST: 3, Plan.FREE: 10, Plan.PRO: None}


@dataclass(frozen=True)
class Quota:
    runs_used: int
    limit: int | None
    resets_on: date | None

    @property
    def is_exhausted(self) -> bool:
        return self.limit is not None and self.runs_used >= self.limit


@dataclass(frozen=True)
class Account:
    user: User
    plan: Plan
    pro_expires_at: datetime | None
    quota: Quota


def get_account(*, user: User) -> Account:
    active_entitlements = user.entitlements.filter(expires_at__gt=timezone.now())
    pro_expires_at = active_entitlements.aggregate(latest=Max("expires_at"))["latest"]
    unpaid_plan = Plan.GUEST if user.is_guest else Plan.FREE
    plan = Plan.PRO if pro_expires_at else unpaid_plan
    return Account(user=user, plan=plan, pro_expires_at=pro_expires_at, quota=get_quota(user=user, plan=plan))


def get_quota(*, user: User, plan: Plan) -> Quota:
    """A guest's runs count for life, and those of other plans for the UTC calendar month."""
    runs = user.runs.exclude(status=RunStatus.RELEASED)
    if plan == Plan.GUEST:
        return Quota(runs_used=runs.count(), limit=RUN_LIMITS[plan], resets_on=None)
    month_start = timezone.now().replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    return Quota(
        runs_used=runs.filter(reserved_at__gte=month_start).count(),
        limit=RUN_LIMITS[plan],
        resets_on=month_start.date() + relativedelta(months=1) if plan == Plan.FREE else None,
    )
