"""Stores a new session as a brief of its own, or merges it into one. The caller holds the user's lock."""

from collections.abc import Collection

from django.utils import timezone

from analysis.writer import BuiltInWriter
from briefs.lines import Sections
from briefs.models import Brief, Session
from briefs.services.records import save_records
from processing.drafting import SessionDraft
from processing.languages.names import split_owners
from processing.languages.output import OutputTranslator, preload_first_available
from processing.results.lines import (
    arrange_sections,
    build_sections,
    join_sections,
    map_lines,
    replace_contents,
    translate_sections,
)
from processing.results.plain_lines import simplify_line, write_plain_texts
from processing.results.sessions import NewSession, insert_session
from processing.results.tasks import store_action_items


def translate_draft(draft: SessionDraft, language: str) -> OutputTranslator:
    """Falls back to the source language when `language` has no model."""
    return preload_first_available([language, draft.source.language], draft.list_texts(), names=draft.list_names())


def store_first_session(
    brief: Brief, session: Session, draft: SessionDraft, *, translator: OutputTranslator, requested_language: str
) -> None:
    session.brief = brief
    new_session = insert_session(session, draft, translator)
    brief.title, brief.source_language, brief.output_language = session.title, session.language, translator.language
    brief.unavailable_language = None if translator.language == requested_language else requested_language
    replace_contents(brief, build_sections(new_session), None)
    save_records(brief, *store_action_items(new_session))


def merge_session(
    brief: Brief, session: Session, draft: SessionDraft, *, translator: OutputTranslator, known_names: Collection[str]
) -> None:
    """The brief keeps its title and its language, which can differ from that of `translator`."""
    content, plain_content = brief.content, brief.plain_content
    assert content is not None
    if translator.language != brief.output_language:
        translator = translate_draft(draft, brief.output_language)
    if translator.language != brief.output_language:
        brief.unavailable_language = brief.output_language

    session.brief, session.merged_at = brief, timezone.now()
    new_session = insert_session(session, draft, translator)
    new_sections = build_sections(new_session)
    session_index = list(brief.sessions.all()).index(session)
    sections = arrange_sections(join_sections(content.sections, new_sections), brief, changed_index=session_index)
    plain_sections = (
        join_sections(plain_content.sections, simplify_sections(new_sections, new_session)) if plain_content else None
    )
    replace_contents(brief, sections, plain_sections)
    save_records(brief, *store_action_items(new_session, known_names=known_names))


def simplify_sections(sections: Sections, new_session: NewSession) -> Sections:
    """Uses the built-in rules, since a language model would hold the user's lock for too long."""
    segments, names = new_session.draft.source.english_segments, split_owners(new_session.draft.list_names())
    plain_texts = write_plain_texts(sections, BuiltInWriter(), segments=segments, names=names)
    english_sections = map_lines(sections, lambda line: simplify_line(line, plain_texts))
    return translate_sections(english_sections, new_session.translator)
