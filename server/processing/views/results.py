"""The endpoints that report on jobs."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from common.serializers import ERROR_RESPONSES, validate_input
from processing.jobs.guests import confirm_receipt
from processing.selectors import get_brief_status, get_job_result
from processing.serializers.requests import GuestReceiptSerializer
from processing.serializers.responses import BriefStatusSerializer, JobResultSerializer


class JobView(APIView):
    @extend_schema(operation_id="getJob", responses={200: JobResultSerializer, **ERROR_RESPONSES})
    def get(self, request: Request, id: UUID) -> Response:
        """A job, and once it is ready the records that it changed."""
        return Response(JobResultSerializer(get_job_result(user=get_user(request), job_id=id)).data)


class BriefStatusView(APIView):
    @extend_schema(operation_id="getBrief", responses={200: BriefStatusSerializer, **ERROR_RESPONSES})
    def get(self, request: Request, id: UUID) -> Response:
        """A brief and the status of its latest job. After a merge only `targetBriefId` leads to the result."""
        return Response(BriefStatusSerializer(get_brief_status(user=get_user(request), brief_id=id)).data)


class GuestReceiptView(APIView):
    @extend_schema(
        operation_id="confirmReceipt", request=GuestReceiptSerializer, responses={204: None, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Confirms that the device has stored these results. A guest's records are purged after the last one."""
        confirm_receipt(user=get_user(request), **validate_input(GuestReceiptSerializer, request.data))
        return Response(status=204)
