"""Fixed-window rate limits. They count in PostgreSQL, so they are atomic and hold through a Redis outage."""

import ipaddress
import math
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.hashing import compute_keyed_hash
from accounts.models import RateLimitCounter
from common.errors import ApiError, ErrorCode

WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@transaction.atomic
def enforce_rate_limit(*, scope: str, key: str) -> None:
    """Counts a request against HOURLY_RATE_LIMITS[scope]. Call it outside any transaction that may roll back."""
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key_hash=compute_keyed_hash(scope, key), defaults={"expires_at": now + WINDOW}
    )
    if counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + WINDOW
    if counter.request_count >= settings.HOURLY_RATE_LIMITS[scope]:
        retry_after = math.ceil((counter.expires_at - now).total_seconds())
        raise ApiError(ErrorCode.THROTTLED, f"Rate limit of {scope=} exceeded", {"Retry-After": str(retry_after)})
    counter.request_count += 1
    counter.save()


def get_client_key(client_address: str) -> str:
    """An IPv6 subscriber controls a whole network, which counts as one client."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
