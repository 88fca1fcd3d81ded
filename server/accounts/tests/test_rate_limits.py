import uuid

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import RateLimitCounter
from accounts.tests.factories import create_guest_client
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def two_requests_an_hour(settings):
    settings.HOURLY_RATE_LIMITS = dict.fromkeys(settings.HOURLY_RATE_LIMITS, 2)


def post_code_request(email=None, **request_meta):
    return APIClient().post("/auth/code", {"email": email or f"{uuid.uuid4()}@example.com"}, **request_meta)


def test_code_requests_are_limited_per_address():
    responses = [post_code_request("ana@example.com", REMOTE_ADDR=f"192.0.2.{index}") for index in range(3)]

    assert get_error(responses[-1]) == (429, "throttled")
    assert 0 < int(responses[-1]["Retry-After"]) <= 3600


def test_code_requests_are_limited_per_client():
    assert [post_code_request().status_code for _ in range(3)] == [204, 204, 429]
    assert post_code_request(REMOTE_ADDR="192.0.2.1").status_code == 204


def test_forged_forwarded_for_header_does_not_lift_the_limit():
    responses = [post_code_request(HTTP_X_FORWARDED_FOR=f"192.0.2.{index}") for index in range(3)]

    assert responses[-1].status_code == 429


def test_ipv6_network_counts_as_one_client():
    assert [post_code_request(REMOTE_ADDR=f"2001:db8::{index}").status_code for index in range(3)] == [204, 204, 429]


def test_ipv4_clients_of_a_dual_stack_socket_count_separately():
    assert {post_code_request(REMOTE_ADDR=f"::ffff:192.0.2.{index}").status_code for index in range(3)} == {204}


def test_limit_resets_after_its_window():
    for _ in range(2):
        post_code_request()
    RateLimitCounter.objects.update(expires_at=timezone.now())

    assert post_code_request().status_code == 204


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_cannot_exceed_the_limit():
    assert run_concurrently([lambda: post_code_request().status_code] * 8).count(204) == 2


def test_verification_is_limited_per_client():
    responses = [APIClient().post("/auth/verify", {"email": f"{index}@example.com", "code": "1"}) for index in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


def test_only_the_creation_of_guests_is_limited(guest_client):
    statuses = [create_guest_client(str(uuid.uuid4())).get("/account").status_code for _ in range(3)]

    assert statuses == [200, 200, 429]
    assert guest_client.get("/account").status_code == 200
