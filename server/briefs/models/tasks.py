import uuid
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models

from briefs.models.briefs import Brief
from briefs.models.sessions import Session, Speaker
from briefs.models.synced import SyncedRecord

OVERRIDABLE_FIELDS = ("text", "owner", "due_date")


class TaskSource(models.TextChoices):
    EXTRACTED = "extracted"
    MANUAL = "manual"


@dataclass
class TaskValues:
    text: str = ""
    owner: str | None = None
    owner_speaker_id: uuid.UUID | None = None
    due_date: date | None = None
    deadline_expression: str | None = None


class Task(SyncedRecord):
    """Holds what the user has set. What was extracted is in its mentions."""

    brief = models.ForeignKey(Brief, models.CASCADE, null=True, related_name="tasks")
    source = models.CharField(max_length=16, choices=TaskSource, default=TaskSource.EXTRACTED)
    # The OVERRIDABLE_FIELDS whose `edited_*` column applies. An edit to None is an edit too.
    edited_fields = ArrayField(models.CharField(max_length=16), default=list)
    edited_text = models.TextField(default="")
    edited_owner = models.TextField(null=True)
    edited_due_date = models.DateField(null=True)
    done = models.BooleanField(default=False)
    done_at = models.DateTimeField(null=True)
    reminder_time = models.CharField(max_length=5, null=True)
    plan = ArrayField(models.TextField(), null=True)
    # The untranslated plan. None for a plan that a device sent.
    source_plan = ArrayField(models.TextField(), null=True)

    def set_override(self, field_name: str, value: Any) -> None:
        setattr(self, f"edited_{field_name}", value)
        if field_name not in self.edited_fields:
            self.edited_fields = [*self.edited_fields, field_name]

    def get_values(self) -> TaskValues:
        """Each value is the user's override, else that of the latest mention that gives one."""
        values = TaskValues()
        for mention in self.mentions.all():
            values.text = mention.text or values.text
            if mention.owner or mention.owner_speaker_id:
                values.owner, values.owner_speaker_id = mention.owner, mention.owner_speaker_id
            # A vague deadline such as "soon" does not replace a date.
            if mention.due_date or (mention.deadline_expression and not values.due_date):
                values.due_date, values.deadline_expression = mention.due_date, mention.deadline_expression
        for field_name in self.edited_fields:
            setattr(values, field_name, getattr(self, f"edited_{field_name}"))
        if "owner" in self.edited_fields:
            values.owner_speaker_id = None
        return values


class TaskMention(models.Model):
    """What one session said about a task."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    task = models.ForeignKey(Task, models.CASCADE, related_name="mentions")
    session = models.ForeignKey(Session, models.CASCADE, related_name="mentions")
    text = models.TextField()
    source_text = models.TextField()
    # None for an unnamed speaker, whom only `owner_speaker` identifies.
    owner = models.TextField(null=True)
    owner_speaker = models.ForeignKey(Speaker, models.SET_NULL, null=True, related_name="+")
    deadline_expression = models.TextField(null=True)
    due_date = models.DateField(null=True)
    segment_ids = ArrayField(models.UUIDField(), default=list)
    start_ms = models.PositiveIntegerField(null=True)
    page = models.PositiveIntegerField(null=True)
    # [{"kind": "task" | "owner" | "deadline", "segment_id": str, "start": int, "end": int}]
    spans = models.JSONField(default=list)

    class Meta:
        ordering = ["session__recorded_at", "session_id", "start_ms", "id"]
