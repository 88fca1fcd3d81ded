from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.models import User
from accounts.services.rate_limits import enforce_rate_limit
from accounts.services.revisions import advance_revision
from billing.models import Entitlement
from billing.receipts import ReceiptVerifier
from common.errors import ApiError, ErrorCode


def redeem_receipt(*, user: User, store: str, receipt: str) -> None:
    enforce_rate_limit(scope="receipt_per_user", key=str(user.id))
    verify_receipt: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)
    subscription = verify_receipt(store=store, receipt=receipt)
    if subscription is None or subscription.expires_at <= timezone.now():
        raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt does not prove an active subscription")
    grant_pro(user=user, expires_at=subscription.expires_at, subscription_id=f"{store}:{subscription.id}")


@transaction.atomic
def grant_pro(*, user: User, expires_at: datetime, subscription_id: str | None = None) -> None:
    """Without `subscription_id` this is an operator's grant, which replaces the previous one."""
    advance_revision(user_id=user.id)
    Entitlement.objects.update_or_create(
        subscription_id=subscription_id or f"operator:{user.id}", defaults={"user": user, "expires_at": expires_at}
    )


@transaction.atomic
def revoke_pro(*, user: User) -> None:
    advance_revision(user_id=user.id)
    user.entitlements.all().delete()
