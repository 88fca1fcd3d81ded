"""Sign-in by emailed one-time code. `email` is already normalised."""

import logging
import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.hashing import compute_keyed_hash
from accounts.models import SignInCode, User
from accounts.services.guests import find_guest, transfer_guest
from accounts.services.rate_limits import enforce_rate_limit, get_client_key
from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

MAIL_SUBJECT = "Your Afterword sign-in code"
MAIL_BODY = """Your Afterword sign-in code is {code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


def send_sign_in_code(*, email: str, client_address: str) -> None:
    """Does not look the user up, so neither the reply nor its timing reveals whether an account exists."""
    enforce_rate_limit(scope="code_request_per_client", key=get_client_key(client_address))
    enforce_rate_limit(scope="code_request_per_email", key=email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    try:
        send_mail(MAIL_SUBJECT, MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES), None, [email])
    except OSError as error:
        # The message of an SMTP error can quote the address.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The mail server did not accept the message") from error


def sign_in(*, email: str, code: str, device_id: str | None, client_address: str) -> User:
    """Returns the address's account, created if new, after moving the data of the device's guest into it."""
    enforce_rate_limit(scope="code_verification_per_client", key=get_client_key(client_address))
    guest = find_guest(device_id=device_id) if device_id else None
    count_attempt(email)
    with transaction.atomic():
        deleted_count, _ = SignInCode.objects.filter(email=email, code_hash=hash_code(email, code)).delete()
        if not deleted_count:
            raise ApiError(ErrorCode.INVALID_CODE, "code does not match the latest code sent to email")
        account, _ = User.objects.get_or_create(email=email)
        if guest:
            transfer_guest(guest=guest, account=account)
    return account


@transaction.atomic
def count_attempt(email: str) -> None:
    """Commits before the code is compared, so that parallel guesses cannot exceed MAX_ATTEMPT_COUNT."""
    stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
    if stored_code is None:
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the latest code sent to email")
    if stored_code.expires_at <= timezone.now():
        raise ApiError(ErrorCode.CODE_EXPIRED, f"code is older than {CODE_LIFETIME_MINUTES} minutes")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"code has had {MAX_ATTEMPT_COUNT} wrong attempts")
    SignInCode.objects.filter(email=email).update(attempt_count=F("attempt_count") + 1)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", f"{email} {code}")
