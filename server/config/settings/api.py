"""The HTTP API: Django REST framework, tokens, rate limits and the OpenAPI file."""

from datetime import timedelta

from common.errors import ErrorCode
from common.languages import LANGUAGE_CODES

# The largest body is the snapshot of a brief with many sessions: three hours of transcript take about 1 MiB.
DATA_UPLOAD_MAX_MEMORY_SIZE = 16 * 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.TokenOrDeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Afterword API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "PREPROCESSING_HOOKS": ["common.openapi.add_head_operations"],
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": [code.value for code in ErrorCode],
        "Language": LANGUAGE_CODES,
        "BriefKind": "briefs.models.BriefKind.values",
        "JobKind": "processing.models.JobKind.values",
        "JobStatus": "processing.models.JobStatus.values",
        "SpanKind": "briefs.serializers.tasks.SPAN_KINDS",
        "TaskSource": "briefs.models.TaskSource.values",
    },
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

HOURLY_RATE_LIMITS = {
    "code_request_per_email": 5,
    "code_request_per_client": 30,
    "code_verification_per_client": 60,
    "guest_creation_per_client": 20,
    "receipt_per_user": 30,
}

RECEIPT_VERIFIER = "billing.receipts.reject_receipt"
