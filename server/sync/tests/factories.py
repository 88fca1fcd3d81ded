import uuid

from briefs.services.records import replace_content
from briefs.tests.factories import add_answer, add_mention, add_session, build_line, create_brief, create_task
from sync.tests.device import put_brief, put_task
from uploads.tests.factories import create_upload


def create_edited_brief(user, client):
    """A merged brief with audio, every kind of child record and every kind of edit."""
    brief = create_brief(user, decision=" Lanzamos en marzo 🚀\n", language="es", upload=create_upload(user))
    first_session, second_session = brief.sessions.get(), add_session(brief)
    speaker = first_session.speakers.get()
    first_session.segments.create(index=1, page=2, is_heading=True, text="Riesgos", english_text="Risks")
    add_answer(brief, first_session, second_session)

    sections = brief.content.sections
    sections["decisions"][0]["superseded_by_session_id"] = str(second_session.id)
    sections["key_numbers"] = [{**build_line(first_session, "$4,200"), "label": "Renta", "source_label": "Rent"}]
    content = replace_content(brief=brief, sections=sections, language="en")
    replace_content(
        brief=brief, sections=sections, language="en", is_plain_language=True, source_version=content.version
    )

    task = create_task(first_session, owner_speaker=speaker, deadline_expression="el viernes", start_ms=1200)
    add_mention(task, second_session, owner="Tom")
    brief.tasks.update(plan=["Redactar el informe"], source_plan=["Draft the report"])
    put_task(client, task.id, done=True, dueDate=None, text="Send the final report", reminderTime="08:00")
    client.delete(f"/tasks/{create_task(second_session).id}")
    put_task(client, uuid.uuid4(), briefId=brief.id, text="Call the venue", plan=["Find the number"])
    put_brief(
        client,
        brief.id,
        title="Our launch",
        lineEdits=[{"lineId": sections["decisions"][1]["id"], "text": None}],
        speakers=[{"id": speaker.id, "name": "Ana", "isCurrentUser": True}],
    )
    return brief
