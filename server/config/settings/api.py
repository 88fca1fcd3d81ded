"""The HTTP API: Django REST framework, tokens, rate limits and the OpenAPI file."""

from datetime import timedelta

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
