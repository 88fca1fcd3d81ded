"""For each operation, requests that the tenant `own` sends with the ids of the tenant `other`.

A case asserts the responses. test_isolation.py then asserts that the data of `other` is unchanged and unseen.
"""

import json
import re
import uuid
from collections import defaultdict

from accounts.services.tokens import issue_tokens
from accounts.tests.factories import request_code
from common.tests.responses import get_error
from sync.tests.device import put_brief, put_changes, put_snapshot, put_task
from uploads.tests.tus_client import head_upload, patch_chunk, post_upload

CASES = {}

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
SESSION_DATE = {"recordedAt": "2026-03-03T10:00:00Z", "timeZone": "UTC"}


def register_case(*operations):
    def add_case(case):
        CASES.update(dict.fromkeys(operations, case))
        return case

    return add_case


def assert_not_found(response):
    assert get_error(response) == (404, "not_found")


def post_run(tenant, path, **body):
    return tenant.client.post(path, {"jobId": uuid.uuid4(), **body})


def clone_snapshot(snapshot, *, kept_id=None):
    """Replaces every id but `kept_id` with an unused one."""
    new_ids = defaultdict(lambda: str(uuid.uuid4()), {kept_id: kept_id})
    return json.loads(UUID_PATTERN.sub(lambda match: new_ids[match.group()], json.dumps(snapshot)))


@register_case("GET /health", "GET /languages", "GET /account", "GET /sync")
def check_read_without_id(own, other, path):
    response = own.client.get(path, {"id": other.user.id})

    assert response.status_code == 200
    assert not {str(other.user.id), other.brief_id, other.task_id} & set(UUID_PATTERN.findall(response.text))


@register_case("POST /auth/code", "POST /auth/verify")
def check_sign_in(own, other, path):
    other_email = other.user.email or "other@example.com"
    request_code(own.client, other_email)
    own_code = request_code(own.client, "own@example.com")

    response = own.client.post("/auth/verify", {"email": other_email, "code": own_code})

    assert get_error(response) == (400, "invalid_code")


@register_case("POST /auth/refresh", "POST /auth/sign-out")
def check_forged_refresh_token(own, other, path):
    other_claims, _ = issue_tokens(user=other.user).refresh_token.rsplit(".", 1)
    _, own_signature = issue_tokens(user=own.user).refresh_token.rsplit(".", 1)
    family_count = other.user.token_families.count()

    response = own.client.post(path, {"refreshToken": f"{other_claims}.{own_signature}"})

    assert response.status_code in (204, 401)
    assert other.user.token_families.count() == family_count


@register_case("DELETE /account")
def check_account_deletion(own, other, path):
    assert own.client.delete(path, {"id": other.user.id}).status_code == (401 if own.user.is_guest else 204)


@register_case("PUT /account/settings")
def check_settings(own, other, path):
    assert put_changes(own.client, path, id=other.user.id, displayName="Own").json()["id"] == str(own.user.id)


@register_case("POST /billing/receipts")
def check_purchase(own, other, path):
    response = own.client.post(path, {"id": other.user.id, "store": "fake", "receipt": "monthly"})

    assert response.json()["id"] == str(own.user.id)


@register_case("POST /uploads")
def check_upload_creation(own, other, path):
    assert_not_found(post_upload(own.client, 10, jobId=other.job_id))
    assert_not_found(post_upload(own.client, 10, sessionId=other.snapshot["brief"]["sessions"][1]["id"]))


@register_case("HEAD /uploads/{mediaKey}")
def check_upload_offset(own, other, path):
    assert head_upload(own.client, other.partial_media_key).status_code == 404


@register_case("PATCH /uploads/{mediaKey}")
def check_upload_chunk(own, other, path):
    assert_not_found(patch_chunk(own.client, other.partial_media_key, 0, b"0123"))


@register_case("GET /sessions/{id}/audio", "GET /sessions/{id}/transcript")
def check_session_read(own, other, path):
    assert_not_found(own.client.get(path.format(id=other.session_id)))


@register_case("GET /briefs/{id}")
def check_brief_read(own, other, path):
    assert_not_found(own.client.get(path.format(id=other.brief_id)))


@register_case("PUT /briefs/{id}")
def check_brief_update(own, other, path):
    assert_not_found(put_brief(own.client, other.brief_id, title="Renamed"))
    speakers = [{"id": other.speaker_id, "name": "Renamed", "isCurrentUser": False}]
    assert_not_found(put_brief(own.client, own.brief_id, speakers=speakers))
    check_snapshot_ids(own, other)
    check_snapshot_references(own, other)


def check_snapshot_ids(own, other):
    nested_records = (
        other.snapshot["transcripts"][0]["segments"][0],
        other.snapshot["tasks"][0]["mentions"][0],
        other.snapshot["brief"]["answers"][0],
    )
    record_ids = [other.brief_id, other.session_id, other.speaker_id, other.task_id]
    for record_id in record_ids + [record["id"] for record in nested_records]:
        assert_not_found(put_snapshot(own.client, clone_snapshot(other.snapshot, kept_id=record_id)))


