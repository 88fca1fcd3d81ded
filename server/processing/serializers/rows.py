"""The input rows of the management commands. Any other field, such as a label, is ignored."""

from datetime import datetime
from typing import Any

from rest_framework import serializers

from common.serializers import TextField, TimeZoneField
from processing.serializers.requests import MAX_QUESTION_LENGTH, validate_year


def validate_timestamp(value: str) -> None:
    """Unlike DateTimeField, this does not assume UTC for a time without an offset."""
    validate_year(datetime.fromisoformat(value))


class MillisecondField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> int:
        return round(super().to_internal_value(data))


class RowSerializer(serializers.Serializer):
    language = TextField(required=False, allow_null=True, allow_blank=True)


class DeadlineRowSerializer(RowSerializer):
    expression = TextField(max_length=1000, allow_blank=True)
    reference_date = serializers.DateField(validators=[validate_year])


class RowSegmentSerializer(serializers.Serializer):
    text = TextField(allow_blank=True)
    speaker = TextField(required=False, allow_null=True, allow_blank=True)
    start_ms = MillisecondField(required=False, allow_null=True)
    end_ms = MillisecondField(required=False, allow_null=True)
    page = serializers.IntegerField(required=False, allow_null=True)


class ContentRowSerializer(RowSerializer):
    time_zone = TimeZoneField(required=False, allow_null=True, allow_blank=True)
    segments = RowSegmentSerializer(many=True)


class MeetingRowSerializer(ContentRowSerializer):
    recorded_at = TextField(validators=[validate_timestamp])
    output_language = TextField(required=False, allow_null=True, allow_blank=True)


class RowQuestionSerializer(serializers.Serializer):
    question = TextField(max_length=MAX_QUESTION_LENGTH, allow_blank=True)


class QuestionsRowSerializer(ContentRowSerializer):
    recorded_at = TextField(validators=[validate_timestamp], required=False, allow_null=True)
    questions = RowQuestionSerializer(many=True)
