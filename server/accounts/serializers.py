from typing import Any

from rest_framework import serializers

from accounts.models import normalize_email
from common.languages import LANGUAGE_CODES
from common.serializers import TextField, TimeOfDayField


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class CodeRequestSerializer(serializers.Serializer):
    email = NormalizedEmailField(max_length=254)


class SignInRequestSerializer(CodeRequestSerializer):
    code = serializers.CharField(max_length=32)


class RefreshTokenSerializer(serializers.Serializer):
    refreshToken = serializers.CharField(source="refresh_token", max_length=2000)


class TokenPairSerializer(RefreshTokenSerializer):
    accessToken = serializers.CharField(source="access_token")


class SettingsSerializer(serializers.Serializer):
    uiLanguage = serializers.ChoiceField(LANGUAGE_CODES, source="ui_language", allow_null=True)
    briefLanguage = serializers.ChoiceField(LANGUAGE_CODES, source="brief_language", allow_null=True)
    displayName = TextField(source="display_name", max_length=500, allow_null=True, allow_blank=True)
    reminderTime = TimeOfDayField(source="reminder_time", allow_null=True)


class SettingsChangeSerializer(SettingsSerializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return {"updatedAt": serializers.DateTimeField(source="updated_at"), **fields}
