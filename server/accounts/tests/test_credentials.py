from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import RateLimitCounter, SignInCode, TokenFamily, User
from accounts.services.tokens import issue_tokens
from accounts.tasks import purge_expired_credentials
from accounts.tests.factories import create_guest_client, create_token_client, request_code
from common.tests.responses import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture
def tokens(member):
    return issue_tokens(user=member)


def post_refresh(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def post_sign_out(refresh_token):
    return APIClient().post("/auth/sign-out", {"refreshToken": refresh_token})


def is_accepted(access_token):
    return create_token_client(access_token).get("/account").status_code == 200


@pytest.mark.parametrize("headers", [{}, {"X-Device-Id": "1"}, {"Authorization": "Bearer é"}, {"Authorization": "x"}])
def test_missing_or_malformed_credentials_are_unauthorized(headers):
    assert get_error(APIClient().get("/account", headers=headers)) == (401, "unauthorized")


def test_expired_access_token_does_not_fall_back_to_the_guest(tokens, guest_client):
    access_token = AccessToken(tokens.access_token)
    access_token.set_exp(lifetime=-timedelta(seconds=1))

    response = guest_client.get("/account", headers={"Authorization": f"Bearer {access_token}"})

    assert get_error(response) == (401, "unauthorized")


def test_token_types_are_not_interchangeable(tokens):
    assert not is_accepted(tokens.refresh_token)
    assert post_refresh(tokens.access_token).status_code == 401


def test_refresh_can_be_repeated_after_a_lost_response(tokens):
    post_refresh(tokens.refresh_token)

    assert is_accepted(post_refresh(tokens.refresh_token).json()["accessToken"])


def test_sign_out_revokes_every_token_of_that_sign_in(tokens):
    refreshed = post_refresh(tokens.refresh_token).json()

    post_sign_out(refreshed["refreshToken"])

    assert not is_accepted(refreshed["accessToken"])
    assert get_error(post_refresh(tokens.refresh_token)) == (401, "unauthorized")


def test_sign_out_leaves_other_devices_signed_in(member, tokens):
    post_sign_out(issue_tokens(user=member).refresh_token)

    assert is_accepted(tokens.access_token)


def test_sign_out_with_an_invalid_token_succeeds():
    assert post_sign_out("invalid").status_code == 204


def test_device_id_identifies_one_guest_and_is_stored_hashed(device_id):
    accounts = [create_guest_client(value).get("/account").json() for value in (device_id, device_id.upper())]

    assert accounts[0] == accounts[1]
    assert device_id not in str(User.objects.values().get())


def test_purge_deletes_only_expired_credentials(member, tokens):
    request_code(APIClient(), member.email)
    for model in (SignInCode, TokenFamily, RateLimitCounter):
        model.objects.update(expires_at=timezone.now() - timedelta(days=2))
    current_tokens = issue_tokens(user=member)

    purge_expired_credentials()

    assert [model.objects.count() for model in (SignInCode, TokenFamily, RateLimitCounter)] == [0, 1, 0]
    assert is_accepted(current_tokens.access_token)
