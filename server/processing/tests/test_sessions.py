"""Split out, date changes and speakers."""

import uuid

import pytest

from billing.tests.factories import spend_runs
from processing.tests.runs import (
    edit_record,
    get_brief,
    get_outcome,
    get_task,
    record_follow_up,
    record_meeting,
    redate_session,
    run_brief_job,
)

pytestmark = pytest.mark.usefixtures("text_recognizer")

FOLLOW_UP = """
    Speaker 1: We decided to move the launch to October.
    Speaker 1: Tom to send the report by Wednesday.
    Speaker 1: Priya to order the banners by Thursday.
"""


@pytest.fixture
def merged_result(member_client):
    return record_follow_up(member_client, record_meeting(member_client), FOLLOW_UP)


def split_last_session(client, result):
    session_id = get_brief(result)["sessions"][-1]["id"]
    return run_brief_job(client, result, "split", sessionId=session_id, newBriefId=uuid.uuid4())


def list_owners(result, brief):
    return sorted(task["owner"] for task in result["tasks"] if task["briefId"] == brief["id"] and task["owner"])


def test_split_needs_no_run(member, member_client, merged_result):
    spend_runs(member, 8)

    assert get_outcome(split_last_session(member_client, merged_result)) == ("ready", 10)


def test_split_gives_each_brief_its_own_decision(member_client, merged_result):
    briefs = split_last_session(member_client, merged_result)["briefs"]

    [[first_line], [second_line]] = [brief["content"]["decisions"] for brief in briefs]
    assert "June" in first_line["text"]
    assert first_line["supersededBySessionId"] is None
    assert "October" in second_line["text"]


def test_split_restores_the_tasks_of_the_remaining_session(member_client, merged_result):
    result = split_last_session(member_client, merged_result)

    assert [list_owners(result, brief) for brief in result["briefs"]] == [["Ana"], ["Priya", "Tom"]]


def test_split_moves_the_audio(member_client, merged_result):
    result = split_last_session(member_client, merged_result)

    new_brief = result["briefs"][1]
    assert new_brief["id"] == result["job"]["targetBriefId"]
    assert new_brief["sessions"][0]["mediaKey"] == get_brief(merged_result)["sessions"][1]["mediaKey"]


def test_only_session_is_not_split(member_client):
    assert get_outcome(split_last_session(member_client, record_meeting(member_client))) == ("cancelled", 1)


def test_date_change_resolves_deadlines_again_without_a_run(member, member_client):
    first_result = record_meeting(member_client)
    spend_runs(member, 9)

    result = redate_session(member_client, first_result, "2027-02-22T10:00:00Z")

    assert [task["dueDate"] for task in result["tasks"]] == ["2027-02-26", "2027-02-23"]
    assert get_outcome(result) == ("ready", 10)


def test_date_change_keeps_an_edited_due_date(member_client):
    first_result = record_meeting(member_client)
    edit_record(member_client, f"/tasks/{get_task(first_result, 'report')['id']}", dueDate="2027-04-01")

    result = redate_session(member_client, first_result, "2027-02-22T10:00:00Z")

    assert get_task(result, "report")["dueDate"] == "2027-04-01"


def test_date_change_moves_a_deadline_that_depends_on_an_event(member_client):
    transcript = """
        Speaker 1: The board meeting is next Thursday.
        Speaker 1: Ana to send the report two days before the board meeting.
    """

    result = redate_session(member_client, record_meeting(member_client, transcript), "2027-02-22T10:00:00Z")

    assert get_task(result, "report")["dueDate"] == "2027-03-02"


def test_date_change_that_reorders_sessions_changes_which_one_wins(member_client, merged_result):
    result = redate_session(member_client, merged_result, "2027-03-01T10:00:00Z")

    [current_line] = [line for line in get_brief(result)["content"]["decisions"] if not line["supersededBySessionId"]]
    assert "June" in current_line["text"]
    assert get_task(result, "report")["owner"] == "Ana"


def test_date_change_follows_a_session_that_was_split_out(member_client, merged_result):
    new_brief_id = split_last_session(member_client, merged_result)["job"]["targetBriefId"]

    result = redate_session(member_client, merged_result, "2027-03-15T10:00:00Z")

    assert (get_brief(result)["id"], get_task(result, "banners")["dueDate"]) == (new_brief_id, "2027-03-18")


def test_speaker_who_introduces_themselves_is_named(member_client):
    result = record_meeting(member_client, "Speaker 1: Hi, I'm Priya. I'll book the venue.\nSpeaker 2: Thanks.")

    speakers = get_brief(result)["sessions"][0]["speakers"]
    task = get_task(result, "venue")
    assert [speaker["name"] for speaker in speakers] == ["Priya", None]
    assert (task["owner"], task["ownerSpeakerId"]) == ("Priya", speakers[0]["id"])


def test_unnamed_owner_is_a_link_to_the_speaker(member_client):
    result = record_meeting(member_client)

    task = get_task(result, "venue")
    assert (task["owner"], task["ownerSpeakerId"]) == (None, get_brief(result)["sessions"][0]["speakers"][1]["id"])


def test_name_that_the_user_gives_belongs_to_one_session(member_client):
    first_result = record_meeting(member_client)
    brief = get_brief(first_result)
    speaker_changes = {"id": brief["sessions"][0]["speakers"][0]["id"], "name": "Marcus", "isCurrentUser": True}
    edit_record(member_client, f"/briefs/{brief['id']}", speakers=[speaker_changes])

    sessions = get_brief(record_follow_up(member_client, first_result, FOLLOW_UP))["sessions"]

    assert [session["speakers"][0]["name"] for session in sessions] == ["Marcus", None]


def test_known_name_corrects_a_misheard_owner(member_client):
    result = record_meeting(member_client, "Speaker 1: Anna to send the report by Friday.", knownNames=["Ana", ""])

    assert get_task(result, "report")["owner"] == "Ana"
