"""Each of the six kinds of run is checked before it starts, and charged only on success."""

import uuid
from collections import Counter
from functools import partial

import pytest

from accounts.tests.factories import create_member_client
from billing.tests.factories import spend_runs
from common.errors import ApiError, ErrorCode
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error
from processing.jobs import steps
from processing.models import Job
from processing.tests.runs import (
    TRANSCRIPT,
    build_meeting_request,
    get_brief,
    get_outcome,
    get_task,
    record_meeting,
    run_job,
)
from sync.tests.device import get_changes

pytestmark = pytest.mark.usefixtures("text_recognizer", "tagging_translator")

JARGON_TRANSCRIPT = f"{TRANSCRIPT}Speaker 1: We decided to utilize the existing vendor prior to the rollout."
OTHER_TRANSCRIPT = "Speaker 1: Tom to order the kitchen tiles by Monday."


@pytest.fixture(params=["create", "merge", "plain_language", "language_change", "ask", "plan"])
def run_request(request, member_client):
    """The path and the body of a run, for a member who has used one run."""
    result = record_meeting(member_client, JARGON_TRANSCRIPT)
    brief_id, task_id = get_brief(result)["id"], get_task(result, "report")["id"]
    meeting_request = build_meeting_request(member_client, OTHER_TRANSCRIPT)
    path, body = {
        "create": ("/briefs", meeting_request),
        "merge": ("/briefs", {**meeting_request, "followUpBriefId": brief_id}),
        "plain_language": (f"/briefs/{brief_id}/regenerate", {"plainLanguage": True}),
        "language_change": (f"/briefs/{brief_id}/regenerate", {"outputLanguage": "fr"}),
        "ask": (f"/briefs/{brief_id}/ask", {"question": "Who sends the report?"}),
        "plan": (f"/briefs/{brief_id}/plan", {"taskId": task_id, "today": "2027-03-03"}),
    }[request.param]
    return path, {"jobId": uuid.uuid4(), **body}


def run_failing_job(client, path, body):
    """The job fails at the last moment, after its handler has stored everything."""

    def raise_error(job):
        raise ApiError(ErrorCode.PROCESSING_FAILED, "Injected by the test")

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(steps, "mark_job_ready", raise_error)
        return run_job(client, path, **body)


def test_successful_run_is_charged_once(member_client, run_request):
    path, body = run_request

    assert get_outcome(run_job(member_client, path, **body)) == ("ready", 2)
    assert get_outcome(run_job(member_client, path, **body)) == ("ready", 2)


def test_failed_run_is_free_and_changes_no_record(member_client, run_request):
    since = get_changes(member_client)["since"]

    result = run_failing_job(member_client, *run_request)

    assert get_outcome(result) == ("processing_failed", 1)
    assert get_changes(member_client)["since"] == since


def test_failure_and_retry_cost_one_run(member_client, run_request):
    path, body = run_request
    run_failing_job(member_client, path, body)

    assert get_outcome(run_job(member_client, path, **body)) == ("ready", 2)


def test_exhausted_quota_starts_no_job(member, member_client, run_request):
    spend_runs(member, 9)

    assert get_error(member_client.post(*run_request)) == (402, "quota_exceeded")
    assert Job.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_with_one_run_left_start_one_job(member, member_client):
    requests = [build_meeting_request(member_client) for _ in range(20)]
    spend_runs(member, 9)

    responses = run_concurrently([partial(create_member_client(member).post, "/briefs", body) for body in requests])

    assert Counter(response.status_code for response in responses) == {202: 1, 402: 19}
    assert Job.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_copies_of_one_request_cost_one_run(member, member_client):
    request = build_meeting_request(member_client)

    responses = run_concurrently([partial(create_member_client(member).post, "/briefs", request) for _ in range(5)])

    assert {response.status_code for response in responses} == {202}
    assert get_outcome(run_job(member_client, "/briefs", **request)) == ("ready", 1)
