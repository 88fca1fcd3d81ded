import json
import uuid

import pytest

from briefs.services.splitting import split_session
from briefs.tests.factories import add_session, create_brief
from common.tests.responses import get_error
from sync.tests.device import get_changes, put_brief


@pytest.fixture
def brief(member):
    brief = create_brief(member)
    add_session(brief)
    return brief


@pytest.fixture
def edit_brief(member_client, brief):
    return lambda **changes: put_brief(member_client, brief.id, **changes).json()


def build_line_edit(brief, line_index, text):
    return {"lineId": brief.content.sections["decisions"][line_index]["id"], "text": text}


def build_speaker_change(session, name):
    return {"id": str(session.speakers.get().id), "name": name, "isCurrentUser": False}


def get_speaker_names(brief_record):
    return [session["speakers"][0]["name"] for session in brief_record["sessions"]]


def test_rename_marks_the_title_as_edited_and_raises_the_revision(brief, edit_brief):
    result = edit_brief(title="Q2 launch")

    assert (result["title"], result["isTitleEdited"]) == ("Q2 launch", True)
    assert result["revision"] > brief.revision


def test_older_write_loses_whatever_the_arrival_order(edit_brief):
    edit_brief(title="Newer", minutes_ago=1)

    assert edit_brief(title="Older", minutes_ago=2)["title"] == "Newer"


def test_older_write_to_another_field_survives(edit_brief):
    edit_brief(title="Renamed")

    result = edit_brief(showsOriginal=True, minutes_ago=5)

    assert (result["title"], result["showsOriginal"]) == ("Renamed", True)


def test_write_from_a_fast_clock_does_not_block_later_writes(edit_brief):
    edit_brief(title="From the future", minutes_ago=-600)

    assert edit_brief(title="Later")["title"] == "Later"


def test_edits_to_different_lines_both_survive(brief, edit_brief):
    edits = [build_line_edit(brief, 0, "Launch in May."), build_line_edit(brief, 1, None)]
    edit_brief(lineEdits=edits[:1])

    result = edit_brief(lineEdits=edits[1:], minutes_ago=5)

    assert result["lineEdits"] == sorted(edits, key=lambda edit: edit["lineId"])


def test_generated_text_restores_a_line_against_older_edits(brief, edit_brief):
    generated_text = brief.content.sections["decisions"][0]["text"]
    edit_brief(lineEdits=[build_line_edit(brief, 0, None)], minutes_ago=9)
    edit_brief(lineEdits=[build_line_edit(brief, 0, generated_text)])

    assert edit_brief(lineEdits=[build_line_edit(brief, 0, "Older")], minutes_ago=5)["lineEdits"] == []


def test_last_write_wins_per_speaker(brief, edit_brief):
    first_session, second_session = brief.sessions.all()
    edit_brief(speakers=[build_speaker_change(first_session, "Ana")])

    older_changes = [build_speaker_change(first_session, "Anna"), build_speaker_change(second_session, "Tom")]

    assert get_speaker_names(edit_brief(speakers=older_changes, minutes_ago=5)) == ["Ana", "Tom"]


def test_offline_edits_follow_a_session_that_was_split_out(member, member_client, brief, edit_brief):
    session = brief.sessions.last()
    line_edit = build_line_edit(brief, 1, "Launch in May.")
    split_session(user=member, brief_id=brief.id, session_id=session.id, new_brief_id=uuid.uuid4())
    since = get_changes(member_client)["since"]

    edit_brief(lineEdits=[line_edit], speakers=[build_speaker_change(session, "Tom")])

    [new_brief] = get_changes(member_client, since)["briefs"]
    assert (new_brief["lineEdits"], get_speaker_names(new_brief)) == ([line_edit], ["Tom"])


def test_edit_to_a_line_or_speaker_that_is_gone_does_not_block_the_rest(edit_brief):
    result = edit_brief(
        title="Renamed",
        lineEdits=[{"lineId": uuid.uuid4(), "text": None}],
        speakers=[{"id": uuid.uuid4(), "name": "Tom", "isCurrentUser": False}],
    )

    assert (result["title"], result["lineEdits"]) == ("Renamed", [])


def test_generated_fields_cannot_be_written(edit_brief):
    expected = edit_brief()

    assert edit_brief(topicKey="other", outputLanguage="fr", revision=99) == expected


def test_characters_that_postgresql_cannot_store_are_dropped(member_client, brief):
    body = json.dumps({"updatedAt": "2026-03-03T10:00:00Z", "title": "Q2\x00 launch \ud83d🚀"})

    response = member_client.put(f"/briefs/{brief.id}", body, content_type="application/json")

    assert response.json()["title"] == "Q2 launch 🚀"


@pytest.mark.parametrize("title", ["", "\x00", "x" * 1001, None])
def test_invalid_title_is_refused(member_client, brief, title):
    assert get_error(put_brief(member_client, brief.id, title=title)) == (400, "invalid_request")


def test_unknown_brief_is_not_found(member_client):
    assert get_error(put_brief(member_client, uuid.uuid4(), title="Renamed")) == (404, "not_found")
