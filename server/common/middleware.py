from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.decorators import sync_and_async_middleware
from django.views.decorators.cache import cache_control

from common.error_handlers import build_error_response
from common.errors import ApiError, ErrorCode


@sync_and_async_middleware
def forbid_caching(get_response: Callable[[HttpRequest], HttpResponse]) -> Callable[[HttpRequest], HttpResponse]:
    """A phone's HTTP cache would keep transcripts on disk after a sign-out."""
    return cache_control(no_store=True)(get_response)


class BodyTooLargeError(Exception):
    pass


class BodySizeLimitMiddleware:
    """Enforces DATA_UPLOAD_MAX_MEMORY_SIZE in ASGI. Django would first spool a body of any size to disk."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Any:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            response = build_error_response(ApiError(ErrorCode.REQUEST_TOO_LARGE, f"Body exceeds {max_bytes=}"))
            headers = [(b"content-type", b"application/json")]
            await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
            await send({"type": "http.response.body", "body": response.content})
