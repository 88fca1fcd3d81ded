"""The receipt verifier that matches the app's fake Billing."""

import uuid

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from billing.receipts import Subscription

PERIOD_BY_RECEIPT = {"monthly": relativedelta(months=1), "yearly": relativedelta(years=1)}


def verify_fake_receipt(*, store: str, receipt: str) -> Subscription | None:
    if store != "fake" or receipt not in PERIOD_BY_RECEIPT:
        return None
    return Subscription(id=str(uuid.uuid4()), expires_at=timezone.now() + PERIOD_BY_RECEIPT[receipt])
