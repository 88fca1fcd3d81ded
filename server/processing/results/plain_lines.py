"""The English wording of a brief's plain version."""

from collections.abc import Collection, Mapping, Sequence

from analysis.types import Segment
from analysis.writer import Writer
from briefs.lines import Line, Sections, iterate_lines


def write_plain_texts(
    sections: Sections, writer: Writer, *, segments: Sequence[Segment], names: Collection[str]
) -> dict[str, str]:
    """Maps the wording of each line to its plain text."""
    texts = list(dict.fromkeys(map(get_wording, iterate_lines(sections))))
    return dict(zip(texts, writer.simplify_texts(texts, segments=segments, names=names), strict=True))


def get_wording(line: Line) -> str:
    """Of a key number only the label is rewritten, never the value."""
    return line["source_label"] or line["source_text"]


def simplify_line(line: Line, plain_texts: Mapping[str, str]) -> Line:
    """A line of a session that was merged after `plain_texts` were written stays as it is."""
    text = plain_texts.get(get_wording(line), get_wording(line))
    return {**line, "source_label": text} if line["source_label"] else {**line, "source_text": text}
