import threading
import uuid
from functools import partial

import pytest
from django.db import transaction

from briefs.models import Brief, Task
from briefs.services.records import save_records
from briefs.tests.factories import add_answer, add_session, create_brief, create_task
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error
from sync.selectors import PAGE_SIZES
from sync.tests.device import get_all_pages, get_changes, put_task


def get_ids(records):
    return [record["id"] for record in records]


def test_incremental_sync_returns_only_what_changed(member, member_client):
    session = create_brief(member).sessions.get()
    changed_task, _ = create_task(session), create_task(session)
    since = get_changes(member_client)["since"]

    put_task(member_client, changed_task.id, done=True)

    page = get_changes(member_client, since)
    assert (page["briefs"], get_ids(page["tasks"]), page["hasMore"]) == ([], [str(changed_task.id)], False)


def test_brief_without_content_is_not_listed(member, member_client):
    save_records(Brief(user=member))

    assert get_changes(member_client)["briefs"] == []


def test_change_from_a_slow_clock_is_not_hidden(member, member_client):
    task = create_task(create_brief(member).sessions.get())
    since = get_changes(member_client)["since"]

    put_task(member_client, task.id, done=True, minutes_ago=10_000_000)

    assert get_changes(member_client, since)["tasks"][0]["done"]


def test_pages_hold_every_record_once(member, member_client, monkeypatch):
    monkeypatch.setitem(PAGE_SIZES, Brief, 2)
    tasks = [create_task(create_brief(member).sessions.get()) for _ in range(5)]

    pages = get_all_pages(member_client)

    assert [len(page["briefs"]) for page in pages] == [2, 2, 1]
    assert [task["id"] for page in pages for task in page["tasks"]] == [str(task.id) for task in tasks]


def test_page_never_splits_a_revision(member, member_client, monkeypatch):
    monkeypatch.setitem(PAGE_SIZES, Task, 2)
    for _ in range(2):
        save_records(*(Task(user=member) for _ in range(3)))

    assert [len(page["tasks"]) for page in get_all_pages(member_client)] == [3, 3]


def test_cursor_ahead_of_the_server_restarts_the_feed(member, member_client):
    brief = create_brief(member)

    assert get_ids(get_changes(member_client, 10**30)["briefs"]) == [str(brief.id)]


@pytest.mark.parametrize("since", ["-1", "yesterday"])
def test_malformed_cursor_is_refused(member_client, since):
    assert get_error(member_client.get("/sync", {"since": since})) == (400, "invalid_request")


@pytest.mark.parametrize("brief_count", [1, 10])
def test_query_count_is_constant(member, member_client, django_assert_num_queries, brief_count):
    for _ in range(brief_count):
        session = add_session(create_brief(member))
        create_task(session)
        add_answer(session.brief, session)

    with django_assert_num_queries(14):
        get_changes(member_client)


def test_sync_without_changes_reads_only_the_account(member, member_client, django_assert_num_queries):
    brief = create_brief(member)

    with django_assert_num_queries(3):
        get_changes(member_client, brief.revision)


@pytest.mark.django_db(transaction=True)
def test_uncommitted_revision_is_not_skipped(member, member_client):
    with transaction.atomic():
        task = Task(user=member)
        save_records(task)
        [page_before_commit] = run_concurrently([lambda: get_changes(member_client)])

    assert page_before_commit["tasks"] == []
    assert get_ids(get_changes(member_client, page_before_commit["since"])["tasks"]) == [str(task.id)]


@pytest.mark.django_db(transaction=True)
def test_reader_misses_no_record_of_concurrent_writers(member_client):
    finished_events = [threading.Event() for _ in range(4)]

    def write_tasks(finished):
        try:
            return {put_task(member_client, uuid.uuid4(), text="Call Tom").json()["id"] for _ in range(8)}
        finally:
            finished.set()

    def read_feed():
        task_ids, since, is_last_read = set(), 0, False
        while not is_last_read:
            is_last_read = all(finished.is_set() for finished in finished_events)
            page = get_changes(member_client, since)
            task_ids.update(get_ids(page["tasks"]))
            since = page["since"]
        return task_ids

    read_ids, *written_ids = run_concurrently([read_feed, *(partial(write_tasks, event) for event in finished_events)])

    assert read_ids == set().union(*written_ids)
