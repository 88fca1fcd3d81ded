"""The endpoints that return the Account record, which combines `accounts` with `billing`."""

from dataclasses import asdict

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import DEVICE_ID_HEADER, get_client_address, get_user
from accounts.serializers import SettingsChangeSerializer, SignInRequestSerializer
from accounts.services.sign_in import sign_in
from accounts.services.tokens import issue_tokens
from accounts.services.users import delete_account, update_settings
from billing.selectors import get_account
from billing.serializers import AccountSerializer
from common.serializers import ERROR_RESPONSES, validate_input
from common.views import PublicView
from sync.serializers import SignInResultSerializer


class SignInView(PublicView):
    @extend_schema(
        operation_id="verifyCode",
        parameters=[OpenApiParameter(DEVICE_ID_HEADER, OpenApiTypes.UUID, OpenApiParameter.HEADER)],
        request=SignInRequestSerializer,
        responses={200: SignInResultSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a sign-in code for tokens. With a device id, that guest's data moves to the account."""
        user = sign_in(
            device_id=request.headers.get(DEVICE_ID_HEADER),
            client_address=get_client_address(request),
            **validate_input(SignInRequestSerializer, request.data),
        )
        result = {**asdict(issue_tokens(user=user)), "account": get_account(user=user)}
        return Response(SignInResultSerializer(result).data)


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses={200: AccountSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(user=get_user(request))).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **ERROR_RESPONSES})
    def delete(self, request: Request) -> Response:
        """Stops the account's jobs and removes its rows, files and tokens."""
        delete_account(user=get_user(request))
        return Response(status=204)


class SettingsView(APIView):
    @extend_schema(
        operation_id="updateSettings",
        request=SettingsChangeSerializer,
        responses={200: AccountSerializer, **ERROR_RESPONSES},
    )
    def put(self, request: Request) -> Response:
        """Applies the settings that are sent. The last write wins per setting."""
        user = update_settings(user=get_user(request), **validate_input(SettingsChangeSerializer, request.data))
        return Response(AccountSerializer(get_account(user=user)).data)
