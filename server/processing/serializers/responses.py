from rest_framework import serializers

from billing.serializers import AccountSerializer
from briefs.serializers import BriefSerializer, TaskSerializer
from common.errors import ErrorCode
from common.languages import LANGUAGE_CODES
from processing.models import JobKind, JobStatus

ERROR_CODES = [code.value for code in ErrorCode]


class JobSerializer(serializers.Serializer):
    """`progress` runs from 0 to 1 within the current `status`."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(JobKind.values)
    briefId = serializers.UUIDField(source="brief_id", allow_null=True)
    taskId = serializers.UUIDField(source="task_id", allow_null=True)
    targetBriefId = serializers.UUIDField(source="target_brief_id", allow_null=True)
    status = serializers.ChoiceField(JobStatus.values)
    progress = serializers.FloatField()
    errorCode = serializers.ChoiceField(ERROR_CODES, source="error_code", allow_null=True)
    durationSec = serializers.IntegerField(source="duration_sec", allow_null=True)
    updatedAt = serializers.DateTimeField(source="updated_at")


class JobResultSerializer(serializers.Serializer):
    """`briefs` and `tasks` are empty until the job is ready."""

    job = JobSerializer()
    briefs = BriefSerializer(many=True)
    tasks = TaskSerializer(many=True)
    account = AccountSerializer()


class BriefStatusSerializer(serializers.Serializer):
    """The status is that of the brief's latest job. A job that fails leaves `brief` as it was."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(JobStatus.values, source="job.status")
    progress = serializers.FloatField(source="job.progress")
    errorCode = serializers.ChoiceField(ERROR_CODES, source="job.error_code", allow_null=True)
    targetBriefId = serializers.UUIDField(source="job.target_brief_id", allow_null=True)
    brief = BriefSerializer(allow_null=True)
    tasks = TaskSerializer(many=True)


class AvailableLanguagesSerializer(serializers.Serializer):
    spoken = serializers.ListField(child=serializers.ChoiceField(LANGUAGE_CODES))
    output = serializers.ListField(child=serializers.ChoiceField(LANGUAGE_CODES))
