"""Finds what a document is, who it is from and whom it binds."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from analysis.document_briefs.quantities import DATE_PATTERN
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS, build_alternation, get_class_pattern, has_phrase
from analysis.document_briefs.wording import DEFINITION_PATTERN, convert_to_name_case
from analysis.passages import CELL_SEPARATOR, get_marker_length
from analysis.types import BriefLine, Segment

OPENING_SEGMENT_COUNT = 25
LETTERHEAD_SEGMENT_COUNT = 4
MAX_NAME_WORD_COUNT = 7
MAX_CAPTION_WORD_COUNT = 14

_NAME_WORD = r"(?:(?:[A-Z]\.){2,}|[A-ZÀ-Þ][\w&'’-]*\.?)"
NAME = rf"{_NAME_WORD}(?:(?: | & | of |, (?=Inc|LLC|Ltd|LLP|L\.P)){_NAME_WORD}){{0,6}}"
_PARTY_DESCRIPTION = r"[ ,][^()]{0,160}?(?:\([^()]*\)|[\"“][\w ]+,?[\"”])"
PARTIES_PATTERN = re.compile(rf"\b(?i:between):? ({NAME})(?:{_PARTY_DESCRIPTION})?,? and ({NAME}(?: and {NAME})?)")
ADDRESS_PATTERN = re.compile(
    rf"\b\d+[A-Za-z]? (?:[A-Z][a-z]+ ){{1,3}}(?=[A-Z]){build_alternation(WORDS['street_word'])}\b"
)
FIELD_LABEL_PATTERN = re.compile(r"\b(?:to|date|number|no|period|for|total|by|from)\.?(?::|$)|terms:", re.IGNORECASE)
SALUTATION_PATTERN = re.compile(r"(?:Dear|Hi|Hello) ")


@dataclass(frozen=True)
class Profile:
    """Each part has its text and its segment. `caption` is the document's own title, and `subject` its "Re:" line."""

    caption: BriefLine | None
    subject: BriefLine | None
    issuer: BriefLine | None
    recipient: BriefLine | None
    issue_date: BriefLine | None
    premises: BriefLine | None
    parties: Sequence[BriefLine]

    def has_type(self, class_name: str) -> bool:
        """The last type in the caption counts: a "Lease Renewal Notice" is a notice."""
        types = get_class_pattern("document_type").findall(self.caption.text.lower() if self.caption else "")
        return bool(types) and types[-1] in WORDS[class_name]


def build_profile(segments: Sequence[Segment], statements: Sequence[Statement]) -> Profile:
    segments = segments[:OPENING_SEGMENT_COUNT]
    statements = [statement for statement in statements if statement.segment_index < OPENING_SEGMENT_COUNT]
    header_lines = list(iterate_header_lines(segments))
    caption = find_caption(header_lines, segments)
    recipient = find_field(statements, "recipient_label") or find_addressee(segments)
    return Profile(
        caption=caption,
        subject=find_field(statements, "subject_label") or find_letter_subject(segments),
        issuer=find_issuer(statements, [line for line in header_lines if line != recipient], caption),
        recipient=recipient,
        issue_date=find_field(statements, "issue_date_label") or find_date_line(header_lines),
        premises=find_premises(statements),
        parties=find_parties(statements),
    )


def iterate_header_lines(segments: Sequence[Segment]) -> Iterator[BriefLine]:
    """Yields the short lines and cells above the first paragraph."""
    for index, segment in enumerate(segments):
        is_sentence = segment.text.endswith(".") and len(segment.text.split()) > MAX_NAME_WORD_COUNT
        if SALUTATION_PATTERN.match(segment.text) or (is_sentence and not segment.is_heading):
            return
        for cell in segment.text.split(CELL_SEPARATOR):
            if len(cell.split()) <= MAX_CAPTION_WORD_COUNT and not get_marker_length(cell):
                yield BriefLine(convert_to_name_case(cell), (index,))


def find_caption(header_lines: Sequence[BriefLine], segments: Sequence[Segment]) -> BriefLine | None:
    """Prefers a line that names a type of document, and then the first heading. A letter starts with its sender."""
    is_letter = any(SALUTATION_PATTERN.match(segment.text) for segment in segments)
    typed_lines = (line for line in header_lines if names_document_type(line.text))
    has_sender = is_letter and not any(is_descriptive_heading(line, segments) for line in header_lines[:1])
    headings = (line for line in header_lines[has_sender:] if can_be_caption(line, segments))
    return next(typed_lines, None) or next(headings, None)


def is_descriptive_heading(line: BriefLine, segments: Sequence[Segment]) -> bool:
    """Example: "School Trip to Whitby", but not "Bank of Avon"."""
    has_preposition = not {"to", "about", "on", "your"}.isdisjoint(line.text.lower().split())
    return has_preposition and segments[line.segment_indexes[0]].is_heading


