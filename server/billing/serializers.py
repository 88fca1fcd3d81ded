from rest_framework import serializers

from accounts.serializers import SettingsSerializer
from billing.models import Plan


class QuotaSerializer(serializers.Serializer):
    runsUsed = serializers.IntegerField(source="runs_used")
    limit = serializers.IntegerField(allow_null=True)
    resetsOn = serializers.DateField(source="resets_on", allow_null=True)


class AccountSerializer(serializers.Serializer):
    """A user with their plan, quota and settings."""

    id = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email", allow_null=True)
    plan = serializers.ChoiceField(Plan.values)
    proExpiresAt = serializers.DateTimeField(source="pro_expires_at", allow_null=True)
    quota = QuotaSerializer()
    settings = SettingsSerializer(source="user")


class ReceiptSerializer(serializers.Serializer):
    store = serializers.CharField(max_length=32)
    receipt = serializers.CharField(max_length=200_000)
