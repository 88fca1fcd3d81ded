from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import guest_transferred
from billing.models import Run


@receiver(guest_transferred)
def transfer_purchases(guest: User, account: User, **kwargs: Any) -> None:
    """The guest remains the payer of its runs, so signing out does not renew the trial."""
    Run.objects.filter(user=guest).update(user=account)
    guest.entitlements.update(user=account)
