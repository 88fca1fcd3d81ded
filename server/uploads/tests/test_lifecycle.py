import uuid
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db.models import F
from kombu.exceptions import OperationalError

from common.errors import ApiError
from common.tests.responses import get_error
from uploads.file_types import MEBIBYTE
from uploads.models import Upload
from uploads.services.lifecycle import claim_upload, discard_uploads, release_upload
from uploads.services.transfer import MAX_PENDING_COUNT
from uploads.tasks import purge_expired_uploads
from uploads.tests.factories import create_upload
from uploads.tests.tus_client import create_media_key, head_upload, patch_chunk, post_upload


def age_uploads(**duration):
    Upload.objects.update(expires_at=F("expires_at") - timedelta(**duration))


def test_unclaimed_upload_is_purged_after_a_day(member, media_root):
    create_upload(member)
    age_uploads(hours=24)

    purge_expired_uploads()

    assert not Upload.objects.exists()
    assert list(media_root.glob("uploads/*")) == []


def test_each_chunk_postpones_the_expiry(member_client):
    media_key = create_media_key(member_client, 10)
    age_uploads(hours=23)
    patch_chunk(member_client, media_key, 0, b"0123")
    age_uploads(hours=23)

    assert head_upload(member_client, media_key).status_code == 200


def test_claimed_upload_does_not_expire(member):
    claim_upload(user=member, media_key=create_upload(member).id)
    age_uploads(days=365)

    purge_expired_uploads()

    assert Upload.objects.exists()


def test_released_upload_expires_again(member, member_client):
    upload = claim_upload(user=member, media_key=create_upload(member).id)

    release_upload(media_key=upload.id)
    age_uploads(hours=24)

    assert head_upload(member_client, upload.id).status_code == 404


def test_incomplete_or_unknown_upload_cannot_be_claimed(member, member_client):
    for media_key in (create_media_key(member_client, 10), uuid.uuid4()):
        with pytest.raises(ApiError, match="upload_missing"):
            claim_upload(user=member, media_key=media_key)


def test_pending_uploads_are_limited_in_count(member_client):
    for _ in range(MAX_PENDING_COUNT):
        create_media_key(member_client, 10)

    assert get_error(post_upload(member_client, 10)) == (429, "too_many_uploads")


def test_pending_uploads_are_limited_in_bytes(member_client):
    statuses = [post_upload(member_client, 500 * MEBIBYTE).status_code for _ in range(5)]

    assert statuses == [201, 201, 201, 201, 429]


def test_idle_uploads_are_evicted_for_a_new_one(member_client):
    media_keys = [create_media_key(member_client, 500 * MEBIBYTE) for _ in range(4)]
    age_uploads(minutes=16)
    patch_chunk(member_client, media_keys[0], 0, b"0123")

    assert post_upload(member_client, 500 * MEBIBYTE).status_code == 201
    assert [head_upload(member_client, media_key).status_code for media_key in media_keys] == [200, 404, 404, 404]


def test_upload_discarded_during_a_broker_outage_is_purged_on_schedule(
    member, media_root, monkeypatch, django_capture_on_commit_callbacks
):
    create_upload(member)
    monkeypatch.setattr(purge_expired_uploads, "delay", Mock(side_effect=OperationalError))
    with django_capture_on_commit_callbacks(execute=True):
        discard_uploads(uploads=member.uploads.all())

    purge_expired_uploads()

    assert list(media_root.glob("uploads/*")) == []
