from typing import Any

from rest_framework import serializers

from briefs.models import Task, TaskSource
from common.serializers import NonNegativeIntegerField, TextField, TimeOfDayField, UUIDStringField

SPAN_KINDS = ("task", "owner", "deadline")

API_NAME_BY_FIELD_NAME = {"text": "text", "owner": "owner", "due_date": "dueDate"}
FIELD_NAME_BY_API_NAME = {api_name: field_name for field_name, api_name in API_NAME_BY_FIELD_NAME.items()}


class EditedFieldNameField(serializers.ChoiceField):
    def __init__(self) -> None:
        super().__init__(list(FIELD_NAME_BY_API_NAME))

    def to_representation(self, value: str) -> str:
        return API_NAME_BY_FIELD_NAME[value]

    def to_internal_value(self, data: Any) -> str:
        return FIELD_NAME_BY_API_NAME[super().to_internal_value(data)]


class SpanSerializer(serializers.Serializer):
    """`start` and `end` count Unicode code points."""

    kind = serializers.ChoiceField(SPAN_KINDS)
    segmentId = UUIDStringField(source="segment_id")
    start = NonNegativeIntegerField()
    end = NonNegativeIntegerField()


class TaskMentionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    sessionId = serializers.UUIDField(source="session_id")
    text = TextField(allow_blank=True)
    sourceText = TextField(source="source_text", allow_blank=True)
    owner = TextField(allow_null=True, allow_blank=True)
    ownerSpeakerId = serializers.UUIDField(source="owner_speaker_id", allow_null=True)
    deadlineExpression = TextField(source="deadline_expression", allow_null=True, allow_blank=True)
    dueDate = serializers.DateField(source="due_date", allow_null=True)
    segmentIds = serializers.ListField(source="segment_ids", child=serializers.UUIDField())
    startMs = NonNegativeIntegerField(source="start_ms", allow_null=True)
    page = NonNegativeIntegerField(allow_null=True)
    spans = SpanSerializer(many=True)


class TaskSerializer(serializers.Serializer):
    """`text`, `owner` and `dueDate` are the user's edit, else the value of the latest mention that gives one."""

    id = serializers.UUIDField()
    briefId = serializers.UUIDField(source="brief_id", allow_null=True)
    source = serializers.ChoiceField(TaskSource.values)  # type: ignore[assignment]
    text = TextField(source="values.text", allow_blank=True)
    owner = TextField(source="values.owner", allow_null=True, allow_blank=True)
    ownerSpeakerId = serializers.UUIDField(source="values.owner_speaker_id", allow_null=True)
    dueDate = serializers.DateField(source="values.due_date", allow_null=True)
    deadlineExpression = TextField(source="values.deadline_expression", allow_null=True, allow_blank=True)
    editedFields = serializers.ListField(source="edited_fields", child=EditedFieldNameField())
    done = serializers.BooleanField()
    doneAt = serializers.DateTimeField(source="done_at", allow_null=True)
    reminderTime = TimeOfDayField(source="reminder_time", allow_null=True)
    plan = serializers.ListField(child=TextField(allow_blank=True), allow_null=True)
    sourcePlan = serializers.ListField(
        source="source_plan", child=TextField(allow_blank=True), allow_null=True, required=False
    )
    mentions = TaskMentionSerializer(many=True)
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at")
    revision = serializers.IntegerField(read_only=True)
    deleted = serializers.BooleanField()

    def to_representation(self, instance: Task) -> dict[str, Any]:
        return super().to_representation(
            {**vars(instance), "values": instance.get_values(), "mentions": instance.mentions.all()}
        )
