from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from billing.selectors import get_account
from billing.serializers import AccountSerializer, ReceiptSerializer
from billing.services.entitlements import redeem_receipt
from common.serializers import ERROR_RESPONSES, validate_input


class ReceiptView(APIView):
    @extend_schema(
        operation_id="redeemReceipt", request=ReceiptSerializer, responses={200: AccountSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Grants Pro until the subscription expires, if the store confirms the receipt."""
        user = get_user(request)
        redeem_receipt(user=user, **validate_input(ReceiptSerializer, request.data))
        return Response(AccountSerializer(get_account(user=user)).data)
