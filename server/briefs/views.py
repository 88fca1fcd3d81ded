from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from briefs.selectors import get_session, get_session_audio
from briefs.serializers import TranscriptSerializer
from common.serializers import ERROR_RESPONSES
from common.transactions import read_consistently
from uploads.responses import build_audio_response


class TranscriptView(APIView):
    @extend_schema(operation_id="getTranscript", responses={200: TranscriptSerializer, **ERROR_RESPONSES})
    def get(self, request: Request, id: UUID) -> Response:
        """A session's transcript, or a document's passages. It never changes."""
        with read_consistently():
            return Response(TranscriptSerializer(get_session(user=get_user(request), session_id=id)).data)


class AudioView(APIView):
    @extend_schema(
        operation_id="getAudio",
        parameters=[OpenApiParameter("Range", str, OpenApiParameter.HEADER)],
        responses={(200, "audio/*"): OpenApiTypes.BINARY, (206, "audio/*"): OpenApiTypes.BINARY, **ERROR_RESPONSES},
    )
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        """A session's audio as it was uploaded, or one byte range of it."""
        upload = get_session_audio(user=get_user(request), session_id=id)
        return build_audio_response(upload, range_header=request.headers.get("Range", ""))