def can_be_caption(line: BriefLine, segments: Sequence[Segment]) -> bool:
    [index] = line.segment_indexes
    if is_organization(line.text) or line.text.endswith(".") or DATE_PATTERN.fullmatch(line.text):
        return False
    is_section = line.text.lower() in WORDS["summary_heading"] | WORDS["recipient_label"]
    return not is_section and (segments[index].is_heading or (index == 0 and ":" not in line.text))


def names_document_type(text: str) -> bool:
    """Examples: "Tax Invoice" and "Atlas: Status Report", but not "Invoice date: 1 March" or "Bill to"."""
    is_subject_line = text.partition(":")[0].lower() in WORDS["subject_label"]
    is_field = is_subject_line or FIELD_LABEL_PATTERN.search(text)
    return has_phrase(text, "document_type") and not is_field and not text.endswith(".")


def is_organization(text: str) -> bool:
    """Examples: "Northgate Plumbing & Heating Ltd", "City of Mapleton"."""
    words = re.findall(r"[\w&'’-]+", text.lower())
    if len(words) > MAX_NAME_WORD_COUNT or not re.fullmatch(NAME, text.replace(" and ", " & ")):
        return False
    return (words[0] if words[1:2] == ["of"] else words[-1]) in WORDS["organization_word"] | WORDS["trade_word"]


def find_issuer(
    statements: Sequence[Statement], header_lines: Sequence[BriefLine], caption: BriefLine | None
) -> BriefLine | None:
    is_order = caption is not None and "purchase order" in caption.text.lower()
    return find_field(statements, "buyer_label" if is_order else "issuer_label") or find_letterhead(
        header_lines, caption
    )


def find_letterhead(header_lines: Sequence[BriefLine], caption: BriefLine | None) -> BriefLine | None:
    lines = [line for line in header_lines[:LETTERHEAD_SEGMENT_COUNT] if line != caption]
    names = [BriefLine(re.split(r", (?!Inc|LLC|Ltd)| [–—·•-] ", line.text)[0], line.segment_indexes) for line in lines]
    first_names = (name for name in names if name.segment_indexes == (0,) and re.fullmatch(NAME, name.text))
    return next((name for name in names if is_organization(name.text)), None) or next(first_names, None)


def find_field(statements: Sequence[Statement], class_name: str) -> BriefLine | None:
    for statement in statements:
        if value := statement.find_field(class_name):
            is_name = class_name in ("issuer_label", "buyer_label", "recipient_label")
            text = re.split(r", (?!Inc|LLC|Ltd)| [(<]", value)[0] if is_name else value
            return BriefLine(convert_to_name_case(text), (statement.segment_index,))
    return None


def find_addressee(segments: Sequence[Segment]) -> BriefLine | None:
    """Example: the line below "Bill to"."""
    for index, (label, name) in enumerate(pairwise(segments), start=1):
        if label.text.lower().rstrip(":") in WORDS["recipient_label"] and len(name.text.split()) <= MAX_NAME_WORD_COUNT:
            return BriefLine(convert_to_name_case(name.text), (index,))
    return None


def find_letter_subject(segments: Sequence[Segment]) -> BriefLine | None:
    """Example: a heading below "Dear parents,"."""
    for index, (salutation, line) in enumerate(pairwise(segments), start=1):
        is_short = len(line.text.split()) <= MAX_CAPTION_WORD_COUNT and line.text[-1:].isalnum()
        if SALUTATION_PATTERN.match(salutation.text) and (line.is_heading or is_short):
            return BriefLine(convert_to_name_case(line.text), (index,))
    return None


def find_date_line(header_lines: Sequence[BriefLine]) -> BriefLine | None:
    return next((line for line in header_lines if DATE_PATTERN.fullmatch(line.text)), None)


def find_premises(statements: Sequence[Statement]) -> BriefLine | None:
    for statement in statements:
        noun = get_class_pattern("premises_noun").search(statement.text)
        if noun and "between" not in statement.words and (address := ADDRESS_PATTERN.search(statement.text)):
            return BriefLine(address.group(), (statement.segment_index,))
    return None


def find_parties(statements: Sequence[Statement]) -> list[BriefLine]:
    """Examples: "between Acme Ltd and Jane Doe", two fields such as "Tenant: Jane Doe", or a list of parties."""
    parties = []
    for statement in statements:
        if match := PARTIES_PATTERN.search(statement.text):
            return [build_party(name, statement) for name in match.groups()]
        is_listed = statement.lead_in is not None or statement.heading.lower() in ("between", "parties")
        entry = statement.text if is_listed and DEFINITION_PATTERN.search(statement.text) else ""
        if match := re.match(NAME, statement.find_field("party_role") or entry):
            parties.append(build_party(match.group(), statement))
    return parties[:2] if len(parties) > 1 else []


def build_party(name: str, statement: Statement) -> BriefLine:
    name = name if re.search(r"(?:Inc|Co|Corp|\.[A-Z])\.$", name) else name.rstrip(".")
    return BriefLine(convert_to_name_case(name), (statement.segment_index,))
