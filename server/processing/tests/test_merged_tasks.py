"""What a follow-up meeting does to a brief's tasks."""

import pytest

from processing.tests.runs import edit_record, get_task, record_follow_up, record_meeting
from sync.tests.device import put_task

pytestmark = pytest.mark.usefixtures("text_recognizer")

# Follow-ups are recorded on Monday 8 March.
REASSIGNMENT = "Speaker 1: Tom to send the report by Wednesday."


@pytest.fixture
def first_result(member_client):
    return record_meeting(member_client)


@pytest.fixture
def task_id(first_result):
    return get_task(first_result, "report")["id"]


def test_repeated_task_is_updated_and_not_doubled(member_client, first_result, task_id):
    task = get_task(record_follow_up(member_client, first_result, REASSIGNMENT), "report")

    assert (task["id"], task["owner"], task["dueDate"]) == (task_id, "Tom", "2027-03-10")
    assert [mention["owner"] for mention in task["mentions"]] == ["Ana", "Tom"]


def test_mention_without_a_date_keeps_the_earlier_date(member_client, first_result):
    task = get_task(record_follow_up(member_client, first_result, "Speaker 1: Tom will send the report."), "report")

    assert (task["owner"], task["dueDate"]) == ("Tom", "2027-03-05")


def test_postponement_moves_the_date_and_keeps_the_owner(member_client, first_result):
    task = get_task(record_follow_up(member_client, first_result, "Speaker 1: The report slips to Tuesday."), "report")

    assert (task["text"], task["owner"], task["dueDate"]) == ("Send the report", "Ana", "2027-03-09")


def test_earlier_recording_does_not_override_a_later_one(member_client, first_result):
    result = record_follow_up(member_client, first_result, REASSIGNMENT, recordedAt="2027-03-01T10:00:00Z")

    task = get_task(result, "report")
    assert (task["owner"], task["dueDate"]) == ("Ana", "2027-03-05")


def test_tick_and_edits_survive(member_client, first_result, task_id):
    changes = {"done": True, "text": "Email the final numbers", "dueDate": None}
    edit_record(member_client, f"/tasks/{task_id}", **changes)

    task = get_task(record_follow_up(member_client, first_result, REASSIGNMENT), "report")

    assert task == {**task, **changes, "owner": "Tom"}


def test_deleted_task_stays_deleted(member_client, first_result, task_id):
    member_client.delete(f"/tasks/{task_id}")

    assert get_task(record_follow_up(member_client, first_result, REASSIGNMENT), "report")["deleted"]


def test_offline_tick_and_a_merge_that_moves_the_date_both_survive(member_client, first_result, task_id):
    record_follow_up(member_client, first_result, REASSIGNMENT)

    task = put_task(member_client, task_id, done=True, minutes_ago=60).json()

    assert (task["done"], task["dueDate"]) == (True, "2027-03-10")


@pytest.mark.parametrize(
    ("first_text", "second_text"),
    [
        ("pay invoice 4012", "pay invoice 4013"),
        ("restock aisle four", "restock aisle six"),
        ("send the contract to Northwind", "send the contract to Contoso"),
        ("send the report to the board", "send the report to the auditors"),
    ],
)
def test_tasks_that_differ_in_a_number_or_a_recipient_stay_apart(member_client, first_text, second_text):
    first_result = record_meeting(member_client, f"Speaker 1: Ana will {first_text}.")

    result = record_follow_up(member_client, first_result, f"Speaker 1: Ana will {second_text}.")

    assert [task["text"].lower() for task in result["tasks"]] == [first_text.lower(), second_text.lower()]


def test_task_stays_with_its_owner_when_another_person_gets_the_same_one(member_client):
    first_result = record_meeting(member_client, "Speaker 1: Ana will submit a timesheet by Friday.")
    transcript = """
        Speaker 1: Tom will submit a timesheet by Tuesday.
        Speaker 1: Ana will also submit a timesheet by Thursday.
    """

    tasks = record_follow_up(member_client, first_result, transcript)["tasks"]

    assert [[mention["owner"] for mention in task["mentions"]] for task in tasks] == [["Ana", "Ana"], ["Tom"]]
