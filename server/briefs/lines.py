"""The JSON stored in `BriefContent.sections`. Ids are UUID strings."""

from collections.abc import Iterable, Iterator
from typing import TypedDict

SECTION_NAMES = ("summary", "key_points", "decisions", "follow_ups", "key_numbers", "concerns")


class Line(TypedDict):
    """`id` is the same in every content version. `source_text` and `source_label` are the untranslated analysis."""

    id: str
    session_id: str
    text: str
    label: str | None
    source_text: str
    source_label: str | None
    segment_ids: list[str]
    start_ms: int | None
    page: int | None
    superseded_by_session_id: str | None


# Has a key for each of SECTION_NAMES.
Sections = dict[str, list[Line]]


def iterate_lines(sections: Sections) -> Iterator[Line]:
    for section_name in SECTION_NAMES:
        yield from sections[section_name]


def collect_generated_texts(versions: Iterable[Sections]) -> set[tuple[str, str]]:
    """Returns (line id, text) pairs. An edit that equals one of them restores the line."""
    return {(line["id"], line["text"]) for sections in versions for line in iterate_lines(sections)}