def check_snapshot_references(own, other):
    for set_reference in (
        lambda snapshot: snapshot["tasks"][0].update(briefId=other.brief_id),
        lambda snapshot: snapshot["tasks"][0]["mentions"][0].update(sessionId=other.session_id),
        lambda snapshot: snapshot["tasks"][0]["mentions"][0].update(ownerSpeakerId=other.speaker_id),
        lambda snapshot: snapshot["transcripts"][0]["segments"][0].update(speakerId=other.speaker_id),
        lambda snapshot: snapshot["transcripts"].append({"sessionId": other.session_id, "segments": []}),
    ):
        snapshot = clone_snapshot(own.snapshot)
        set_reference(snapshot)
        assert_not_found(put_snapshot(own.client, snapshot))

    snapshot = clone_snapshot(own.snapshot)
    snapshot["brief"]["sessions"][0]["mediaKey"] = other.complete_media_key
    assert put_snapshot(own.client, snapshot).json()["sessions"][0]["mediaKey"] is None


@register_case("DELETE /briefs/{id}")
def check_brief_deletion(own, other, path):
    assert_not_found(own.client.delete(f"/briefs/{other.brief_id}"))
    assert_not_found(own.client.delete(f"/briefs/{own.brief_id}?sessionIds={other.session_id}"))


@register_case("PUT /tasks/{id}")
def check_task_update(own, other, path):
    assert_not_found(put_task(own.client, other.task_id, text="Edited"))
    assert_not_found(put_task(own.client, other.task_id, done=False))
    assert_not_found(put_task(own.client, uuid.uuid4(), text="Added", briefId=other.brief_id))


@register_case("DELETE /tasks/{id}")
def check_task_deletion(own, other, path):
    assert_not_found(own.client.delete(f"/tasks/{other.task_id}"))


@register_case("POST /briefs")
def check_brief_creation(own, other, path):
    body = {
        **SESSION_DATE,
        "id": uuid.uuid4(),
        "sessionId": uuid.uuid4(),
        "kind": "meeting",
        "sourceType": "audio",
        "mediaKey": own.complete_media_key,
        "sourceLanguage": "en",
        "outputLanguage": "en",
        "knownNames": [],
    }
    foreign_ids = {
        "jobId": other.job_id,
        "id": other.brief_id,
        "sessionId": other.session_id,
        "mediaKey": other.complete_media_key,
        "followUpBriefId": other.brief_id,
    }
    for field_name, foreign_id in foreign_ids.items():
        assert_not_found(post_run(own, path, **{**body, field_name: foreign_id}))


def check_brief_run(own, other, path, body, **foreign_ids):
    """`body` is valid for the brief of `own`. Each of `foreign_ids` in turn replaces one of its fields."""
    assert_not_found(post_run(own, path.format(id=other.brief_id), **body))
    for field_name, foreign_id in {"jobId": other.job_id, **foreign_ids}.items():
        assert_not_found(post_run(own, path.format(id=own.brief_id), **{**body, field_name: foreign_id}))
    assert post_run(own, path.format(id=own.brief_id), **body).status_code == 202


@register_case("POST /briefs/{id}/ask")
def check_ask(own, other, path):
    check_brief_run(own, other, path, {"question": "When is the launch?"})


@register_case("POST /briefs/{id}/regenerate")
def check_regenerate(own, other, path):
    check_brief_run(own, other, path, {"plainLanguage": True})


@register_case("POST /briefs/{id}/plan")
def check_brief_plan(own, other, path):
    check_brief_run(own, other, path, {"taskId": own.task_id, "today": "2026-03-03"}, taskId=other.task_id)


@register_case("POST /briefs/{id}/split")
def check_split(own, other, path):
    body = {"sessionId": own.session_id, "newBriefId": uuid.uuid4()}
    check_brief_run(own, other, path, body, sessionId=other.session_id, newBriefId=other.brief_id)


@register_case("POST /briefs/{id}/redate")
def check_redate(own, other, path):
    check_brief_run(own, other, path, {**SESSION_DATE, "sessionId": own.session_id}, sessionId=other.session_id)


@register_case("POST /tasks/{id}/plan")
def check_task_plan(own, other, path):
    body = {"today": "2026-03-03", "outputLanguage": "en"}
    assert_not_found(post_run(own, path.format(id=other.task_id), **body))
    assert_not_found(post_run(own, path.format(id=own.task_id), jobId=other.job_id, **body))


@register_case("GET /jobs/{id}")
def check_job_read(own, other, path):
    assert_not_found(own.client.get(path.format(id=other.job_id)))
    assert other.client.get(path.format(id=other.job_id)).status_code == 200


@register_case("POST /guest/receipt")
def check_guest_receipt(own, other, path):
    assert own.client.post(path, {"jobIds": [other.job_id]}).status_code in (204, 404)
