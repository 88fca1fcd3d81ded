"""Splits passages into statements: sentences, fields and table rows, each with its position and heading."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from analysis.document_briefs.quantities import find_quantities
from analysis.document_briefs.vocabulary import WORDS
from analysis.passages import CELL_SEPARATOR, SUPERSCRIPT_DIGITS, get_marker_length, iterate_bounded_ranges
from analysis.text import Token, tokenize
from analysis.types import EvidenceSpan, Segment, SpanKind

FIELD_PATTERN = re.compile(r"(?P<label>[^\W_][^:]{0,70}): +(?P<value>.+)")
FINAL_AMOUNT_PATTERN = re.compile(
    r"(?P<label>[^\W_][^:$£€]{1,60}?(?<!\.\d\d))[ .–—-]* (?P<value>-?[$£€]\s?[\d,.]*\d|[\d,]+\.\d\d)"
)
FOOTNOTE_MARK_PATTERN = re.compile(rf"(?<!\bm)(?<!\b[kc]m)[{SUPERSCRIPT_DIGITS}]")
OPEN_CONDITION_PATTERN = re.compile(
    r"(?<!know )\b(?:if|unless|when|because)\b(?:(?!\b(?:must|shall|should|please)\b|, ).)*$", re.IGNORECASE
)
PAGE_REFERENCE_PATTERN = re.compile(r" (\d{1,3})$")
MIN_CONTENTS_LENGTH = 3
MAX_LABEL_WORD_COUNT = 8
MAX_RUN_IN_WORD_COUNT = 5


@dataclass(frozen=True, eq=False)
class Statement:
    """`text` starts at `offset` in its segment. `lead_in` is the statement that opens its list: "Tenant shall:"."""

    text: str
    segment_index: int
    offset: int = 0
    heading: str = ""
    lead_in: "Statement | None" = None

    @cached_property
    def tokens(self) -> list[Token]:
        return tokenize(self.text)

    @cached_property
    def words(self) -> list[str]:
        return [token.word for token in self.tokens]

    @cached_property
    def cells(self) -> list[str]:
        return self.text.split(CELL_SEPARATOR)

    @cached_property
    def fields(self) -> dict[str, str]:
        """The values by label: one for "Deposit: $900", and several for a table row."""
        return dict(filter(None, map(split_field, self.cells)))

    @property
    def is_row(self) -> bool:
        return len(self.cells) > 1

    @property
    def position(self) -> tuple[int, int]:
        return self.segment_index, self.offset

    def find_field(self, class_name: str) -> str | None:
        """Returns the value whose label is in `WORDS[class_name]`."""
        return next((value for label, value in self.fields.items() if label.lower() in WORDS[class_name]), None)

    def is_in_condition(self, offset: int) -> bool:
        """Example: "within a year" in "If you leave within a year, you must repay it"."""
        return bool(OPEN_CONDITION_PATTERN.search(self.text[:offset]))

    def build_span(self, kind: SpanKind, start: int, end: int) -> EvidenceSpan:
        """`start` and `end` are offsets into `text`."""
        return EvidenceSpan(kind, self.segment_index, self.offset + start, self.offset + end)


def split_field(text: str) -> tuple[str, str] | None:
    """Examples: "Due date: 31 March", and "TOTAL $48.20" from a photographed receipt."""
    match = FIELD_PATTERN.fullmatch(text) or FINAL_AMOUNT_PATTERN.fullmatch(text)
    words = match["label"].lower().split() if match else []
    if not match or len(words) > MAX_LABEL_WORD_COUNT or words[-1] in ("is", "are", "be", "of", "follows"):
        return None
    return match["label"].strip(), match["value"]


def build_statements(segments: Sequence[Segment]) -> list[Statement]:
    statements: list[Statement] = []
    heading, lead_in = "", None
    contents_indexes = find_contents_entries(segments)
    for index, segment in enumerate(segments):
        if index in contents_indexes:
            continue
        if segment.is_heading:
            heading, lead_in = segment.text[get_marker_length(segment.text) :].rstrip(".:"), None
            # Bold type also sets off a demand such as "Please pay by 31 March".
            if not find_quantities(heading):
                continue
        sentences = list(split_sentences(segment.text))
        if len(sentences) > 1 and is_run_in_heading(sentences[0][1]):
            heading, lead_in = sentences.pop(0)[1].rstrip("."), None
        if not (get_marker_length(segment.text) or segment.text[:1].islower()):
            lead_in = None
        statements += (Statement(text, index, offset, heading, lead_in) for offset, text in sentences)
        if sentences and segment.text.endswith(":"):
            lead_in = statements[-1]
    return statements


def find_contents_entries(segments: Sequence[Segment]) -> set[int]:
    """Returns the indexes of a table of contents: consecutive passages that end in rising page numbers."""
    runs: list[list[int]] = [[]]
    previous_page, last_page = 0, segments[-1].page or 1
    for index, segment in enumerate(segments):
        match = PAGE_REFERENCE_PATTERN.search(segment.text[-5:])
        page = int(match[1]) if match else 0
        if page == 0 or page < previous_page:
            runs.append([])
        if page:
            runs[-1].append(index)
        previous_page = page
    return {
        index
        for run in runs
        if len(run) >= MIN_CONTENTS_LENGTH and (last_page > 2 or "contents" in segments[run[0] - 1].text.lower())
        for index in run
    }


def split_sentences(text: str) -> Iterator[tuple[int, str]]:
    """Yields offset and text, without the list marker. Footnote marks become spaces, which keeps the offsets."""
    for start, end in [(0, len(text))] if CELL_SEPARATOR in text else iterate_bounded_ranges(text):
        sentence = FOOTNOTE_MARK_PATTERN.sub(" ", text[start + get_marker_length(text[start:end]) : end]).lstrip()
        if any(map(str.isalnum, sentence)):
            yield end - len(sentence), sentence.rstrip()


def is_run_in_heading(sentence: str) -> bool:
    """Example: "Late payment." in "4. Late payment. A fee of $50 applies."."""
    words = sentence.rstrip(".").lower().split()
    if len(words) > MAX_RUN_IN_WORD_COUNT or not sentence.endswith(".") or re.search(r"[\d:]", sentence):
        return False
    is_title = len(words) <= 2 or sentence.split()[-1][0].isupper()
    return is_title and WORDS["auxiliary"].isdisjoint(words) and WORDS["pronoun"].isdisjoint(words)
