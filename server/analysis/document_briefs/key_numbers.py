"""Chooses the labelled values that matter most."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from analysis.document_briefs.contexts import build_context
from analysis.document_briefs.labels import find_label, is_informative
from analysis.document_briefs.quantities import Quantity, QuantityKind, find_quantities
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS, has_phrase
from analysis.document_briefs.wording import convert_to_sentence_case, lower_first, truncate_text

MAX_KEY_NUMBER_COUNT = 8
MAX_LABEL_LENGTH = 48
MAX_FIELD_VALUE_LENGTH = 34
MAX_COUNT_BY_KIND = {"date": 2, "count": 3, "duration": 3}
SCORES_BY_KIND = {"money": 3, "percentage": 2.5, "duration": 2.5, "date": 2.5, "measure": 2.5, "count": 1.5}
SCORES_BY_LABEL_CLASS = {"minor_label": -1.5, "principal_label": 3, "notable_label": 1.5}
ADJECTIVES_BY_PERIOD = {"month": "monthly", "year": "annual", "annum": "annual", "week": "weekly", "hour": "hourly"}
# In a field or a cell, the label supplies the unit. A long run of digits is an identifier.
_BARE_NUMBER = r"(?:\d+(?:[.,]\d{3})*[.,]\d+|[1-9]\d{0,2})"
BARE_NUMBER_PATTERN = re.compile(rf"-?{_BARE_NUMBER}(?: [–-] {_BARE_NUMBER})?")
VALUE_PREFIXES = WORDS["bound"] | WORDS["approximation"] | WORDS["weekday"] | {"net"}
DESCRIPTION_TAIL_PATTERN = re.compile(r",| \(| [–—-] | (?:including|with|for|at|to|from) ")


@dataclass(frozen=True)
class KeyNumber:
    label: str
    value: str
    kind: QuantityKind
    statement: Statement

    @property
    def score(self) -> float:
        class_scores = (score for name, score in SCORES_BY_LABEL_CLASS.items() if has_phrase(self.label, name))
        is_zero = not re.search(r"[1-9a-z]", self.value)
        is_total = self.label.lower() in WORDS["total_label"]
        return SCORES_BY_KIND[self.kind] + next(class_scores, 0) + is_total - self.statement.is_row - 3 * is_zero


def find_key_numbers(statements: Sequence[Statement]) -> list[KeyNumber]:
    """Returns every labelled value, in document order."""
    numbers = (number for statement in statements for number in read_statement(statement))
    return [number for number in numbers if number.kind != "date" or has_phrase(number.label, "date_label")]


def select_key_numbers(numbers: Sequence[KeyNumber]) -> list[KeyNumber]:
    selected: list[KeyNumber] = []
    kind_counts: Counter[str] = Counter()
    for number in sorted(numbers, key=lambda number: -number.score):
        has_room = kind_counts[number.kind] < MAX_COUNT_BY_KIND.get(number.kind, MAX_KEY_NUMBER_COUNT)
        if (
            len(selected) < MAX_KEY_NUMBER_COUNT
            and has_room
            and not any(is_repeat(number, other) for other in selected)
        ):
            selected.append(number)
            kind_counts[number.kind] += 1
    return sorted(selected, key=numbers.index)


def is_repeat(number: KeyNumber, other: KeyNumber) -> bool:
    words, other_words = set(number.label.lower().split()), set(other.label.lower().split())
    is_same_value = number.value.removesuffix(".00") == other.value.removesuffix(".00")
    return words == other_words or (is_same_value and bool(words & other_words))


def read_statement(statement: Statement) -> Iterator[KeyNumber]:
    if statement.is_row:
        yield from read_row(statement)
        return
    quantities = find_quantities(statement.text)
    for label, value in statement.fields.items():
        if number := read_field(label, value, statement):
            yield number
            quantities = [quantity for quantity in quantities if quantity.start >= len(label)][1:]
    yield from filter(None, (read_prose_quantity(statement, quantity) for quantity in quantities))


def read_prose_quantity(statement: Statement, quantity: Quantity) -> KeyNumber | None:
    context = build_context(statement, quantity)
    label = find_label(context)
    if label is None or (
        quantity.kind == "duration" and statement.is_in_condition(quantity.start) and "notice" not in label
    ):
        return None
    rate = quantity.rate
    adjective = ADJECTIVES_BY_PERIOD.get(re.split(r"[ /]", rate)[-1].lower())
    if quantity.kind == "money" and adjective and adjective in label.lower():
        rate = ""
    elif quantity.kind == "money" and adjective and label.lower() in WORDS["periodic_amount"]:
        label, rate = f"{adjective} {label}", ""
    return KeyNumber(format_label(label), f"{context.bound} {quantity.value}{rate}".strip(), quantity.kind, statement)


def read_field(label: str, value: str, statement: Statement) -> KeyNumber | None:
    """Example: "Deposit: $900". The value must start with the quantity."""
    value = value.rstrip(". ")
    quantity = next(iter(find_quantities(value)), None)
    if not is_informative(label) and label.lower() not in ("amount", "terms"):
        return None
    if quantity is None or quantity.kind == "count":
        return read_bare_number(label, value, statement)
    prefix = value[: quantity.start]
    if prefix and prefix.strip(" ,").lower() not in VALUE_PREFIXES:
        return None
    text = value if len(value) <= MAX_FIELD_VALUE_LENGTH else prefix + quantity.value + quantity.rate
    return KeyNumber(format_label(label), text, quantity.kind, statement)


def read_bare_number(label: str, value: str, statement: Statement) -> KeyNumber | None:
    """Examples: "Guests: 4" and "Total: 20.57", but not "Room: 204"."""
    is_identifier = has_phrase(label, "identifier") or label.lower().split()[-1] in WORDS["numbered_item"]
    if is_identifier or re.search(r"[#=*]", label) or not BARE_NUMBER_PATTERN.fullmatch(value):
        return None
    if statement.heading.lower().endswith(("contents", "index")):
        return None
    return KeyNumber(format_label(label), value, "money" if re.search(r"[.,]\d\d$", value) else "count", statement)


def read_row(row: Statement) -> Iterator[KeyNumber]:
    """A row of a table gives the value of its principal column. Fields that only share a line each give their own."""
    if ": " in row.cells[0]:
        yield from filter(None, (read_field(label, value, row) for label, value in row.fields.items()))
        return
    columns = [cell.rpartition(": ")[::2] for cell in row.cells]
    name = next((value for _, value in columns if is_row_name(value)), "")
    numbers = [(column, number) for column, value in columns[1:] if (number := read_field(name, value, row))]
    numbers = [
        (column, number) for column, number in numbers if number.kind == "money" or (column and number.kind != "date")
    ]
    if not numbers:
        return
    column, number = max(numbers if numbers[0][0] else numbers[::-1], key=lambda pair: rank_column(*pair))
    is_implied = column.lower() in ("", "amount", "total", "line total", "value", "price", "cost")
    label = number.label if is_implied else f"{number.label}, {lower_first(column)}"
    yield KeyNumber(label, number.value, number.kind, row)


def is_row_name(cell: str) -> bool:
    is_quantity = any(quantity.end - quantity.start > len(cell) / 2 for quantity in find_quantities(cell))
    return bool(re.search(r"[^\W\d_]{3}", cell)) and not is_quantity and not re.fullmatch(r"[A-Z]+-?\d\S*", cell)


def rank_column(column: str, number: KeyNumber) -> tuple[bool, bool, float]:
    is_total = column.lower().endswith(("total", "amount", "value"))
    return is_total, column.lower() in WORDS["principal_column"], SCORES_BY_KIND[number.kind]


def format_label(label: str) -> str:
    if len(label) > MAX_LABEL_LENGTH:
        label = DESCRIPTION_TAIL_PATTERN.split(label)[0]
    return truncate_text(convert_to_sentence_case(label), MAX_LABEL_LENGTH)
