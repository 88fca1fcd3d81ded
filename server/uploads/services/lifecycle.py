"""An upload expires unless a job or a session has claimed it."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from common.errors import ApiError, ErrorCode
from uploads.models import Upload, get_expiry_time
from uploads.tasks import purge_expired_uploads


@transaction.atomic
def claim_upload(*, user: User, media_key: UUID) -> Upload:
    """Stops the expiry of a complete upload. Safe to repeat."""
    upload = Upload.objects.select_for_update().filter(id=media_key, user__isnull=False).first()
    if upload is not None and upload.user_id != user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"media_key={media_key} does not exist")
    if upload is None or not upload.is_complete:
        raise ApiError(ErrorCode.UPLOAD_MISSING, f"media_key={media_key} has expired or is incomplete")
    upload.expires_at = None
    upload.save(update_fields=["expires_at"])
    return upload


def release_upload(*, media_key: UUID) -> None:
    """Restarts the expiry, which leaves time to retry a failed job."""
    Upload.objects.filter(id=media_key, expires_at=None).update(expires_at=get_expiry_time())


def discard_uploads(*, uploads: QuerySet[Upload]) -> None:
    """Makes `uploads` unreachable at once. A worker deletes the files, on its schedule if the broker is down now."""
    if uploads.update(user=None, expires_at=timezone.now()):
        transaction.on_commit(lambda: purge_expired_uploads.delay(), robust=True)
