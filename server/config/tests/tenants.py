"""A user with one of every kind of record, for the tests that cover the whole API."""

import uuid
from dataclasses import dataclass

from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.factories import create_guest, create_guest_client, create_member, create_member_client
from billing.services.ledger import reserve_run
from sync.tests.device import download_snapshot
from sync.tests.factories import create_edited_brief
from uploads.tests.factories import create_upload
from uploads.tests.tus_client import create_media_key


@dataclass
class Tenant:
    user: User
    client: APIClient
    snapshot: dict
    brief_id: str
    session_id: str
    speaker_id: str
    task_id: str
    job_id: str
    complete_media_key: str
    partial_media_key: str


def create_tenant(plan):
    if plan == "guest":
        device_id = str(uuid.uuid4())
        user, client = create_guest(device_id), create_guest_client(device_id)
    else:
        user = create_member()
        client = create_member_client(user)
    brief = create_edited_brief(user, client)
    job_id = str(uuid.uuid4())
    reserve_run(user=user, job_id=job_id)
    client.post(f"/briefs/{brief.id}/ask", {"jobId": job_id, "question": "When is the launch?"})
    snapshot = download_snapshot(client)
    session = snapshot["brief"]["sessions"][0]
    return Tenant(
        user=user,
        client=client,
        snapshot=snapshot,
        brief_id=str(brief.id),
        session_id=session["id"],
        speaker_id=session["speakers"][0]["id"],
        task_id=snapshot["tasks"][0]["id"],
        job_id=job_id,
        complete_media_key=str(create_upload(user).id),
        partial_media_key=create_media_key(client, 10),
    )
