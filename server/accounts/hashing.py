from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Keyed with SECRET_KEY, since an unkeyed hash of a six-digit code or an address is reversed by enumeration."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
