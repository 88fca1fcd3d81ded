import uuid

import pytest

from briefs.tests.factories import add_session, create_brief
from processing.handlers import questions
from processing.tests.runs import (
    edit_record,
    get_brief,
    get_outcome,
    get_result,
    get_task,
    record_follow_up,
    record_meeting,
    run_brief_job,
    run_job,
    run_waiting_steps,
    start_job,
)

pytestmark = pytest.mark.usefixtures("text_recognizer")

TRANSCRIPT = """
    Speaker 1: We decided to move the launch to June.
    Speaker 1: Ana to send the report by Friday.
    Speaker 2: I'll book the venue tomorrow. The catering costs $900.
"""


@pytest.fixture
def meeting(member_client):
    return record_meeting(member_client, TRANSCRIPT)


def ask_question(client, meeting, question):
    return get_brief(run_brief_job(client, meeting, "ask", question=question))["answers"][-1]


def edit_decision(client, meeting, text):
    brief = get_brief(meeting)
    [decision] = brief["content"]["decisions"]
    edit_record(client, f"/briefs/{brief['id']}", lineEdits=[{"lineId": decision["id"], "text": text}])


def test_answer_cites_its_segment(member, member_client, meeting):
    answer = ask_question(member_client, meeting, "How much is the catering?")

    segment = member.briefs.get().sessions.get().segments.get(text__contains="$900")
    assert answer["answer"] == "Speaker 2: “The catering costs $900.”"
    assert answer["citations"] == [{"segmentId": str(segment.id), "sessionId": str(segment.session_id)}]


def test_repeated_request_is_answered_and_charged_once(member_client, meeting):
    job_id = str(uuid.uuid4())
    run_brief_job(member_client, meeting, "ask", question="What was decided?", jobId=job_id)

    result = run_brief_job(member_client, meeting, "ask", question="What was decided?", jobId=job_id)

    assert get_outcome(result) == ("ready", 2)
    assert [answer["id"] for answer in get_brief(result)["answers"]] == [job_id]


def test_uncovered_question_is_a_charged_success(member_client, meeting):
    result = run_brief_job(member_client, meeting, "ask", question="How much does the venue cost?")

    [answer] = get_brief(result)["answers"]
    assert get_outcome(result) == ("ready", 2)
    assert (answer["answer"], answer["isAnswerable"], answer["citations"]) == ("Not covered in this content", False, [])


def test_other_briefs_are_not_searched(member_client, meeting):
    record_meeting(member_client, "Speaker 1: The new oven costs $400.")

    assert not ask_question(member_client, meeting, "How much is the oven?")["isAnswerable"]


def test_answer_uses_edited_line(member_client, meeting):
    edit_decision(member_client, meeting, "The launch moves to July.")

    assert ask_question(member_client, meeting, "When is the launch?")["answer"] == "The launch moves to July."


def test_removed_line_is_not_listed(member_client, meeting):
    edit_decision(member_client, meeting, None)

    assert not ask_question(member_client, meeting, "What was decided?")["isAnswerable"]


def test_superseded_line_is_not_listed(member, member_client):
    brief = create_brief(member, decision="The launch moves to March.")
    later_session = add_session(brief, decision="The launch moves to May.")
    content = brief.content
    content.sections["decisions"][0]["superseded_by_session_id"] = str(later_session.id)
    content.save()

    result = run_job(member_client, f"/briefs/{brief.id}/ask", question="What was decided?")

    assert get_brief(result)["answers"][0]["answer"] == "The launch moves to May."


def test_answer_uses_edited_due_date(member_client, meeting):
    edit_record(member_client, f"/tasks/{get_task(meeting, 'report')['id']}", dueDate="2027-03-09")

    answer = ask_question(member_client, meeting, "When is the report due?")

    assert answer["answer"] == "Ana: Send the report (deadline: Tuesday 9 March 2027)"


@pytest.mark.parametrize("question", ["What does Tom have to do?", "What do I have to do?"])
def test_answer_uses_edited_speaker(member_client, meeting, question):
    speaker = {"id": get_task(meeting, "venue")["ownerSpeakerId"], "name": "Tom", "isCurrentUser": True}
    edit_record(member_client, f"/briefs/{get_brief(meeting)['id']}", speakers=[speaker])

    assert (
        ask_question(member_client, meeting, question)["answer"]
        == "Tom: Book the venue (deadline: Thursday 4 March 2027)"
    )


@pytest.mark.usefixtures("tagging_translator")
def test_answer_is_in_the_brief_language(member_client):
    meeting = record_meeting(member_client, TRANSCRIPT, outputLanguage="fr")

    answer = ask_question(member_client, meeting, "What does Ana have to do?")

    assert answer["answer"] == "[fr] Ana: Send the report (deadline: Friday 5 March 2027)"


def test_question_in_another_language_goes_through_english(member_client, meeting, monkeypatch):
    translations = {"es": ["How much is the catering?"]}
    monkeypatch.setattr(
        "processing.languages.typed_text.translate_to_english", lambda texts, language, names: translations[language]
    )

    assert "$900" in ask_question(member_client, meeting, "¿Cuánto cuesta la comida de la fiesta?")["answer"]


def test_question_in_a_language_without_a_model_is_free(member_client, meeting):
    result = run_brief_job(member_client, meeting, "ask", question="Was wurde in der Besprechung entschieden?")

    assert get_outcome(result) == ("language_unavailable", 1)


def test_question_about_a_deleted_brief_is_free(member_client, meeting):
    brief_path = f"/briefs/{get_brief(meeting)['id']}"
    job_id = start_job(member_client, f"{brief_path}/ask", question="What was decided?")
    member_client.delete(brief_path)

    run_waiting_steps()

    assert get_outcome(get_result(member_client, job_id)) == ("cancelled", 1)


def test_session_that_is_split_out_meanwhile_is_not_quoted(member_client, meeting, monkeypatch):
    merged = record_follow_up(member_client, meeting, "Speaker 1: The band costs $700.")
    split_request = {"sessionId": get_brief(merged)["sessions"][1]["id"], "newBriefId": uuid.uuid4()}
    complete_job = questions.complete_job

    def complete_job_after_split(step):
        run_brief_job(member_client, meeting, "split", **split_request)
        return complete_job(step)

    monkeypatch.setattr(questions, "complete_job", complete_job_after_split)

    assert not ask_question(member_client, meeting, "How much is the band?")["isAnswerable"]
