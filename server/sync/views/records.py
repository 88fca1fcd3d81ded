from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from briefs.serializers import BriefSerializer, TaskSerializer
from briefs.services.deletion import delete_brief, delete_task
from common.serializers import ERROR_RESPONSES, validate_input
from sync.selectors import get_changes
from sync.serializers import (
    BriefChangeSerializer,
    BriefDeletionQuerySerializer,
    ChangePageSerializer,
    ChangeQuerySerializer,
    TaskChangeSerializer,
)
from sync.services.brief_changes import update_brief
from sync.services.task_changes import update_task


class ChangeFeedView(APIView):
    # Shared between requests: building its nested fields takes four times as long as serializing a small page.
    page_serializer = ChangePageSerializer()

    @extend_schema(
        operation_id="getChanges",
        parameters=[ChangeQuerySerializer],
        responses={200: ChangePageSerializer, **ERROR_RESPONSES},
    )
    def get(self, request: Request) -> Response:
        """One page of the briefs and tasks that changed after `since`."""
        query = validate_input(ChangeQuerySerializer, request.query_params)
        page = get_changes(user=get_user(request), **query)
        return Response(self.page_serializer.to_representation(page))


class BriefChangeView(APIView):
    @extend_schema(
        operation_id="updateBrief", request=BriefChangeSerializer, responses={200: BriefSerializer, **ERROR_RESPONSES}
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Imports `snapshot` unless the server has the brief, then applies the fields that are sent."""
        changes = validate_input(BriefChangeSerializer, request.data)
        return Response(BriefSerializer(update_brief(user=get_user(request), brief_id=id, **changes)).data)

    @extend_schema(
        operation_id="deleteBrief", parameters=[BriefDeletionQuerySerializer], responses={204: None, **ERROR_RESPONSES}
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes a brief with its tasks and media, and cancels its jobs. Safe to repeat."""
        query = validate_input(BriefDeletionQuerySerializer, request.query_params)
        delete_brief(user=get_user(request), brief_id=id, **query)
        return Response(status=204)


class TaskChangeView(APIView):
    @extend_schema(
        operation_id="updateTask", request=TaskChangeSerializer, responses={200: TaskSerializer, **ERROR_RESPONSES}
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Applies the fields that are sent. An unused id with a `text` creates a manual task."""
        changes = validate_input(TaskChangeSerializer, request.data)
        return Response(TaskSerializer(update_task(user=get_user(request), task_id=id, **changes)).data)

    @extend_schema(operation_id="deleteTask", responses={204: None, **ERROR_RESPONSES})
    def delete(self, request: Request, id: UUID) -> Response:
        """Safe to repeat."""
        delete_task(user=get_user(request), task_id=id)
        return Response(status=204)
