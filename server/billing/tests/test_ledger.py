import uuid
from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from billing.selectors import Quota, get_account
from billing.services.entitlements import grant_pro
from billing.services.ledger import charge_run, release_run, reserve_run
from billing.tests.factories import spend_runs
from common.errors import ApiError
from common.tests.concurrency import run_concurrently

JOB_ID = uuid.uuid4()


def try_reservation(user, job_id=None):
    try:
        reserve_run(user=user, job_id=job_id or uuid.uuid4())
    except ApiError as error:
        return error.code
    return "reserved"


def count_used_runs(user):
    return get_account(user=user).quota.runs_used


def set_clock(monkeypatch, *time_parts):
    monkeypatch.setattr(timezone, "now", lambda: datetime(*time_parts, tzinfo=UTC))


def test_guest_has_three_runs_for_life(guest, monkeypatch):
    set_clock(monkeypatch, 2026, 3, 3)
    spend_runs(guest, 3)
    set_clock(monkeypatch, 2028, 3, 3)

    assert try_reservation(guest) == "quota_exceeded"
    assert get_account(user=guest).quota == Quota(runs_used=3, limit=3, resets_on=None)


def test_eleventh_run_of_a_free_member_is_refused(member):
    spend_runs(member, 10)

    assert try_reservation(member) == "quota_exceeded"


def test_free_quota_resets_with_the_utc_month(member, monkeypatch):
    set_clock(monkeypatch, 2026, 12, 31, 23, 59, 59)
    spend_runs(member, 10)
    set_clock(monkeypatch, 2027, 1, 1)

    assert get_account(user=member).quota == Quota(runs_used=0, limit=10, resets_on=date(2027, 2, 1))


def test_pro_has_no_limit(member):
    spend_runs(member, 10)
    grant_pro(user=member, expires_at=timezone.now() + timedelta(days=1))

    assert try_reservation(member) == "reserved"


def test_expired_pro_has_the_free_limit(member):
    spend_runs(member, 10)
    grant_pro(user=member, expires_at=timezone.now())

    assert try_reservation(member) == "quota_exceeded"


def test_repeating_a_paid_job_is_free_with_no_run_left(guest):
    job_ids = spend_runs(guest, 3)

    assert try_reservation(guest, job_ids[0]) == "reserved"
    assert count_used_runs(guest) == 3


def test_released_run_returns_to_the_quota(member):
    reserve_run(user=member, job_id=JOB_ID)

    release_run(job_id=JOB_ID)

    assert count_used_runs(member) == 0


def test_retry_after_a_failure_is_charged_once(member):
    reserve_run(user=member, job_id=JOB_ID)
    release_run(job_id=JOB_ID)

    reserve_run(user=member, job_id=JOB_ID)
    charge_run(job_id=JOB_ID)

    assert count_used_runs(member) == 1


def test_retry_after_a_failure_needs_a_remaining_run(guest):
    reserve_run(user=guest, job_id=JOB_ID)
    release_run(job_id=JOB_ID)
    spend_runs(guest, 3)

    assert try_reservation(guest, JOB_ID) == "quota_exceeded"


def test_charged_run_cannot_be_released(member):
    [job_id] = spend_runs(member, 1)

    release_run(job_id=job_id)

    assert count_used_runs(member) == 1


def test_job_id_of_another_user_is_not_found(member, guest):
    [job_id] = spend_runs(member, 1)

    assert try_reservation(guest, job_id) == "not_found"


@pytest.mark.django_db(transaction=True)
def test_twenty_simultaneous_reservations_take_the_last_run_once(member):
    spend_runs(member, 9)

    results = run_concurrently([lambda: try_reservation(member)] * 20)

    assert sorted(results) == ["quota_exceeded"] * 19 + ["reserved"]
