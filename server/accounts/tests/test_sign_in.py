import smtplib
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core import mail
from django.db.models import F
from rest_framework.test import APIClient

from accounts.models import SignInCode
from accounts.tests.factories import create_token_client, request_code, sign_in
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error

pytestmark = pytest.mark.django_db

EMAIL = "ana@example.com"


@pytest.fixture
def code():
    return request_code(APIClient(), EMAIL)


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def age_code(**duration):
    SignInCode.objects.update(expires_at=F("expires_at") - timedelta(**duration))


def test_first_sign_in_creates_a_free_account(code):
    result = verify_code(code).json()

    assert (result["account"]["email"], result["account"]["plan"]) == (EMAIL, "free")
    assert create_token_client(result["accessToken"]).get("/account").json() == result["account"]


def test_case_and_spaces_in_the_address_do_not_matter(member):
    result = sign_in(APIClient(), "  Ana @Example.COM ")

    assert result["account"]["id"] == str(member.id)
    assert mail.outbox[0].to == [EMAIL]


def test_reply_does_not_reveal_whether_an_account_exists(member):
    known, unknown = (APIClient().post("/auth/code", {"email": email}) for email in (member.email, "new@example.com"))

    assert (known.status_code, known.content, known.headers) == (unknown.status_code, unknown.content, unknown.headers)


def test_code_is_stored_hashed(code):
    assert code not in SignInCode.objects.get().code_hash


def test_code_works_only_once(code):
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "invalid_code")


def test_code_works_only_for_its_address(code):
    request_code(APIClient(), "tom@example.com")

    assert get_error(verify_code(code, "tom@example.com")) == (400, "invalid_code")


def test_new_code_replaces_the_previous_one(code):
    new_code = request_code(APIClient(), EMAIL)

    assert get_error(verify_code(code)) == (400, "invalid_code")
    assert verify_code(new_code).status_code == 200


def test_code_is_valid_within_ten_minutes(code):
    age_code(minutes=9)

    assert verify_code(code).status_code == 200


def test_code_expires_after_ten_minutes(code):
    age_code(minutes=10)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_fifth_attempt_can_succeed(code):
    for _ in range(4):
        verify_code("wrong")

    assert verify_code(code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(code):
    for _ in range(5):
        verify_code("wrong")

    assert get_error(verify_code(code)) == (400, "too_many_attempts")


@pytest.mark.django_db(transaction=True)
def test_parallel_guesses_get_five_attempts_in_total(code):
    errors = run_concurrently([lambda: get_error(verify_code("wrong"))] * 9)

    assert errors.count((400, "invalid_code")) == 5


def test_mail_failure_is_reported_without_logging_the_address(monkeypatch, caplog):
    refusal = smtplib.SMTPRecipientsRefused({EMAIL: (550, b"unknown")})
    monkeypatch.setattr("accounts.services.sign_in.send_mail", Mock(side_effect=refusal))

    response = APIClient().post("/auth/code", {"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")
    assert EMAIL not in caplog.text


@pytest.mark.parametrize("email", ["ana@example.com\nBcc: tom@example.com", "ana\x00@example.com", "", "a" * 300])
def test_malformed_address_gets_no_mail(email):
    assert get_error(APIClient().post("/auth/code", {"email": email})) == (400, "invalid_request")
    assert mail.outbox == []
