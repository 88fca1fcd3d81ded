import pytest

import translation
from briefs.models import QA, Task
from common.languages import LANGUAGE_CODES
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
from processing.tests.spanish import SPANISH_TRANSCRIPT

pytestmark = pytest.mark.usefixtures("text_recognizer")


def change_language(client, result, language):
    return run_brief_job(client, result, "regenerate", outputLanguage=language)


def list_texts(result):
    brief = get_brief(result)
    lines = [*brief["content"]["summary"], *brief["content"]["decisions"]]
    return [brief["title"], *(record["text"] for record in [*lines, *result["tasks"]])]


def get_segments(client, result):
    return client.get(f"/sessions/{get_brief(result)['sessions'][0]['id']}/transcript").json()["segments"]


@pytest.mark.usefixtures("tagging_translator")
class TestBriefLanguage:
    def test_brief_is_translated_and_the_transcript_is_not(self, member_client):
        result = record_meeting(member_client, outputLanguage="fr")

        assert all(text.startswith("[fr] ") for text in list_texts(result))
        assert get_segments(member_client, result)[1]["text"] == "Ana to send the report by Friday."

    def test_each_change_translates_the_original(self, member_client):
        english_result = record_meeting(member_client)
        change_language(member_client, english_result, "fr")

        result = change_language(member_client, english_result, "de")

        assert list_texts(result) == [f"[de] {text}" for text in list_texts(english_result)]
        assert (get_brief(result)["content"]["version"], get_brief(result)["outputLanguage"]) == (3, "de")

    def test_change_keeps_owners_dates_ticks_and_edits(self, member_client):
        first_result = record_meeting(member_client)
        brief, task_id = get_brief(first_result), get_task(first_result, "report")["id"]
        line_edits = [{"lineId": brief["content"]["decisions"][0]["id"], "text": "June it is"}]
        edit_record(member_client, f"/briefs/{brief['id']}", title="Launch", lineEdits=line_edits)
        edit_record(member_client, f"/tasks/{task_id}", text="Email it", done=True)

        result = change_language(member_client, first_result, "fr")

        task = get_task(result, "report")
        assert (get_brief(result)["title"], get_brief(result)["lineEdits"]) == ("Launch", line_edits)
        assert (task["id"], task["text"], task["done"]) == (task_id, "Email it", True)
        assert (task["owner"], task["dueDate"]) == ("Ana", "2027-03-05")

    def test_change_translates_answers_and_plans(self, member_client):
        first_result = record_meeting(member_client, outputLanguage="fr")
        Task.objects.update(plan=["[fr] Draft it"], source_plan=["Draft it"])
        QA.objects.create(
            brief_id=get_brief(first_result)["id"], answer="[fr] In June", source_answer="In June", is_answerable=True
        )

        result = change_language(member_client, first_result, "de")

        assert get_brief(result)["answers"][0]["answer"] == "[de] In June"
        assert get_task(result, "report")["plan"] == ["[de] Draft it"]

    def test_change_to_the_current_language_is_free(self, member_client):
        assert get_outcome(change_language(member_client, record_meeting(member_client), "en")) == ("ready", 1)

    def test_follow_up_takes_the_language_of_its_brief(self, member_client):
        first_result = record_meeting(member_client, outputLanguage="fr")

        result = record_follow_up(member_client, first_result, "Speaker 1: Tom to order banners.", outputLanguage="de")

        assert all(text.startswith("[fr] ") for text in list_texts(result))


@pytest.mark.usefixtures("spanish_translator")
class TestSpokenLanguage:
    def test_task_has_the_owner_and_the_words_of_the_source(self, member_client):
        result = record_meeting(member_client, SPANISH_TRANSCRIPT)

        task, text = get_task(result, "report"), get_segments(member_client, result)[1]["text"]
        quotes = {span["kind"]: text[span["start"] : span["end"]] for span in task["mentions"][0]["spans"]}
        assert (get_brief(result)["sourceLanguage"], task["owner"], task["dueDate"]) == ("es", "Ana", "2027-03-05")
        assert quotes == {"owner": "Ana", "task": "enviará el informe", "deadline": "el viernes"}

    def test_date_change_resolves_a_translated_deadline(self, member_client):
        first_result = record_meeting(member_client, SPANISH_TRANSCRIPT)

        result = redate_session(member_client, first_result, "2027-03-08T10:00:00Z")

        assert get_task(result, "report")["dueDate"] == "2027-03-12"


def test_api_and_translation_list_the_same_languages():
    assert set(LANGUAGE_CODES) == set(translation.LANGUAGE_CODES)


class TestMissingModel:
    def test_spoken_language_is_not_offered_without_its_translation_model(self, client, monkeypatch):
        monkeypatch.setattr("processing.views.languages.can_transcribe", lambda code, model_directory: True)

        assert client.get("/languages").json()["spoken"] == ["en"]

    def test_server_offers_only_english(self, client):
        assert client.get("/languages").json() == {"spoken": ["en"], "output": ["en"]}

    def test_new_brief_arrives_in_the_spoken_language_and_says_so(self, member_client):
        brief = get_brief(record_meeting(member_client, outputLanguage="fr"))

        assert (brief["outputLanguage"], brief["unavailableLanguage"]) == ("en", "fr")

    def test_language_change_fails_free_of_charge(self, member_client):
        first_result = record_meeting(member_client)

        result = change_language(member_client, first_result, "fr")

        assert get_outcome(result) == ("language_unavailable", 1)
        assert member_client.get(f"/briefs/{result['job']['briefId']}").json()["brief"] == get_brief(first_result)

    def test_transcript_in_another_language_fails_free_of_charge(self, member_client):
        assert get_outcome(record_meeting(member_client, SPANISH_TRANSCRIPT)) == ("language_unavailable", 0)
