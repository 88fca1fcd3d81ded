"""Finds the amount that a bill asks for."""

import re
from collections.abc import Sequence

from analysis.document_briefs.key_numbers import KeyNumber
from analysis.document_briefs.vocabulary import WORDS

TAX_NOTE_PATTERN = re.compile(r" \(.*| inc.*| now$")
PAYABLE_PATTERN = re.compile(r"due|pay|owe", re.IGNORECASE)


def find_total(numbers: Sequence[KeyNumber]) -> KeyNumber | None:
    """Prefers what remains to be paid, and then the last total."""
    totals = [
        number
        for number in reversed(numbers)
        if number.kind == "money" and TAX_NOTE_PATTERN.sub("", number.label.lower()) in WORDS["total_label"]
    ]
    return max(totals, key=lambda number: bool(PAYABLE_PATTERN.search(number.label)), default=None)
