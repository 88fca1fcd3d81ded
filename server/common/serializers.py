import re
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from common.errors import ErrorCode

# PostgreSQL stores neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

get_time_zone_names = cache(available_timezones)


class TextField(serializers.CharField):
    """Free text. Whitespace is kept, since character offsets refer to it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        # Rejecting an invisible pasted character would leave the user's offline edit unsynced for ever.
        return super().run_validation(UNSTORABLE_CHARACTERS.sub("", data) if isinstance(data, str) else data)


class NonNegativeIntegerField(serializers.IntegerField):
    """Fits PostgreSQL's `integer`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=2**31 - 1, **kwargs)


class LanguageTagField(serializers.RegexField):
    """A BCP 47 tag. A detected language need not be one of LANGUAGE_CODES."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[a-z]{2,4}(-[A-Za-z]{2,4})?$", **kwargs)


class TimeOfDayField(serializers.RegexField):
    """A local time as HH:MM."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^([01][0-9]|2[0-3]):[0-5][0-9]$", **kwargs)


class TimeZoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            raise serializers.ValidationError("Not an IANA time zone name.")
        return name


class UUIDStringField(serializers.UUIDField):
    """A UUID that is stored inside a JSON column, and so validated to its canonical string."""

    def to_internal_value(self, data: Any) -> Any:
        return str(super().to_internal_value(data))


class ErrorSerializer(serializers.Serializer):
    code = serializers.ChoiceField(choices=[code.value for code in ErrorCode])
    detail = serializers.CharField()


# For `extend_schema(responses={200: ..., **ERROR_RESPONSES})`.
ERROR_RESPONSES: dict[Any, Any] = {"4XX": ErrorSerializer, "5XX": ErrorSerializer}


def validate_input(serializer_class: type[serializers.Serializer], data: Any) -> dict[str, Any]:
    """Returns `data` keyed by each field's `source`, or raises the ValidationError that becomes invalid_request."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
