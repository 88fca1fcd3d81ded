"""Builds and translates the lines of a brief's content."""

import uuid
from collections.abc import Callable, Sequence
from typing import cast

from analysis.summaries import find_superseded_lines
from analysis.types import BriefLine
from briefs.lines import SECTION_NAMES, Line, Sections, iterate_lines
from briefs.models import Brief
from briefs.services.records import replace_content
from processing.languages.output import OutputTranslator
from processing.results.sessions import NewSession

# For each section, those of a later session that can replace its lines. Only a decision replaces a decision.
SUPERSEDING_SECTIONS = {
    "summary": ("summary",),
    "key_points": ("key_points", "decisions"),
    "decisions": ("decisions",),
    "follow_ups": ("follow_ups", "decisions"),
}


def build_sections(new_session: NewSession) -> Sections:
    brief = new_session.draft.brief
    sections = {name: [build_line(line, new_session) for line in getattr(brief, name)] for name in SECTION_NAMES}
    return translate_sections(sections, new_session.translator)


def build_line(line: BriefLine, new_session: NewSession) -> Line:
    fields = {
        "id": str(uuid.uuid4()),
        "session_id": str(new_session.session.id),
        "text": line.text,
        "label": line.label,
        "source_text": line.text,
        "source_label": line.label,
        "superseded_by_session_id": None,
    }
    return cast(Line, fields | new_session.build_evidence(line.segment_indexes))


def map_lines(sections: Sections, convert_line: Callable[[Line], Line]) -> Sections:
    return {name: list(map(convert_line, lines)) for name, lines in sections.items()}


def list_source_texts(sections: Sections) -> list[str]:
    return [text for line in iterate_lines(sections) for text in (line["source_text"], line["source_label"]) if text]


def translate_sections(sections: Sections, translator: OutputTranslator) -> Sections:
    def translate_line(line: Line) -> Line:
        label = line["source_label"] and translator.translate_text(line["source_label"])
        return {**line, "text": translator.translate_text(line["source_text"]), "label": label}

    translator.preload_texts(list_source_texts(sections))
    return map_lines(sections, translate_line)


def join_sections(first: Sections, second: Sections) -> Sections:
    return {name: first[name] + second[name] for name in SECTION_NAMES}


def arrange_sections(sections: Sections, brief: Brief, *, changed_index: int = 0) -> Sections:
    """Sorts the lines by session, and marks those that a later session repeats or reverses.

    The marks left by the sessions before `changed_index` are kept, so that appending a session costs one comparison.
    """
    session_ids = [str(session_id) for session_id in brief.sessions.values_list("id", flat=True)]
    arranged_sections = {
        name: sorted((line.copy() for line in lines), key=lambda line: session_ids.index(line["session_id"]))
        for name, lines in sections.items()
    }
    for line in iterate_lines(arranged_sections):
        if line["superseded_by_session_id"] in session_ids[changed_index:]:
            line["superseded_by_session_id"] = None
    for index in range(max(changed_index, 1), len(session_ids)):
        mark_superseded_lines(arranged_sections, session_ids[:index], session_ids[index])
    return arranged_sections


def mark_superseded_lines(sections: Sections, earlier_session_ids: Sequence[str], session_id: str) -> None:
    for name, superseding_names in SUPERSEDING_SECTIONS.items():
        current_lines = [line for line in sections[name] if not line["superseded_by_session_id"]]
        earlier_lines = [line for line in current_lines if line["session_id"] in earlier_session_ids]
        candidates = [line for other_name in superseding_names for line in sections[other_name]]
        later_texts = [line["source_text"] for line in candidates if line["session_id"] == session_id]
        for index in find_superseded_lines([line["source_text"] for line in earlier_lines], later_texts):
            earlier_lines[index]["superseded_by_session_id"] = session_id


def replace_contents(brief: Brief, sections: Sections, plain_sections: Sections | None) -> None:
    """Stores the next version. The plain content, if the brief has one, takes its order and marks from `sections`."""
    content = replace_content(brief=brief, sections=sections, language=brief.output_language)
    if plain_sections is None:
        return
    plain_lines = {line["id"]: line for line in iterate_lines(plain_sections)}

    def get_plain_line(line: Line) -> Line:
        return {**plain_lines.get(line["id"], line), "superseded_by_session_id": line["superseded_by_session_id"]}

    replace_content(
        brief=brief,
        sections=map_lines(sections, get_plain_line),
        language=content.language,
        is_plain_language=True,
        source_version=content.version,
    )
