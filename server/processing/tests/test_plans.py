import uuid

import pytest

from processing.tests.runs import (
    edit_record,
    get_outcome,
    get_result,
    get_task,
    record_meeting,
    run_brief_job,
    run_job,
    run_waiting_steps,
    start_job,
)

pytestmark = pytest.mark.usefixtures("text_recognizer")

TODAY = "2027-03-03"


def plan_report(client, meeting, **body):
    return run_brief_job(client, meeting, "plan", taskId=get_task(meeting, "report")["id"], today=TODAY, **body)


def create_manual_task(client):
    """Returns the task's path."""
    path = f"/tasks/{uuid.uuid4()}"
    edit_record(client, path, text="Renew my passport")
    return path


def test_plan_ends_on_the_due_date(member_client):
    result = plan_report(member_client, record_meeting(member_client))

    assert get_task(result, "report")["plan"][-1].endswith("Deadline: Friday 5 March.")


def test_repeated_request_is_charged_once(member_client):
    meeting, job_id = record_meeting(member_client), uuid.uuid4()
    plan_report(member_client, meeting, jobId=job_id)

    assert get_outcome(plan_report(member_client, meeting, jobId=job_id)) == ("ready", 2)


def test_plan_follows_edited_text(member_client):
    meeting = record_meeting(member_client)
    edit_record(member_client, f"/tasks/{get_task(meeting, 'report')['id']}", text="Print the brochure")

    plan = get_task(plan_report(member_client, meeting), "report")["plan"]

    assert "the brochure" in plan[0]


@pytest.mark.usefixtures("tagging_translator")
def test_plan_is_translated_from_english_into_the_brief_language(member_client):
    meeting = record_meeting(member_client, outputLanguage="fr")

    plan = get_task(plan_report(member_client, meeting), "report")["plan"]

    assert {step.rfind("[fr]") for step in plan} == {0}


def test_guest_can_plan_a_manual_task(guest_client):
    result = run_job(guest_client, f"{create_manual_task(guest_client)}/plan", today=TODAY, outputLanguage="en")

    assert get_outcome(result) == ("ready", 1)
    assert "passport" in result["tasks"][0]["plan"][0]


@pytest.mark.usefixtures("tagging_translator")
def test_manual_task_is_planned_in_the_requested_language(member_client):
    result = run_job(member_client, f"{create_manual_task(member_client)}/plan", today=TODAY, outputLanguage="de")

    assert result["tasks"][0]["plan"][0].startswith("[de] ")


def test_plan_in_a_language_without_a_model_is_free(member_client):
    result = run_job(member_client, f"{create_manual_task(member_client)}/plan", today=TODAY, outputLanguage="de")

    assert get_outcome(result) == ("language_unavailable", 0)


def test_plan_of_a_deleted_task_is_free(member_client):
    task_path = create_manual_task(member_client)
    job_id = start_job(member_client, f"{task_path}/plan", today=TODAY, outputLanguage="en")
    member_client.delete(task_path)

    run_waiting_steps()

    assert get_outcome(get_result(member_client, job_id)) == ("cancelled", 0)
