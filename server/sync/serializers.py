from typing import Any

from rest_framework import serializers

from accounts.serializers import TokenPairSerializer
from billing.serializers import AccountSerializer
from briefs.serializers import BriefSerializer, LineEditSerializer, TaskSerializer, TranscriptSerializer
from common.serializers import TextField, TimeOfDayField


class SignInResultSerializer(TokenPairSerializer):
    account = AccountSerializer()


class ChangeQuerySerializer(serializers.Serializer):
    since = serializers.IntegerField(min_value=0, default=0, help_text="The `since` of the previous page.")


class ChangePageSerializer(serializers.Serializer):
    briefs = BriefSerializer(many=True)
    deletedBriefIds = serializers.ListField(source="deleted_brief_ids", child=serializers.UUIDField())
    tasks = TaskSerializer(many=True)
    account = AccountSerializer()
    since = serializers.IntegerField()
    hasMore = serializers.BooleanField(source="has_more")
    serverTime = serializers.DateTimeField(source="server_time")


class SnapshotSerializer(serializers.Serializer):
    """A brief as the API returned it, with the device's edits applied."""

    brief = BriefSerializer()
    tasks = TaskSerializer(many=True)
    transcripts = TranscriptSerializer(many=True)

    def validate_brief(self, brief: dict[str, Any]) -> dict[str, Any]:
        plain_content = brief["plain_content"]
        if brief["content"]["is_plain_language"] or (plain_content and not plain_content["is_plain_language"]):
            raise serializers.ValidationError("isPlainLanguage must be false in content and true in plainContent.")
        return brief


class SpeakerChangeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = TextField(max_length=500, allow_null=True, allow_blank=True)
    isCurrentUser = serializers.BooleanField(source="is_current_user")


class BriefChangeSerializer(serializers.Serializer):
    updatedAt = serializers.DateTimeField(source="updated_at")
    title = TextField(max_length=1000, required=False)
    showsOriginal = serializers.BooleanField(source="shows_original", required=False)
    lineEdits = LineEditSerializer(source="line_edits", many=True, required=False)
    speakers = SpeakerChangeSerializer(many=True, required=False)
    snapshot = SnapshotSerializer(required=False)


class BriefDeletionQuerySerializer(serializers.Serializer):
    sessionIds = serializers.CharField(
        source="session_ids",
        required=False,
        help_text="Comma-separated ids of the sessions that the user saw. Any other session moves to a new brief.",
    )

    def validate_sessionIds(self, value: str) -> list[Any]:  # noqa: N802
        return [serializers.UUIDField().run_validation(session_id) for session_id in value.split(",")]


class TaskChangeSerializer(serializers.Serializer):
    updatedAt = serializers.DateTimeField(source="updated_at")
    briefId = serializers.UUIDField(source="brief_id", allow_null=True, required=False, help_text="Read on creation.")
    text = TextField(max_length=5000, required=False)
    owner = TextField(max_length=500, allow_null=True, allow_blank=True, required=False)
    dueDate = serializers.DateField(source="due_date", allow_null=True, required=False)
    done = serializers.BooleanField(required=False)
    doneAt = serializers.DateTimeField(source="done_at", allow_null=True, required=False, help_text="Read with `done`.")
    reminderTime = TimeOfDayField(source="reminder_time", allow_null=True, required=False)
    plan = serializers.ListField(
        child=TextField(max_length=5000),
        max_length=50,
        allow_null=True,
        required=False,
        help_text="Read for a manual task, whose plan a guest's device holds.",
    )
