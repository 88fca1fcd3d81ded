"""The endpoints that start jobs."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from common.serializers import ERROR_RESPONSES, validate_input
from processing.jobs import preparation
from processing.jobs.submission import JobInput, submit_job
from processing.models import JobKind
from processing.serializers import requests
from processing.serializers.responses import JobSerializer

RUN_RESPONSES = {202: JobSerializer, **ERROR_RESPONSES}


class RunView(APIView):
    serializer_class: type[requests.RunSerializer]

    def start_job(self, kind: JobKind, prepare: Callable[..., JobInput], **path_parameters: Any) -> Response:
        body = validate_input(self.serializer_class, self.request.data)
        job = submit_job(user=get_user(self.request), kind=kind, prepare=prepare, **body, **path_parameters)
        return Response(JobSerializer(job).data, status=202)


class BriefRunView(RunView):
    serializer_class = requests.BriefRunSerializer

    @extend_schema(operation_id="createBrief", responses=RUN_RESPONSES)
    def post(self, request: Request) -> Response:
        """Processes a recording, a document or photos. A follow-up meeting joins an existing brief."""
        return self.start_job(JobKind.CREATE, preparation.prepare_brief)


class RegenerationRunView(RunView):
    serializer_class = requests.RegenerationRunSerializer

    @extend_schema(operation_id="regenerateBrief", responses=RUN_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Rewrites a brief in plain language, or in another language."""
        return self.start_job(JobKind.REGENERATE, preparation.prepare_regeneration, brief_id=id)


class QuestionRunView(RunView):
    serializer_class = requests.QuestionRunSerializer

    @extend_schema(operation_id="askQuestion", responses=RUN_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Answers from the brief's content alone. The answer's id is `jobId`."""
        return self.start_job(JobKind.ASK, preparation.prepare_question, brief_id=id)


class BriefPlanRunView(RunView):
    serializer_class = requests.BriefPlanRunSerializer

    @extend_schema(operation_id="planBriefTask", responses=RUN_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Drafts the steps of one of a brief's tasks, in the brief's language."""
        return self.start_job(JobKind.PLAN, preparation.prepare_plan, brief_id=id)


class TaskPlanRunView(RunView):
    serializer_class = requests.TaskPlanRunSerializer

    @extend_schema(operation_id="planTask", responses=RUN_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Drafts the steps of a task, which need not have a brief."""
        return self.start_job(JobKind.PLAN, preparation.prepare_plan, task_id=id)


class SplitRunView(RunView):
    serializer_class = requests.SplitRunSerializer

    @extend_schema(operation_id="splitSession", responses=RUN_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Moves a session into a brief of its own, free of charge."""
        return self.start_job(JobKind.SPLIT, preparation.prepare_split, brief_id=id)


class RedateRunView(RunView):
    serializer_class = requests.RedateRunSerializer

    @extend_schema(operation_id="redateSession", responses=RUN_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Changes a session's date and resolves its deadlines again, free of charge."""
        return self.start_job(JobKind.REDATE, preparation.prepare_redate, brief_id=id)
