from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from accounts.models import User
from accounts.services.guests import authenticate_guest
from accounts.services.tokens import authenticate_access_token
from common.errors import ApiError, ErrorCode

DEVICE_ID_HEADER = "X-Device-Id"


def authenticate_credentials(*, access_token: str | None, device_id: str | None, client_address: str) -> User:
    """Identifies the sender of a request or of a WebSocket's first message. A bad token never falls back to a guest."""
    if access_token is not None:
        return authenticate_access_token(access_token=access_token)
    if device_id is not None:
        return authenticate_guest(device_id=device_id, client_address=client_address)
    raise ApiError(ErrorCode.UNAUTHORIZED, "Neither an access token nor a device id was sent")


def get_client_address(request: Request) -> str:
    """X-Forwarded-For is not read here: uvicorn applies it, and only from the proxies in FORWARDED_ALLOW_IPS."""
    return request.META.get("REMOTE_ADDR", "")


def get_user(request: Request) -> User:
    assert isinstance(request.user, User)
    return request.user


class TokenOrDeviceAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, None]:
        authorization = request.headers.get("Authorization")
        user = authenticate_credentials(
            access_token=authorization.removeprefix("Bearer ") if authorization else None,
            device_id=request.headers.get(DEVICE_ID_HEADER),
            client_address=get_client_address(request),
        )
        return user, None


class TokenOrDeviceScheme(OpenApiAuthenticationExtension):
    target_class = TokenOrDeviceAuthentication
    name = ["accessToken", "deviceId"]

    def get_security_requirement(self, auto_schema: Any) -> list[dict[str, list[Any]]]:
        return [{name: []} for name in self.name]

    def get_security_definition(self, auto_schema: Any) -> list[dict[str, Any]]:
        return [
            {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
            {"type": "apiKey", "in": "header", "name": DEVICE_ID_HEADER},
        ]
