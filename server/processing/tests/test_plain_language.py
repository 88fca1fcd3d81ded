import uuid

import pytest

from briefs.tests.factories import build_line, create_brief
from processing.tests.runs import edit_record, get_brief, get_outcome, run_job

JARGON_TEXT = "Ana will leverage the SLA prior to 5 March."
PLAIN_TEXT = "Ana will use the service level agreement before 5 March."


@pytest.fixture
def brief(member):
    return create_brief(member, decision=JARGON_TEXT)


def simplify_brief(client, brief, **body):
    return run_job(client, f"/briefs/{brief.id}/regenerate", plainLanguage=True, **body)


def test_plain_version_is_stored_beside_the_original(member_client, brief):
    stored_brief = get_brief(simplify_brief(member_client, brief))

    content, plain_content = stored_brief["content"], stored_brief["plainContent"]
    assert stored_brief["plainLanguage"]
    assert (content["decisions"][0]["text"], plain_content["decisions"][0]["text"]) == (JARGON_TEXT, PLAIN_TEXT)
    assert (content["version"], plain_content["version"], plain_content["sourceVersion"]) == (1, 2, 1)


def test_repeated_request_is_charged_once(member_client, brief):
    job_id = uuid.uuid4()
    simplify_brief(member_client, brief, jobId=job_id)

    assert get_outcome(simplify_brief(member_client, brief, jobId=job_id)) == ("ready", 1)


def test_existing_plain_version_is_shown_again_for_free(member_client, brief):
    simplify_brief(member_client, brief)
    edit_record(member_client, f"/briefs/{brief.id}", plainLanguage=False)

    result = simplify_brief(member_client, brief)

    assert get_outcome(result) == ("ready", 1)
    assert get_brief(result)["plainLanguage"]


def test_brief_that_is_already_plain_is_free(member, member_client):
    brief = create_brief(member, decision="The launch moves to March.")

    assert get_outcome(simplify_brief(member_client, brief)) == ("nothing_to_simplify", 0)


def test_jargon_that_an_edit_hides_is_not_charged_for(member_client, brief):
    line_edit = {"lineId": brief.content.sections["decisions"][0]["id"], "text": "Ana has it in hand."}
    edit_record(member_client, f"/briefs/{brief.id}", lineEdits=[line_edit])

    assert get_outcome(simplify_brief(member_client, brief)) == ("nothing_to_simplify", 0)


def test_key_number_keeps_its_value(member_client, brief):
    content = brief.content
    labels = {"label": "Remuneration", "source_label": "Remuneration"}
    content.sections["key_numbers"] = [build_line(brief.sessions.get(), "$90,000 per annum") | labels]
    content.save()

    [line] = get_brief(simplify_brief(member_client, brief))["plainContent"]["keyNumbers"]

    assert (line["label"], line["text"]) == ("Pay", "$90,000 per annum")


@pytest.mark.usefixtures("tagging_translator")
def test_plain_version_is_in_the_brief_language(member_client, brief):
    run_job(member_client, f"/briefs/{brief.id}/regenerate", outputLanguage="fr")

    [line] = get_brief(simplify_brief(member_client, brief))["plainContent"]["decisions"]

    assert line["text"] == f"[fr] {PLAIN_TEXT}"
