from datetime import timedelta

import pytest
from django.apps import apps
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.services.tokens import issue_tokens
from accounts.tests.factories import create_token_client, sign_in
from billing.services.entitlements import grant_pro
from billing.tests.factories import spend_runs
from briefs.tests.factories import create_brief
from common.tests.responses import get_error
from sync.tests.device import download_snapshot, get_changes, put_changes
from sync.tests.factories import create_edited_brief
from uploads.tests.tus_client import create_media_key, patch_chunk, post_upload


def put_settings(client, **changes):
    return put_changes(client, "/account/settings", **changes)


def sign_in_device(guest_client):
    return create_token_client(sign_in(guest_client, "ana@example.com")["accessToken"])


def test_last_write_wins_per_setting(member_client):
    put_settings(member_client, uiLanguage="zh-Hans")
    put_settings(member_client, uiLanguage="de", briefLanguage="fr", reminderTime="08:30", minutes_ago=5)

    settings = get_changes(member_client)["account"]["settings"]

    assert settings == {"uiLanguage": "zh-Hans", "briefLanguage": "fr", "displayName": None, "reminderTime": "08:30"}


def test_unknown_language_is_refused(member_client):
    assert get_error(put_settings(member_client, uiLanguage="xx")) == (400, "invalid_request")


def test_sign_in_moves_the_guests_records_into_the_accounts_feed(guest, guest_client, member_client):
    create_edited_brief(guest, guest_client)
    guest_snapshot = download_snapshot(guest_client)
    since = get_changes(member_client)["since"]

    sign_in_device(guest_client)

    page = get_changes(member_client, since)
    assert page["briefs"][0]["revision"] > guest_snapshot["brief"]["revision"]
    assert len(page["tasks"]) == len(guest_snapshot["tasks"])
    assert get_changes(guest_client)["briefs"] == []


def test_wrong_code_moves_nothing(guest, guest_client, member):
    create_brief(guest)

    guest_client.post("/auth/verify", {"email": member.email, "code": "wrong"})

    assert guest.briefs.count() == 1


def test_upload_continues_after_sign_in(guest_client):
    media_key = create_media_key(guest_client, 4)

    assert patch_chunk(sign_in_device(guest_client), media_key, 0, b"0123").status_code == 204


def test_trial_runs_stay_with_the_guest(guest, guest_client):
    spend_runs(guest, 3)

    account_client = sign_in_device(guest_client)

    assert account_client.get("/account").json()["quota"]["runsUsed"] == 0
    account_client.delete("/account")
    assert guest_client.get("/account").json()["quota"]["runsUsed"] == 3


def test_job_that_the_guest_paid_for_stays_paid(guest, guest_client, member):
    [job_id] = spend_runs(guest, 1)
    spend_runs(member, 10)

    assert post_upload(sign_in_device(guest_client), 4, jobId=job_id).status_code == 201


def test_guests_subscription_moves_to_the_account(guest, guest_client):
    grant_pro(user=guest, expires_at=timezone.now() + timedelta(days=1))

    assert sign_in(guest_client, "ana@example.com")["account"]["plan"] == "pro"


@pytest.mark.django_db(transaction=True)
def test_account_deletion_removes_every_row_and_file(member, member_client, media_root):
    create_edited_brief(member, member_client)
    spend_runs(member, 1)
    grant_pro(user=member, expires_at=timezone.now())

    assert member_client.delete("/account").status_code == 204

    populated_apps = {model._meta.app_label for model in apps.get_models() if model.objects.exists()}
    assert populated_apps <= {"auth", "contenttypes"}
    assert list(media_root.glob("uploads/*")) == []


def test_account_deletion_revokes_the_tokens_of_every_device(member, member_client):
    tokens = issue_tokens(user=member)

    member_client.delete("/account")

    assert create_token_client(tokens.access_token).get("/account").status_code == 401
    assert APIClient().post("/auth/refresh", {"refreshToken": tokens.refresh_token}).status_code == 401


def test_sign_in_after_account_deletion_finds_no_data(member, member_client, guest_client):
    create_edited_brief(member, member_client)
    member_client.delete("/account")

    page = get_changes(sign_in_device(guest_client))

    assert (page["briefs"], page["tasks"], page["deletedBriefIds"]) == ([], [], [])


def test_guest_cannot_renew_the_trial_by_deletion(guest_client):
    assert get_error(guest_client.delete("/account")) == (401, "unauthorized")
