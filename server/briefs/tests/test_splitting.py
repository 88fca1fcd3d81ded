import uuid
from datetime import date

import pytest

from briefs.models import Brief, Task
from briefs.services.records import replace_content
from briefs.services.splitting import split_session
from briefs.tests.factories import add_answer, add_mention, add_session, create_brief, create_task
from common.errors import ApiError
from uploads.tests.factories import create_upload


@pytest.fixture
def brief(member):
    return create_brief(member, title="Launch", decision="Launch in March.")


@pytest.fixture
def first_session(brief):
    return brief.sessions.first()


@pytest.fixture
def second_session(brief):
    return add_session(brief, title="Budget", decision="Cut the budget.", upload=create_upload(brief.user))


def split_out(session, new_brief_id=None):
    """Returns the source and the new brief as stored."""
    new_brief_id = new_brief_id or uuid.uuid4()
    split_session(user=session.brief.user, brief_id=session.brief_id, session_id=session.id, new_brief_id=new_brief_id)
    return Brief.objects.get(id=session.brief_id), Brief.objects.get(id=new_brief_id)


def get_decisions(content):
    return [line["text"] for line in content.sections["decisions"]]


def test_session_moves_with_its_segments_and_audio(first_session, second_session):
    source, target = split_out(second_session)

    moved_session = target.sessions.get()
    assert source.sessions.get() == first_session
    assert (moved_session.upload, moved_session.merged_at) == (second_session.upload, None)
    assert moved_session.segments.get().text == "Cut the budget."


def test_each_brief_has_the_title_and_lines_of_its_own_session(second_session):
    source, target = split_out(second_session)

    assert (source.title, get_decisions(source.content), source.content.version) == ("Launch", ["Launch in March."], 3)
    assert (target.title, get_decisions(target.content), target.content.version) == ("Budget", ["Cut the budget."], 1)
    assert source.topic_key != target.topic_key


def test_source_is_renamed_when_its_first_session_moves(first_session, second_session):
    source, _ = split_out(first_session)

    assert (source.title, source.sessions.get().merged_at) == ("Budget", None)


def test_edited_title_stays(brief, first_session, second_session):
    Brief.objects.update(title="My launch", is_title_edited=True)

    source, _ = split_out(first_session)

    assert source.title == "My launch"


def test_line_superseded_by_the_moved_session_is_current_again(brief, second_session):
    sections = brief.content.sections
    sections["decisions"][0]["superseded_by_session_id"] = str(second_session.id)
    replace_content(brief=brief, sections=sections, language="en")

    source, _ = split_out(second_session)

    assert source.content.sections["decisions"][0]["superseded_by_session_id"] is None


def test_plain_content_is_split_too(brief, second_session):
    replace_content(brief=brief, sections=brief.content.sections, language="en", is_plain_language=True)

    for result in split_out(second_session):
        assert get_decisions(result.plain_content) == get_decisions(result.content)
        assert result.plain_content.source_version == result.content.version


def test_line_edits_follow_their_lines(brief, second_session):
    first_id, second_id = (line["id"] for line in brief.content.sections["decisions"])
    Brief.objects.update(line_edits={first_id: "Launch in May.", second_id: None})

    source, target = split_out(second_session)

    assert (source.line_edits, target.line_edits) == ({first_id: "Launch in May."}, {second_id: None})


def test_answer_follows_its_best_citation(brief, first_session, second_session):
    add_answer(brief, second_session, first_session)
    uncited_answer = add_answer(brief)

    source, target = split_out(second_session)

    assert source.answers.get() == uncited_answer
    assert [citation["session_id"] for citation in target.answers.get().citations] == [str(second_session.id)]


def test_task_of_the_moved_session_keeps_its_id(first_session, second_session):
    first_task, second_task = create_task(first_session), create_task(second_session)

    source, target = split_out(second_session)

    assert (source.tasks.get(), target.tasks.get()) == (first_task, second_task)
    assert target.tasks.get().revision == target.revision == source.revision > second_task.revision


def test_task_of_both_sessions_has_each_sessions_date(first_session, second_session):
    add_mention(create_task(first_session, due_date=date(2026, 3, 6)), second_session, due_date=date(2026, 3, 10))

    briefs = split_out(second_session)

    assert [brief.tasks.get().get_values().due_date for brief in briefs] == [date(2026, 3, 6), date(2026, 3, 10)]


def test_done_state_edits_and_deletion_survive_in_both_briefs(first_session, second_session):
    add_mention(create_task(first_session), second_session)
    Task.objects.update(done=True, deleted=True, edited_fields=["owner"], edited_owner="Tom")

    tasks = [brief.tasks.get() for brief in split_out(second_session)]

    assert [(task.done, task.deleted, task.get_values().owner) for task in tasks] == [(True, True, "Tom")] * 2


def test_only_session_cannot_be_split_out(first_session):
    with pytest.raises(ApiError, match="only session"):
        split_out(first_session)


def test_new_brief_id_must_be_unused(member, second_session):
    with pytest.raises(ApiError, match="in use"):
        split_out(second_session, create_brief(member).id)
