"""The tus 1.0 core protocol with its creation extension."""

from typing import Any
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from common.errors import ApiError, ErrorCode
from common.serializers import ERROR_RESPONSES, validate_input
from uploads.selectors import get_upload
from uploads.serializers import ChunkHeadersSerializer, CreationHeadersSerializer
from uploads.services.transfer import append_chunk, start_upload

TUS_VERSION = "1.0.0"
CHUNK_CONTENT_TYPE = "application/offset+octet-stream"


def describe_header(name: str, value_type: type, **options: Any) -> OpenApiParameter:
    return OpenApiParameter(name, value_type, OpenApiParameter.HEADER, required=True, **options)


@extend_schema(parameters=[describe_header("Tus-Resumable", str, enum=[TUS_VERSION])])
class TusView(APIView):
    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Tus-Resumable": TUS_VERSION}

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method != "OPTIONS" and request.headers.get("Tus-Resumable") != TUS_VERSION:
            detail = f"Tus-Resumable must be {TUS_VERSION}"
            raise ApiError(ErrorCode.UNSUPPORTED_TUS_VERSION, detail, {"Tus-Version": TUS_VERSION})

    def options(self, request: Any, *args: Any, **kwargs: Any) -> Response:
        return Response(status=204, headers={"Tus-Version": TUS_VERSION, "Tus-Extension": "creation"})


class UploadListView(TusView):
    @extend_schema(
        operation_id="createUpload",
        request=None,
        parameters=[
            describe_header("Upload-Length", int),
            describe_header("Upload-Metadata", str, description="`fileType`, and either `jobId` or `sessionId`."),
            describe_header("Location", str, description="Ends in the mediaKey.", response=[201]),
        ],
        responses={201: None, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Creates an upload for a job, or for the audio of an imported session."""
        upload = start_upload(user=get_user(request), **validate_input(CreationHeadersSerializer, request.headers))
        return Response(status=201, headers={"Location": request.build_absolute_uri(f"{request.path}/{upload.id}")})


class UploadView(TusView):
    @extend_schema(
        operation_id="getUploadOffset",
        parameters=[
            describe_header("Upload-Offset", int, response=[200]),
            describe_header("Upload-Length", int, response=[200]),
        ],
        responses={200: None, "4XX": None, "5XX": None},
    )
    def head(self, request: Request, media_key: UUID) -> Response:
        """Reports the offset at which the upload resumes."""
        upload = get_upload(user=get_user(request), media_key=media_key)
        return Response(headers={"Upload-Offset": str(upload.offset), "Upload-Length": str(upload.length)})

    @extend_schema(
        operation_id="appendUploadChunk",
        request={CHUNK_CONTENT_TYPE: OpenApiTypes.BINARY},
        parameters=[describe_header("Upload-Offset", int), describe_header("Upload-Offset", int, response=[204])],
        responses={204: None, **ERROR_RESPONSES},
    )
    def patch(self, request: Request, media_key: UUID) -> Response:
        """Stores the body at Upload-Offset, entirely or not at all."""
        if request.content_type != CHUNK_CONTENT_TYPE:
            raise ApiError(ErrorCode.UNSUPPORTED_TYPE, f"Content-Type must be {CHUNK_CONTENT_TYPE}")
        headers = validate_input(ChunkHeadersSerializer, request.headers)
        upload = append_chunk(user=get_user(request), media_key=media_key, chunk=request.body, **headers)
        return Response(status=204, headers={"Upload-Offset": str(upload.offset)})
