from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting, guest_transferred
from uploads.services.lifecycle import discard_uploads


@receiver(guest_transferred)
def transfer_uploads(guest: User, account: User, **kwargs: Any) -> None:
    guest.uploads.update(user=account)


@receiver(account_deleting)
def discard_user_uploads(user: User, **kwargs: Any) -> None:
    discard_uploads(uploads=user.uploads.all())
