import uuid
from datetime import datetime, timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User

UNCLAIMED_LIFETIME = timedelta(hours=24)


def get_expiry_time() -> datetime:
    return timezone.now() + UNCLAIMED_LIFETIME


class Upload(models.Model):
    """A file, stored as one object per received chunk. `id` is the API's mediaKey."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Null once discarded. The row outlives its user until the chunks are deleted, so that none is orphaned.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="uploads")
    file_type = models.CharField(max_length=8)
    length = models.PositiveBigIntegerField()
    offset = models.PositiveBigIntegerField(default=0)
    chunk_offsets = ArrayField(models.PositiveBigIntegerField(), default=list)
    # What the file is for: the job that will process it, or the imported session whose audio it is.
    job_id = models.UUIDField(null=True)
    target_session_id = models.UUIDField(null=True)
    # Null while a job or a session has claimed the upload.
    expires_at = models.DateTimeField(null=True, default=get_expiry_time, db_index=True)

    class Meta:
        constraints = [models.CheckConstraint(name="upload_offset_within_length", condition=Q(offset__lte=F("length")))]

    @property
    def is_complete(self) -> bool:
        return self.offset == self.length
