"""Serves an upload with Range support. Under ASGI, FileResponse ignores Range and reads the whole file first."""

import re
from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.db import connection
from django.http import StreamingHttpResponse

from common.errors import ApiError, ErrorCode
from uploads.file_types import AUDIO_CONTENT_TYPES
from uploads.models import Upload
from uploads.storage import read_range

SINGLE_RANGE = re.compile(r"bytes=(?:(?P<first>[0-9]{1,19})-(?P<last>[0-9]{1,19})?|-(?P<suffix>[0-9]{1,19}))")


def build_audio_response(upload: Upload, *, range_header: str) -> StreamingHttpResponse:
    byte_range = parse_range(range_header, length=upload.length)
    start, end = byte_range or (0, upload.length)
    response = StreamingHttpResponse(
        stream_range(upload, start=start, end=end),
        status=206 if byte_range else 200,
        content_type=AUDIO_CONTENT_TYPES[upload.file_type],
        headers={"Accept-Ranges": "bytes", "Content-Length": str(end - start)},
    )
    if byte_range:
        response["Content-Range"] = f"bytes {start}-{end - 1}/{upload.length}"
    # Django would keep the connection until the body is sent, and a few slow downloads would drain the pool.
    if not connection.in_atomic_block:
        connection.close()
    return response


def parse_range(range_header: str, *, length: int) -> tuple[int, int] | None:
    """Returns [start, end), or None for a header that RFC 9110 lets a server ignore: absent, invalid or multipart."""
    match = SINGLE_RANGE.fullmatch(range_header)
    if match is None or (match["last"] and int(match["last"]) < int(match["first"])):
        return None
    start = max(length - int(match["suffix"]), 0) if match["suffix"] else int(match["first"])
    if start >= length:
        headers = {"Content-Range": f"bytes */{length}"}
        raise ApiError(ErrorCode.RANGE_NOT_SATISFIABLE, f"{start=} is not below {length=}", headers)
    return start, min(int(match["last"]) + 1, length) if match["last"] else length


async def stream_range(upload: Upload, *, start: int, end: int) -> AsyncIterator[bytes]:
    chunks = read_range(upload, start=start, end=end)
    read_next_chunk = sync_to_async(lambda: next(chunks, b""))
    while chunk := await read_next_chunk():
        yield chunk
