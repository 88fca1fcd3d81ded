import uuid

import pytest
from django.apps import apps

from briefs.models import Brief, Task
from briefs.services.deletion import purge_briefs_and_tasks
from briefs.tests.factories import add_answer, add_session, create_brief, create_task
from common.tests.responses import get_error
from sync.tests.device import get_changes, put_brief, put_task
from uploads.tests.factories import create_upload


@pytest.fixture
def brief(member):
    return create_brief(member, title="Secret title", decision="Secret decision.", upload=create_upload(member))


def dump_brief_tables():
    return str([list(model.objects.values()) for model in apps.get_app_config("briefs").get_models()])


def test_deleted_brief_and_its_tasks_sync_as_tombstones(member_client, brief):
    task = create_task(brief.sessions.get())
    since = get_changes(member_client)["since"]

    member_client.delete(f"/briefs/{brief.id}")

    page = get_changes(member_client, since)
    assert (page["briefs"], page["deletedBriefIds"]) == ([], [str(brief.id)])
    assert [(item["id"], item["deleted"]) for item in page["tasks"]] == [(str(task.id), True)]


def test_deleted_brief_leaves_no_text(member_client, brief):
    session = brief.sessions.get()
    add_answer(brief, session)
    put_task(member_client, create_task(session, text="Secret task").id, owner="Secret owner")
    put_task(member_client, uuid.uuid4(), briefId=brief.id, text="Secret manual task")

    member_client.delete(f"/briefs/{brief.id}")

    assert "Secret" not in dump_brief_tables()
    assert not brief.answers.exists()


def test_media_of_a_deleted_brief_is_purged(member_client, brief, media_root, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete(f"/briefs/{brief.id}")

    assert list(media_root.glob("uploads/*")) == []


def test_brief_deletion_can_be_repeated(member_client, brief):
    assert [member_client.delete(f"/briefs/{brief.id}").status_code for _ in range(2)] == [204, 204]


def test_deletion_wins_over_a_later_edit(member_client, brief):
    member_client.delete(f"/briefs/{brief.id}")

    assert get_error(put_brief(member_client, brief.id, title="Renamed")) == (410, "deleted")


def test_session_that_the_user_has_not_seen_survives(member, member_client, brief):
    seen_session = brief.sessions.get()
    unseen_session = add_session(brief, upload=create_upload(member))
    task = create_task(unseen_session)

    member_client.delete(f"/briefs/{brief.id}?sessionIds={seen_session.id}")

    page = get_changes(member_client)
    [survivor] = page["briefs"]
    assert [session["id"] for session in survivor["sessions"]] == [str(unseen_session.id)]
    assert [(item["id"], item["briefId"]) for item in page["tasks"]] == [(str(task.id), survivor["id"])]
    assert member.uploads.get() == unseen_session.upload
    assert "Secret" not in dump_brief_tables()


def test_malformed_session_ids_delete_nothing(member_client, brief):
    assert get_error(member_client.delete(f"/briefs/{brief.id}?sessionIds=1,2")) == (400, "invalid_request")
    assert not Brief.objects.get().deleted


def test_deleted_extracted_task_keeps_its_mentions(member_client, brief):
    member_client.delete(f"/tasks/{create_task(brief.sessions.get()).id}")

    [task] = get_changes(member_client)["tasks"]
    assert (task["deleted"], len(task["mentions"])) == (True, 1)


def test_deleted_manual_task_leaves_no_text(member_client):
    task_id = put_task(member_client, uuid.uuid4(), text="Secret task", plan=["Secret step"]).json()["id"]

    member_client.delete(f"/tasks/{task_id}")

    assert "Secret" not in dump_brief_tables()


def test_creation_that_arrives_after_the_deletion_is_refused(member_client):
    task_id = uuid.uuid4()

    assert member_client.delete(f"/tasks/{task_id}").status_code == 204
    assert get_error(put_task(member_client, task_id, text="Call Tom")) == (410, "deleted")


def test_guest_purge_leaves_only_unattached_uploads(guest):
    create_task(create_brief(guest, upload=create_upload(guest)).sessions.get())
    unattached_upload = create_upload(guest)

    purge_briefs_and_tasks(guest=guest)

    assert (Brief.objects.count(), Task.objects.count()) == (0, 0)
    assert guest.uploads.get() == unattached_upload
