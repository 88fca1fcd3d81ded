import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from common.models import LastWriteWinsModel


class SyncedRecord(LastWriteWinsModel):
    """A record of the change feed. Save it, also after a change to its child rows, with `save_records`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="%(class)ss", db_index=False)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    revision = models.PositiveBigIntegerField(default=0)
    deleted = models.BooleanField(default=False)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "revision"], name="%(class)s_change_feed")]
