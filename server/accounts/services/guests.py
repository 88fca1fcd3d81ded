import hashlib
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.rate_limits import enforce_rate_limit, get_client_key
from accounts.services.revisions import lock_user
from accounts.signals import guest_transferred
from common.errors import ApiError, ErrorCode


def authenticate_guest(*, device_id: str, client_address: str) -> User:
    """Returns the device's guest, which is created on first use."""
    if guest := find_guest(device_id=device_id):
        return guest
    enforce_rate_limit(scope="guest_creation_per_client", key=get_client_key(client_address))
    guest, _ = User.objects.get_or_create(device_id_hash=hash_device_id(device_id))
    return guest


def find_guest(*, device_id: str) -> User | None:
    return User.objects.filter(device_id_hash=hash_device_id(device_id)).first()


def hash_device_id(device_id: str) -> str:
    """Unkeyed: the id is random, and guests must survive a change of SECRET_KEY."""
    try:
        return hashlib.sha256(UUID(device_id).bytes).hexdigest()
    except ValueError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "device_id is not a UUID") from error


@transaction.atomic
def transfer_guest(*, guest: User, account: User) -> None:
    guest = lock_user(user_id=guest.id)
    account = lock_user(user_id=account.id)
    # The device holds records with the guest's revisions, and a record's revision must never fall.
    account.revision = max(account.revision, guest.revision)
    account.save(update_fields=["revision"])
    guest_transferred.send(sender=User, guest=guest, account=account)
