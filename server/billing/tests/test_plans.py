from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from billing.receipts import Subscription
from billing.selectors import get_account
from common.tests.responses import get_error
from config import settings as production_settings


def post_receipt(client, receipt="monthly"):
    return client.post("/billing/receipts", {"store": "fake", "receipt": receipt})


def confirm_every_receipt(monkeypatch, *, remaining_days):
    subscription = Subscription(id="1", expires_at=timezone.now() + timedelta(days=remaining_days))
    monkeypatch.setattr("dev.receipts.verify_fake_receipt", lambda **kwargs: subscription)


def test_verified_receipt_grants_pro_with_an_expiry(member_client):
    account = post_receipt(member_client).json()

    assert (account["plan"], account["quota"]["limit"]) == ("pro", None)
    assert account["proExpiresAt"] > timezone.now().isoformat()


def test_unverified_receipt_is_refused(member_client):
    assert get_error(post_receipt(member_client, "lifetime")) == (400, "invalid_receipt")


def test_production_verifier_refuses_every_receipt(member_client, settings):
    settings.RECEIPT_VERIFIER = production_settings.RECEIPT_VERIFIER

    assert get_error(post_receipt(member_client)) == (400, "invalid_receipt")


def test_expired_subscription_is_refused(member_client, monkeypatch):
    confirm_every_receipt(monkeypatch, remaining_days=-1)

    assert get_error(post_receipt(member_client)) == (400, "invalid_receipt")


def test_subscription_entitles_one_user_at_a_time(member, member_client, guest_client, monkeypatch):
    confirm_every_receipt(monkeypatch, remaining_days=30)
    post_receipt(member_client)

    assert post_receipt(guest_client).json()["plan"] == "pro"
    assert get_account(user=member).plan == "free"


def test_client_cannot_set_its_plan(member_client):
    response = member_client.put("/account/settings", {"updatedAt": timezone.now(), "plan": "pro"})

    assert response.json()["plan"] == "free"


def test_set_plan_grants_pro_for_the_given_days(member):
    call_command("set_plan", "Ana@example.com", "pro", "--days=30")

    assert (get_account(user=member).pro_expires_at - timezone.now()).days == 29


def test_set_plan_returns_a_subscriber_to_free(member, member_client):
    post_receipt(member_client)

    call_command("set_plan", member.email, "free")

    assert get_account(user=member).plan == "free"


def test_set_plan_names_an_unknown_address(db):
    with pytest.raises(CommandError, match="nobody@example"):
        call_command("set_plan", "nobody@example.com", "pro")
