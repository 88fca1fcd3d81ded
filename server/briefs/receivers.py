from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.services.revisions import advance_revision
from accounts.signals import guest_transferred
from briefs.models import Brief, Task
from briefs.services.audio import attach_session_audio, validate_session_audio
from uploads.models import Upload
from uploads.signals import upload_completed, upload_created


@receiver(guest_transferred)
def transfer_records(guest: User, account: User, **kwargs: Any) -> None:
    revision = advance_revision(user_id=account.id)
    Brief.objects.filter(user=guest).update(user=account, revision=revision)
    Task.objects.filter(user=guest).update(user=account, revision=revision)


@receiver(upload_created)
def validate_target_session(upload: Upload, **kwargs: Any) -> None:
    if upload.user and upload.target_session_id:
        validate_session_audio(user=upload.user, session_id=upload.target_session_id, file_type=upload.file_type)


@receiver(upload_completed)
def attach_to_target_session(upload: Upload, **kwargs: Any) -> None:
    if upload.user and upload.target_session_id:
        attach_session_audio(user=upload.user, session_id=upload.target_session_id, media_key=upload.id)
