from datetime import date, timedelta

import pytest

from briefs.tests.factories import FIRST_RECORDED_AT, add_mention, add_session, create_brief, create_task

FRIDAY = date(2026, 3, 6)
TUESDAY = date(2026, 3, 10)


@pytest.fixture
def task(member):
    session = create_brief(member).sessions.get()
    return create_task(session, owner_speaker=session.speakers.get(), due_date=FRIDAY, deadline_expression="by Friday")


def test_later_mention_changes_only_the_values_that_it_gives(task):
    add_mention(task, add_session(task.brief), due_date=TUESDAY, deadline_expression="Tuesday")

    values = task.get_values()

    assert (values.owner, values.due_date, values.deadline_expression) == ("Ana", TUESDAY, "Tuesday")


def test_mentions_count_in_recording_order(task):
    add_mention(task, add_session(task.brief, recorded_at=FIRST_RECORDED_AT - timedelta(days=1)), owner="Tom")

    assert task.get_values().owner == "Ana"


def test_vague_deadline_does_not_replace_a_date(task):
    add_mention(task, add_session(task.brief), deadline_expression="soon")

    assert (task.get_values().due_date, task.get_values().deadline_expression) == (FRIDAY, "by Friday")


def test_unnamed_speaker_replaces_a_named_owner(task):
    session = add_session(task.brief)
    add_mention(task, session, owner_speaker=session.speakers.get())

    assert (task.get_values().owner, task.get_values().owner_speaker_id) == (None, session.speakers.get().id)


def test_override_with_none_clears_the_extracted_value(task):
    task.set_override("due_date", None)

    assert task.get_values().due_date is None


def test_edited_owner_is_no_speaker(task):
    task.set_override("owner", "Tom")

    assert (task.get_values().owner, task.get_values().owner_speaker_id) == ("Tom", None)
