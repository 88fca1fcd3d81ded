from datetime import date
from typing import Any

from rest_framework import serializers

from briefs.models import AUDIO_SOURCE_TYPES, BriefKind, SourceType
from common.languages import LANGUAGE_CODES
from common.serializers import TextField, TimeZoneField

SOURCE_LANGUAGES = ("auto", *LANGUAGE_CODES)
# Deadline arithmetic overflows near the limits of `date`.
SUPPORTED_YEARS = range(1900, 3000)
MAX_QUESTION_LENGTH = 2000


def validate_year(value: date) -> None:
    if value.year not in SUPPORTED_YEARS:
        raise serializers.ValidationError(f"year={value.year} is not in {SUPPORTED_YEARS}")


class RunSerializer(serializers.Serializer):
    jobId = serializers.UUIDField(source="job_id")


class RedateRunSerializer(RunSerializer):
    sessionId = serializers.UUIDField(source="session_id")
    recordedAt = serializers.DateTimeField(source="recorded_at", validators=[validate_year])
    timeZone = TimeZoneField(source="time_zone")


class BriefRunSerializer(RedateRunSerializer):
    """Photos are sent as `pageTexts`, and every other source as the `mediaKey` of its upload."""

    id = serializers.UUIDField(source="brief_id")
    kind = serializers.ChoiceField(BriefKind.values, source="brief_kind")
    sourceType = serializers.ChoiceField(SourceType.values, source="source_type")
    mediaKey = serializers.UUIDField(source="media_key", required=False)
    pageTexts = serializers.ListField(source="page_texts", child=TextField(allow_blank=True), required=False)
    fileName = TextField(source="file_name", max_length=1000, required=False, allow_blank=True, allow_null=True)
    sourceLanguage = serializers.ChoiceField(SOURCE_LANGUAGES, source="source_language")
    outputLanguage = serializers.ChoiceField(LANGUAGE_CODES, source="output_language")
    followUpBriefId = serializers.UUIDField(source="follow_up_brief_id", required=False, allow_null=True)
    # Each name is compared with the transcript, so the limits bound the time of the analysis.
    knownNames = serializers.ListField(
        source="known_names", child=TextField(max_length=500, allow_blank=True), max_length=100, default=list
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        source_type = attrs["source_type"]
        if (attrs["brief_kind"] == BriefKind.MEETING) != (source_type in AUDIO_SOURCE_TYPES):
            raise serializers.ValidationError(f"kind={attrs['brief_kind']} does not match sourceType={source_type}")
        expected_field = "page_texts" if source_type == SourceType.PHOTO else "media_key"
        if attrs.keys() & {"page_texts", "media_key"} != {expected_field}:
            raise serializers.ValidationError("Send pageTexts for sourceType=photo, and mediaKey for any other")
        return attrs


class RegenerationRunSerializer(RunSerializer):
    plainLanguage = serializers.BooleanField(required=False)
    outputLanguage = serializers.ChoiceField(LANGUAGE_CODES, source="output_language", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.pop("plainLanguage", False) == ("output_language" in attrs):
            raise serializers.ValidationError("Send either plainLanguage=true or outputLanguage")
        return attrs


class QuestionRunSerializer(RunSerializer):
    question = TextField(max_length=MAX_QUESTION_LENGTH)

    def validate_question(self, question: str) -> str:
        if question.isspace():
            raise serializers.ValidationError("This field may not be blank.")
        return question


class BriefPlanRunSerializer(RunSerializer):
    taskId = serializers.UUIDField(source="task_id")
    today = serializers.DateField(validators=[validate_year])


class TaskPlanRunSerializer(RunSerializer):
    today = serializers.DateField(validators=[validate_year])
    outputLanguage = serializers.ChoiceField(LANGUAGE_CODES, source="output_language")


class SplitRunSerializer(RunSerializer):
    sessionId = serializers.UUIDField(source="session_id")
    newBriefId = serializers.UUIDField(source="new_brief_id")


class GuestReceiptSerializer(serializers.Serializer):
    jobIds = serializers.ListField(source="job_ids", child=serializers.UUIDField(), max_length=10_000)


class SocketCredentialsSerializer(serializers.Serializer):
    token = serializers.CharField(source="access_token", default=None)
    deviceId = serializers.CharField(source="device_id", default=None)
