import pytest
from django.db import OperationalError
from rest_framework.test import APIClient

from common.tests.responses import get_error


def fail_account_lookup(monkeypatch, error):
    def raise_error(**kwargs):
        raise error

    monkeypatch.setattr("sync.views.account.get_account", raise_error)


@pytest.mark.parametrize("path", ["/unknown", "/account/", "/tasks/not-a-uuid"])
def test_unknown_path_is_not_found(path):
    assert get_error(APIClient().get(path)) == (404, "not_found")


def test_unsupported_method_is_refused(member_client):
    assert get_error(member_client.post("/account")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b"null", b"\xff\xfe", b"[" * 100_000], ids=["truncated", "list", "null", "binary", "nested"]
)
def test_malformed_body_is_an_invalid_request(body):
    response = APIClient().post("/auth/code", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_validation_error_names_the_field():
    assert "email" in APIClient().post("/auth/code", {"email": "ana"}).json()["detail"]


def test_body_that_is_not_json_is_an_unsupported_type():
    assert get_error(APIClient().post("/auth/code", "ana", content_type="text/plain")) == (415, "unsupported_type")


def test_database_outage_is_service_unavailable(member_client, monkeypatch):
    fail_account_lookup(monkeypatch, OperationalError("connection lost"))

    assert get_error(member_client.get("/account")) == (503, "service_unavailable")


def test_unexpected_exception_does_not_reveal_its_message(member_client, monkeypatch):
    fail_account_lookup(monkeypatch, RuntimeError("internal state"))
    member_client.raise_request_exception = False

    response = member_client.get("/account")

    assert get_error(response) == (500, "server_error")
    assert b"internal state" not in response.content
