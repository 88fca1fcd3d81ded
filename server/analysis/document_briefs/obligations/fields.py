"""Reads the obligations that a document states without a sentence."""

from collections.abc import Iterator, Sequence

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


def read_bill_payment(
    profile: Profile, statements: Sequence[Statement], numbers: Sequence[KeyNumber], calendar: Calendar
) -> Iterator[ActionItem]:
    """Example: "Total due: $900" and "Due date: 31 March 2027"."""
    total = find_total(numbers)
    # Translations turn "fecha de vencimiento" into "expiry date".
    label_class = "bill_due_label" if profile.has_type("bill_type") else "due_label"
    fields = (statement for statement in statements if ": " in statement.cells[0])
    statement = next((field for field in fields if DATE_PATTERN.search(field.find_field(label_class) or "")), None)
    if total is None or statement is None:
        return
    expression = statement.find_field(label_class) or ""
    yield ActionItem(
        text=f"Pay {total.value} to {profile.issuer.text}" if profile.issuer else f"Pay {total.value}",
        segment_indexes=tuple(dict.fromkeys([statement.segment_index, total.statement.segment_index])),
        due_date=calendar.resolve_date(expression),
        deadline_expression=expression,
        spans=(locate_value(statement, "deadline", expression),),
    )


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
