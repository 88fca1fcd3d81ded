"""The per-user lock and revision counter.

Every transaction that writes a user's records locks the user's row first. Revisions are therefore committed in
ascending order, and a client that has read revision N can never miss a later commit with a lower one.
"""

from uuid import UUID

from django.utils import timezone

from accounts.events import send_event_on_commit
from accounts.models import User
from common.errors import ApiError, ErrorCode


def lock_user(*, user_id: UUID) -> User:
    """Locks the user's row until the surrounding transaction ends, and returns its current state."""
    user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"user_id={user_id} has been deleted")
    return user


def advance_revision(*, user_id: UUID) -> int:
    """Returns the revision for the records that the surrounding transaction changes."""
    user = lock_user(user_id=user_id)
    user.revision += 1
    user.revised_at = timezone.now()
    user.save(update_fields=["revision", "revised_at"])
    send_event_on_commit(user_id=user_id, event={"type": "sync"})
    return user.revision
