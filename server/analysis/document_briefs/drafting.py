from collections.abc import Sequence
from datetime import date

from analysis.document_briefs.concerns import find_concerns, write_concern
from analysis.document_briefs.gist import write_gist
from analysis.document_briefs.key_numbers import find_key_numbers, select_key_numbers
from analysis.document_briefs.obligations import find_obligations
from analysis.document_briefs.profile import build_profile
from analysis.document_briefs.statements import build_statements
from analysis.document_briefs.titles import write_title
from analysis.document_briefs.wording import write_line
from analysis.types import BriefDraft, BriefLine, Segment


def analyze_document(segments: Sequence[Segment], *, reference_date: date) -> BriefDraft:
    """`segments` are at least one English passage. `reference_date` is the day on which the document was added."""
    statements = build_statements(segments)
    profile = build_profile(segments, statements)
    numbers = find_key_numbers(statements)
    concerns = find_concerns(statements)
    gist = write_gist(profile, statements, numbers, [concern.statement for concern in concerns])
    gist = gist or [BriefLine(write_line(segments[0].text), (0,))]
    return BriefDraft(
        title=write_title(profile, statements, gist),
        summary=tuple(gist),
        key_numbers=tuple(
            BriefLine(number.value, (number.statement.segment_index,), number.label)
            for number in select_key_numbers(numbers)
        ),
        concerns=tuple(map(write_concern, concerns)),
        action_items=tuple(find_obligations(profile, statements, numbers, reference_date=reference_date)),
    )
