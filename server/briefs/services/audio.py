"""The audio of a session that was imported without it."""

from uuid import UUID

from accounts.models import User
from briefs.models import AUDIO_SOURCE_TYPES, Session
from briefs.selectors import get_session
from briefs.services.records import save_records
from common.errors import ApiError, ErrorCode
from uploads.file_types import AUDIO_CONTENT_TYPES
from uploads.services.lifecycle import claim_upload, discard_uploads


def validate_session_audio(*, user: User, session_id: UUID, file_type: str) -> None:
    session = get_session(user=user, session_id=session_id)
    if user.is_guest:
        raise ApiError(ErrorCode.UNAUTHORIZED, "Only a signed-in account can store a session's audio")
    if session.source_type not in AUDIO_SOURCE_TYPES or file_type not in AUDIO_CONTENT_TYPES:
        raise ApiError(ErrorCode.UNSUPPORTED_TYPE, f"{file_type=} is not audio of source_type={session.source_type}")
    if session.upload_id:
        raise ApiError(ErrorCode.CONFLICT, f"session_id={session_id} already has audio")


def attach_session_audio(*, user: User, session_id: UUID, media_key: UUID) -> None:
    """Discards the upload if the session was deleted, or got other audio, while it was in progress."""
    session = Session.objects.filter(id=session_id, brief__user=user, upload=None).first()
    if session is None:
        discard_uploads(uploads=user.uploads.filter(id=media_key))
        return
    session.upload = claim_upload(user=user, media_key=media_key)
    session.save(update_fields=["upload"])
    save_records(session.brief)
