import uuid

from django.db import models

from briefs.models.briefs import Brief
from common.models import LastWriteWinsModel
from uploads.models import Upload


class SourceType(models.TextChoices):
    RECORDING = "recording"
    AUDIO = "audio"
    PDF = "pdf"
    DOCX = "docx"
    TXT = "txt"
    PHOTO = "photo"


AUDIO_SOURCE_TYPES = (SourceType.RECORDING, SourceType.AUDIO)


class Session(models.Model):
    """One processed recording or document."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    brief = models.ForeignKey(Brief, models.CASCADE, related_name="sessions")
    title = models.TextField()
    source_title = models.TextField()
    source_type = models.CharField(max_length=16, choices=SourceType)
    # The extension of the uploaded file. Photos have none.
    file_type = models.CharField(max_length=8, null=True)
    recorded_at = models.DateTimeField()
    time_zone = models.CharField(max_length=64)
    duration_sec = models.PositiveIntegerField(default=0)
    page_count = models.PositiveIntegerField(null=True)
    language = models.CharField(max_length=16)
    # The audio, while the server holds it.
    upload = models.OneToOneField(Upload, models.SET_NULL, null=True, related_name="session")
    merged_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["recorded_at", "id"]


class Speaker(LastWriteWinsModel):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    session = models.ForeignKey(Session, models.CASCADE, related_name="speakers")
    # From 1, by first appearance.
    number = models.PositiveIntegerField()
    # The detected name, until the user edits it.
    name = models.TextField(null=True)
    is_name_edited = models.BooleanField(default=False)
    is_current_user = models.BooleanField(default=False)

    class Meta:
        ordering = ["number", "id"]


class TranscriptSegment(models.Model):
    """A part of a speaker's turn, or a passage of a document. It never changes."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    session = models.ForeignKey(Session, models.CASCADE, related_name="segments", db_index=False)
    index = models.PositiveIntegerField()
    speaker = models.ForeignKey(Speaker, models.CASCADE, null=True, related_name="segments")
    start_ms = models.PositiveIntegerField(null=True)
    end_ms = models.PositiveIntegerField(null=True)
    page = models.PositiveIntegerField(null=True)
    is_heading = models.BooleanField(default=False)
    text = models.TextField()
    # What the analysis read, when `text` is in another language.
    english_text = models.TextField(null=True)

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(name="one_segment_per_index", fields=["session", "index"])]
