from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_client_address
from accounts.serializers import CodeRequestSerializer, RefreshTokenSerializer, TokenPairSerializer
from accounts.services.sign_in import send_sign_in_code
from accounts.services.tokens import refresh_tokens, revoke_tokens
from common.serializers import ERROR_RESPONSES, validate_input
from common.views import PublicView


class SignInCodeView(PublicView):
    @extend_schema(operation_id="requestCode", request=CodeRequestSerializer, responses={204: None, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """Mails a six-digit sign-in code."""
        fields = validate_input(CodeRequestSerializer, request.data)
        send_sign_in_code(client_address=get_client_address(request), **fields)
        return Response(status=204)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=RefreshTokenSerializer,
        responses={200: TokenPairSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Issues a new token pair. Safe to repeat with the same refresh token."""
        tokens = refresh_tokens(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """Revokes every token of one sign-in. Safe to repeat."""
        revoke_tokens(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=204)
