from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.events import send_event_on_commit
from accounts.models import RateLimitCounter, SignInCode, TokenFamily, User
from accounts.services.revisions import advance_revision, lock_user
from accounts.signals import account_deleting
from common.errors import ApiError, ErrorCode

# For this long, a late attempt gets code_expired and not invalid_code.
EXPIRED_CODE_RETENTION = timedelta(days=1)


@transaction.atomic
def update_settings(*, user: User, updated_at: datetime, **changes: Any) -> User:
    user = lock_user(user_id=user.id)
    accepted_changes = user.accept_writes(changes, written_at=updated_at)
    for field_name, value in accepted_changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=[*accepted_changes, "write_times"])
    advance_revision(user_id=user.id)
    return user


@transaction.atomic
def delete_account(*, user: User) -> None:
    if user.is_guest:
        # Deleting a guest's ledger would renew the trial.
        raise ApiError(ErrorCode.UNAUTHORIZED, "A guest has no account to delete")
    user = lock_user(user_id=user.id)
    account_deleting.send(sender=User, user=user)
    # The user's other devices respond with a sync, and learn from its 401 that they are signed out.
    send_event_on_commit(user_id=user.id, event={"type": "sync"})
    SignInCode.objects.filter(email=user.email or "").delete()
    user.delete()


def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now - EXPIRED_CODE_RETENTION).delete()
    TokenFamily.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
