"""Reads the obligations that a document states without a sentence."""

import re
from collections.abc import Iterator, Sequence
from datetime import date, timedelta

from analysis.document_briefs.bills import find_total
from analysis.document_briefs.key_numbers import KeyNumber, is_row_name
from analysis.document_briefs.obligations.due_dates import Calendar
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.quantities import DATE_PATTERN, find_quantities
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS
from analysis.document_briefs.wording import lower_first, truncate_text
from analysis.text import capitalize_first
from analysis.types import ActionItem, EvidenceSpan, SpanKind

MAX_TASK_LENGTH = 120
NET_TERMS_PATTERN = re.compile(r"(?<=terms: )(?:net ?)?(\d{1,3})(?: days|$|(?= \|))", re.IGNORECASE)
POSITIVE_AMOUNT_PATTERN = re.compile(r"[^−-]*[1-9]")


def read_bill_payment(
    profile: Profile, statements: Sequence[Statement], numbers: Sequence[KeyNumber], calendar: Calendar
) -> Iterator[ActionItem]:
    """Example: "Total due: $900" with "Due date: 31 March 2027", or with "Terms: Net 30"."""
    total = find_total(numbers)
    fields = [statement for statement in statements if ": " in statement.cells[0]]
    deadline = find_due_field(fields, calendar) or find_payment_terms(fields, calendar)
    if total is None or deadline is None or not POSITIVE_AMOUNT_PATTERN.match(total.value):
        return
    statement, expression, due_date = deadline
    yield ActionItem(
        text=f"Pay {total.value} to {profile.issuer.text}" if profile.issuer else f"Pay {total.value}",
        segment_indexes=tuple(dict.fromkeys([statement.segment_index, total.statement.segment_index])),
        due_date=due_date,
        deadline_expression=expression,
        spans=(locate_value(statement, "deadline", expression),),
    )


def find_due_field(fields: Sequence[Statement], calendar: Calendar) -> tuple[Statement, str, date | None] | None:
    # Translation turns a bill's "fecha de vencimiento" into "expiry date".
    label_class = "bill_due_label" if calendar.is_bill else "due_label"
    for field in fields:
        if DATE_PATTERN.search(expression := field.find_field(label_class) or ""):
            return field, expression, calendar.resolve_date(expression)
    return None


def find_payment_terms(fields: Sequence[Statement], calendar: Calendar) -> tuple[Statement, str, date | None] | None:
    for field in fields if calendar.is_bill else ():
        if match := NET_TERMS_PATTERN.search(field.text):
            return field, match[0], calendar.issue_date + timedelta(int(match[1])) if calendar.issue_date else None
    return None


def read_task_row(row: Statement, calendar: Calendar) -> Iterator[ActionItem]:
    """Examples: "Send the report | Owner: Priya | Due: 12 March", "Deposit | Amount: $900 | Due: 1 May"."""
    expression, owner = row.find_field("due_label"), row.find_field("owner_label")
    values = [cell.rpartition(": ")[2] for cell in row.cells]
    task = row.find_field("action_label") or next(
        (value for value in values if value != owner and is_row_name(value)), None
    )
    is_done = any(value.lower() in WORDS["done_status"] for value in values)
    if not expression or not task or task == expression or is_done or ": " in row.cells[0]:
        return
    amounts = [quantity.value for quantity in find_quantities(row.text.replace(task, "")) if quantity.kind == "money"]
    parts: dict[SpanKind, str | None] = {"task": task, "owner": owner, "deadline": expression}
    spans = (locate_value(row, kind, value) for kind, value in parts.items() if value)
    yield ActionItem(
        text=f"Pay {amounts[0]} ({lower_first(task)})"
        if amounts and not owner
        else truncate_text(capitalize_first(task), MAX_TASK_LENGTH),
        segment_indexes=(row.segment_index,),
        owner=owner,
        due_date=calendar.resolve_date(expression),
        deadline_expression=expression,
        spans=tuple(sorted(spans, key=lambda span: span.start)),
    )


def locate_value(statement: Statement, kind: SpanKind, value: str) -> EvidenceSpan:
    start = statement.text.rindex(value)
    return statement.build_span(kind, start, start + len(value))
