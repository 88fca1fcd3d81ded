from collections.abc import Mapping
from datetime import datetime
from typing import Any

from django.db import models
from django.utils import timezone


class LastWriteWinsModel(models.Model):
    """Resolves conflicts per field, so that edits to different fields of one record both survive."""

    write_times = models.JSONField(default=dict)

    class Meta:
        abstract = True

    def accept_write(self, key: str, *, written_at: datetime) -> bool:
        """Records a write to `key` and returns True, unless a later write is already recorded."""
        # Without the clamp, a device whose clock is ahead would block every later edit.
        written_at = min(written_at, timezone.now())
        if key in self.write_times and written_at < datetime.fromisoformat(self.write_times[key]):
            return False
        self.write_times[key] = written_at.isoformat()
        return True

    def accept_writes(self, changes: Mapping[str, Any], *, written_at: datetime) -> dict[str, Any]:
        return {key: value for key, value in changes.items() if self.accept_write(key, written_at=written_at)}
