import pytest

from analysis.language_model.tests.fake_ollama import build_sentence_reply, run_fake_ollama
from processing.jobs.recovery import MAX_ATTEMPT_COUNT, requeue_expired_steps
from processing.tests.runs import (
    build_brief_request,
    get_brief,
    get_outcome,
    get_result,
    record_meeting,
    run_brief_job,
    run_job,
    run_waiting_steps,
)

pytestmark = pytest.mark.usefixtures("text_recognizer")

MODEL_TEXT = "The model wrote this."


@pytest.fixture(autouse=True)
def ollama(settings):
    with run_fake_ollama() as server:
        settings.LANGUAGE_MODEL_URL, settings.LANGUAGE_MODEL_NAME = server.url, server.model_name
        server.build_reply = lambda data: build_sentence_reply(MODEL_TEXT, 0)
        yield server


def test_model_writes_the_summary_of_a_meeting(member_client):
    [line] = get_brief(record_meeting(member_client))["content"]["summary"]

    assert line["text"] == MODEL_TEXT


def test_model_writes_the_gist_of_a_document(member_client):
    page_texts = ["The monthly rent for the office is $4,200, and it is due on the first day of each month."]
    request = build_brief_request(kind="document", sourceType="photo", pageTexts=page_texts)

    [line] = get_brief(run_job(member_client, "/briefs", **request))["content"]["summary"]

    assert line["text"] == MODEL_TEXT


def test_model_answers_a_question(member_client):
    result = run_brief_job(member_client, record_meeting(member_client), "ask", question="Why June?")

    assert get_brief(result)["answers"][0]["answer"] == MODEL_TEXT


def test_run_that_the_model_fails_is_free(member_client, ollama):
    meeting = record_meeting(member_client)
    ollama.model_name = "another-model"

    result = run_brief_job(member_client, meeting, "ask", question="Why June?")
    for _ in range(MAX_ATTEMPT_COUNT):
        requeue_expired_steps()
        run_waiting_steps()

    assert get_outcome(get_result(member_client, result["job"]["id"])) == ("processing_failed", 1)
