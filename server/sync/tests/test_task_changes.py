import random
import uuid
from datetime import date

import pytest

from briefs.models import Task
from briefs.tests.factories import add_mention, add_session, create_brief, create_task
from common.tests.responses import get_error
from sync.tests.device import put_task


@pytest.fixture
def task(member):
    return create_task(create_brief(member).sessions.get())


@pytest.fixture
def edit_task(member_client, task):
    return lambda **changes: put_task(member_client, task.id, **changes).json()


def test_unused_id_with_a_text_creates_a_manual_task(member, member_client):
    fields = {
        "briefId": str(create_brief(member).id),
        "text": "Call the venue",
        "owner": "Tom",
        "dueDate": "2026-03-06",
        "reminderTime": "09:30",
        "plan": ["Find the number", "Call"],
    }

    result = put_task(member_client, uuid.uuid4(), **fields).json()

    assert {name: result[name] for name in fields} == fields
    assert (result["source"], result["mentions"]) == ("manual", [])


def test_creation_can_be_repeated(member_client):
    task_id = uuid.uuid4()

    assert [put_task(member_client, task_id, text="Call Tom").status_code for _ in range(2)] == [200, 200]
    assert Task.objects.count() == 1


def test_unused_id_without_a_text_is_not_found(member_client):
    assert get_error(put_task(member_client, uuid.uuid4(), done=True)) == (404, "not_found")


def test_task_cannot_be_added_to_a_deleted_brief(member_client, task):
    member_client.delete(f"/briefs/{task.brief_id}")

    assert get_error(put_task(member_client, uuid.uuid4(), text="Call", briefId=task.brief_id)) == (410, "deleted")


def test_null_edit_clears_an_extracted_value(edit_task):
    result = edit_task(dueDate=None)

    assert (result["dueDate"], result["owner"], result["editedFields"]) == (None, "Ana", ["dueDate"])


def test_offline_tick_and_a_merge_that_moves_the_date_both_survive(task, edit_task):
    add_mention(task, add_session(task.brief), due_date=date(2026, 3, 10))

    result = edit_task(done=True, minutes_ago=60)

    assert (result["done"], result["dueDate"]) == (True, "2026-03-10")


def test_done_time_follows_the_done_state(edit_task):
    assert edit_task(done=True, doneAt="2026-03-04T08:00:00Z")["doneAt"] == "2026-03-04T08:00:00Z"
    assert edit_task(done=False)["doneAt"] is None
    assert edit_task(done=True)["doneAt"] is not None


def test_plan_of_an_extracted_task_cannot_be_written(edit_task):
    assert edit_task(plan=["Step"])["plan"] is None


@pytest.mark.parametrize("changes", [{"dueDate": "2026-02-30"}, {"reminderTime": "24:00"}, {"text": ""}])
def test_invalid_value_is_refused(member_client, task, changes):
    assert get_error(put_task(member_client, task.id, **changes)) == (400, "invalid_request")


@pytest.mark.parametrize("seed", range(5))
def test_each_field_ends_at_its_latest_write_in_any_arrival_order(edit_task, seed):
    generator = random.Random(seed)
    choices = {"text": ["A", "B"], "owner": ["Tom", None], "dueDate": ["2026-04-01", None], "done": [True, False]}
    writes, expected = [], {}
    for minutes_ago in range(12, 0, -1):
        changes = {name: generator.choice(choices[name]) for name in generator.sample(sorted(choices), 2)}
        writes.append({"minutes_ago": minutes_ago, **changes})
        expected.update(changes)
    generator.shuffle(writes)

    results = [edit_task(**write) for write in writes]

    assert {name: results[-1][name] for name in expected} == expected
