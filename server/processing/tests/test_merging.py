"""Which recordings join an existing brief, and what happens to that brief."""

from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.factories import create_member, create_member_client
from briefs.models import Brief
from common.tests.concurrency import run_concurrently
from processing.tests.runs import (
    FOLLOW_UP_TRANSCRIPT,
    LAUNCH_TRANSCRIPT,
    UNRELATED_TRANSCRIPT,
    build_meeting_request,
    edit_record,
    get_brief,
    get_outcome,
    get_result,
    record_follow_up,
    record_meeting,
    run_brief_job,
    run_waiting_steps,
    start_job,
)
from sync.tests.device import get_changes

pytestmark = pytest.mark.usefixtures("text_recognizer")


def count_sessions(client):
    """Returns the number of sessions of each of the user's briefs."""
    return [len(brief["sessions"]) for brief in get_changes(client)["briefs"]]


@pytest.fixture
def launch_result(member_client):
    return record_meeting(member_client, LAUNCH_TRANSCRIPT)


def test_follow_up_adds_a_session_and_a_version_for_one_run(member_client, launch_result):
    result = record_meeting(member_client, FOLLOW_UP_TRANSCRIPT, recordedAt="2027-03-08T10:00:00Z")

    brief = get_brief(result)
    assert (brief["id"], brief["content"]["version"]) == (get_brief(launch_result)["id"], 2)
    assert [bool(session["mergedAt"]) for session in brief["sessions"]] == [False, True]
    assert count_sessions(member_client) == [2]
    assert get_outcome(result) == ("ready", 2)


def test_status_of_a_merged_recording_names_the_target(member_client, launch_result):
    job = record_meeting(member_client, FOLLOW_UP_TRANSCRIPT)["job"]

    status = member_client.get(f"/briefs/{job['briefId']}").json()

    assert (status["status"], status["targetBriefId"]) == ("ready", get_brief(launch_result)["id"])


def test_meeting_on_another_topic_gets_its_own_brief(member_client, launch_result):
    record_meeting(member_client, UNRELATED_TRANSCRIPT)

    assert count_sessions(member_client) == [1, 1]


@pytest.mark.parametrize(("age_days", "session_counts"), [(29, [2]), (31, [1, 1])])
def test_only_a_brief_updated_within_30_days_is_matched(member_client, launch_result, age_days, session_counts):
    Brief.objects.update(updated_at=timezone.now() - timedelta(days=age_days))

    record_meeting(member_client, FOLLOW_UP_TRANSCRIPT)

    assert count_sessions(member_client) == session_counts


def test_brief_of_another_user_is_never_matched(member_client, launch_result):
    other_client = create_member_client(create_member())

    record_meeting(other_client, FOLLOW_UP_TRANSCRIPT)

    assert count_sessions(member_client) == count_sessions(other_client) == [1]


def test_recorded_follow_up_merges_whatever_its_topic_and_age(member_client, launch_result):
    Brief.objects.update(updated_at=timezone.now() - timedelta(days=90))

    record_follow_up(member_client, launch_result, UNRELATED_TRANSCRIPT)

    assert count_sessions(member_client) == [2]


def test_follow_up_survives_the_deletion_of_its_target(member_client, launch_result):
    target_id = get_brief(launch_result)["id"]
    request = build_meeting_request(member_client, FOLLOW_UP_TRANSCRIPT, followUpBriefId=target_id)
    job_id = start_job(member_client, "/briefs", **request)

    member_client.delete(f"/briefs/{target_id}")
    run_waiting_steps()

    assert get_brief(get_result(member_client, job_id))["id"] == request["id"]


@pytest.mark.django_db(transaction=True)
def test_recordings_that_are_processed_together_merge(member, member_client):
    requests = [build_meeting_request(member_client, text) for text in (LAUNCH_TRANSCRIPT, FOLLOW_UP_TRANSCRIPT)]

    # Celery is eager here, so each request's thread is also a worker.
    run_concurrently([partial(create_member_client(member).post, "/briefs", request) for request in requests])

    assert count_sessions(member_client) == [2]


def test_earlier_recording_becomes_the_first_session(member_client, launch_result):
    result = record_follow_up(member_client, launch_result, FOLLOW_UP_TRANSCRIPT, recordedAt="2027-03-01T10:00:00Z")

    assert [session["recordedAt"][:10] for session in get_brief(result)["sessions"]] == ["2027-03-01", "2027-03-03"]


def test_title_and_line_edits_survive_a_merge(member_client, launch_result):
    brief = get_brief(launch_result)
    line_edits = [{"lineId": brief["content"]["decisions"][0]["id"], "text": "We launch in the summer."}]
    edit_record(member_client, f"/briefs/{brief['id']}", title="Our launch", lineEdits=line_edits)

    merged_brief = get_brief(record_meeting(member_client, FOLLOW_UP_TRANSCRIPT))

    assert (merged_brief["title"], merged_brief["lineEdits"]) == ("Our launch", line_edits)
    assert line_edits[0]["lineId"] in [line["id"] for line in merged_brief["content"]["decisions"]]


def test_later_decision_supersedes_the_earlier_one(member_client):
    first_result = record_meeting(member_client)

    result = record_follow_up(member_client, first_result, "Speaker 1: We decided to move the launch to October.")

    [current_line] = [line for line in get_brief(result)["content"]["decisions"] if not line["supersededBySessionId"]]
    assert "October" in current_line["text"]


def test_follow_up_of_a_plain_brief_is_in_plain_language_too(member_client):
    first_result = record_meeting(member_client, "Speaker 1: We decided to utilize the old venue.")
    run_brief_job(member_client, first_result, "regenerate", plainLanguage=True)

    brief = get_brief(record_follow_up(member_client, first_result, "Speaker 1: We decided to utilize a new printer."))

    assert "utilize" in brief["content"]["decisions"][-1]["text"].lower()
    assert "use a new printer" in brief["plainContent"]["decisions"][-1]["text"].lower()
