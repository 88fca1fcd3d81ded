from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.serializers import ERROR_RESPONSES


class PublicView(APIView):
    """A view that needs no credentials."""

    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        """Checks PostgreSQL. Redis is left out, because the API keeps serving without it."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
