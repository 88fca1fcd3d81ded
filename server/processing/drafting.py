"""From a source text in any language to its brief. Jobs and management commands both call these functions."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field, replace
from datetime import date

from analysis.action_items import identify_speaker_names
from analysis.document_briefs import analyze_document
from analysis.meetings import analyze_meeting
from analysis.types import BriefDraft
from briefs.lines import SECTION_NAMES
from processing.languages.alignment import align_action_items, align_names
from processing.languages.source_text import SourceText
from processing.writer import get_writer


@dataclass(frozen=True)
class SessionDraft:
    """The texts of `brief` are English. Its owners, deadline expressions and spans are those of the source text."""

    source: SourceText
    brief: BriefDraft
    speaker_names: Mapping[str, str] = field(default_factory=dict)

    def list_texts(self) -> list[str]:
        lines = [line for section_name in SECTION_NAMES for line in getattr(self.brief, section_name)]
        line_texts = [text for line in lines for text in (line.text, line.label) if text]
        return [self.brief.title, *line_texts, *(item.text for item in self.brief.action_items)]

    def list_names(self) -> list[str | None]:
        return [*self.speaker_names.values(), *(item.owner for item in self.brief.action_items)]


def draft_meeting(source: SourceText, *, reference_date: date, known_names: Collection[str] = ()) -> SessionDraft:
    brief = analyze_meeting(source.english_segments, reference_date=reference_date, known_names=known_names)
    brief = get_writer().revise_summary(brief, source.english_segments)
    english_names = identify_speaker_names(source.english_segments, known_names=known_names)
    source_names = align_names(english_names.values(), source)
    speaker_names = {label: source_names.get(name, name) for label, name in english_names.items()}
    return SessionDraft(source, align_brief(brief, source), speaker_names)


def draft_document(source: SourceText, *, reference_date: date) -> SessionDraft:
    brief = analyze_document(source.english_segments, reference_date=reference_date)
    brief = get_writer().revise_summary(brief, source.english_segments)
    return SessionDraft(source, align_brief(brief, source))


def align_brief(brief: BriefDraft, source: SourceText) -> BriefDraft:
    return replace(brief, action_items=tuple(align_action_items(brief.action_items, source)))
