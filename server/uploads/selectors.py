from uuid import UUID

from django.utils import timezone

from accounts.models import User
from common.errors import ApiError, ErrorCode
from uploads.models import Upload


def get_upload(*, user: User, media_key: UUID, for_update: bool = False) -> Upload:
    uploads = user.uploads.filter(id=media_key).exclude(expires_at__lte=timezone.now())
    upload = (uploads.select_for_update() if for_update else uploads).first()
    if upload is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"media_key={media_key} does not exist")
    return upload
