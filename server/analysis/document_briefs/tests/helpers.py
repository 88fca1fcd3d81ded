from datetime import date

from analysis.document_briefs import analyze_document
from analysis.types import Segment

# A Wednesday.
REFERENCE_DATE = date(2027, 3, 3)


def analyze_passages(*texts):
    """A text that starts with "# " is a heading."""
    segments = [Segment(text.removeprefix("# "), page=1, is_heading=text.startswith("# ")) for text in texts]
    return analyze_document(segments, reference_date=REFERENCE_DATE)
