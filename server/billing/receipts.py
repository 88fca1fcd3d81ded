"""The interface of the function that the RECEIPT_VERIFIER setting names."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class Subscription:
    """`id` is the store's identifier that stays the same across renewals."""

    id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def __call__(self, *, store: str, receipt: str) -> Subscription | None:
        """Returns the subscription that `store` confirms for `receipt`, or None."""


def reject_receipt(*, store: str, receipt: str) -> Subscription | None:
    """The production verifier: without a binding to an app store, no receipt can be confirmed."""
    return None
