from typing import Any

from rest_framework import serializers

from briefs.models import BriefKind
from briefs.serializers.sessions import SessionSerializer
from common.serializers import LanguageTagField, NonNegativeIntegerField, TextField, UUIDStringField


class LineSerializer(serializers.Serializer):
    id = UUIDStringField()
    sessionId = UUIDStringField(source="session_id")
    text = TextField(allow_blank=True)
    label = TextField(allow_null=True, allow_blank=True)  # type: ignore[assignment]
    sourceText = TextField(source="source_text", allow_blank=True)
    sourceLabel = TextField(source="source_label", allow_null=True, allow_blank=True)
    segmentIds = serializers.ListField(source="segment_ids", child=UUIDStringField())
    startMs = NonNegativeIntegerField(source="start_ms", allow_null=True)
    page = NonNegativeIntegerField(allow_null=True)
    supersededBySessionId = UUIDStringField(source="superseded_by_session_id", allow_null=True)


class BriefContentSerializer(serializers.Serializer):
    version = NonNegativeIntegerField()
    language = LanguageTagField()
    isPlainLanguage = serializers.BooleanField(source="is_plain_language")
    sourceVersion = NonNegativeIntegerField(source="source_version", allow_null=True)
    summary = LineSerializer(source="sections.summary", many=True)
    keyPoints = LineSerializer(source="sections.key_points", many=True)
    decisions = LineSerializer(source="sections.decisions", many=True)
    followUps = LineSerializer(source="sections.follow_ups", many=True)
    keyNumbers = LineSerializer(source="sections.key_numbers", many=True)
    concerns = LineSerializer(source="sections.concerns", many=True)


class LineEditListSerializer(serializers.ListSerializer):
    """Converts between the API's list and the mapping in `Brief.line_edits`."""

    def to_representation(self, data: Any) -> list[Any]:
        return [{"lineId": line_id, "text": data[line_id]} for line_id in sorted(data)]

    def to_internal_value(self, data: Any) -> Any:
        return {edit["lineId"]: edit["text"] for edit in super().to_internal_value(data)}


class LineEditSerializer(serializers.Serializer):
    """A null `text` removes the line."""

    lineId = UUIDStringField()
    text = TextField(max_length=20_000, allow_null=True, allow_blank=True)

    class Meta:
        list_serializer_class = LineEditListSerializer


class CitationSerializer(serializers.Serializer):
    segmentId = UUIDStringField(source="segment_id")
    sessionId = UUIDStringField(source="session_id")


class QASerializer(serializers.Serializer):
    id = serializers.UUIDField()
    question = TextField(allow_blank=True)
    answer = TextField(allow_blank=True)
    sourceAnswer = TextField(source="source_answer", allow_blank=True, required=False)
    isAnswerable = serializers.BooleanField(source="is_answerable")
    citations = CitationSerializer(many=True)
    createdAt = serializers.DateTimeField(source="created_at")


class BriefSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(BriefKind.values)
    title = TextField(allow_blank=True)
    isTitleEdited = serializers.BooleanField(source="is_title_edited")
    topicKey = TextField(source="topic_key", allow_blank=True)
    sourceLanguage = LanguageTagField(source="source_language")
    outputLanguage = LanguageTagField(source="output_language")
    unavailableLanguage = LanguageTagField(source="unavailable_language", allow_null=True)
    plainLanguage = serializers.BooleanField(source="shows_plain_language", read_only=True)
    showsOriginal = serializers.BooleanField(source="shows_original")
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at")
    revision = serializers.IntegerField(read_only=True)
    sessions = SessionSerializer(many=True, allow_empty=False)
    content = BriefContentSerializer()
    plainContent = BriefContentSerializer(source="plain_content", allow_null=True)
    lineEdits = LineEditSerializer(source="line_edits", many=True)
    answers = QASerializer(many=True)
