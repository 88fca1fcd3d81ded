"""Creates uploads and receives their chunks."""

import errno
from datetime import timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.revisions import lock_user
from billing.services.ledger import is_run_paid, require_remaining_run
from common.errors import ApiError, ErrorCode
from uploads.file_types import MAX_LENGTH_BY_FILE_TYPE, MEBIBYTE
from uploads.models import Upload, get_expiry_time
from uploads.selectors import get_upload
from uploads.services.lifecycle import discard_uploads
from uploads.signals import upload_completed, upload_created
from uploads.storage import write_chunk

MAX_PENDING_COUNT = 20
MAX_PENDING_BYTES = 2048 * MEBIBYTE
IDLE_TIMEOUT = timedelta(minutes=15)
MAX_CHUNK_COUNT = 10_000


@transaction.atomic
def start_upload(
    *, user: User, length: int, file_type: str, job_id: UUID | None = None, session_id: UUID | None = None
) -> Upload:
    max_length = MAX_LENGTH_BY_FILE_TYPE.get(file_type)
    if max_length is None:
        raise ApiError(ErrorCode.UNSUPPORTED_TYPE, f"{file_type=} is not one of {list(MAX_LENGTH_BY_FILE_TYPE)}")
    if length > max_length:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"{length=} exceeds {max_length=} of {file_type=}")

    lock_user(user_id=user.id)
    if job_id and not is_run_paid(user=user, job_id=job_id):
        require_remaining_run(user=user)
    upload = Upload.objects.create(
        user=user, length=length, file_type=file_type, job_id=job_id, target_session_id=session_id
    )
    upload_created.send(sender=Upload, upload=upload)
    enforce_pending_limits(user)
    return upload


def enforce_pending_limits(user: User) -> None:
    """Evicts idle uploads before it refuses. A client that still needs an evicted one uploads its file again."""
    if not exceeds_pending_limits(user):
        return
    discard_uploads(uploads=user.uploads.filter(expires_at__lt=get_expiry_time() - IDLE_TIMEOUT))
    if exceeds_pending_limits(user):
        raise ApiError(
            ErrorCode.TOO_MANY_UPLOADS,
            f"Unclaimed uploads exceed {MAX_PENDING_COUNT=} or {MAX_PENDING_BYTES=}",
            {"Retry-After": str(IDLE_TIMEOUT.seconds)},
        )


def exceeds_pending_limits(user: User) -> bool:
    lengths = user.uploads.filter(expires_at__isnull=False).values_list("length", flat=True)
    return len(lengths) > MAX_PENDING_COUNT or sum(lengths) > MAX_PENDING_BYTES


@transaction.atomic
def append_chunk(*, user: User, media_key: UUID, upload_offset: int, chunk: bytes) -> Upload:
    if get_upload(user=user, media_key=media_key).target_session_id:
        # Completion changes a brief, and the user's lock must precede the upload's.
        lock_user(user_id=user.id)
    upload = get_upload(user=user, media_key=media_key, for_update=True)
    if upload_offset != upload.offset:
        raise ApiError(ErrorCode.OFFSET_MISMATCH, f"{upload_offset=} does not match stored offset={upload.offset}")
    if not chunk:
        return upload

    store_chunk(upload, chunk)
    if upload.is_complete:
        upload_completed.send(sender=Upload, upload=upload)
    return upload


def store_chunk(upload: Upload, chunk: bytes) -> None:
    end_offset = upload.offset + len(chunk)
    if end_offset > upload.length:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"{end_offset=} exceeds the declared length={upload.length}")
    if len(upload.chunk_offsets) >= MAX_CHUNK_COUNT:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"The upload already has {MAX_CHUNK_COUNT=} chunks")
    try:
        write_chunk(upload, chunk)
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        raise ApiError(ErrorCode.STORAGE_FULL, f"No space for the chunk at offset={upload.offset}") from error
    upload.chunk_offsets.append(upload.offset)
    upload.offset = end_offset
    upload.expires_at = get_expiry_time()
    upload.save()
