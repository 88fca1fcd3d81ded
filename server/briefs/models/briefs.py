import uuid

from django.db import models
from django.utils import timezone

from briefs.models.synced import SyncedRecord


class BriefKind(models.TextChoices):
    MEETING = "meeting"
    DOCUMENT = "document"


class Brief(SyncedRecord):
    """Has no content while its first job runs, and none as a tombstone."""

    kind = models.CharField(max_length=16, choices=BriefKind, default=BriefKind.MEETING)
    title = models.TextField(default="")
    is_title_edited = models.BooleanField(default=False)
    topic_key = models.TextField(default="")
    source_language = models.CharField(max_length=16, default="en")
    output_language = models.CharField(max_length=16, default="en")
    # The requested output language, when its translation model was missing.
    unavailable_language = models.CharField(max_length=16, null=True)
    shows_original = models.BooleanField(default=False)
    # Line id -> the user's text, or None for a removed line. `write_times` has the same keys.
    line_edits = models.JSONField(default=dict)
    # Lets an offline edit follow its line into the brief that a split created.
    split_from = models.ForeignKey("self", models.SET_NULL, null=True, related_name="split_briefs")

    @property
    def content(self) -> "BriefContent | None":
        return next((content for content in self.contents.all() if not content.is_plain_language), None)

    @property
    def plain_content(self) -> "BriefContent | None":
        return next((content for content in self.contents.all() if content.is_plain_language), None)

    @property
    def shows_plain_language(self) -> bool:
        return not self.shows_original and self.plain_content is not None


class BriefContent(models.Model):
    """Only the latest original and the latest plain version are kept, so no text outlives its session."""

    brief = models.ForeignKey(Brief, models.CASCADE, related_name="contents", db_index=False)
    version = models.PositiveBigIntegerField()
    language = models.CharField(max_length=16)
    is_plain_language = models.BooleanField(default=False)
    source_version = models.PositiveBigIntegerField(null=True)
    # briefs.lines.Sections
    sections = models.JSONField()

    class Meta:
        constraints = [models.UniqueConstraint(name="one_content_per_style", fields=["brief", "is_plain_language"])]


class QA(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    brief = models.ForeignKey(Brief, models.CASCADE, related_name="answers")
    question = models.TextField()
    answer = models.TextField()
    # The untranslated answer, from which every translation starts.
    source_answer = models.TextField(default="")
    is_answerable = models.BooleanField()
    # [{"segment_id": str, "session_id": str}]
    citations = models.JSONField(default=list)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at", "id"]
