from rest_framework import serializers

from briefs.models import SourceType
from common.serializers import LanguageTagField, NonNegativeIntegerField, TextField, TimeZoneField
from uploads.file_types import MAX_LENGTH_BY_FILE_TYPE


class SpeakerSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    number = NonNegativeIntegerField()
    name = TextField(allow_null=True, allow_blank=True)
    isNameEdited = serializers.BooleanField(source="is_name_edited")
    isCurrentUser = serializers.BooleanField(source="is_current_user")


class SessionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = TextField(allow_blank=True)
    sourceTitle = TextField(source="source_title", allow_blank=True)
    sourceType = serializers.ChoiceField(SourceType.values, source="source_type")
    fileType = serializers.ChoiceField(list(MAX_LENGTH_BY_FILE_TYPE), source="file_type", allow_null=True)
    recordedAt = serializers.DateTimeField(source="recorded_at")
    timeZone = TimeZoneField(source="time_zone")
    durationSec = NonNegativeIntegerField(source="duration_sec")
    pageCount = NonNegativeIntegerField(source="page_count", allow_null=True)
    language = LanguageTagField()
    mediaKey = serializers.UUIDField(source="upload_id", allow_null=True)
    mergedAt = serializers.DateTimeField(source="merged_at", allow_null=True)
    speakers = SpeakerSerializer(many=True)


class SegmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    speakerId = serializers.UUIDField(source="speaker_id", allow_null=True)
    startMs = NonNegativeIntegerField(source="start_ms", allow_null=True)
    endMs = NonNegativeIntegerField(source="end_ms", allow_null=True)
    page = NonNegativeIntegerField(allow_null=True)
    isHeading = serializers.BooleanField(source="is_heading")
    text = TextField(allow_blank=True)
    englishText = TextField(source="english_text", allow_null=True, allow_blank=True)


class TranscriptSerializer(serializers.Serializer):
    """The segments of one session."""

    sessionId = serializers.UUIDField(source="id")
    segments = SegmentSerializer(many=True)
