"""Access and refresh tokens.

A refresh leaves the presented token valid, because a client that loses the response must be able to repeat the
request. Revocation is by TokenFamily instead.
"""

from dataclasses import dataclass
from typing import Any, cast

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import TokenFamily, User
from common.errors import ApiError, ErrorCode

FAMILY_CLAIM = "family_id"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(*, user: User) -> TokenPair:
    return sign_tokens(TokenFamily.objects.create(user=user, expires_at=timezone.now() + RefreshToken.lifetime))


def refresh_tokens(*, refresh_token: str) -> TokenPair:
    family = get_family(RefreshToken, refresh_token)
    TokenFamily.objects.filter(id=family.id).update(expires_at=timezone.now() + RefreshToken.lifetime)
    return sign_tokens(family)


def revoke_tokens(*, refresh_token: str) -> None:
    TokenFamily.objects.filter(id=decode_family_id(RefreshToken, refresh_token)).delete()


def authenticate_access_token(*, access_token: str) -> User:
    return get_family(AccessToken, access_token).user


def sign_tokens(family: TokenFamily) -> TokenPair:
    refresh_token = RefreshToken.for_user(family.user)
    refresh_token[FAMILY_CLAIM] = str(family.id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def get_family(token_class: type[Token], encoded_token: str) -> TokenFamily:
    family = TokenFamily.objects.select_related("user").filter(id=decode_family_id(token_class, encoded_token)).first()
    if family is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"The {token_class.token_type} token is invalid, expired or revoked")
    return family


def decode_family_id(token_class: type[Token], encoded_token: str) -> Any:
    """Returns None for a token that fails verification."""
    try:
        # simplejwt annotates the encoded string as a Token.
        return token_class(cast(Token, encoded_token)).get(FAMILY_CLAIM)
    except (TokenError, UnicodeEncodeError):
        return None
